/** Expo's native modules by name. The file system is jest-expo's in-memory one. */
import { randomFillSync, randomUUID } from 'node:crypto';
import appJson from '../../../app.json';

const { NativeModule } = globalThis.expo;

const secureValuesByKey = new Map();

export const expoModules = {
  ExpoAudio: {
    AudioPlayer: class {},
    AudioRecorder: class {},
    getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  ExpoCrypto: { getRandomValues: randomFillSync, randomUUID },
  ExpoHaptics: { selectionAsync: jest.fn(), impactAsync: jest.fn(), notificationAsync: jest.fn() },
  ExpoImageManipulator: { manipulate: jest.fn() },
  ExpoKeepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
  ExpoMailComposer: { isAvailableAsync: jest.fn(async () => true), composeAsync: jest.fn() },
  ExponentAccelerometer: Object.assign(new NativeModule(), { setUpdateInterval: jest.fn() }),
  ExponentConstants: { manifest: appJson.expo },
  ExponentImagePicker: { launchImageLibraryAsync: jest.fn() },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getValueWithKeyAsync: async (key) => secureValuesByKey.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => secureValuesByKey.set(key, value)),
    deleteValueWithKeyAsync: async (key) => secureValuesByKey.delete(key),
  },
};

afterEach(() => secureValuesByKey.clear());
