/** The level rule: a beat is the frame in which the level rises a margin above its 1 s average. */
import { computeMean } from '../../utils/math';
import { FRAME_DURATION_MS } from './captureFormat';

const BASE_MARGIN_DB = 12;
const MARGIN_DB_PER_SENSITIVITY_STEP = 0.1;
const AVERAGED_FRAME_COUNT = 1000 / FRAME_DURATION_MS;

export function computeMarginDb(sensitivity) {
  return BASE_MARGIN_DB - sensitivity * MARGIN_DB_PER_SENSITIVITY_STEP;
}

export function createBeatDetector() {
  let recentLevelsDb = [];
  let wasAboveThreshold = false;

  /** Takes each frame's level. A level below silenceDb is never a beat. */
  function detectBeat(levelDb, { sensitivity, silenceDb }) {
    const meanLevelDb = recentLevelsDb.length > 0 ? computeMean(recentLevelsDb) : levelDb;
    const changeThresholdDb = Math.max(meanLevelDb + computeMarginDb(sensitivity), silenceDb);
    const isAboveThreshold = levelDb > changeThresholdDb;
    const isBeat = isAboveThreshold && !wasAboveThreshold;

    wasAboveThreshold = isAboveThreshold;
    recentLevelsDb = [...recentLevelsDb, levelDb].slice(-AVERAGED_FRAME_COUNT);
    return { isBeat, meanLevelDb, changeThresholdDb };
  }

  return { detectBeat };
}
