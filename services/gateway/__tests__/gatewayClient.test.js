import { FAKE_SECURITY_CODE } from '../../../dev/fakeGateway';
import { createColorHome, createDefaultHome } from '../../../dev/fakeHomes';
import { GatewayError } from '../gatewayError';
import {
  advanceTime,
  createTestClient,
  FIRST_ID,
  settleAfter,
  startClient,
} from './support/startClient';

function throwRefusal() {
  throw new GatewayError('refused', 'The body is empty');
}

const getNames = (items) => items.map(({ name }) => name);

describe('discover', () => {
  it('resolves with the gateways on the network', async () => {
    const { client } = createTestClient();

    expect(await settleAfter(5000, client.discover())).toEqual([
      { id: 'gw-b072bf25a1c4', host: '192.168.1.24', port: 5684 },
    ]);
  });
});

describe('pair', () => {
  it('resolves with credentials that the gateway knows', async () => {
    const { client, gateway } = createTestClient();

    const result = await client.pair(gateway.host, FAKE_SECURITY_CODE);

    expect(result).toMatchObject({ status: 'paired', psk: gateway.getPsk(result.identity) });
  });

  it.each([
    ['rejected', 'WrongCode1234567', {}],
    ['timeout', FAKE_SECURITY_CODE, { isDropping: true }],
    ['refused', FAKE_SECURITY_CODE, { isRefusing: true }],
  ])('resolves with the status %s', async (status, code, faults) => {
    const { client, gateway } = createTestClient();
    gateway.configure(faults);

    expect(await settleAfter(10_000, client.pair(gateway.host, code))).toEqual({ status });
  });
});

describe('listLights', () => {
  it('resolves with every bulb and its groups', async () => {
    const home = createDefaultHome();

    const { lights } = await startClient({ home });

    expect(lights).toEqual(home.lights);
  });

  it('shares one listing between overlapping calls', async () => {
    const { client, gateway } = await startClient();

    await settleAfter(1000, Promise.all([client.listLights(), client.listLights()]));

    expect(gateway.requests).toHaveLength(5);
  });

  it('leaves out a device that is not a light', async () => {
    const { client, gateway } = await startClient();
    jest.spyOn(gateway.device, 'readLight').mockReturnValueOnce(null);

    const lights = await settleAfter(1000, client.listLights());

    expect(getNames(lights)).toEqual(['Bulb 2', 'Bulb 3']);
  });

  it('keeps the cached bulbs whose reads are refused', async () => {
    const { client, gateway } = await startClient();
    jest.spyOn(gateway.device, 'readLight').mockImplementation(throwRefusal);

    const lights = await settleAfter(5000, client.listLights());

    expect(getNames(lights)).toEqual(['Bulb 1', 'Bulb 2', 'Bulb 3']);
  });

  it('picks up a change made with a remote control', async () => {
    const { client, gateway } = await startClient();
    gateway.device.writeLight(FIRST_ID, { bri: 42 });

    const [light] = await settleAfter(1000, client.listLights());

    expect(light.brightness).toBe(42);
  });

  it('reports a bulb that is fading to off as off', async () => {
    const { client } = await startClient();
    client.setLight(FIRST_ID, { on: false, fadeMs: 30_000 });
    await advanceTime(10_000);

    const [light] = await settleAfter(1000, client.listLights());

    expect(light.on).toBe(false);
  });

  it('rejects before connect', async () => {
    const { client } = createTestClient();

    await expect(client.listLights()).rejects.toMatchObject({ code: 'closed' });
  });

  it('rejects when the connection attempt fails', async () => {
    const { client, gateway, target } = createTestClient();
    gateway.configure({ isDropping: true });
    client.connect(target);

    await expect(settleAfter(2000, client.listLights())).rejects.toMatchObject({ code: 'closed' });
  });
});

describe('when reads are refused and the gateway then disappears', () => {
  async function listFromFailingGateway() {
    const context = await startClient();
    jest.spyOn(context.gateway.device, 'readLight').mockImplementation(throwRefusal);
    setTimeout(() => context.gateway.configure({ isDropping: true }), 1000);
    await settleAfter(5000, Promise.allSettled([context.client.listLights()]));
    return context;
  }

  it('keeps the last list', async () => {
    const { client, lights } = await listFromFailingGateway();

    expect(client.getLights()).toEqual(lights);
  });

  it('reports the loss', async () => {
    const { eventLog } = await listFromFailingGateway();

    expect(eventLog).toEqual(['lost']);
  });
});

describe('listGroups', () => {
  it('costs no request after listLights', async () => {
    const { client, gateway } = await startClient({ home: createDefaultHome() });

    await client.listGroups();

    expect(gateway.requests).toEqual([]);
  });

  it('leaves out members that are not bulbs, and groups without bulbs', async () => {
    const groups = [
      { id: 131073, name: 'Hall', lightIds: [65536, 65537] },
      { id: 131074, name: 'Remotes', lightIds: [65536] },
    ];
    const { client } = await startClient({ home: { ...createColorHome(1), groups } });

    expect(await client.listGroups()).toEqual([{ id: 131073, name: 'Hall', lightIds: [65537] }]);
  });
});

it('emits lightChanged when a write is acknowledged', async () => {
  const { client, lights } = await startClient();
  const onLightChanged = jest.fn();
  client.events.on('lightChanged', onLightChanged);

  client.setLight(FIRST_ID, { bri: 10 });
  await advanceTime(0);

  expect(onLightChanged.mock.calls).toEqual([[{ ...lights[0], brightness: 10 }]]);
});
