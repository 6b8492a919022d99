/**
 * A color fade and a brightness are two requests, and a bulb ignores requests while it fades. The
 * color leaves on the beat, and the brightness in the last free moment before the next change.
 */
import { createRoundRobin } from '../roundRobin';
import {
  computeRequestSpacingMs,
  countLightsPerChange,
  countRequestsWithin,
} from './requestBudget';

const FADE_BEAT_FRACTION = 0.5;
/** An eighth of the scale. A smaller step is not worth a request, which can shorten a fade. */
const MIN_BRIGHTNESS_STEP = 32;

export function createSmoothTransition({ gateway, getConfig, takeLights, selectNextColor }) {
  const brightnessRoundRobin = createRoundRobin();
  let brightnessTimer;

  /** A bulb that is off needs its brightness to turn on, and a white bulb has nothing else. */
  function takesBrightnessOnBeat(lightId) {
    const light = gateway.getLight(lightId);
    return !light?.on || light.type === 'white';
  }

  function needsBrightnessRequest(lightId, bri) {
    if (takesBrightnessOnBeat(lightId)) return false;
    const { brightness } = gateway.getLight(lightId);
    const { minBri, maxBri } = getConfig().settings;
    const isOutOfRange = brightness < minBri || brightness > maxBri;
    return isOutOfRange || Math.abs(brightness - bri) >= MIN_BRIGHTNESS_STEP;
  }

  function sendChange({ bri, periodMs, beatCount }) {
    const timing = gateway.getTiming();
    const intervalMs = periodMs * beatCount;
    const brightnessDelayMs = intervalMs - timing.lightIntervalMs;
    const brightnessIds = brightnessRoundRobin.takeNext(
      getConfig().lightIds.filter((lightId) => needsBrightnessRequest(lightId, bri)),
      countRequestsWithin(timing.lightIntervalMs, timing),
    );
    const colorWindowMs = brightnessIds.length > 0 ? brightnessDelayMs : intervalMs;
    const colorIds = takeLights(
      Math.min(countLightsPerChange(timing), countRequestsWithin(colorWindowMs, timing)),
    );

    colorIds.forEach((lightId, index) => {
      const command = {
        on: true,
        ...selectNextColor(lightId),
        fadeMs: periodMs * FADE_BEAT_FRACTION,
      };
      if (takesBrightnessOnBeat(lightId)) command.bri = bri;
      const nextCommandInMs = brightnessIds.includes(lightId)
        ? brightnessDelayMs - index * computeRequestSpacingMs(timing)
        : intervalMs;
      gateway.setLight(lightId, command, { expires: true, nextCommandInMs });
    });
    brightnessTimer = setTimeout(() => {
      brightnessIds
        .filter((lightId) => getConfig().lightIds.includes(lightId))
        .forEach((lightId) => gateway.setLight(lightId, { bri, fadeMs: timing.lightIntervalMs }));
    }, brightnessDelayMs);
  }

  return { sendChange, cancelBrightness: () => clearTimeout(brightnessTimer) };
}
