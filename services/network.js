/** Whether the phone is on a local network. Internet access is irrelevant and never tested. */
import NetInfo from '@react-native-community/netinfo';
import { checkLocalNetworkAccess } from './bonjour';

// Every other type (Ethernet, a VPN, 'unknown') may reach the gateway and counts as Wi-Fi.
const NON_LOCAL_CONNECTION_TYPES = ['none', 'cellular', 'bluetooth'];

export function createNetwork() {
  // By default NetInfo polls a Google URL. This call also drops all listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ type }) => listener(!NON_LOCAL_CONNECTION_TYPES.includes(type))),
    refresh: () => NetInfo.refresh(),
    checkLocalNetworkAccess,
  };
}
