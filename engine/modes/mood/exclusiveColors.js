/** The "never" policy: no two bulbs have the same color, not even while they change. */
import { shuffleItems } from '../../../utils/random';
import { getColorKey } from './distinctColors';

/**
 * Returns a new color for each entry of heldColors (nullish where a bulb's color is unknown).
 * The bulbs change one after another, so each takes a color that no bulb holds at its turn. That
 * needs `colors` to be longer than `heldColors`.
 */
export function selectExclusiveColors({ colors, heldColors, random }) {
  const colorsByKey = new Map(colors.map((color) => [getColorKey(color), color]));
  const keys = [...colorsByKey.keys()];
  const heldKeys = heldColors.map((color) => color && getColorKey(color));
  const isFree = (key) => !heldKeys.includes(key);
  // A color that another bulb has only just left is the last choice.
  const candidateKeys = [...shuffleItems(keys.filter(isFree), random), ...keys];

  return heldColors.map((_, lightIndex) => {
    heldKeys[lightIndex] = candidateKeys.find(isFree);
    return colorsByKey.get(heldKeys[lightIndex]);
  });
}
