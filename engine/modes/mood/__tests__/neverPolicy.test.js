import { advanceTime } from '../../__tests__/connectTestGateway';
import { startTestMood } from './startTestMood';

const countColors = ({ lights }) => new Set(lights.map(({ colorXY }) => String(colorXY))).size;

it.each([
  { lightCount: 3, shakeDelayMs: 50 },
  { lightCount: 3, shakeDelayMs: 150 },
  { lightCount: 8, shakeDelayMs: 250 },
  { lightCount: 8, shakeDelayMs: 550 },
])(
  'repeats no color among $lightCount bulbs for a shake $shakeDelayMs ms into a cycle',
  async ({ lightCount, shakeDelayMs }) => {
    const mood = await startTestMood({ lightCount, samePolicy: 'never', cycleSec: 1 });
    await advanceTime(5000);
    await advanceTime(mood.getStatus().nextCycleAt + 1000 - Date.now() + shakeDelayMs);
    mood.history.length = 0;

    mood.updateConfig({ shakeCount: 1 });
    await advanceTime(5000);

    expect(new Set(mood.history.map(countColors))).toEqual(new Set([lightCount]));
  },
);
