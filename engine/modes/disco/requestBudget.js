/** How many bulbs fit into a light change. `timing` is the result of GatewayClient.getTiming(). */
import { estimateDeliveryMs } from '../deliveryTime';

/** Bulbs that change within this time look like one change. */
const MAX_CHANGE_SPREAD_MS = 200;
/** Keeps the counts finite when there is no global rate limit and no reply has been timed. */
const MIN_REQUEST_SPACING_MS = 1;

export function computeRequestSpacingMs(timing) {
  return Math.max(estimateDeliveryMs(1, timing), MIN_REQUEST_SPACING_MS);
}

/** Returns how many requests complete within durationMs, and at least one. */
export function countRequestsWithin(durationMs, timing) {
  return Math.max(1, Math.floor(durationMs / computeRequestSpacingMs(timing)));
}

export function countLightsPerChange(timing) {
  return 1 + Math.floor(MAX_CHANGE_SPREAD_MS / computeRequestSpacingMs(timing));
}

/** Returns the time from a change's first request to its last. */
export function computeChangeSpreadMs(selectedLightCount, timing) {
  const lightCount = Math.min(selectedLightCount, countLightsPerChange(timing));
  return Math.max(0, lightCount - 1) * computeRequestSpacingMs(timing);
}
