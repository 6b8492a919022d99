import { computeHueDistance } from '../../../../utils/color';
import { createSeededRandom } from '../../../../utils/random';
import { createFlashColorSelector } from '../flashColors';

const RED = { h: 0, s: 100, v: 100 };
const BLUE = { h: 240, s: 100, v: 100 };
const LILAC = { h: 280, s: 40, v: 100 };

function listFlashColors(type, flashCount) {
  const selectNextColor = createFlashColorSelector(createSeededRandom(1));
  const config = { settings: { type, customColor: LILAC }, palette: [RED, BLUE] };
  return Array.from({ length: flashCount }, () => selectNextColor(config));
}

describe('createFlashColorSelector', () => {
  it('keeps each new color at least 60 degrees from the previous one', () => {
    const hues = listFlashColors('newColor', 2000).map(({ h }) => h);

    const distances = hues.slice(1).map((hue, index) => computeHueDistance(hue, hues[index]));

    expect(Math.min(...distances)).toBe(60);
  });

  it('draws new colors from the whole hue circle', () => {
    const sectorIndexes = listFlashColors('newColor', 200).map(({ h }) => Math.floor(h / 30));

    expect(new Set(sectorIndexes).size).toBe(12);
  });

  it('advances the rainbow by 30 degrees per flash and wraps at 360', () => {
    const hues = listFlashColors('rainbow', 13).map(({ h }) => h);

    expect(hues).toEqual([30, 60, 90, 120, 150, 180, 210, 240, 270, 300, 330, 0, 30]);
  });

  it('gives white no saturation', () => {
    expect(listFlashColors('white', 1)).toEqual([{ h: 0, s: 0, v: 100 }]);
  });

  it('repeats the custom color', () => {
    expect(listFlashColors('custom', 2)).toEqual([LILAC, LILAC]);
  });

  it('steps through the theme in order', () => {
    expect(listFlashColors('theme', 3)).toEqual([RED, BLUE, RED]);
  });
});
