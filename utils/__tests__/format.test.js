import { formatBrightness, formatCountdown, formatDecibels, joinDetails } from '../format';

describe('formatBrightness', () => {
  it.each([
    [1, '1%'],
    [30, '12%'],
    [254, '100%'],
  ])('shows %d as %s', (brightness, expectedText) => {
    expect(formatBrightness(brightness)).toBe(expectedText);
  });
});

describe('formatCountdown', () => {
  it.each([
    [-500, '0:00'],
    [1, '0:01'],
    [59_001, '1:00'],
    [1_721_000, '28:41'],
    [3_905_000, '1:05:05'],
  ])('shows %d ms as %s', (remainingMs, expectedText) => {
    expect(formatCountdown(remainingMs)).toBe(expectedText);
  });
});

describe('formatDecibels', () => {
  it('uses a minus sign in place of the hyphen', () => {
    expect(formatDecibels(-55)).toBe('−55 dB');
  });
});

describe('joinDetails', () => {
  it('skips missing parts', () => {
    expect(joinDetails(['5 lights', undefined, 'Party'])).toBe('5 lights · Party');
  });
});
