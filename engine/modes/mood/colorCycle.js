/** Gives the bulbs new colors every cycle, and applies setting changes without waiting for one. */
import { convertHsvToLightColor } from '../../../utils/color';
import { scaleSaturation } from '../../palette';
import { createColorSequence } from './colorSequence';

const MS_PER_SECOND = 1000;
const MAX_CYCLE_FADE_MS = 60_000;
const SHORT_FADE_MS = 500;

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
  const sequence = createColorSequence({ random, getLight: gateway.getLight });
  let config = initialConfig;
  let colorsByLightId = sequence.assignColors(config);
  let cycleTimer = null;
  let isSending = false;

  function cancelNextCycle() {
    clearTimeout(cycleTimer);
    cycleTimer = null;
  }

  function sendColors(maxFadeMs) {
    const { brightness, intensity, cycleSec } = config.settings;
    const cycleMs = cycleSec * MS_PER_SECOND;
    const fadeMs = Math.min(cycleMs, maxFadeMs);

    colorsByLightId.forEach((color, lightId) => {
      const [scaledColor] = scaleSaturation([color], intensity);
      const command = { on: true, bri: brightness, ...convertHsvToLightColor(scaledColor), fadeMs };
      gateway.setLight(lightId, command, { nextCommandInMs: cycleMs });
    });

    isSending = true;
    gateway.waitUntilIdle().then(() => {
      isSending = false;
    });

    cancelNextCycle();
    cycleTimer = setTimeout(runCycle, cycleMs);
    onSchedule(Date.now() + cycleMs);
  }

  async function runCycle() {
    const firedTimer = cycleTimer;
    // Many bulbs or slow replies can outlast a short cycle. Overtaking it would break the policy.
    await gateway.waitUntilIdle();
    if (cycleTimer !== firedTimer) return;
    sequence.advanceCycle();
    colorsByLightId = sequence.assignColors(config);
    sendColors(MAX_CYCLE_FADE_MS);
  }

  function update(nextConfig) {
    const previousConfig = config;
    config = nextConfig;
    if (config.shakeCount > previousConfig.shakeCount) sequence.shuffleOrder(config);
    const needsNewColors = hasColorInputChanged(previousConfig, config);
    if (needsNewColors) {
      colorsByLightId = sequence.assignColors(config, { isInterrupting: isSending });
    }
    if (needsNewColors || hasCommandInputChanged(previousConfig, config)) sendColors(SHORT_FADE_MS);
  }

  sendColors(SHORT_FADE_MS);
  return { update, stop: cancelNextCycle };
}
