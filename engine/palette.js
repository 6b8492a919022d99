/** Builds the list of HSV colors that a mode draws from. */

const FULL_CIRCLE_DEGREES = 360;
const RANGE_COLOR_COUNT = 12;

/** hueStart > hueEnd wraps through 360. 0 to 360 is the full circle; equal values are one hue. */
export function computeHueSpan(hueStart, hueEnd) {
  return hueEnd >= hueStart ? hueEnd - hueStart : hueEnd + FULL_CIRCLE_DEGREES - hueStart;
}

/** Returns fully saturated colors, evenly spaced from hueStart to hueEnd. */
export function sampleHueRange(hueStart, hueEnd) {
  const span = computeHueSpan(hueStart, hueEnd);
  const colorCount = span === 0 ? 1 : RANGE_COLOR_COUNT;
  // The two ends of the full circle are the same hue, so the end is left out.
  const stepCount = span === FULL_CIRCLE_DEGREES ? RANGE_COLOR_COUNT : RANGE_COLOR_COUNT - 1;
  return Array.from({ length: colorCount }, (_, index) => ({
    h: (hueStart + (span * index) / stepCount) % FULL_CIRCLE_DEGREES,
    s: 100,
    v: 100,
  }));
}

export function scaleSaturation(palette, percent) {
  return palette.map((color) => ({ ...color, s: (color.s * percent) / 100 }));
}
