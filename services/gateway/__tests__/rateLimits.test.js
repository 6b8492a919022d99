import {
  advanceTime,
  FIRST_ID,
  RED,
  repeatAction,
  SECOND_ID,
  startClient,
} from './support/startClient';

const FRAME_MS = 17;

/** Makes each timeout fire on the first display frame after its due time, as Android does. */
function alignTimersToFrames() {
  const setExactTimeout = setTimeout;
  jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback, delayMs) => {
    const frameMs = Math.ceil((performance.now() + delayMs) / FRAME_MS) * FRAME_MS;
    return setExactTimeout(callback, frameMs - performance.now());
  });
}

function dropNextDatagram(gateway) {
  gateway.configure({ isDropping: true });
  setTimeout(() => gateway.configure({ isDropping: false }), 1);
}

afterEach(() => jest.restoreAllMocks());

it('sends a command without a timer when the queue is free', async () => {
  const { client, gateway } = await startClient();

  client.setLight(FIRST_ID, { bri: 10 });
  await Promise.resolve();

  expect(gateway.getLight(FIRST_ID).brightness).toBe(10);
});

it.each([
  ['standard', [0, 100, 200]],
  ['fast', [0, 40, 80]],
  ['maximum', [0, 0, 0]],
])('spaces the requests of three bulbs at the %s preset', async (preset, expectedTimes) => {
  const { client, setEveryLight, getCommandTimes } = await startClient();
  client.setRateLimitPreset(preset);

  setEveryLight({ bri: 10 });
  await advanceTime(1000);

  expect(getCommandTimes()).toEqual(expectedTimes);
});

it('sends one bulb at most one request in 100 ms at the maximum preset', async () => {
  const { client, getCommandTimes } = await startClient();
  client.setRateLimitPreset('maximum');

  await repeatAction({ count: 30, periodMs: 10 }, () => client.setLight(FIRST_ID, { xy: RED }));

  expect(getCommandTimes()).toEqual([0, 100, 200, 300]);
});

it('counts reads toward the global rate limit', async () => {
  const { client, gateway, getTimes } = await startClient({ lightCount: 1 });

  client.listLights();
  client.setLight(FIRST_ID, { bri: 10 });
  await advanceTime(1000);

  expect(getTimes(gateway.requests)).toEqual([0, 100, 200, 300]);
});

it('keeps one request in flight', async () => {
  const { gateway, setEveryLight, getCommandTimes } = await startClient();
  gateway.configure({ delayMs: 200 });

  setEveryLight({ bri: 10 });
  await advanceTime(1000);

  expect(getCommandTimes()).toEqual([0, 200, 400]);
});

it('does not catch up on the slots that a slow reply took', async () => {
  const { gateway, setEveryLight, getCommandTimes } = await startClient();
  gateway.configure({ delayMs: 230 });
  setEveryLight({ bri: 10 });
  await advanceTime(1);

  gateway.configure({ delayMs: 0 });
  await advanceTime(1000);

  expect(getCommandTimes()).toEqual([0, 230, 330]);
});

it('keeps the global limit after a retransmission', async () => {
  const { gateway, setEveryLight, getCommandTimes } = await startClient();
  dropNextDatagram(gateway);

  setEveryLight({ bri: 10 });
  await advanceTime(1000);

  expect(getCommandTimes()).toEqual([500, 600, 700]);
});

it('keeps the per-bulb limit after a retransmission', async () => {
  const { client, gateway, getCommandTimes } = await startClient();
  client.setRateLimitPreset('maximum');
  dropNextDatagram(gateway);

  await repeatAction({ count: 2, periodMs: 400 }, () => client.setLight(FIRST_ID, { xy: RED }));

  expect(getCommandTimes()).toEqual([500, 600]);
});

it('delivers every on and off of a 5 Hz strobe when timers fire on frames', async () => {
  const { client, gateway } = await startClient({ lightCount: 1 });
  alignTimersToFrames();

  for (let index = 0; index < 200; index += 1) {
    const on = index % 2 === 0;
    const options = { expires: on, nextCommandInMs: 100 };
    setTimeout(() => client.setLight(FIRST_ID, { on, fadeMs: 0 }, options), index * 100);
  }
  await advanceTime(20_000);

  expect(gateway.commands).toHaveLength(200);
});

it('sustains 10 requests a second when timers fire on frames', async () => {
  const { gateway, setEveryLight } = await startClient({ lightCount: 50 });
  alignTimersToFrames();

  setEveryLight({ bri: 10 });
  await advanceTime(2950);

  expect(gateway.commands).toHaveLength(30);
});

it('reports a reply time over 200 ms after a few slow replies', async () => {
  const { client, gateway, setEveryLight } = await startClient();
  gateway.configure({ delayMs: 400 });

  setEveryLight({ bri: 10 });
  await advanceTime(2000);

  expect(client.getTiming().replyTimeMs).toBeGreaterThan(200);
});

it('does not report a slow gateway after one retransmission', async () => {
  const { client, gateway } = await startClient();
  gateway.configure({ delayMs: 500 });

  client.setLight(SECOND_ID, { bri: 10 });
  await advanceTime(500);

  expect(client.getTiming()).toEqual({
    requestIntervalMs: 100,
    lightIntervalMs: 100,
    replyTimeMs: 125,
  });
});
