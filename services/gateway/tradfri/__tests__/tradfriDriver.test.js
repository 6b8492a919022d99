import { createColorHome } from '../../../../dev/fakeHomes';
import { dropDatagrams } from '../../../../dev/simulator/memoryNetwork';
import { createSeededRandom } from '../../../../utils/random';
import { createDriverFixture, measureOutcome } from './driverFixture';

const LIGHT_ID = 65537;
/** Among the client's datagrams, after those of the handshake. */
const FIRST_REQUEST_INDEX = 3;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connect', () => {
  it('rejects expired credentials at once instead of timing out', async () => {
    const { connect, gateway } = createDriverFixture();
    gateway.expireCredentials();

    expect(await measureOutcome(connect())).toEqual({ errorCode: 'rejected', elapsedMs: 0 });
  });

  it('does not take an unanswered Finished for expired credentials', async () => {
    const { connect } = createDriverFixture({
      mapToServer: (datagram, index) => (index < 2 ? [datagram] : []),
    });

    expect(await measureOutcome(connect())).toEqual({ errorCode: 'timeout', elapsedMs: 2000 });
  });

  it('closes its socket when the signal aborts the handshake', async () => {
    const { connect, sockets } = createDriverFixture();
    const controller = new AbortController();
    const result = connect({ signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toMatchObject({ code: 'closed' });
    expect(sockets[0].isClosed).toBe(true);
  });

  it('opens no socket for a signal that is already aborted', async () => {
    const { connect, sockets } = createDriverFixture();

    await expect(connect({ signal: AbortSignal.abort() })).rejects.toMatchObject({
      code: 'closed',
    });
    expect(sockets).toEqual([]);
  });

  it('keeps the connection when the signal aborts after the handshake', async () => {
    const controller = new AbortController();
    const connection = await createDriverFixture().connect({ signal: controller.signal });

    controller.abort();

    await expect(connection.ping()).resolves.toBeUndefined();
  });
});

describe('connection', () => {
  it('reads bulbs as lights, and remotes and plugs as null', async () => {
    const connection = await createDriverFixture({ home: createColorHome(1) }).connect();

    const lights = await Promise.all((await connection.listDeviceIds()).map(connection.readLight));

    expect(lights).toEqual([null, expect.objectContaining({ name: 'Bulb 1' }), null, null]);
  });

  it('reads rooms as groups, and SuperGroup as null', async () => {
    const connection = await createDriverFixture().connect();

    const groups = await Promise.all((await connection.listGroupIds()).map(connection.readGroup));

    expect(groups).toMatchObject([{ name: 'Living room' }, { name: 'Kitchen' }, null]);
  });

  it('decodes a name whose characters are split between blocks', async () => {
    const home = createColorHome(1);
    // A block of 256 bytes cannot end on a 3-byte character boundary twice in a row.
    home.lights[0].name = '灯'.repeat(300);
    const connection = await createDriverFixture({ home }).connect();

    const light = await connection.readLight(LIGHT_ID);

    expect(light.name).toBe('灯'.repeat(300));
  });

  it('changes a bulb', async () => {
    const { connect, gateway } = createDriverFixture();
    const connection = await connect();

    await connection.writeLight(LIGHT_ID, { bri: 77, xy: [0.25, 0.5], fadeMs: 0 });

    expect(gateway.getLight(LIGHT_ID)).toMatchObject({ brightness: 77, colorXY: [0.25, 0.5] });
  });

  it('does not let a delayed copy of a retransmitted write undo the next write', async () => {
    const { connect, gateway, server, clientDatagrams } = createDriverFixture({
      mapToServer: dropDatagrams(FIRST_REQUEST_INDEX),
    });
    const connection = await connect();
    await measureOutcome(connection.writeLight(LIGHT_ID, { on: false }));
    await connection.writeLight(LIGHT_ID, { on: true });

    server.receiveDatagram(clientDatagrams[FIRST_REQUEST_INDEX], { id: 'socket-0' });

    expect(gateway.getLight(LIGHT_ID).on).toBe(true);
  });

  it('uses one session for all bulbs', async () => {
    const { connect, gateway, server } = createDriverFixture();
    const connection = await connect();

    await Promise.all(gateway.getLights().map(({ id }) => connection.writeLight(id, { on: true })));

    expect(server.getSessionCount()).toBe(1);
  });

  it('does not repeat a request that an overloaded gateway refused', async () => {
    const { connect, gateway, clientDatagrams } = createDriverFixture();
    const connection = await connect();
    const handshakeDatagramCount = clientDatagrams.length;
    gateway.configure({ isRefusing: true });

    const { errorCode } = await measureOutcome(connection.writeLight(LIGHT_ID, { on: true }));

    expect(errorCode).toBe('refused');
    expect(clientDatagrams).toHaveLength(handshakeDatagramCount + 1);
  });

  it('times out after 2 s when a restarted gateway ignores the session', async () => {
    const { connect, server } = createDriverFixture();
    const connection = await connect();

    server.clearSessions();

    const outcome = await measureOutcome(connection.ping());
    expect(outcome).toEqual({ errorCode: 'timeout', elapsedMs: 2000 });
  });

  it('fails none of 500 requests with 10% loss in each direction', async () => {
    const random = createSeededRandom(1);
    let lossRate = 0;
    const dropRandomly = (datagram) => (random() < lossRate ? [] : [datagram]);
    const fixture = createDriverFixture({ mapToServer: dropRandomly, mapToClient: dropRandomly });
    const connection = await fixture.connect();
    lossRate = 0.1;

    const outcome = await measureOutcome(Promise.all(Array.from({ length: 500 }, connection.ping)));

    expect(outcome.value).toHaveLength(500);
  });
});
