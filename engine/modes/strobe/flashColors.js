/** The color of each flash, for the five strobe types. */
import { HUE_RANGE } from '../../../constants/limits';

export const WHITE = { h: 0, s: 0, v: 100 };

const MIN_NEW_COLOR_STEP_DEGREES = 60;
const RAINBOW_STEP_DEGREES = 30;

/** Returns a function that gives the next flash's HSV color for the mode's current config. */
export function createFlashColorSelector(random) {
  let hue = 0;
  let themeFlashCount = 0;

  function advanceHue(stepDegrees) {
    hue = (hue + stepDegrees) % HUE_RANGE.max;
    return { h: hue, s: 100, v: 100 };
  }

  function drawHueStep() {
    // A step near 360 degrees would land as close to the previous hue as a step near 0.
    const stepSpanDegrees = HUE_RANGE.max - 2 * MIN_NEW_COLOR_STEP_DEGREES;
    return MIN_NEW_COLOR_STEP_DEGREES + Math.round(random() * stepSpanDegrees);
  }

  return function selectNextColor({ settings, palette }) {
    switch (settings.type) {
      case 'newColor':
        return advanceHue(drawHueStep());
      case 'rainbow':
        return advanceHue(RAINBOW_STEP_DEGREES);
      case 'custom':
        return settings.customColor;
      case 'theme':
        return palette[themeFlashCount++ % palette.length];
      default:
        return WHITE;
    }
  };
}
