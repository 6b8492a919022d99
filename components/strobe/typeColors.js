/** The colors that illustrate each strobe type on the screen. */
import { WHITE } from '../../engine/modes/strobe/flashColors';
import { sampleHueRange } from '../../engine/palette';

const NEW_COLOR_EXAMPLES = [280, 45, 200, 340, 140].map((h) => ({ h, s: 85, v: 100 }));
const RAINBOW_COLORS = sampleHueRange(270, 240).map((color) => ({ ...color, s: 85 }));

/** Returns ColorDisc's props for each type. */
export function listTypeColors(customColor, themePalette) {
  return {
    newColor: { palette: NEW_COLOR_EXAMPLES, isBlended: false },
    rainbow: { palette: RAINBOW_COLORS, isBlended: true },
    white: { palette: [WHITE], isBlended: false },
    custom: { palette: [customColor], isBlended: false },
    theme: { palette: themePalette, isBlended: true },
  };
}
