/**
 * Maps positions in the audio stream to the performance.now() clock.
 *
 * Buffers carry no timestamp, and a busy JavaScript thread delivers them late or in bursts. No
 * buffer can arrive before it was recorded, so the earliest arrival gives the best estimate.
 */

/** A delay that every buffer shows for this long is lost audio or clock drift, not a busy thread. */
const OBSERVATION_WINDOW_MS = 500;

export function createAudioClock() {
  let streamEndTimeMs = Infinity;
  let windowStartTimeMs = null;
  let minDelayMs = Infinity;

  /**
   * Returns startTimeMs, the time of the buffer's first sample, and gapMs, the time that is missing
   * from the stream before it.
   */
  function registerBuffer(durationMs, arrivalTimeMs) {
    windowStartTimeMs ??= arrivalTimeMs;
    let gapMs = 0;
    if (arrivalTimeMs - windowStartTimeMs >= OBSERVATION_WINDOW_MS) {
      gapMs = minDelayMs;
      windowStartTimeMs = arrivalTimeMs;
      minDelayMs = Infinity;
    }
    streamEndTimeMs = Math.min(streamEndTimeMs + gapMs + durationMs, arrivalTimeMs);
    minDelayMs = Math.min(minDelayMs, arrivalTimeMs - streamEndTimeMs);
    return { startTimeMs: streamEndTimeMs - durationMs, gapMs };
  }

  return { registerBuffer };
}
