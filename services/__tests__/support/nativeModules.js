/** The native modules of react-native-background-actions, NetInfo and react-native-zeroconf. */
import { DeviceEventEmitter } from 'react-native';

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const backgroundActionsModule = {
  ...eventEmitterMethods,
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
};

export const netInfoModule = {
  ...eventEmitterMethods,
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
};

export const zeroconfModule = {
  scan: jest.fn(),
  stop: jest.fn(),
  checkLocalNetworkAccess: jest.fn(async () => 'granted'),
};

export function emitConnectionChange(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

/** Reports `service` to the most recent scan. */
export function emitResolvedService(service) {
  const [scanId] = zeroconfModule.scan.mock.lastCall;
  DeviceEventEmitter.emit('RNZeroconfResolved', { ...service, scanId });
}
