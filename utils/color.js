/**
 * Conversions between the color representations: HSV `{ h: 0-360, s: 0-100, v: 0-100 }` in settings
 * and themes, CIE 1931 `[x, y]` and mired on the bulbs, and hex on the screen.
 *
 * HSV components are read as Display P3, whose primaries are close to those of the color bulbs.
 * With sRGB, full saturation would not reach the bulbs' deepest red and green.
 */
import {
  convertHsvToRgb,
  convertP3ToXyz65,
  convertRgbToHsv,
  convertXyz65ToP3,
  serializeHex,
} from 'culori/fn';
import { clampToRange, interpolateLinear } from './math';

/** 4000 K to 2200 K, the range of the warm/cool bulbs. */
export const MIRED_RANGE = { min: 250, max: 454 };

const WARMEST_HUE = 30;
/** How saturated the coolest and the warmest white are drawn on the screen. */
const WHITE_SATURATION_RANGE = { min: 8, max: 55 };

function computeRgb({ h, s, v }) {
  return convertHsvToRgb({ h, s: s / 100, v: v / 100 });
}

export function convertHsvToHex(color) {
  return serializeHex(computeRgb(color));
}

/** Ignores `v`: chromaticity has no brightness. */
export function convertHsvToXy(color) {
  const { x, y, z } = convertP3ToXyz65(computeRgb({ ...color, v: 100 }));
  return [x / (x + y + z), y / (x + y + z)];
}

/** Returns the color at full value. A point outside Display P3 gives the nearest hue in it. */
export function convertXyToHex([x, y]) {
  const { r, g, b } = convertXyz65ToP3({ x, y, z: 1 - x - y });
  const { h = 0, s } = convertRgbToHsv({ r: Math.max(r, 0), g: Math.max(g, 0), b: Math.max(b, 0) });
  return convertHsvToHex({ h, s: s * 100, v: 100 });
}

/** Returns the angle between two hues, from 0 to 180 degrees. */
export function computeHueDistance(firstHue, secondHue) {
  const distance = Math.abs(firstHue - secondHue) % 360;
  return Math.min(distance, 360 - distance);
}

/** Maps saturated orange to the warmest white, and blue or no saturation to the coolest. */
export function convertHsvToMired({ h, s }) {
  const warmth = (1 - computeHueDistance(h, WARMEST_HUE) / 180) * (s / 100);
  return Math.round(interpolateLinear(MIRED_RANGE.min, MIRED_RANGE.max, warmth));
}

export function convertMiredToHex(mired) {
  const { min, max } = MIRED_RANGE;
  const warmth = (clampToRange(mired, MIRED_RANGE) - min) / (max - min);
  const s = interpolateLinear(WHITE_SATURATION_RANGE.min, WHITE_SATURATION_RANGE.max, warmth);
  return convertHsvToHex({ h: WARMEST_HUE, s, v: 100 });
}

/** Returns the color fields of a setLight command, for color bulbs and warm/cool bulbs alike. */
export function convertHsvToLightColor(color) {
  return { xy: convertHsvToXy(color), mired: convertHsvToMired(color) };
}
