/** node-tradfri-client is used with real gateways, so it is a reference for the simulator. */
import { AccessoryTypes, TradfriClient, TradfriErrorCodes } from 'node-tradfri-client';
import { GATEWAY_PORT } from '../../constants/gateway';
import { createFakeGateway } from '../../dev/fakeGateway';
import { startSimulator } from '../../dev/simulator/simulator';

let gateway;
let simulator;
let client;

async function pairAndListDevices() {
  const { identity, psk } = await client.authenticate(gateway.code);
  await client.connect(identity, psk);
  await client.observeDevices();
}

beforeEach(async () => {
  gateway = createFakeGateway();
  // The library has no option for another port.
  simulator = await startSimulator({ port: GATEWAY_PORT, gateway });
  client = new TradfriClient(simulator.host);
});

afterEach(async () => {
  client.destroy();
  await simulator.close();
});

describe('node-tradfri-client against the simulator', () => {
  it('pairs and lists the bulbs with their color capability', async () => {
    await pairAndListDevices();

    const bulbs = Object.values(client.devices)
      .filter(({ type, alive }) => type === AccessoryTypes.lightbulb && alive)
      .map(({ name, lightList }) => [name, lightList[0].spectrum]);
    expect(bulbs).toEqual([
      ['Sofa lamp', 'rgb'],
      ['Bookshelf', 'rgb'],
      ['Window', 'rgb'],
      ['Ceiling', 'white'],
      ['Island', 'rgb'],
      ['Pantry', 'none'],
    ]);
  });

  it('dims a bulb', async () => {
    await pairAndListDevices();

    await client.operateLight(client.devices[65537], { dimmer: 50, transitionTime: 0 });

    expect(gateway.getLight(65537).brightness).toBe(127);
  });

  it('recognizes the answer to a wrong security code', async () => {
    await expect(client.authenticate('WrongCode0000000')).rejects.toMatchObject({
      code: TradfriErrorCodes.AuthenticationFailed,
    });
  });
});
