/** Gives the bulbs new colors every cycle, and applies setting changes without waiting for one. */
import { convertHsvToLightColor } from '../../../utils/color';
import { scaleSaturation } from '../../palette';
import { estimateDeliveryMs } from '../deliveryTime';
import { createColorSequence } from './colorSequence';

const MS_PER_SECOND = 1000;
const MAX_CYCLE_FADE_MS = 60_000;
const SHORT_FADE_MS = 500;
/** With a short fade, brightness may change too, and that is a request of its own. */
const REQUESTS_PER_SHORT_FADE = 2;

function hasColorInputChanged(previous, next) {
  return (
    previous.settings.samePolicy !== next.settings.samePolicy ||
    ['palette', 'lightIds', 'shakeCount'].some((name) => previous[name] !== next[name])
  );
}

function hasCommandInputChanged(previous, next) {
  return ['brightness', 'intensity', 'cycleSec'].some(
    (name) => previous.settings[name] !== next.settings[name],
  );
}

/** onSchedule receives the time of the next cycle, in epoch milliseconds. */
export function startColorCycle({ gateway, random, config: initialConfig, onSchedule }) {
  const sequence = createColorSequence(random);
  let config = initialConfig;
  let colorsByLightId = sequence.assignColors(config);
  let cycleTimer = null;

  function sendColors({ maxFadeMs, requestsPerLight }) {
    const { brightness, intensity, cycleSec } = config.settings;
    // A cycle lasts until every bulb has its color; otherwise bulbs would show different cycles.
    const requestCount = colorsByLightId.size * requestsPerLight;
    const deliveryMs = Math.ceil(estimateDeliveryMs(requestCount, gateway.getTiming()));
    const cycleMs = Math.max(cycleSec * MS_PER_SECOND, deliveryMs);
    const fadeMs = Math.min(cycleSec * MS_PER_SECOND, maxFadeMs);

    colorsByLightId.forEach((color, lightId) => {
      const [scaledColor] = scaleSaturation([color], intensity);
      const command = { on: true, bri: brightness, ...convertHsvToLightColor(scaledColor), fadeMs };
      gateway.setLight(lightId, command, { nextCommandInMs: cycleMs });
    });

    clearTimeout(cycleTimer);
    cycleTimer = setTimeout(runCycle, cycleMs);
    onSchedule(Date.now() + cycleMs);
  }

  function sendShortFade() {
    sendColors({ maxFadeMs: SHORT_FADE_MS, requestsPerLight: REQUESTS_PER_SHORT_FADE });
  }

  function runCycle() {
    sequence.advanceCycle();
    colorsByLightId = sequence.assignColors(config);
    sendColors({ maxFadeMs: MAX_CYCLE_FADE_MS, requestsPerLight: 1 });
  }

  function update(nextConfig) {
    const previousConfig = config;
    config = nextConfig;
    if (config.shakeCount > previousConfig.shakeCount) sequence.shuffleOrder();
    if (hasColorInputChanged(previousConfig, config)) {
      colorsByLightId = sequence.assignColors(config);
      sendShortFade();
    } else if (hasCommandInputChanged(previousConfig, config)) {
      sendShortFade();
    }
  }

  sendShortFade();
  return { update, stop: () => clearTimeout(cycleTimer) };
}
