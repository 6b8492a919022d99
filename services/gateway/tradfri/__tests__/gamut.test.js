import { clampToGamut } from '../gamut';

describe('clampToGamut', () => {
  it.each([
    ['keeps a color inside the gamut', [0.46, 0.41], [0.46, 0.41]],
    ['moves a color beyond a primary to that primary', [0.9, 0.25], [0.68, 0.31]],
    ['moves a color beyond an edge to the nearest point on it', [0.02, 0.43], [0.1199, 0.4326]],
  ])('%s', (_title, xy, [expectedX, expectedY]) => {
    expect(clampToGamut(xy)).toEqual([expect.closeTo(expectedX, 3), expect.closeTo(expectedY, 3)]);
  });
});
