import { translate } from '../i18n';
import { getHueName } from './hueNames';

const WHITE_MAX_SATURATION = 10;

/** Names an HSV color for screen readers. */
export function getColorName({ h, s }) {
  return s <= WHITE_MAX_SATURATION ? translate('color.white') : getHueName(h);
}
