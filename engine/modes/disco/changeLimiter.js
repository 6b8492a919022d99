/** Starts light changes at least 1/3 s apart, whatever triggers them, across restarts too. */
import { MIN_SAFE_FLASH_PERIOD_MS } from '../../../constants/limits';

/**
 * React Native fires timers once per display frame. The interval counts from the time at which a
 * change was due, or at 180 BPM this jitter would add up from beat to beat.
 */
const TIMER_JITTER_MS = 17;

export function createChangeLimiter(flashClock) {
  let timer;

  /** Calls applyChange as soon as allowed, or never if that is over maxDelayMs after dueTimeMs. */
  function requestChange(applyChange, { dueTimeMs, maxDelayMs }) {
    const allowedTimeMs = flashClock.lastFlashTimeMs + MIN_SAFE_FLASH_PERIOD_MS;
    if (allowedTimeMs - dueTimeMs > maxDelayMs) return;

    const nowMs = performance.now();
    const startTimeMs = Math.max(allowedTimeMs, dueTimeMs, nowMs - TIMER_JITTER_MS);
    flashClock.lastFlashTimeMs = startTimeMs;
    if (allowedTimeMs > nowMs) timer = setTimeout(applyChange, Math.ceil(allowedTimeMs - nowMs));
    else applyChange();
  }

  return { requestChange, stop: () => clearTimeout(timer) };
}
