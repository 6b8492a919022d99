import { createBurstTrigger } from '../burstTrigger';

/** Each passage is [duration in seconds, loudness in dB]. */
function isBurstAfter(passages) {
  const trigger = createBurstTrigger();
  passages
    .flatMap(([durationSec, loudnessDb]) => Array(durationSec * 20).fill(loudnessDb))
    .forEach(trigger.addLoudness);
  return trigger.countChange(1);
}

describe('countChange', () => {
  it('starts a burst above the 80th percentile', () => {
    expect(
      isBurstAfter([
        [17, -40],
        [2, -10],
        [1, -20],
      ]),
    ).toBe(true);
  });

  it('starts no burst at the 75th percentile', () => {
    expect(
      isBurstAfter([
        [15, -40],
        [4, -10],
        [1, -20],
      ]),
    ).toBe(false);
  });

  it('starts no burst at a constant loudness', () => {
    expect(isBurstAfter([[20, -10]])).toBe(false);
  });

  it('compares with the last 30 s only', () => {
    expect(
      isBurstAfter([
        [60, -10],
        [29, -40],
        [1, -20],
      ]),
    ).toBe(true);
  });
});
