/** Converts between the gateway's device JSON and the app's lights and light requests. */
import { z } from 'zod';
import { MIRED_RANGE } from '../../../utils/color';
import { clampToRange } from '../../../utils/math';
import { DEVICE_INFO_KEY, KEY, LIGHT_KEY, TRANSITION_UNIT_MS, XY_SCALE } from './constants';
import { clampToGamut } from './gamut';

const BRIGHTNESS_RANGE = { min: 0, max: 254 };

/** In IKEA's model names, CWS is "color and white spectrum" and WS is "white spectrum". */
const COLOR_MODEL_PATTERN = /C\/?WS/;
const SPECTRUM_MODEL_PATTERN = /WS/;

// Any key can be missing, depending on the firmware, the bulb and whether it is reachable.
const optionalText = z.string().catch('');
const optionalNumber = z.number().nullable().catch(null);

const lightStateSchema = z.object(
  Object.fromEntries(Object.values(LIGHT_KEY).map((key) => [key, optionalNumber])),
);

const deviceInfoSchema = z
  .object({ [DEVICE_INFO_KEY.manufacturer]: optionalText, [DEVICE_INFO_KEY.model]: optionalText })
  .transform((info) => ({
    manufacturer: info[DEVICE_INFO_KEY.manufacturer],
    model: info[DEVICE_INFO_KEY.model],
  }))
  .catch({ manufacturer: '', model: '' });

/** A light is a device with a light state. The device type key is wrong on some bulbs. */
const lightDeviceSchema = z.object({
  [KEY.name]: optionalText,
  [KEY.reachable]: optionalNumber,
  [KEY.deviceInfo]: deviceInfoSchema,
  [KEY.lightStates]: z.tuple([lightStateSchema], z.unknown()),
});

/**
 * The model name goes first: an unreachable bulb can report no attribute, and old firmware gives
 * warm/cool bulbs a hue. Coordinates prove nothing, because warm/cool bulbs report them too.
 */
function classifyLight({ manufacturer, model }, state) {
  const isIkeaModel = manufacturer.startsWith('IKEA') || model.startsWith('TRADFRI');
  if (COLOR_MODEL_PATTERN.test(model)) return 'color';
  if (isIkeaModel && SPECTRUM_MODEL_PATTERN.test(model)) return 'spectrum';
  if (state[LIGHT_KEY.hue] !== null && state[LIGHT_KEY.saturation] !== null) return 'color';
  return state[LIGHT_KEY.mired] === null ? 'white' : 'spectrum';
}

/** A bulb that has not reported its color yet has zeros, which are no chromaticity. */
function decodeColor(state) {
  const coordinates = [state[LIGHT_KEY.colorX], state[LIGHT_KEY.colorY]];
  const isValid = coordinates.every((value) => value > 0 && value < XY_SCALE);
  return isValid ? coordinates.map((value) => value / XY_SCALE) : null;
}

/** Returns a Light without `groupIds`, or null if `json` is another kind of device or malformed. */
export function decodeLight(id, json) {
  const device = lightDeviceSchema.safeParse(json).data;
  if (!device) return null;
  const deviceInfo = device[KEY.deviceInfo];
  const [state] = device[KEY.lightStates];
  const type = classifyLight(deviceInfo, state);
  const mired = state[LIGHT_KEY.mired];
  return {
    id,
    name: device[KEY.name] || deviceInfo.model || String(id),
    type,
    reachable: device[KEY.reachable] !== 0,
    on: state[LIGHT_KEY.on] === 1,
    brightness: roundToRange(state[LIGHT_KEY.brightness] ?? 0, BRIGHTNESS_RANGE),
    colorXY: type === 'color' ? decodeColor(state) : null,
    mired: type === 'spectrum' && mired > 0 ? mired : null,
  };
}

function roundToRange(value, range) {
  return clampToRange(Math.round(value), range);
}

/**
 * Returns the body of a PUT with exactly the given fields. Color is always written as coordinates:
 * an extreme hue or saturation darkens the bulb, and the hex key accepts only IKEA's presets.
 */
export function encodeLightRequest({ on, bri, xy, mired, fadeMs }) {
  const state = {};
  if (on !== undefined) state[LIGHT_KEY.on] = on ? 1 : 0;
  if (bri !== undefined) state[LIGHT_KEY.brightness] = roundToRange(bri, BRIGHTNESS_RANGE);
  if (xy) {
    const [x, y] = clampToGamut(xy);
    state[LIGHT_KEY.colorX] = Math.round(x * XY_SCALE);
    state[LIGHT_KEY.colorY] = Math.round(y * XY_SCALE);
  }
  if (mired) state[LIGHT_KEY.mired] = roundToRange(mired, MIRED_RANGE);
  if (fadeMs !== undefined) {
    state[LIGHT_KEY.transitionTime] = Math.floor(fadeMs / TRANSITION_UNIT_MS);
  }
  return { [KEY.lightStates]: [state] };
}
