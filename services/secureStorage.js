/** The gateway's pre-shared key, in the iOS Keychain or encrypted by the Android Keystore. */
import * as SecureStore from 'expo-secure-store';

const PSK_KEY = 'gateway.psk';

// Readable while the phone is locked, and never restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
  readPsk: () => SecureStore.getItemAsync(PSK_KEY, OPTIONS),
  writePsk: (psk) => SecureStore.setItemAsync(PSK_KEY, psk, OPTIONS),
  deletePsk: () => SecureStore.deleteItemAsync(PSK_KEY, OPTIONS),
};
