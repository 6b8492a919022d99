/** Auto Disco's rule: a passage that is loud for the last 30 s starts a burst of 4 beats. */
import { FRAME_DURATION_MS } from '../../audio/captureFormat';

const MAX_HISTORY_FRAME_COUNT = 30_000 / FRAME_DURATION_MS;
const MIN_HISTORY_FRAME_COUNT = 10_000 / FRAME_DURATION_MS;
const LOUDNESS_QUANTILE = 0.8;
const BURST_CHANGE_COUNT = 4;
/** Steady music is above its own 80th percentile so often that bursts would follow each other. */
const COOLDOWN_BEAT_COUNT = 16;

export function createBurstTrigger() {
  const loudnessHistoryDb = [];
  let remainingChangeCount = 0;
  let beatsSinceBurst = Infinity;

  /** Takes the 1 s mean level, once per frame. */
  function addLoudness(loudnessDb) {
    loudnessHistoryDb.push(loudnessDb);
    if (loudnessHistoryDb.length > MAX_HISTORY_FRAME_COUNT) loudnessHistoryDb.shift();
  }

  function isLoud() {
    if (loudnessHistoryDb.length < MIN_HISTORY_FRAME_COUNT) return false;
    const currentDb = loudnessHistoryDb.at(-1);
    const lowerCount = loudnessHistoryDb.filter((loudnessDb) => loudnessDb < currentDb).length;
    return lowerCount / loudnessHistoryDb.length > LOUDNESS_QUANTILE;
  }

  /** Counts a light change that lasts beatCount beats. Returns whether it is part of a burst. */
  function countChange(beatCount) {
    if (beatsSinceBurst >= COOLDOWN_BEAT_COUNT && isLoud()) {
      remainingChangeCount = BURST_CHANGE_COUNT;
      beatsSinceBurst = 0;
    }
    const isBurst = remainingChangeCount > 0;
    if (isBurst) remainingChangeCount -= 1;
    else beatsSinceBurst += beatCount;
    return isBurst;
  }

  function cancelBurst() {
    remainingChangeCount = 0;
  }

  return { addLoudness, countChange, cancelBurst };
}
