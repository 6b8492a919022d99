/** Builds the `services` object from stand-ins, for the dev entry and for tests. */
import { GATEWAY_NAME } from '../constants/gateway';
import { version } from '../package.json';
import { createStorageDriver } from '../store/persistence/storageDriver';
import * as fakeDevices from './fakeDevices';
import { createFakeMicrophone } from './fakeMicrophone';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';

export function createFakeServices({
  gatewayDriver,
  platform = 'android',
  storage = createFakeStorage(),
  microphonePermission = 'undetermined',
  initialUrl = null,
  random = Math.random,
}) {
  return {
    platform,
    appVersion: version,
    feedbackRecipient: 'feedback@example.com',
    random,
    createId: () => crypto.randomUUID(),
    gatewayDriver,
    storage,
    secureStorage: createFakeSecureStorage(),
    network: fakeDevices.createFakeNetwork(),
    appState: fakeDevices.createFakeAppState(),
    microphone: createFakeMicrophone(microphonePermission),
    backgroundTask: fakeDevices.createFakeBackgroundTask(platform),
    keepAwake: fakeDevices.createFakeKeepAwake(),
    accelerometer: fakeDevices.createFakeAccelerometer(),
    haptics: fakeDevices.createFakeHaptics(),
    photoLibrary: createFakePhotoLibrary(),
    mail: fakeDevices.createFakeMail(),
    clipboard: fakeDevices.createFakeClipboard(),
    links: fakeDevices.createFakeLinks(initialUrl),
  };
}

/** Writes `{ prefs, themes, … }` to storage. Fields that are left out load as their defaults. */
export async function storeRecords({ storage }, dataBySliceName) {
  const driver = createStorageDriver(storage);
  for (const [sliceName, data] of Object.entries(dataBySliceName)) {
    await driver.setItem(sliceName, data);
  }
}

/** Stores what a successful pairing with the fake `gateway` leaves behind. */
export async function storePairing(services, gateway) {
  const { id, host, port } = gateway;
  const { identity, psk } = gateway.issueCredentials();
  const record = { id, host, port, identity, name: GATEWAY_NAME, lastSeen: Date.now() };
  await storeRecords(services, { gateway: record });
  await services.secureStorage.writePsk(psk);
}
