import { screen } from '@testing-library/react-native';
import { openMood } from '../support/moodScreen';
import { advanceTime, pickOption, pressControl } from '../support/renderApp';

/** Shorter than the time between two requests, so every state of the bulbs is sampled. */
const SAMPLE_INTERVAL_MS = 50;
/** The bulbs start in the same white and get their first colors one after another. */
const FIRST_COLORS_MS = 600;

/** Returns the bulbs' colors at each sample during the next `durationMs`. */
async function sampleColors(gateway, durationMs) {
  const samples = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    samples.push(gateway.getLights().map(({ colorXY }) => String(colorXY)));
  }
  return samples;
}

describe('Mood', () => {
  it('never lets three bulbs share a color in 10 s of one-second cycles', async () => {
    const { gateway } = await openMood();
    await pickOption('Same color on all bulbs', 'never');
    await pickOption('Change every', 1);

    await pressControl('Start mood');
    await advanceTime(FIRST_COLORS_MS);
    gateway.clearCommands();
    const samples = await sampleColors(gateway, 10_000);

    expect(samples.filter((colors) => new Set(colors).size < 3)).toEqual([]);
    expect(gateway.commands).toHaveLength(30);
  });

  it('fades the lights off and goes idle after a 15-minute sleep timer', async () => {
    const { gateway } = await openMood({ moodSettings: { cycleSec: 600 } });
    await pickOption('Sleep timer', 15);

    await pressControl('Start mood');
    await advanceTime(15 * 60_000 + 32_000);

    expect(
      gateway.commands.filter(({ bri, fadeMs }) => bri === 0 && fadeMs === 30_000),
    ).toHaveLength(3);
    expect(gateway.getLights().map(({ on }) => on)).toEqual([false, false, false]);
    expect(screen.getByRole('button', { name: 'Start mood' })).toBeOnTheScreen();
  });
});
