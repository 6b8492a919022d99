import { MIN_SAFE_FLASH_PERIOD_MS } from '../../../constants/limits';

const MAX_FOURTH_BEAT_SENSITIVITY = 25;
const MAX_SECOND_BEAT_SENSITIVITY = 50;
/** 180 BPM is exactly the limit, and its measured tempo is off by up to this fraction. */
const TEMPO_TOLERANCE = 0.02;

/** Returns the number of beats, 1, 2 or 4, from one change on a beat grid to the next. */
export function computeBeatsPerChange(periodMs, sensitivity) {
  if (sensitivity <= MAX_FOURTH_BEAT_SENSITIVITY) return 4;
  const isTooFast = periodMs < MIN_SAFE_FLASH_PERIOD_MS * (1 - TEMPO_TOLERANCE);
  return isTooFast || sensitivity <= MAX_SECOND_BEAT_SENSITIVITY ? 2 : 1;
}
