/**
 * Maps positions in the audio stream to the performance.now() clock.
 *
 * Buffers carry no timestamp, and a busy JavaScript thread delivers them late or in bursts. No
 * buffer can arrive before it was recorded, so the earliest arrival gives the best estimate.
 */

/** A delay that every buffer shows for this long is lost audio or clock drift, not a busy thread. */
const OBSERVATION_WINDOW_MS = 500;
const MAX_BURST_MS = OBSERVATION_WINDOW_MS / 2;
/** The last buffer of a burst is up to one buffer late. A delay this far beyond that is a gap. */
const GAP_MARGIN_MS = 50;
/** A smaller delay may be jitter, so each window corrects at most this much of it. */
const MAX_DRIFT_CORRECTION_MS = 4;

export function createAudioClock() {
  let streamEndTimeMs = Infinity;
  let windowStartTimeMs = null;
  let lastArrivalTimeMs = null;
  let minDelayMs = Infinity;

  /**
   * Returns startTimeMs, the time of the buffer's first sample, and gapMs, the duration of audio
   * that has just been found missing.
   */
  function registerBuffer(durationMs, arrivalTimeMs) {
    windowStartTimeMs ??= arrivalTimeMs;
    let gapMs = 0;
    if (arrivalTimeMs - windowStartTimeMs >= OBSERVATION_WINDOW_MS) {
      // A single burst proves no gap: the thread may have stalled again before its last buffer.
      const isSingleBurst = lastArrivalTimeMs + durationMs - windowStartTimeMs < MAX_BURST_MS;
      if (!isSingleBurst && minDelayMs > durationMs + GAP_MARGIN_MS) gapMs = minDelayMs;
      else streamEndTimeMs += Math.min(minDelayMs, MAX_DRIFT_CORRECTION_MS);
      windowStartTimeMs = arrivalTimeMs;
      minDelayMs = Infinity;
    }
    streamEndTimeMs = Math.min(streamEndTimeMs + gapMs + durationMs, arrivalTimeMs);
    minDelayMs = Math.min(minDelayMs, arrivalTimeMs - streamEndTimeMs);
    lastArrivalTimeMs = arrivalTimeMs;
    return { startTimeMs: streamEndTimeMs - durationMs, gapMs };
  }

  return { registerBuffer };
}
