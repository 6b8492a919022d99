/** Incoming URLs, and the way to the app's page in the system settings. */
import { addEventListener, getInitialURL, openSettings } from 'expo-linking';

export const links = {
  getInitialUrl: getInitialURL,
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openSystemSettings: openSettings,
};
