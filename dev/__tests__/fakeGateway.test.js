/** A naive client, which writes each command straight to the connection, fails on the fake. */
import { createFakeGateway } from '../fakeGateway';
import { createColorHome } from '../fakeHomes';

const LIGHT_ID = 65537;
const RED = [0.66, 0.32];
const INITIAL_COLOR = [0.458, 0.41];

async function connectNaiveClient(lightCount = 1) {
  jest.useFakeTimers();
  const gateway = createFakeGateway({ home: createColorHome(lightCount) });
  const { host, port } = gateway;
  const connection = await gateway.driver.connect({ host, port, ...gateway.issueCredentials() });

  async function writeSequence(...requests) {
    for (const request of requests) await connection.writeLight(LIGHT_ID, request);
  }
  async function writeEveryLight(request) {
    for (const { id } of gateway.getLights()) await connection.writeLight(id, request);
  }
  return { gateway, connection, writeSequence, writeEveryLight };
}

describe('a bulb', () => {
  it.each([
    [
      'loses a brightness beside a fading color',
      [{ bri: 10, xy: RED, fadeMs: 500 }],
      { brightness: 200, colorXY: RED },
    ],
    ['ignores an off during a color fade', [{ xy: RED, fadeMs: 500 }, { on: false }], { on: true }],
    [
      'ignores a color while it is off',
      [{ on: false }, { xy: RED }, { on: true }],
      { colorXY: INITIAL_COLOR },
    ],
    [
      'keeps ignoring a color that was sent while it was off',
      [{ on: false }, { xy: RED }, { on: true }, { xy: RED }],
      { colorXY: INITIAL_COLOR },
    ],
    ['comes on at brightness 1 after brightness 0', [{ bri: 0 }, { on: true }], { brightness: 1 }],
    ['is lit by a brightness beside an off', [{ on: false, bri: 50 }], { on: true }],
    ['is lit by a fade to off while off', [{ on: false }, { bri: 0, fadeMs: 500 }], { on: true }],
    [
      'abandons a brightness fade for a color',
      [{ bri: 10, fadeMs: 500 }, { xy: RED }],
      { brightness: 200 },
    ],
  ])('%s', async (_, requests, expectedState) => {
    const { gateway, writeSequence } = await connectNaiveClient();

    await writeSequence(...requests);
    jest.advanceTimersByTime(1000);

    expect(gateway.getLight(LIGHT_ID)).toMatchObject(expectedState);
  });

  it('is reported as reachable after a power loss', async () => {
    const { gateway, connection } = await connectNaiveClient();

    gateway.setLightPower(LIGHT_ID, false);

    expect(await connection.readLight(LIGHT_ID)).toMatchObject({ reachable: true, on: true });
  });

  it('is reported as unreachable once a command to it has failed', async () => {
    const { gateway, connection, writeSequence } = await connectNaiveClient();
    gateway.setLightPower(LIGHT_ID, false);

    await writeSequence({ bri: 10 });

    expect(await connection.readLight(LIGHT_ID)).toMatchObject({ reachable: false });
  });
});

describe('a burst of writes', () => {
  const countRedLights = (gateway) =>
    gateway.getLights().filter(({ colorXY }) => colorXY === RED).length;

  it('is acknowledged and partly dropped', async () => {
    const { gateway, writeEveryLight } = await connectNaiveClient(25);

    await writeEveryLight({ xy: RED });

    expect(countRedLights(gateway)).toBe(10);
  });

  it('is refused when it goes on', async () => {
    const { writeEveryLight } = await connectNaiveClient(40);

    await expect(writeEveryLight({ xy: RED })).rejects.toMatchObject({ code: 'refused' });
  });

  it('arrives whole with a higher capacity', async () => {
    const { gateway, writeEveryLight } = await connectNaiveClient(40);
    gateway.configure({ capacityPerSecond: Infinity });

    await writeEveryLight({ xy: RED });

    expect(countRedLights(gateway)).toBe(40);
  });
});

describe('the command log', () => {
  it('has each write with its time', async () => {
    const { gateway, writeSequence } = await connectNaiveClient();
    jest.advanceTimersByTime(300);

    await writeSequence({ bri: 10, fadeMs: 250 });

    expect(gateway.commands).toEqual([{ timeMs: 300, lightId: LIGHT_ID, bri: 10, fadeMs: 200 }]);
  });

  it('drops its older half when it is full', async () => {
    const { gateway, writeSequence } = await connectNaiveClient();
    gateway.commands.length = 50_000;

    await writeSequence({ bri: 10 });

    expect(gateway.commands).toHaveLength(25_001);
  });
});
