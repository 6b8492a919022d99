import { DEFAULT_MOOD_SETTINGS } from '../../../../constants/defaultSettings';
import { createColorHome } from '../../../../dev/fakeHomes';
import { convertXyToHex } from '../../../../utils/color';
import { createSeededRandom } from '../../../../utils/random';
import { connectTestGateway } from '../../__tests__/connectTestGateway';
import { startMoodMode } from '../../moodMode';

const RED_GREEN_BLUE = [0, 120, 240];

export function createPalette(hues) {
  return hues.map((h) => ({ h, s: 100, v: 100 }));
}

/**
 * Starts Mood through the real client, by default with one color for all bulbs. `sleepInMs` sets
 * the sleep deadline relative to the start. The remaining options are mood settings.
 */
export async function startTestMood({
  lightCount = 3,
  home = createColorHome(lightCount),
  hues = RED_GREEN_BLUE,
  sleepInMs,
  ...settings
} = {}) {
  const connection = await connectTestGateway({ home });
  const sleepEndsAt = sleepInMs === undefined ? null : Date.now() + sleepInMs;
  let config = {
    settings: { ...DEFAULT_MOOD_SETTINGS, samePolicy: 'always', sleepEndsAt, ...settings },
    palette: createPalette(hues),
    lightIds: connection.lightIds,
    shakeCount: 0,
  };
  const setLight = jest.spyOn(connection.client, 'setLight');
  const options = {
    gateway: connection.client,
    random: createSeededRandom(1),
    onStatus: jest.fn(),
    onFinish: jest.fn(),
  };
  let mode = startMoodMode({ ...options, config });

  function updateConfig(changes) {
    config = { ...config, ...changes };
    mode.update(config);
  }

  return {
    ...connection,
    setLight,
    onFinish: options.onFinish,
    getStatus: () => options.onStatus.mock.lastCall[0],
    listShownColors: () =>
      connection.fakeGateway.getLights().map(({ colorXY }) => convertXyToHex(colorXY)),
    updateConfig,
    updateSettings: (changes) => updateConfig({ settings: { ...config.settings, ...changes } }),
    stop: () => mode.stop(),
    resume() {
      mode = startMoodMode({ ...options, config });
    },
  };
}
