import { formatHueRange } from '../hueNames';

describe('formatHueRange', () => {
  it.each([
    [210, 330, 'Blue to pink'],
    [330, 30, 'Pink to orange'],
    [120, 120, 'Green'],
    [350, 10, 'Red'],
    [0, 360, 'All colors'],
    [130, 120, 'All colors'],
  ])('describes %d to %d as "%s"', (hueStart, hueEnd, expectedText) => {
    expect(formatHueRange(hueStart, hueEnd)).toBe(expectedText);
  });
});
