import { advanceTime } from '../../__tests__/connectTestGateway';
import { startUnattendedFade } from '../sleepFade';
import { startTestMood } from './startTestMood';

const MINUTE_MS = 60_000;
const FIRST_LIGHT_ID = 65537;

function listOnStates({ fakeGateway }) {
  return fakeGateway.getLights().map(({ on }) => on);
}

describe('the sleep timer', () => {
  it('keeps the brightness until the deadline', async () => {
    const { fakeGateway } = await startTestMood({ sleepInMs: MINUTE_MS, brightness: 180 });

    await advanceTime(59_999);

    expect(fakeGateway.getLight(FIRST_LIGHT_ID).brightness).toBe(180);
  });

  it('has halved the brightness 15 s after the deadline', async () => {
    const { fakeGateway } = await startTestMood({ sleepInMs: 10_000, brightness: 180 });

    await advanceTime(25_000);

    expect(fakeGateway.getLight(FIRST_LIGHT_ID).brightness).toBe(90);
  });

  it('switches the bulbs off although the deadline falls into a color fade', async () => {
    const mood = await startTestMood({ sleepInMs: 20_500, cycleSec: 15 });

    await advanceTime(52_000);

    expect(listOnStates(mood)).toEqual([false, false, false]);
  });

  it('reaches all of 50 bulbs before it finishes', async () => {
    const mood = await startTestMood({ lightCount: 50, sleepInMs: 65_000, cycleSec: 60 });
    mood.onFinish.mockImplementation(() => mood.client.cancelPendingCommands(mood.lightIds));

    await advanceTime(2 * MINUTE_MS);

    expect(listOnStates(mood)).not.toContain(true);
  });

  it('reports the fade', async () => {
    const mood = await startTestMood({ sleepInMs: 10_000 });

    await advanceTime(10_000);

    expect(mood.getStatus()).toEqual({ nextCycleAt: null, isFadingOut: true });
  });

  it.each([
    { elapsedMs: 39_999, expectedCount: 0 },
    { elapsedMs: 40_000, expectedCount: 1 },
  ])('has finished $expectedCount times $elapsedMs ms into a 10 s timer', async (example) => {
    const { onFinish } = await startTestMood({ sleepInMs: 10_000 });

    await advanceTime(example.elapsedMs);

    expect(onFinish).toHaveBeenCalledTimes(example.expectedCount);
  });

  it('follows the wall clock when the timers stood still', async () => {
    const mood = await startTestMood({ sleepInMs: 15 * MINUTE_MS });

    jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
    await advanceTime(1000);

    expect(mood.getStatus().isFadingOut).toBe(true);
  });

  it('brings the light back when the timer is switched off during the fade', async () => {
    const mood = await startTestMood({ sleepInMs: 10_000, brightness: 180 });
    await advanceTime(25_000);

    mood.updateSettings({ sleepEndsAt: null });
    await advanceTime(MINUTE_MS);

    expect(mood.fakeGateway.getLight(FIRST_LIGHT_ID)).toMatchObject({ on: true, brightness: 180 });
    expect(mood.onFinish).not.toHaveBeenCalled();
  });
});

describe('Mood that resumes after the deadline', () => {
  it('only fades off if the deadline is at most 10 minutes past', async () => {
    const { setLight } = await startTestMood({ lightCount: 1, sleepInMs: -10 * MINUTE_MS });

    expect(setLight.mock.calls).toEqual([[FIRST_LIGHT_ID, { on: false, fadeMs: 30_000 }]]);
  });

  it('finishes without a command if the deadline is over 10 minutes past', async () => {
    const { setLight, onFinish } = await startTestMood({ sleepInMs: -10 * MINUTE_MS - 1 });

    await advanceTime(0);

    expect(onFinish).toHaveBeenCalledTimes(1);
    expect(setLight).not.toHaveBeenCalled();
  });
});

describe('startUnattendedFade', () => {
  async function startPausedMood() {
    const mood = await startTestMood({ lightCount: 1, brightness: 180 });
    await advanceTime(2000);
    mood.stop();
    mood.setLight.mockClear();
    return mood;
  }

  function fadeUnattended({ client, lightIds }, remainingMs) {
    startUnattendedFade({ gateway: client, lightIds, sleepEndsAt: Date.now() + remainingMs });
  }

  it.each([
    { remainingMs: 12 * MINUTE_MS, fadeMs: 720_000 },
    { remainingMs: 120 * MINUTE_MS, fadeMs: 1_800_000 },
    { remainingMs: -5000, fadeMs: 0 },
  ])('fades over $fadeMs ms when $remainingMs ms remain', async ({ remainingMs, fadeMs }) => {
    const mood = await startPausedMood();

    fadeUnattended(mood, remainingMs);

    expect(mood.setLight.mock.calls).toEqual([
      [FIRST_LIGHT_ID, { on: false, fadeMs }, { isUrgent: true }],
    ]);
  });

  it('leaves a bulb that is off alone', async () => {
    const mood = await startPausedMood();
    mood.client.setAll(false);
    await advanceTime(1000);
    mood.fakeGateway.clearCommands();

    fadeUnattended(mood, 12 * MINUTE_MS);
    await advanceTime(2000);

    expect(mood.fakeGateway.commands).toEqual([]);
  });

  it('is undone when Mood resumes before the deadline', async () => {
    const mood = await startPausedMood();
    fadeUnattended(mood, 2 * MINUTE_MS);
    await advanceTime(MINUTE_MS);

    mood.resume();
    await advanceTime(2 * MINUTE_MS);

    expect(mood.fakeGateway.getLight(FIRST_LIGHT_ID)).toMatchObject({ on: true, brightness: 180 });
  });
});
