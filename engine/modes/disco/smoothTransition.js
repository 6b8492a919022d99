/**
 * A color fade and a brightness are two requests. The command queue sends the color on the beat and
 * the brightness in a spare slot, and shortens the fade to make room for it.
 */

const FADE_BEAT_FRACTION = 0.5;
/** An eighth of the scale. A smaller step is not worth a request and a shorter fade. */
const MIN_BRIGHTNESS_STEP = 32;

function shouldSendBrightness(light, bri, { minBri, maxBri }) {
  // A bulb that is off needs a brightness to turn on, and a white bulb has nothing else to change.
  if (!light?.on || light.type === 'white') return true;
  const isOutOfRange = light.brightness < minBri || light.brightness > maxBri;
  return isOutOfRange || Math.abs(light.brightness - bri) >= MIN_BRIGHTNESS_STEP;
}

/** Returns the `fadeMs` and, if needed, the `bri` of a smooth change for the cached `light`. */
export function planSmoothTransition(light, { bri, periodMs }, settings) {
  const fadeMs = periodMs * FADE_BEAT_FRACTION;
  return shouldSendBrightness(light, bri, settings) ? { bri, fadeMs } : { fadeMs };
}
