import { countHops } from './analysisFormat';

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

/** Below this, onset strength is the ripple of a steady tone or silence, and is not amplified. */
const MIN_POWER = 0.001;

/** Returns a function that takes one squared onset strength per hop and returns the moving RMS. */
export function createMovingRms(memoryMs) {
  const updatePower = createMovingAverage(memoryMs);
  return (power) => Math.sqrt(updatePower(power) + MIN_POWER);
}
