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
