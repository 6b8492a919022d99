/** Builds the dev entry's stand-ins from the URL parameters that docs/testing.md lists. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorageDriver } from '../store/persistence/storageDriver';
import { createFakeGateway } from './fakeGateway';
import { createColorHome, createDefaultHome, createLargeHome } from './fakeHomes';
import { createFakeServices, storePairing, storeRecords } from './fakeServices';
import { createFaults } from './faults';

const REPLY_DELAY_MS = 18;
const SECOND_GATEWAY = { id: 'gw-58d50ab3e97f', host: '192.168.1.57' };

/** React cannot render an object as text, so this home opens the crash screen. */
function createCrashingHome() {
  const { lights, groups } = createColorHome(1);
  return { lights: [{ ...lights[0], name: {} }], groups };
}

const HOME_FACTORIES = {
  default: createDefaultHome,
  single: () => createColorHome(1),
  empty: () => createColorHome(0),
  large: createLargeHome,
  crashing: createCrashingHome,
};

/** The second gateway is listed by discovery and answers nothing else. */
function addSecondGateway(driver) {
  const drivers = [driver, createFakeGateway(SECOND_GATEWAY).driver];
  async function discover(options) {
    const results = await Promise.all(drivers.map((each) => each.discover(options)));
    return results.flat();
  }
  return { ...driver, discover };
}

export async function createScenario(parameters) {
  const home = HOME_FACTORIES[parameters.home ?? 'default']();
  const gateway = createFakeGateway({ home, delayMs: REPLY_DELAY_MS });
  const services = createFakeServices({
    gatewayDriver: parameters.gateways === '2' ? addSecondGateway(gateway.driver) : gateway.driver,
    platform: parameters.os,
    storage: AsyncStorage,
    microphonePermission: parameters.microphone,
    initialUrl: parameters.link,
  });

  // A reload creates a new fake gateway, so a pairing from before it is issued again.
  const storedGateway = await createStorageDriver(AsyncStorage, console.error).getItem('gateway');
  if (storedGateway || parameters.paired === 'true') await storePairing(services, gateway);
  await storeRecords(services, JSON.parse(parameters.stored ?? '{}'));

  const faults = createFaults(services, gateway);
  parameters.faults?.split(',').forEach((name) => faults.setFault(name, true));
  return { services, gateway, ...faults };
}
