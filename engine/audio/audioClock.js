/**
 * Maps positions in the audio stream to the performance.now() clock.
 *
 * Buffers carry no timestamp, and a busy JavaScript thread delivers them late or in bursts. No
 * buffer can arrive before it was recorded, so the earliest arrival gives the best estimate.
 */

/** A delay that every buffer shows for this long is lost audio or clock drift, not a busy thread. */
const OBSERVATION_WINDOW_MS = 500;
/** The last buffer of a burst is up to one buffer late. A delay this far beyond that is a gap. */
const GAP_MARGIN_MS = 50;
/** A smaller delay may be jitter, so each window corrects at most this much of it. */
const MAX_DRIFT_CORRECTION_MS = 4;

export function createAudioClock() {
  let streamEndTimeMs = Infinity;
  let windowStartTimeMs = null;
  let minDelayMs = Infinity;

  /**
   * Returns startTimeMs, the time of the buffer's first sample, and gapMs, the duration of audio
   * that has just been found missing.
   */
  function registerBuffer(durationMs, arrivalTimeMs) {
    windowStartTimeMs ??= arrivalTimeMs;
    let gapMs = 0;
    if (arrivalTimeMs - windowStartTimeMs >= OBSERVATION_WINDOW_MS) {
      if (minDelayMs > durationMs + GAP_MARGIN_MS) gapMs = minDelayMs;
      else streamEndTimeMs += Math.min(minDelayMs, MAX_DRIFT_CORRECTION_MS);
      windowStartTimeMs = arrivalTimeMs;
      minDelayMs = Infinity;
    }
    streamEndTimeMs = Math.min(streamEndTimeMs + gapMs + durationMs, arrivalTimeMs);
    minDelayMs = Math.min(minDelayMs, arrivalTimeMs - streamEndTimeMs);
    return { startTimeMs: streamEndTimeMs - durationMs, gapMs };
  }

  return { registerBuffer };
}
