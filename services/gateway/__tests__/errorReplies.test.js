import { GatewayError } from '../gatewayError';
import {
  advanceTime,
  FIRST_ID,
  RED,
  repeatAction,
  SECOND_ID,
  startClient,
} from './support/startClient';

function refuseWrites(gateway, refusedId) {
  const { writeLight } = gateway.device;
  return jest.spyOn(gateway.device, 'writeLight').mockImplementation((id, fields) => {
    if (id === refusedId) throw new GatewayError('refused', `Refused a write to ${id}`);
    writeLight(id, fields);
  });
}

const getReachability = (client) => client.getLights().map(({ reachable }) => reachable);

it('gives all of 25 bulbs their color', async () => {
  const { gateway, setEveryLight } = await startClient({ lightCount: 25 });

  setEveryLight({ xy: RED });
  await advanceTime(2500);

  expect(gateway.getLights().map(({ colorXY }) => colorXY)).toEqual(Array(25).fill(RED));
});

describe('a refused write', () => {
  it('is repeated only after a back-off', async () => {
    const { client, gateway, getCommandTimes } = await startClient();
    const writeSpy = refuseWrites(gateway, FIRST_ID);
    client.setLight(FIRST_ID, { bri: 10 });
    await advanceTime(0);

    writeSpy.mockRestore();
    await advanceTime(1000);

    expect(getCommandTimes()).toEqual([500]);
  });

  it('leaves one command per bulb queued, however many arrive in the back-off', async () => {
    const { gateway, setEveryLight } = await startClient();
    gateway.configure({ isRefusing: true });
    await repeatAction({ count: 100, periodMs: 4 }, (index) => setEveryLight({ bri: index + 1 }));

    gateway.configure({ isRefusing: false });
    await advanceTime(2000);

    expect(gateway.commands.map(({ bri }) => bri)).toEqual([100, 100, 100]);
  });
});

describe('an error for one bulb', () => {
  it('marks only a bulb whose writes are refused', async () => {
    const { client, gateway, setEveryLight } = await startClient();
    refuseWrites(gateway, SECOND_ID);

    setEveryLight({ bri: 10 });
    await advanceTime(3000);

    expect(getReachability(client)).toEqual([true, false, true]);
  });

  it('does not count as a lost connection', async () => {
    const { client, gateway, eventLog } = await startClient();
    refuseWrites(gateway, SECOND_ID);

    client.setLight(SECOND_ID, { bri: 10 });
    await advanceTime(10_000);

    expect(eventLog).toEqual(['commandFailed']);
  });

  it('reports a deleted bulb at once', async () => {
    const { client, gateway } = await startClient();
    const onCommandFailed = jest.fn();
    client.events.on('commandFailed', onCommandFailed);
    gateway.removeLight(SECOND_ID);

    client.setLight(SECOND_ID, { bri: 10 });
    await advanceTime(0);

    expect(onCommandFailed).toHaveBeenCalledWith({ lightId: SECOND_ID, code: 'notFound' });
  });
});

describe('a gateway that refuses everything', () => {
  async function startRefusedClient() {
    const context = await startClient();
    context.gateway.configure({ isRefusing: true });
    context.client.setAll(false);
    return context;
  }

  it('doubles the back-off', async () => {
    const { gateway, getTimes } = await startRefusedClient();

    await advanceTime(3000);

    expect(getTimes(gateway.requests)).toEqual([0, 500, 1500]);
  });

  it('stays lost although its handshakes succeed', async () => {
    const { eventLog } = await startRefusedClient();

    await advanceTime(60_000);

    expect(eventLog).toEqual(['lost']);
  });

  it('gets the urgent commands when it recovers', async () => {
    const { gateway } = await startRefusedClient();
    await advanceTime(60_000);

    gateway.configure({ isRefusing: false });
    await advanceTime(6000);

    expect(gateway.getLights().map(({ on }) => on)).toEqual([false, false, false]);
  });
});
