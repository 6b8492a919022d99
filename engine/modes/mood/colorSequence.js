/** Steps through the palette and decides, by the same-color policy, which bulb gets which color. */
import { convertHsvToXy } from '../../../utils/color';
import { createSeededRandom, shuffleItems } from '../../../utils/random';
import { scaleSaturation } from '../../palette';
import { getColorKey, listDistinctColors } from './distinctColors';
import { selectExclusiveColors } from './exclusiveColors';

const SAME_COLOR_PROBABILITIES = { always: 1, never: 0, sometimes: 0.2, frequent: 0.6 };
const SEED_COUNT = 2 ** 31;

/** Returns the color that, at the given intensity, is closest to the chromaticity `[x, y]`. */
function findNearestColor(colors, intensity, [x, y]) {
  const distances = scaleSaturation(colors, intensity)
    .map(convertHsvToXy)
    .map(([colorX, colorY]) => Math.hypot(colorX - x, colorY - y));
  return colors[distances.indexOf(Math.min(...distances))];
}

export function createColorSequence({ random, getLight }) {
  let cycleIndex = 0;
  let sameColorDraw = random();
  // The shuffled order is kept as a seed, so that it applies to a palette of any length.
  let orderSeed = null;
  let colorsByLightId = new Map();

  function isShowingColor(lightId, color, intensity) {
    const [scaledColor] = scaleSaturation([color], intensity);
    return String(getLight(lightId)?.colorXY) === String(convertHsvToXy(scaledColor));
  }

  /** After an interrupted cycle the bulbs change in any order, so none may take another's color. */
  function selectUnshownColors({ settings, palette, lightIds }) {
    const colors = shuffleItems(listDistinctColors(palette, 2 * lightIds.length), random);
    const isShown = (color) => lightIds.some((id) => isShowingColor(id, color, settings.intensity));
    // At intensity 0 every color is white, and therefore shown.
    return [...colors.filter((color) => !isShown(color)), ...colors];
  }

  function selectColorsWithoutRepeats({ settings, palette, lightIds }) {
    const colors = listDistinctColors(palette, lightIds.length + 1);
    const heldColors = lightIds.map((lightId) => {
      if (colorsByLightId.has(lightId)) return colorsByLightId.get(lightId);
      // After a pause, a bulb still shows a color from the previous run.
      const shownXy = getLight(lightId)?.colorXY;
      return shownXy && findNearestColor(colors, settings.intensity, shownXy);
    });
    return selectExclusiveColors({ colors, heldColors, random });
  }

  function selectColorsInOrder({ settings, palette, lightIds }) {
    const isSameColor = sameColorDraw < SAME_COLOR_PROBABILITIES[settings.samePolicy];
    const colors = listDistinctColors(palette, isSameColor ? 1 : 2);
    const orderedColors =
      orderSeed === null ? colors : shuffleItems(colors, createSeededRandom(orderSeed));
    const offsetPerLight = isSameColor ? 0 : 1;
    return lightIds.map(
      (_, lightIndex) => orderedColors[(cycleIndex + lightIndex * offsetPerLight) % colors.length],
    );
  }

  function selectColors(config, isInterrupting) {
    if (config.settings.samePolicy !== 'never') return selectColorsInOrder(config);
    return isInterrupting ? selectUnshownColors(config) : selectColorsWithoutRepeats(config);
  }

  /**
   * Returns the current cycle's colors for the mode's config, as a Map from light id to HSV.
   * `isInterrupting` means that the previous colors have not reached every bulb yet.
   */
  function assignColors(config, { isInterrupting = false } = {}) {
    const colors = selectColors(config, isInterrupting);
    colorsByLightId = new Map(config.lightIds.map((lightId, index) => [lightId, colors[index]]));
    return colorsByLightId;
  }

  function advanceCycle() {
    cycleIndex += 1;
    sameColorDraw = random();
  }

  function shuffleOrder(config) {
    orderSeed = Math.floor(random() * SEED_COUNT);
    advanceCycle();
    // The new order may start with the color already shown, and the shake would seem ignored.
    const listKeys = (colors) => Array.from(colors, getColorKey).join();
    const isUnchanged =
      listKeys(selectColorsInOrder(config)) === listKeys(colorsByLightId.values());
    if (isUnchanged) cycleIndex += 1;
  }

  return { assignColors, advanceCycle, shuffleOrder };
}
