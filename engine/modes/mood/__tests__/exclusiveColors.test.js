import { advanceTime } from '../../__tests__/connectTestGateway';
import { startTestMood } from './startTestMood';

/** Returns the lowest number of different colors that the bulbs showed after any write. */
function countFewestColors(history) {
  const counts = history.map(
    ({ lights }) => new Set(lights.map(({ colorXY }) => String(colorXY))).size,
  );
  return Math.min(...counts);
}

/** The bulbs start in one color, so the history begins when each has its first Mood color. */
async function startExclusiveMood(options) {
  const mood = await startTestMood({ samePolicy: 'never', hues: [0, 120], ...options });
  await advanceTime(4900);
  mood.history.length = 0;
  return mood;
}

describe('the bulbs under the never policy', () => {
  it.each([
    { lightCount: 3, cycleSec: 1 },
    { lightCount: 3, cycleSec: 15 },
    { lightCount: 20, cycleSec: 1 },
    { lightCount: 20, cycleSec: 15 },
  ])('show $lightCount colors at every moment of $cycleSec s cycles', async (options) => {
    const { history } = await startExclusiveMood(options);

    await advanceTime(90_000);

    expect(countFewestColors(history)).toBe(options.lightCount);
  });

  it('share no color on a slow gateway', async () => {
    const { fakeGateway, history } = await startExclusiveMood({ lightCount: 8, cycleSec: 1 });

    fakeGateway.configure({ delayMs: 350 });
    await advanceTime(60_000);

    expect(countFewestColors(history)).toBe(8);
  });

  it('share no color while Mood resumes after a pause', async () => {
    const mood = await startExclusiveMood({ lightCount: 5 });
    mood.stop();

    mood.resume();
    await advanceTime(2000);

    expect(countFewestColors(mood.history)).toBe(5);
  });
});
