/** Describes hues in words, for the color range control and for screen readers. */
import { HUE_RANGE } from '../constants/limits';
import { computeHueSpan } from '../engine/palette';
import { translate } from '../i18n';

const HUE_NAMES = [
  { maxHue: 14, key: 'hue.red' },
  { maxHue: 44, key: 'hue.orange' },
  { maxHue: 69, key: 'hue.yellow' },
  { maxHue: 159, key: 'hue.green' },
  { maxHue: 194, key: 'hue.turquoise' },
  { maxHue: 254, key: 'hue.blue' },
  { maxHue: 289, key: 'hue.purple' },
  { maxHue: 344, key: 'hue.pink' },
  { maxHue: 360, key: 'hue.red' },
];

export function getHueName(hue) {
  return translate(HUE_NAMES.find(({ maxHue }) => hue <= maxHue).key);
}

export function formatHueRange(hueStart, hueEnd) {
  const start = getHueName(hueStart);
  const end = getHueName(hueEnd);
  if (start !== end) return translate('hueRange.span', { start, end: end.toLowerCase() });

  // With both ends in one named hue, the range either stays inside it or covers all the others.
  const coversOtherHues = computeHueSpan(hueStart, hueEnd) > HUE_RANGE.max / 2;
  return coversOtherHues ? translate('hueRange.all') : start;
}
