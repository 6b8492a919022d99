import {
  advanceTime,
  BLUE,
  FIRST_ID,
  RED,
  repeatAction,
  SECOND_ID,
  startClient,
  THIRD_ID,
} from './support/startClient';

/** Returns a client whose queue sends nothing for `durationMs`, because a reply is slow. */
async function startBlockedClient(durationMs) {
  const context = await startClient();
  context.gateway.configure({ delayMs: durationMs });
  context.client.setLight(THIRD_ID, { on: true });
  await advanceTime(0);
  context.gateway.configure({ delayMs: 0 });
  context.gateway.clearCommands();
  return context;
}

describe('order', () => {
  it('serves bulbs round robin when commands arrive faster than the limit', async () => {
    const { setEveryLight, getCommandLightIds } = await startClient();

    await repeatAction({ count: 11, periodMs: 50 }, () => setEveryLight({ xy: RED }));

    expect(getCommandLightIds()).toEqual([65537, 65538, 65539, 65537, 65538, 65539]);
  });

  it('sends an urgent command before earlier ones', async () => {
    const { client, getCommandLightIds } = await startBlockedClient(100);
    client.setLight(FIRST_ID, { bri: 10 });

    client.setLight(SECOND_ID, { on: false }, { isUrgent: true });
    await advanceTime(1000);

    expect(getCommandLightIds()).toEqual([SECOND_ID, FIRST_ID]);
  });

  it('sends All off before the reads of a listing', async () => {
    const { client, getCommandTimes } = await startClient();
    client.listLights();

    client.setAll(false);
    await advanceTime(1000);

    expect(getCommandTimes()).toEqual([0, 100, 200]);
  });
});

describe('replacement', () => {
  it.each([
    ['replaces a pending color', { xy: RED }, { xy: BLUE }, { xy: BLUE, fadeMs: 0 }],
    ['keeps a replaced brightness', { bri: 10 }, { xy: BLUE }, { bri: 10, xy: BLUE, fadeMs: 0 }],
    ['keeps a replaced on', { on: true }, { xy: BLUE }, { on: true, xy: BLUE, fadeMs: 0 }],
    ['keeps a replaced color', { xy: RED }, { bri: 10 }, { bri: 10, xy: RED, fadeMs: 0 }],
    ['lets an off replace everything', { bri: 10, xy: RED }, { on: false }, { on: false }],
    ['lets an on replace an off', { on: false }, { on: true }, { on: true }],
    ['does not let a color replace an off', { on: false }, { xy: BLUE }, { on: false }],
  ])('%s', async (_, firstState, secondState, expectedFields) => {
    const { client, getCommandFields } = await startBlockedClient(100);

    client.setLight(FIRST_ID, firstState);
    client.setLight(FIRST_ID, secondState);
    await advanceTime(1000);

    expect(getCommandFields()).toEqual([expectedFields]);
  });
});

describe('expiry', () => {
  it('drops the beat colors that would leave more than 250 ms late', async () => {
    const { setEveryLight, getCommandTimes } = await startClient({ lightCount: 5 });

    setEveryLight({ xy: RED }, { expires: true });
    await advanceTime(1000);

    expect(getCommandTimes()).toEqual([0, 100, 200]);
  });

  it('sends any other command however late', async () => {
    const { client, getCommandTimes } = await startBlockedClient(1500);

    client.setLight(FIRST_ID, { on: false, fadeMs: 0 });
    await advanceTime(2000);

    expect(getCommandTimes()).toEqual([1600]);
  });

  it.each([
    ['a silence brightness', { bri: 30, fadeMs: 0 }],
    ['an off', { on: false }],
  ])('still sends %s whose replacement expired', async (_, state) => {
    const { client, getCommandFields } = await startBlockedClient(400);
    client.setLight(FIRST_ID, state);

    client.setLight(FIRST_ID, { on: true, bri: 254, xy: RED }, { expires: true });
    await advanceTime(1000);

    expect(getCommandFields()).toEqual([state]);
  });
});

describe('cancelPendingCommands', () => {
  it('drops queued commands and fade steps', async () => {
    const { client, setEveryLight, getCommandLightIds } = await startClient();
    setEveryLight({ xy: RED, fadeMs: 10_000 });
    await advanceTime(0);

    client.cancelPendingCommands([FIRST_ID, SECOND_ID, THIRD_ID]);
    await advanceTime(5000);

    expect(getCommandLightIds()).toEqual([FIRST_ID]);
  });

  it('leaves the commands of other bulbs', async () => {
    const { client, setEveryLight, getCommandLightIds } = await startClient();
    setEveryLight({ bri: 10 });

    client.cancelPendingCommands([FIRST_ID, THIRD_ID]);
    await advanceTime(1000);

    expect(getCommandLightIds()).toEqual([SECOND_ID]);
  });

  it('still holds the next command until a running fade has ended', async () => {
    const { client, getCommandTimes } = await startClient();
    client.setLight(FIRST_ID, { xy: RED, fadeMs: 800 });
    await advanceTime(0);

    client.cancelPendingCommands([FIRST_ID]);
    client.setLight(FIRST_ID, { xy: BLUE });
    await advanceTime(2000);

    expect(getCommandTimes()).toEqual([0, 1000]);
  });
});

describe('waitUntilIdle', () => {
  it('resolves with the reply to the last command', async () => {
    const { client, gateway, setEveryLight } = await startClient();
    gateway.configure({ delayMs: 30 });
    const startMs = performance.now();
    setEveryLight({ bri: 10 });

    const elapsedMs = client.waitUntilIdle().then(() => performance.now() - startMs);
    await advanceTime(1000);

    expect(await elapsedMs).toBe(230);
  });

  it.each(['cancelPendingCommands', 'disconnect'])('resolves after %s', async (method) => {
    const { client, setEveryLight } = await startClient();
    setEveryLight({ bri: 10 });
    const idlePromise = client.waitUntilIdle();

    client[method]([FIRST_ID, SECOND_ID, THIRD_ID]);

    await expect(idlePromise).resolves.toBeUndefined();
  });
});
