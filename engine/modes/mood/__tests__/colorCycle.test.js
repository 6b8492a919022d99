import { createDefaultHome } from '../../../../dev/fakeHomes';
import { advanceTime } from '../../__tests__/connectTestGateway';
import { createPalette, startTestMood } from './startTestMood';

const [RED, GREEN, BLUE] = ['#ff0000', '#00ff00', '#0000ff'];
const CEILING_ID = 65540;
const PANTRY_ID = 65543;

describe('the Mood cycle', () => {
  it('shows the first colors within a second, whatever the cycle time', async () => {
    const mood = await startTestMood({ cycleSec: 600 });

    await advanceTime(1000);

    expect(mood.listShownColors()).toEqual([RED, RED, RED]);
  });

  it('sets the brightness of every bulb', async () => {
    const { fakeGateway } = await startTestMood({ brightness: 90 });

    await advanceTime(1000);

    expect(fakeGateway.getLights().map(({ brightness }) => brightness)).toEqual([90, 90, 90]);
  });

  it('scales the saturation by the intensity', async () => {
    const mood = await startTestMood({ lightCount: 1, intensity: 60 });

    await advanceTime(1000);

    expect(mood.listShownColors()).toEqual(['#ff6666']);
  });

  it.each([
    { elapsedMs: 9_900, expectedColor: RED },
    { elapsedMs: 19_900, expectedColor: GREEN },
    { elapsedMs: 29_900, expectedColor: BLUE },
    { elapsedMs: 39_900, expectedColor: RED },
  ])('has reached $expectedColor after $elapsedMs ms of 10 s cycles', async (example) => {
    const mood = await startTestMood({ lightCount: 1, cycleSec: 10 });

    await advanceTime(example.elapsedMs);

    expect(mood.listShownColors()).toEqual([example.expectedColor]);
  });

  it.each([
    { cycleSec: 1, fadeMs: 1000 },
    { cycleSec: 15, fadeMs: 15_000 },
    { cycleSec: 600, fadeMs: 60_000 },
  ])('fades for $fadeMs ms in a cycle of $cycleSec s', async ({ cycleSec, fadeMs }) => {
    const { setLight } = await startTestMood({ cycleSec });

    await advanceTime(cycleSec * 1000);

    expect(setLight.mock.lastCall[1]).toMatchObject({ fadeMs });
  });

  it('reports when the next colors come', async () => {
    const mood = await startTestMood({ cycleSec: 15 });

    await advanceTime(18_000);

    expect(mood.getStatus().nextCycleAt - Date.now()).toBe(12_000);
  });

  it('waits until all of 50 bulbs have one cycle before it starts the next', async () => {
    const mood = await startTestMood({ lightCount: 50, cycleSec: 1 });

    await advanceTime(14_950);

    expect(new Set(mood.listShownColors())).toEqual(new Set([GREEN]));
  });

  it('gives a warm/cool bulb the nearest color temperature', async () => {
    const { fakeGateway } = await startTestMood({ home: createDefaultHome(), hues: [210] });

    await advanceTime(2000);

    expect(fakeGateway.getLight(CEILING_ID).mired).toBe(250);
  });

  it('switches a white bulb on at the brightness', async () => {
    const { fakeGateway } = await startTestMood({ home: createDefaultHome(), brightness: 90 });

    await advanceTime(2000);

    expect(fakeGateway.getLight(PANTRY_ID)).toMatchObject({ on: true, brightness: 90 });
  });

  it('sends nothing after it stops', async () => {
    const mood = await startTestMood({ cycleSec: 1, sleepInMs: 2000 });
    mood.setLight.mockClear();

    mood.stop();
    await advanceTime(5000);

    expect(mood.setLight).not.toHaveBeenCalled();
  });
});

describe('a change during a 10-minute Mood cycle', () => {
  async function startSettledMood(options) {
    const mood = await startTestMood({ cycleSec: 600, ...options });
    await advanceTime(2000);
    return mood;
  }

  it('shows a new theme within a second', async () => {
    const mood = await startSettledMood();

    mood.updateConfig({ palette: createPalette([240, 60]) });
    await advanceTime(1000);

    expect(mood.listShownColors()).toEqual([BLUE, BLUE, BLUE]);
  });

  it('interrupts a long fade at its next step', async () => {
    const mood = await startSettledMood();
    await advanceTime(610_500);

    mood.updateConfig({ palette: createPalette([240]) });
    await advanceTime(1000);

    expect(mood.listShownColors()).toEqual([BLUE, BLUE, BLUE]);
  });

  it('shows a new policy within a second', async () => {
    const mood = await startSettledMood();

    mood.updateSettings({ samePolicy: 'never' });
    await advanceTime(1000);

    expect(new Set(mood.listShownColors()).size).toBe(3);
  });

  it('shows a new brightness within a second', async () => {
    const mood = await startSettledMood();

    mood.updateSettings({ brightness: 40 });
    await advanceTime(1000);

    expect(mood.fakeGateway.getLights().map(({ brightness }) => brightness)).toEqual([40, 40, 40]);
  });

  it('keeps the colors when the brightness changes', async () => {
    const mood = await startSettledMood({ samePolicy: 'never' });
    const expectedColors = mood.listShownColors();

    mood.updateSettings({ brightness: 40 });
    await advanceTime(1000);

    expect(mood.listShownColors()).toEqual(expectedColors);
  });

  it('uses a new cycle time at once', async () => {
    const mood = await startSettledMood();

    mood.updateSettings({ cycleSec: 2 });
    await advanceTime(3900);

    expect(mood.listShownColors()).toEqual([GREEN, GREEN, GREEN]);
  });

  it('sends nothing when only the shake switch changes', async () => {
    const mood = await startSettledMood();
    mood.setLight.mockClear();

    mood.updateSettings({ shake: true });

    expect(mood.setLight).not.toHaveBeenCalled();
  });

  it('shows another color within a second of every shake', async () => {
    const mood = await startSettledMood({ lightCount: 1, hues: [0, 120] });
    const shownColors = [];

    for (const shakeCount of [1, 2, 3, 4, 5, 6]) {
      mood.updateConfig({ shakeCount });
      await advanceTime(1000);
      shownColors.push(...mood.listShownColors());
    }

    expect(shownColors).toEqual([GREEN, RED, GREEN, RED, GREEN, RED]);
  });

  it('leaves a deselected bulb out of the later cycles', async () => {
    const mood = await startSettledMood();

    mood.updateConfig({ lightIds: [65537, 65539] });
    await advanceTime(660_000);

    expect(mood.listShownColors()).toEqual([GREEN, RED, GREEN]);
  });
});
