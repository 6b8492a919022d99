import { TAP_BPM_RANGE } from '../../constants/limits';
import { clampToRange } from '../../utils/math';

const MS_PER_MINUTE = 60_000;
const MAX_TAP_INTERVAL_MS = 2000;
const AVERAGED_INTERVAL_COUNT = 4;

export function convertBpmToPeriodMs(bpm) {
  return MS_PER_MINUTE / bpm;
}

export function convertPeriodMsToBpm(periodMs) {
  return MS_PER_MINUTE / periodMs;
}

/** Returns the tap times that count after a tap at timeMs. A long gap starts a new series. */
export function appendTap(tapTimesMs, timeMs) {
  const isNewSeries = tapTimesMs.length === 0 || timeMs - tapTimesMs.at(-1) > MAX_TAP_INTERVAL_MS;
  return isNewSeries ? [timeMs] : [...tapTimesMs.slice(-AVERAGED_INTERVAL_COUNT), timeMs];
}

/** Returns null before the second tap. */
export function computeTapBpm(tapTimesMs) {
  if (tapTimesMs.length < 2) return null;
  const meanIntervalMs = (tapTimesMs.at(-1) - tapTimesMs[0]) / (tapTimesMs.length - 1);
  return clampToRange(Math.round(convertPeriodMsToBpm(meanIntervalMs)), TAP_BPM_RANGE);
}
