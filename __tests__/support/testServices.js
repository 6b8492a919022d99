import { createFakeGateway } from '../../dev/fakeGateway';
import { createFakeServices, storePairing, storeRecords } from '../../dev/fakeServices';
import { createFaults } from '../../dev/faults';
import { createSeededRandom } from '../../utils/random';

/** Long enough to connect and to read the default home at 10 requests a second. */
export const STARTUP_MS = 2000;

/** The prefs of a host who has answered both first-use sheets. */
export const RETURNING_USER_PREFS = { epilepsyAccepted: true, hasOfferedBackgroundListening: true };

/** `stored` is `{ prefs, discoSettings, themes, … }`; other options go to createFakeServices. */
export async function createTestServices({ home, isPaired = true, stored = {}, ...options } = {}) {
  const gateway = createFakeGateway({ home });
  const services = createFakeServices({
    gatewayDriver: gateway.driver,
    microphonePermission: 'granted',
    random: createSeededRandom(1),
    ...options,
  });
  if (isPaired) await storePairing(services, gateway);
  await storeRecords(services, stored);
  return { gateway, services, setFault: createFaults(services, gateway).setFault };
}

/** Returns every value in the plain storage, concatenated. */
export async function readStoredText({ storage }) {
  const values = await Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)));
  return values.join('');
}
