/** The command queue's global rate limit: when the next request of any kind may leave. */
import { REQUEST_RETRANSMISSION_MS } from '../../constants/gateway';
import { clampToRange, interpolateLinear } from '../../utils/math';

/** The shortest time between two writes to one bulb, at every preset. */
export const LIGHT_INTERVAL_MS = 100;
/**
 * Android fires timers on 16.7 ms frames. A request that is late by up to this much counts as sent
 * on time, since the lateness would otherwise add up and cost one slot in seven.
 */
export const TIMER_TOLERANCE_MS = 20;

const REQUEST_INTERVALS_MS = { standard: 100, fast: 40, maximum: 0 };
const MAX_BACKLOG_MS = 3000;
const BACKOFF_RANGE_MS = { min: 500, max: 2000 };
/** Low enough that one retransmitted request does not make the gateway count as slow. */
const REPLY_TIME_SMOOTHING = 0.25;

const MIN_FADE_STEP_MS = 1000;
/** Fade steps use at most one slot in three. */
const SLOTS_PER_FADE_STEP = 3;

export function createRateLimiter() {
  let requestIntervalMs = REQUEST_INTERVALS_MS.standard;
  let lastSlotMs = -Infinity;
  let wasUrgent = false;
  /** When a gateway limited to the standard rate will have processed every request. */
  let backlogEndMs = -Infinity;
  let backoffMs = 0;
  let backoffEndMs = -Infinity;
  let replyTimeMs = null;

  /**
   * Returns when the request that was just answered reached the gateway. An unusually late reply
   * answers a retransmission, and the next request must keep its distance from that.
   */
  function estimateArrivalMs() {
    const nowMs = performance.now();
    const thresholdMs = Math.max(REQUEST_RETRANSMISSION_MS, 2 * (replyTimeMs ?? 0));
    return nowMs - lastSlotMs >= thresholdMs ? nowMs : lastSlotMs;
  }

  /** No later command corrects a dropped urgent one, so those always use the standard interval. */
  function getNextSlotMs() {
    const intervalMs = wasUrgent ? REQUEST_INTERVALS_MS.standard : requestIntervalMs;
    return Math.max(lastSlotMs + intervalMs, backoffEndMs);
  }

  return {
    estimateArrivalMs,
    getNextSlotMs,
    getBacklogEndMs: () => backlogEndMs,
    getLastSlotMs: () => lastSlotMs,
    getTiming: () => ({ requestIntervalMs, lightIntervalMs: LIGHT_INTERVAL_MS, replyTimeMs }),
    computeFadeStepMs: (lightCount) =>
      Math.max(MIN_FADE_STEP_MS, lightCount * SLOTS_PER_FADE_STEP * requestIntervalMs),

    setPreset(preset) {
      requestIntervalMs = REQUEST_INTERVALS_MS[preset];
    },
    recordRequest(slotMs, { isUrgent }) {
      lastSlotMs = slotMs;
      wasUrgent = isUrgent;
      const backlogMs = Math.max(0, backlogEndMs - slotMs) + REQUEST_INTERVALS_MS.standard;
      backlogEndMs = slotMs + Math.min(backlogMs, MAX_BACKLOG_MS);
    },
    recordReply(elapsedMs) {
      lastSlotMs = estimateArrivalMs();
      backoffMs = 0;
      replyTimeMs = interpolateLinear(replyTimeMs ?? elapsedMs, elapsedMs, REPLY_TIME_SMOOTHING);
    },
    recordRefusal() {
      backoffMs = clampToRange(backoffMs * 2, BACKOFF_RANGE_MS);
      backoffEndMs = performance.now() + backoffMs;
    },
  };
}
