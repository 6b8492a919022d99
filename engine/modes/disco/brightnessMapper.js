/** Maps level to brightness, relative to the recent peak so that quiet music uses the range. */
import { interpolateLinear } from '../../../utils/math';
import { FRAME_DURATION_MS } from '../../audio/captureFormat';

const PEAK_WINDOW_MS = 10_000;
/** Keeps a sound just above silenceDb from reaching maxBri. */
const MIN_LEVEL_SPAN_DB = 10;

export function createBrightnessMapper() {
  const levelsDb = [];

  function addLevel(levelDb) {
    levelsDb.push(levelDb);
    if (levelsDb.length > PEAK_WINDOW_MS / FRAME_DURATION_MS) levelsDb.shift();
  }

  function findPeakDb(windowMs) {
    return Math.max(...levelsDb.slice(-Math.ceil(windowMs / FRAME_DURATION_MS)));
  }

  /** Returns the brightness of the loudest frame in the last windowMs. */
  function computeBrightness(windowMs, { silenceDb, minBri, maxBri }) {
    const spanDb = Math.max(findPeakDb(PEAK_WINDOW_MS) - silenceDb, MIN_LEVEL_SPAN_DB);
    const fraction = Math.max(0, (findPeakDb(windowMs) - silenceDb) / spanDb);
    return Math.round(interpolateLinear(minBri, maxBri, fraction));
  }

  return { addLevel, computeBrightness };
}
