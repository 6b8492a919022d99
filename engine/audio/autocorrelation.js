/**
 * Measures how much a signal resembles itself at each earlier time (the lag). A rhythm gives peaks
 * at the lags at which it repeats. Old input fades out, so that the result follows the music.
 */
import { countHops } from './analysisFormat';

/** One bar of four beats at 80 BPM. */
export const MAX_LAG_HOPS = countHops(3000);
/** Lag 0, and one lag beyond the maximum for interpolation. */
const LAG_COUNT = MAX_LAG_HOPS + 2;

/** The input must have a mean of 0 and, unless it is silent, a variance of at least 1. */
export function createAutocorrelation(memoryMs) {
  const decay = Math.exp(-1 / countHops(memoryMs));
  const valuesByAge = new Float64Array(LAG_COUNT);
  const productSums = new Float64Array(LAG_COUNT);
  let effectiveCount = 0;

  function addValue(value) {
    valuesByAge.copyWithin(1, 0);
    valuesByAge[0] = value;
    for (let lag = 0; lag < LAG_COUNT; lag += 1) {
      productSums[lag] = decay * productSums[lag] + value * valuesByAge[lag];
    }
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
    const variance = Math.max(1, productSums[0] / effectiveCount);
    return variance * Math.sqrt(effectiveCount);
  }

  return { addValue, getProductSum, getNoiseLevel };
}
