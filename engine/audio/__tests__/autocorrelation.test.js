import { createAutocorrelation } from '../autocorrelation';

function correlateValues(values, memoryMs = Infinity) {
  const autocorrelation = createAutocorrelation(memoryMs);
  values.forEach(autocorrelation.addValue);
  return autocorrelation;
}

describe('createAutocorrelation', () => {
  it('peaks at the lag between two pulses', () => {
    const { getProductSum } = correlateValues([2, 0, 0, 3]);

    expect([2, 3, 4].map(getProductSum)).toEqual([0, 6, 0]);
  });

  it('finds a peak that lies between two lags', () => {
    const { getProductSum } = correlateValues([1, 0, 0, 8, 8]);

    expect([3, 3.5, 4].map(getProductSum)).toEqual([8, 9, 8]);
  });

  it('fades a product to 1/e after memoryMs', () => {
    const { getProductSum } = correlateValues([1, 0, 0, 1, ...Array(50).fill(0)], 1000);

    expect(getProductSum(3)).toBeCloseTo(0.368);
  });

  it('keeps a noise level in silence', () => {
    expect(correlateValues(Array(100).fill(0)).getNoiseLevel()).toBe(10);
  });

  it.each([
    [10, 75],
    [200, 100],
    [1000, 150],
  ])('after %d values offers lags up to %d', (valueCount, expectedLagHops) => {
    expect(correlateValues(Array(valueCount).fill(0)).getMaxLagHops()).toBe(expectedLagHops);
  });
});
