/** Supplies as many different colors as a policy needs, however few the palette has. */
import { HUE_RANGE } from '../../../constants/limits';
import { interpolateLinear } from '../../../utils/math';

const FULL_CIRCLE_DEGREES = HUE_RANGE.max;
/** A palette of one color varies in saturation, by up to this many points. */
const SINGLE_COLOR_SATURATION_SPAN = 50;
/** Hue and saturation are compared in thousandths, which hides floating-point error. */
const KEY_RESOLUTION = 1000;

/** Two colors with the same key look the same on a bulb, which ignores `v`. */
export function getColorKey({ h, s }) {
  if (s === 0) return 'white';
  return `${Math.round(h * KEY_RESOLUTION)}/${Math.round(s * KEY_RESOLUTION)}`;
}

function removeDuplicates(colors) {
  return [...new Map(colors.map((color) => [getColorKey(color), color])).values()];
}

function roundColor({ h, s }) {
  return { h: Math.round(h) % FULL_CIRCLE_DEGREES, s: Math.round(s), v: 100 };
}

function shiftSaturation(color) {
  const direction = color.s >= SINGLE_COLOR_SATURATION_SPAN ? -1 : 1;
  return { ...color, s: color.s + direction * SINGLE_COLOR_SATURATION_SPAN };
}

/** Follows the shorter arc of the hue circle. White has no hue, so it takes the other color's. */
function interpolateColor(start, end, fraction) {
  const startHue = start.s === 0 ? end.h : start.h;
  const hueDifference = end.s === 0 ? 0 : end.h - startHue;
  const hueStep =
    hueDifference - FULL_CIRCLE_DEGREES * Math.round(hueDifference / FULL_CIRCLE_DEGREES);
  return {
    h: (startHue + hueStep * fraction + FULL_CIRCLE_DEGREES) % FULL_CIRCLE_DEGREES,
    s: interpolateLinear(start.s, end.s, fraction),
    v: 100,
  };
}

function subdivideColors(colors, stepCount) {
  const steps = colors
    .slice(0, -1)
    .flatMap((color, colorIndex) =>
      Array.from({ length: stepCount }, (_, stepIndex) =>
        interpolateColor(color, colors[colorIndex + 1], stepIndex / stepCount),
      ),
    );
  return removeDuplicates([...steps, colors.at(-1)]);
}

/** Returns the palette's distinct colors, with more in between if there are fewer than minCount. */
export function listDistinctColors(palette, minCount) {
  let colors = removeDuplicates(palette.map(roundColor));
  const anchorColors = colors.length > 1 ? colors : [colors[0], shiftSaturation(colors[0])];
  const minStepCount = Math.ceil((minCount - 1) / (anchorColors.length - 1));
  // Where two arcs overlap, duplicates drop out and more steps are needed.
  for (let stepCount = minStepCount; colors.length < minCount; stepCount += 1) {
    colors = subdivideColors(anchorColors, stepCount);
  }
  return colors;
}
