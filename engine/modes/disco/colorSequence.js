/** Steps each bulb through the palette from its own offset, so that every change is a new color. */
import { convertHsvToLightColor } from '../../../utils/color';
import { scaleSaturation } from '../../palette';

/**
 * Neighbors among the 12 samples of a hue range look alike. A step of 5 jumps across the range and
 * still visits every sample. A theme keeps its author's order.
 */
const HUE_RANGE_STEP = 5;

/** A bulb shows no `v`, so colors that differ only in `v` are the same. */
function removeConsecutiveDuplicates(palette) {
  const distinctColors = palette.filter((color, index) => {
    const nextColor = palette[(index + 1) % palette.length];
    return color.h !== nextColor.h || color.s !== nextColor.s;
  });
  return distinctColors.length > 0 ? distinctColors : palette;
}

export function createColorSequence() {
  const nextPositionByLightId = new Map();

  /** Returns the color fields of the bulb's next command. */
  function selectNextColor(lightId, { palette, settings, lightIds }) {
    const position = nextPositionByLightId.get(lightId) ?? lightIds.indexOf(lightId);
    nextPositionByLightId.set(lightId, position + 1);

    const colors = scaleSaturation(removeConsecutiveDuplicates(palette), settings.saturation);
    const step = settings.themeId === null ? HUE_RANGE_STEP : 1;
    return convertHsvToLightColor(colors[(position * step) % colors.length]);
  }

  return { selectNextColor };
}
