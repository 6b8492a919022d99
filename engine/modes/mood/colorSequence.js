/** Steps through the palette and decides, by the same-color policy, which bulb gets which color. */
import { createSeededRandom, shuffleItems } from '../../../utils/random';
import { getColorKey, listDistinctColors } from './distinctColors';

const SAME_COLOR_PROBABILITIES = { always: 1, never: 0, sometimes: 0.2, frequent: 0.6 };
const SEED_COUNT = 2 ** 31;

function rotateItems(items, offset) {
  return items.map((_, index) => items[(index + offset) % items.length]);
}

/**
 * The bulbs change one after another, so each takes a color that no bulb holds at its turn.
 * `colors` must be longer than `heldColors`. Colors that no bulb holds are used first.
 */
function selectExclusiveColors(colors, heldColors) {
  const heldKeys = heldColors.map((color) => color && getColorKey(color));
  const isFree = (color) => !heldKeys.includes(getColorKey(color));
  const candidates = [...colors.filter(isFree), ...colors];
  return heldColors.map((_, lightIndex) => {
    const color = candidates.find(isFree);
    heldKeys[lightIndex] = getColorKey(color);
    return color;
  });
}

export function createColorSequence(random) {
  let cycleIndex = 0;
  let sameColorDraw = random();
  // The order is kept as a seed because the number of colors depends on the policy.
  let orderSeed = null;
  let colorsByLightId = new Map();

  function listOrderedColors(palette, minCount) {
    const colors = listDistinctColors(palette, minCount);
    const orderedColors =
      orderSeed === null ? colors : shuffleItems(colors, createSeededRandom(orderSeed));
    return rotateItems(orderedColors, cycleIndex);
  }

  function selectColors({ settings: { samePolicy }, palette, lightIds }) {
    if (samePolicy === 'never') {
      const heldColors = lightIds.map((lightId) => colorsByLightId.get(lightId));
      return selectExclusiveColors(listOrderedColors(palette, lightIds.length + 1), heldColors);
    }
    const isSameColor = sameColorDraw < SAME_COLOR_PROBABILITIES[samePolicy];
    const colors = isSameColor
      ? listOrderedColors(palette, 1).slice(0, 1)
      : listOrderedColors(palette, 2);
    return lightIds.map((_, lightIndex) => colors[lightIndex % colors.length]);
  }

  /** Returns the current cycle's colors for the mode's config, as a Map from light id to HSV. */
  function assignColors(config) {
    const colors = selectColors(config);
    colorsByLightId = new Map(config.lightIds.map((lightId, index) => [lightId, colors[index]]));
    return colorsByLightId;
  }

  function advanceCycle() {
    cycleIndex += 1;
    sameColorDraw = random();
  }

  function shuffleOrder() {
    orderSeed = Math.floor(random() * SEED_COUNT);
    advanceCycle();
  }

  return { assignColors, advanceCycle, shuffleOrder };
}
