/** Everything that the app needs from a phone. The dev entry builds the same object from fakes. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import dgram from 'react-native-udp';
import { accelerometer } from './accelerometer';
import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { browseServices } from './bonjour';
import { createTradfriDriver } from './gateway/tradfri/tradfriDriver';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { mail } from './mail';
import { createMicrophone } from './microphone';
import { createNetwork } from './network';
import { photoLibrary } from './photoLibrary';
import { secureStorage } from './secureStorage';

export function createPhoneServices() {
  return {
    platform: Platform.OS,
    appVersion: Constants.expoConfig.version,
    feedbackRecipient: process.env.EXPO_PUBLIC_FEEDBACK_EMAIL,
    random: Math.random,
    createId: randomUUID,
    gatewayDriver: createTradfriDriver({
      createSocket: () => dgram.createSocket({ type: 'udp4' }),
      // expo-crypto's own getRandomBytes can fall back to Math.random in a development build.
      getRandomBytes: (count) => getRandomValues(new Uint8Array(count)),
      browseServices,
    }),
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(),
    appState,
    microphone: createMicrophone(),
    backgroundTask,
    keepAwake,
    accelerometer,
    haptics,
    photoLibrary,
    mail,
    clipboard: { copyText: (text) => setStringAsync(text) },
    links,
  };
}
