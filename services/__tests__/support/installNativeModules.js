/**
 * Replaces only the Swift, Kotlin and C++ side of each library, so that the libraries' own
 * JavaScript runs. They read their native modules at import time: import this file first.
 */
import { AppState, NativeModules } from 'react-native';
import { addAppStateListener, resetAppState } from './nativeAppState';
import { audioApiGlobals, audioApiModule } from './nativeAudio';
import { expoModules } from './nativeExpoModules';
import { backgroundActionsModule, netInfoModule, zeroconfModule } from './nativeModules';
import { udpModule } from './nativeUdp';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

Object.assign(globalThis, audioApiGlobals);
Object.assign(NativeModules, {
  AudioAPIModule: audioApiModule,
  RNBackgroundActions: backgroundActionsModule,
  RNZeroconf: zeroconfModule,
  UdpSockets: udpModule,
});
// jest-expo defines this one as a getter.
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: netInfoModule });

const expoModulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetMock = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) => expoModules[name] ?? requirePresetMock(name);
}

AppState.addEventListener = addAppStateListener;

beforeEach(() => {
  jest.clearAllMocks();
  resetAppState();
});
