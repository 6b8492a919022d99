import { drawPng, drawStripes, drawSunset } from '../../dev/fakePhotos';
import { computeDominantColors, readColorPoints } from '../imageColors';
import { createSeededRandom } from '../random';

const RED = [255, 0, 0];
const YELLOW = [255, 255, 0];
const GREEN = [0, 255, 0];
const BLUE = [0, 0, 255];
const MAGENTA = [255, 0, 255];
const NEAR_BLACK = [6, 20, 6];
const NEAR_WHITE = [250, 248, 240];

function extractColors(pngBytes, colorCount) {
  return computeDominantColors(readColorPoints(pngBytes), colorCount);
}

function extractHues(pngBytes, colorCount) {
  return extractColors(pngBytes, colorCount).map((color) => color.h);
}

describe('image to colors', () => {
  it.each([2, 5, 12])('gives %d different colors from a photo with a black area', (colorCount) => {
    expect(new Set(extractHues(drawSunset(), colorCount)).size).toBe(colorCount);
  });

  it('gives the same colors for the same image', () => {
    const pngBytes = drawSunset({ noiseAmplitude: 40 });

    expect(extractColors(pngBytes, 8)).toEqual(extractColors(pngBytes, 8));
  });

  it('prefers the colors that cover the most pixels', () => {
    const stripes = [...Array(31).fill(GREEN), ...Array(32).fill(BLUE), YELLOW];

    expect(extractHues(drawStripes(stripes), 2)).toEqual([120, 240]);
  });

  it('orders the colors along the shortest arc of the hue circle', () => {
    expect(extractHues(drawStripes([YELLOW, MAGENTA, RED]), 3)).toEqual([300, 0, 60]);
  });

  it('drops near-black and near-white clusters when colorful ones remain', () => {
    const pngBytes = drawStripes([NEAR_BLACK, GREEN, NEAR_WHITE, BLUE]);

    expect(extractHues(pngBytes, 4)).toEqual([120, 240]);
  });

  it('clusters the remaining pixels again to reach colorCount', () => {
    const stripes = [...Array(31).fill(NEAR_BLACK), ...Array(31).fill(NEAR_WHITE), GREEN, BLUE];

    expect(extractHues(drawStripes(stripes), 2)).toEqual([120, 240]);
  });

  it('gives white for a grayscale image', () => {
    const pngBytes = drawPng((x) => Array(3).fill(x * 255));

    expect(extractColors(pngBytes, 5)).toEqual([{ h: 0, s: 0, v: 100 }]);
  });

  it('gives one color at full value for the shades of one hue', () => {
    const pngBytes = drawStripes([RED, [160, 0, 0], [90, 0, 0]]);

    expect(extractColors(pngBytes, 3)).toEqual([{ h: 0, s: 100, v: 100 }]);
  });

  it('gives one color for a single color with sensor noise', () => {
    const random = createSeededRandom(1);
    const pngBytes = drawPng(() => [32, 128, 224].map((value) => value + random() * 8 - 4));

    expect(extractHues(pngBytes, 5)).toEqual([210]);
  });

  it('ignores transparent pixels', () => {
    expect(extractHues(drawStripes([[...RED, 0], GREEN, BLUE]), 3)).toEqual([120, 240]);
  });

  it('gives no color for a fully transparent image', () => {
    expect(extractColors(drawStripes([[...RED, 0]]), 5)).toEqual([]);
  });

  it('gives the color of a 1×1 image', () => {
    expect(extractHues(drawStripes([BLUE], { width: 1, height: 1 }), 5)).toEqual([240]);
  });

  it('reads the whole width of a very wide image', () => {
    const pngBytes = drawStripes([RED, YELLOW, GREEN], { width: 3000, height: 1 });

    expect(extractHues(pngBytes, 3)).toEqual([0, 60, 120]);
  });
});
