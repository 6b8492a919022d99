/**
 * Modes space their flashes when they queue them. A slow reply delays one flash and not the next,
 * which could still put a fourth into one second. This guard drops that flash.
 */
import { MAX_SAFE_FLASH_RATE_HZ } from '../../constants/limits';
import { TIMER_TOLERANCE_MS } from './rateLimiter';

const WINDOW_MS = 1000 - TIMER_TOLERANCE_MS;

/** Returns a function that tells whether the flash command from `queuedMs` may leave at `nowMs`. */
export function createFlashGuard() {
  let recentFlashes = [];

  return function admitFlash(queuedMs, nowMs) {
    // Commands that were queued together are one flash on several bulbs.
    const isSameFlash = (flash) => Math.abs(flash.queuedMs - queuedMs) <= TIMER_TOLERANCE_MS;
    if (recentFlashes.some(isSameFlash)) return true;

    if (recentFlashes.length === MAX_SAFE_FLASH_RATE_HZ) {
      const [oldest] = recentFlashes;
      const isFastByRequest = queuedMs - oldest.queuedMs < WINDOW_MS;
      if (!isFastByRequest && nowMs - oldest.sentMs < WINDOW_MS) return false;
    }
    recentFlashes = [...recentFlashes, { queuedMs, sentMs: nowMs }].slice(-MAX_SAFE_FLASH_RATE_HZ);
    return true;
  };
}
