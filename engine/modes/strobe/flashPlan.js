/** Fits the requested strobe rate into what the gateway can deliver. */
import { STROBE_RATE_HZ_RANGE } from '../../../constants/limits';
import { clampToRange } from '../../../utils/math';
import { estimateDeliveryMs } from '../deliveryTime';

const MS_PER_SECOND = 1000;
/** One request switches a bulb on and another switches it off. */
export const REQUESTS_PER_FLASH = 2;
const SLOW_REPLY_MS = 200;

/**
 * Half of the period, or less if that leaves the dark phase a slot for one of the client's reads,
 * which would otherwise delay a flash. It is never shorter than the on commands take.
 */
function computeOnDurationMs(periodMs, lightsPerFlash, timing) {
  const darkDurationMs = Math.max(periodMs / 2, estimateDeliveryMs(lightsPerFlash + 1, timing));
  const onDeliveryMs = estimateDeliveryMs(lightsPerFlash, timing);
  return Math.max(periodMs - darkDurationMs, onDeliveryMs, timing.lightIntervalMs);
}

/**
 * Returns the time between flashes and the number of bulbs in each. Fewer bulbs per flash come
 * first; the period grows only when a single bulb does not fit or the replies are slow.
 */
export function planFlashes({ rateHz, lightCount, timing }) {
  const gatewayTimePerLightMs = estimateDeliveryMs(REQUESTS_PER_FLASH, timing);
  const minLightPeriodMs = REQUESTS_PER_FLASH * timing.lightIntervalMs;
  const slowdownFactor = Math.max(1, (timing.replyTimeMs ?? 0) / SLOW_REPLY_MS);
  const requestedPeriodMs = MS_PER_SECOND / rateHz;

  const periodMs = Math.min(
    MS_PER_SECOND / STROBE_RATE_HZ_RANGE.min,
    Math.max(
      requestedPeriodMs * slowdownFactor,
      gatewayTimePerLightMs,
      minLightPeriodMs / Math.max(lightCount, 1),
    ),
  );

  // A bulb that cannot flash in every period shares the flashes with other groups of bulbs.
  const groupCount = Math.ceil(minLightPeriodMs / periodMs);
  const lightsPerFlash = clampToRange(Math.floor(periodMs / gatewayTimePerLightMs), {
    min: 1,
    max: Math.floor(lightCount / groupCount),
  });

  return {
    periodMs,
    onDurationMs: computeOnDurationMs(periodMs, lightsPerFlash, timing),
    lightsPerFlash,
    effectiveRateHz: Number((MS_PER_SECOND / periodMs).toFixed(1)),
  };
}
