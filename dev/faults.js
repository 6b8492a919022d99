/** The faults that the dev panel, the `faults` URL parameter and the tests switch by name. */

const SLOW_REPLY_MS = 350;
/** While any of these is active, no datagram reaches the gateway. */
const DROPPING_FAULTS = ['wifiOff', 'localNetworkDenied', 'gatewayDropping'];

export const FAULT_LABELS = {
  wifiOff: 'Wi-Fi off',
  localNetworkDenied: 'Local network denied',
  gatewaySlow: 'Gateway slow',
  gatewayDropping: 'Gateway dropping',
  gatewayRefusing: 'Gateway refusing',
  microphoneDenied: 'Microphone denied',
  microphoneFailing: 'Microphone failing',
  silence: 'Silence',
  background: 'App in background',
  noMailApp: 'No mail app',
};

export function createFaults(services, gateway) {
  const { appState, mail, microphone, network } = services;
  const normalDelayMs = gateway.faults.delayMs;
  const activeNames = new Set();

  const applyFunctions = {
    wifiOff: (isActive) => network.setWifiConnected(!isActive),
    localNetworkDenied: (isActive) =>
      network.setLocalNetworkAccess(isActive ? 'denied' : 'granted'),
    gatewaySlow: (isActive) =>
      gateway.configure({ delayMs: isActive ? SLOW_REPLY_MS : normalDelayMs }),
    gatewayRefusing: (isActive) => gateway.configure({ isRefusing: isActive }),
    microphoneDenied(isActive) {
      // A permission is changed in the system settings, outside the app.
      appState.setForeground(false);
      microphone.setPermission(isActive ? 'denied' : 'granted');
      appState.setForeground(true);
    },
    microphoneFailing: microphone.setFailing,
    silence: microphone.setSilent,
    background: (isActive) => appState.setForeground(!isActive),
    noMailApp: (isActive) => mail.setComposeResult(isActive ? 'unavailable' : 'sent'),
  };

  return {
    getActiveNames: () => [...activeNames],

    setFault(name, isActive) {
      if (isActive) activeNames.add(name);
      else activeNames.delete(name);
      const isDropping = DROPPING_FAULTS.some((faultName) => activeNames.has(faultName));
      gateway.configure({ isDropping });
      applyFunctions[name]?.(isActive);
    },
  };
}
