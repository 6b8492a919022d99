import { convertMiredToHex, convertXyToHex } from './color';

/** 2700 K, the fixed color temperature of the white-only bulbs. */
const WHITE_BULB_MIRED = 370;

/** Returns the screen color of a Light at full brightness, whether it is on or off. */
export function getLightHex({ type, colorXY, mired }) {
  if (type === 'color' && colorXY) return convertXyToHex(colorXY);
  return convertMiredToHex(mired ?? WHITE_BULB_MIRED);
}
