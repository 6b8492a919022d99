/** Tells silence from the gap between two drum hits, by how long the level stays low. */
import { FRAME_DURATION_MS } from './captureFormat';

const SILENCE_DELAY_MS = 500;

export function createSilenceDetector() {
  let lowLevelDurationMs = 0;

  /** Takes each frame's level. */
  function detectSilence(levelDb, { silenceDb }) {
    lowLevelDurationMs = levelDb < silenceDb ? lowLevelDurationMs + FRAME_DURATION_MS : 0;
    return lowLevelDurationMs >= SILENCE_DELAY_MS;
  }

  return { detectSilence };
}
