/** Service discovery through the system's Bonjour (iOS) or Network Service Discovery (Android). */
import Zeroconf from 'react-native-zeroconf';
import { isAppActive, waitUntilActive } from './appState';

// iOS has no query for the Local Network permission, so the library advertises a temporary TCP
// service and looks for it. This type is listed under NSBonjourServices in app.json.
const ACCESS_CHECK_SERVICE = { type: 'glimbeat', protocol: 'tcp' };

/**
 * Calls `onService` for each resolved service until the returned function is called. Each Zeroconf
 * instance has its own scan, so calls may overlap. A failed scan finds nothing.
 */
export function browseServices({ type, protocol }, onService) {
  const zeroconf = new Zeroconf();
  zeroconf.on('resolved', ({ name, addresses, port }) => onService({ name, addresses, port }));
  zeroconf.scan({ type, protocol });
  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

async function readLocalNetworkAccess() {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess(ACCESS_CHECK_SERVICE);
  } catch {
    return 'unknown';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

/** Resolves with 'granted', 'denied' or 'unknown', after the user has answered any prompt. */
export async function checkLocalNetworkAccess() {
  const access = await readLocalNetworkAccess();
  if (access === 'granted' || isAppActive()) return access;
  // The check timed out while the iOS prompt was still open.
  await waitUntilActive();
  return readLocalNetworkAccess();
}
