import { PARTY_THEME } from '../../../../constants/builtInThemes';
import { DEFAULT_STROBE_SETTINGS } from '../../../../constants/defaultSettings';
import { createColorHome } from '../../../../dev/fakeHomes';
import { createSeededRandom } from '../../../../utils/random';
import { connectTestGateway } from '../../__tests__/connectTestGateway';
import { startStrobeMode } from '../../strobeMode';

/** Starts Strobe through the real client. The remaining options are strobe settings. */
export async function startTestStrobe({ lightCount = 1, rateLimitPreset, ...settings } = {}) {
  const connection = await connectTestGateway({
    home: createColorHome(lightCount),
    rateLimitPreset,
  });
  const config = {
    settings: { ...DEFAULT_STROBE_SETTINGS, ...settings },
    palette: PARTY_THEME.colors,
    lightIds: connection.lightIds,
  };
  const options = {
    gateway: connection.client,
    random: createSeededRandom(1),
    flashClock: { lastFlashTimeMs: -Infinity },
    config,
    onStatus: jest.fn(),
  };
  let mode = startStrobeMode(options);

  return {
    ...connection,
    getStatus: () => options.onStatus.mock.lastCall[0],
    /** Returns the history entries in which a bulb lit up. */
    listFlashes: () => connection.history.filter(({ light }) => light.on),
    updateSettings: (changes) =>
      mode.update({ ...config, settings: { ...config.settings, ...changes } }),
    selectLights: (lightIds) => mode.update({ ...config, lightIds }),
    stop: () => mode.stop(),
    restart() {
      mode.stop();
      mode = startStrobeMode(options);
    },
  };
}
