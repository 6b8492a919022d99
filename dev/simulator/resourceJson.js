/** The JSON of the gateway's devices and groups, with the keys that each kind of bulb reports. */
import {
  DEVICE_INFO_KEY,
  KEY,
  LIGHT_KEY,
  TRANSITION_UNIT_MS,
  XY_SCALE,
} from '../../services/gateway/tradfri/constants';

const DEVICE_TYPE_KEY = '5750';
const DEVICE_TYPE = { remote: 0, light: 2, plug: 3 };
const REMOTE_STATES_KEY = '15009';
const PLUG_STATES_KEY = '3312';
const WARM_WHITE_XY = [0.46, 0.41];

const MODEL_BY_LIGHT_TYPE = {
  color: 'TRADFRI bulb E27 CWS opal 600lm',
  spectrum: 'TRADFRIbulbGU10WS345lm',
  white: 'TRADFRI bulb E27 WW 806lm',
};

// The app does not read these fields. They bring a device close to its real size.
const TIMESTAMP_FIELDS = { 9002: 1640995200, 9020: 1704103200 };
const SERIAL_FIRMWARE_AND_POWER_FIELDS = { 2: '', 3: '2.3.086', 6: 1 };

function encodeDevice({ id, name, model, deviceType, reachable = true }, states) {
  return {
    ...TIMESTAMP_FIELDS,
    ...states,
    [KEY.id]: id,
    [KEY.name]: name,
    [KEY.reachable]: Number(reachable),
    [DEVICE_TYPE_KEY]: deviceType,
    [KEY.deviceInfo]: {
      [DEVICE_INFO_KEY.manufacturer]: 'IKEA of Sweden',
      [DEVICE_INFO_KEY.model]: model,
      ...SERIAL_FIRMWARE_AND_POWER_FIELDS,
    },
  };
}

/** The devices that share the lists with the bulbs. A plug has the same state keys as a bulb. */
export const ACCESSORIES = [
  encodeDevice(
    { id: 65536, name: 'Remote', model: 'TRADFRI remote control', deviceType: DEVICE_TYPE.remote },
    { [REMOTE_STATES_KEY]: [{ [KEY.id]: 0 }] },
  ),
  encodeDevice(
    { id: 66001, name: 'Switch', model: 'TRADFRI on/off switch', deviceType: DEVICE_TYPE.remote },
    { [REMOTE_STATES_KEY]: [{ [KEY.id]: 0 }] },
  ),
  encodeDevice(
    { id: 66002, name: 'Amplifier', model: 'TRADFRI control outlet', deviceType: DEVICE_TYPE.plug },
    { [PLUG_STATES_KEY]: [{ [KEY.id]: 0, [LIGHT_KEY.on]: 1, [LIGHT_KEY.brightness]: 254 }] },
  ),
];

function encodeColorState({ type, colorXY, mired }) {
  if (type === 'white') return {};
  const [x, y] = colorXY ?? WARM_WHITE_XY;
  const coordinates = {
    [LIGHT_KEY.colorX]: Math.round(x * XY_SCALE),
    [LIGHT_KEY.colorY]: Math.round(y * XY_SCALE),
  };
  return type === 'color'
    ? { ...coordinates, [LIGHT_KEY.hue]: 0, [LIGHT_KEY.saturation]: 0 }
    : { ...coordinates, [LIGHT_KEY.mired]: mired };
}

/** An unreachable bulb reports no state. */
export function encodeLight(light) {
  const state = light.reachable && {
    [LIGHT_KEY.on]: Number(light.on),
    [LIGHT_KEY.brightness]: light.brightness,
    ...encodeColorState(light),
  };
  return encodeDevice(
    { ...light, model: MODEL_BY_LIGHT_TYPE[light.type], deviceType: DEVICE_TYPE.light },
    { [KEY.lightStates]: [{ [KEY.id]: 0, ...state }] },
  );
}

/** A group's own on/off state does not follow its bulbs. */
export function encodeGroup({ id, name, deviceIds }) {
  return {
    [KEY.id]: id,
    [KEY.name]: name,
    [LIGHT_KEY.on]: 0,
    [LIGHT_KEY.brightness]: 0,
    [KEY.groupMembers]: { [KEY.memberDevices]: { [KEY.id]: deviceIds } },
  };
}

/** Returns the request in the body of a PUT, or null if the body has no light state. */
export function decodeLightRequest(json) {
  const state = json?.[KEY.lightStates]?.[0];
  if (!state) return null;
  const hasValue = (key) => Number.isInteger(state[key]);
  const request = {};
  if (hasValue(LIGHT_KEY.on)) request.on = state[LIGHT_KEY.on] === 1;
  if (hasValue(LIGHT_KEY.brightness)) request.bri = state[LIGHT_KEY.brightness];
  if (hasValue(LIGHT_KEY.colorX) && hasValue(LIGHT_KEY.colorY)) {
    request.xy = [state[LIGHT_KEY.colorX] / XY_SCALE, state[LIGHT_KEY.colorY] / XY_SCALE];
  }
  if (hasValue(LIGHT_KEY.mired)) request.mired = state[LIGHT_KEY.mired];
  if (hasValue(LIGHT_KEY.transitionTime)) {
    request.fadeMs = state[LIGHT_KEY.transitionTime] * TRANSITION_UNIT_MS;
  }
  return request;
}
