import {
  computeHueDistance,
  convertHsvToHex,
  convertHsvToMired,
  convertHsvToXy,
  convertXyToHex,
} from '../color';

it('converts HSV to hex', () => {
  expect(convertHsvToHex({ h: 210, s: 100, v: 100 })).toBe('#0080ff');
});

it.each([
  ['red', { h: 0, s: 100, v: 100 }, 0.68, 0.32],
  ['hue 360', { h: 360, s: 100, v: 100 }, 0.68, 0.32],
  ['green', { h: 120, s: 100, v: 100 }, 0.265, 0.69],
  ['white', { h: 0, s: 0, v: 100 }, 0.313, 0.329],
  ['blue without value', { h: 240, s: 100, v: 0 }, 0.15, 0.06],
])('converts %s to its Display P3 chromaticity', (_, color, x, y) => {
  expect(convertHsvToXy(color)).toEqual([expect.closeTo(x, 3), expect.closeTo(y, 3)]);
});

it('converts a chromaticity back to the color that produced it', () => {
  expect(convertXyToHex(convertHsvToXy({ h: 0, s: 60, v: 100 }))).toBe('#ff6666');
});

it.each([
  ['orange', { h: 30, s: 100 }, 454],
  ['green', { h: 120, s: 100 }, 352],
  ['blue', { h: 210, s: 100 }, 250],
  ['white', { h: 30, s: 0 }, 250],
])('maps %s to the nearest color temperature', (_, color, expectedMired) => {
  expect(convertHsvToMired(color)).toBe(expectedMired);
});

it('measures the hue distance through 360', () => {
  expect(computeHueDistance(350, 20)).toBe(30);
});
