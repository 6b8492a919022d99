/** Averages over the recent hops, in constant memory. */
import { countHops } from './analysisFormat';

const RMS_MEMORY_MS = 1000;
/** Below this, onset strength is the ripple of a hum or a held chord, and is not amplified. */
const MIN_POWER = 0.005;

/**
 * Returns a function that takes one value per hop and returns the exponential moving average. Until
 * memoryMs have passed that is the plain mean, so that the first averages are not biased toward 0.
 */
export function createMovingAverage(memoryMs) {
  const maxCount = countHops(memoryMs);
  let count = 0;
  let average = 0;

  return function updateAverage(value) {
    if (count < maxCount) count += 1;
    average += (value - average) / count;
    return average;
  };
}

/** Returns a function that takes one squared onset strength per hop and returns the moving RMS. */
export function createMovingRms() {
  const updatePower = createMovingAverage(RMS_MEMORY_MS);
  return (power) => Math.sqrt(updatePower(power) + MIN_POWER);
}
