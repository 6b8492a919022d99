/**
 * Measures how much a signal resembles itself at each earlier time (the lag). A rhythm gives peaks
 * at the lags at which it repeats. Old input fades out, so that the result follows the music.
 */
import { clampToRange } from '../../utils/math';
import { countHops } from './analysisFormat';

/** One bar of four beats at 80 BPM. */
const MAX_LAG_HOPS = countHops(3000);
const INITIAL_MAX_LAG_HOPS = MAX_LAG_HOPS / 2;
/** Lag 0, and one lag beyond the maximum for interpolation. */
const LAG_COUNT = MAX_LAG_HOPS + 2;
/** Weaker input is judged as if it had this variance, so a faint ripple does not count as rhythm. */
const MIN_VARIANCE = 1;

/** The input must have a mean of 0. */
export function createAutocorrelation(memoryMs) {
  const decay = Math.exp(-1 / countHops(memoryMs));
  const valuesByAge = new Float64Array(LAG_COUNT);
  const productSums = new Float64Array(LAG_COUNT);
  let valueCount = 0;
  let effectiveCount = 0;

  function addValue(value) {
    valuesByAge.copyWithin(1, 0);
    valuesByAge[0] = value;
    for (let lag = 0; lag < LAG_COUNT; lag += 1) {
      productSums[lag] = decay * productSums[lag] + value * valuesByAge[lag];
    }
    valueCount += 1;
    effectiveCount = decay * effectiveCount + 1;
  }

  /** Peaks are about one hop wide, so a fractional lag is read from a parabola, not a line. */
  function getProductSum(lagHops) {
    const lag = Math.round(lagHops);
    const offset = lagHops - lag;
    const before = productSums[lag - 1];
    const center = productSums[lag];
    const after = productSums[lag + 1];
    return center + (offset * (after - before + offset * (after + before - 2 * center))) / 2;
  }

  /** Returns the scale of the product sums that input without a rhythm gives by chance. */
  function getNoiseLevel() {
    const variance = Math.max(MIN_VARIANCE, productSums[0] / effectiveCount);
    return variance * Math.sqrt(effectiveCount);
  }

  /** At first a long lag has few products, and reading it would count against slow tempos. */
  function getMaxLagHops() {
    return clampToRange(valueCount / 2, { min: INITIAL_MAX_LAG_HOPS, max: MAX_LAG_HOPS });
  }

  return { addValue, getMaxLagHops, getProductSum, getNoiseLevel };
}
