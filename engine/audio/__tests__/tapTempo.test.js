import { appendTap, computeTapBpm } from '../tapTempo';

const computeBpmAfterTaps = (timesMs) => computeTapBpm(timesMs.reduce(appendTap, []));

it('has no tempo after one tap', () => {
  expect(computeBpmAfterTaps([0])).toBeNull();
});

it('has a tempo from the second tap', () => {
  expect(computeBpmAfterTaps([0, 600])).toBe(100);
});

it('averages the last four intervals', () => {
  expect(computeBpmAfterTaps([0, 1500, 1900, 2500, 2900, 3500])).toBe(120);
});

it('starts a new series after a gap of over 2 seconds', () => {
  expect(computeBpmAfterTaps([0, 500, 2501, 3501])).toBe(60);
});

it.each([
  [100, 220],
  [2000, 40],
])('clamps an interval of %i ms to %i BPM', (intervalMs, expectedBpm) => {
  expect(computeBpmAfterTaps([0, intervalMs])).toBe(expectedBpm);
});
