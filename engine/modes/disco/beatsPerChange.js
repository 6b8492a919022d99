import { MIN_SAFE_FLASH_PERIOD_MS } from '../../../constants/limits';

const MAX_FOURTH_BEAT_SENSITIVITY = 25;
const MAX_SECOND_BEAT_SENSITIVITY = 50;
/** 180 BPM is exactly the limit, and its measured tempo is off by up to this fraction. */
const TEMPO_TOLERANCE = 0.02;

/** Returns 1, 2 or 4: a known beat grid changes the lights on every, every second or fourth beat. */
export function computeBeatsPerChange(periodMs, sensitivity) {
  if (sensitivity <= MAX_FOURTH_BEAT_SENSITIVITY) return 4;
  const isTooFast = periodMs < MIN_SAFE_FLASH_PERIOD_MS * (1 - TEMPO_TOLERANCE);
  return isTooFast || sensitivity <= MAX_SECOND_BEAT_SENSITIVITY ? 2 : 1;
}
