/** Everything that a host, a guest, the phone or the network can do during a party. */
import * as fc from 'fast-check';
import { AUTO_STYLES, RATE_LIMIT_PRESETS, TRANSITIONS } from '../../../constants/options';
import { createDefaultHome } from '../../../dev/fakeHomes';
import { ACTION_NAMES, formatActionUrl } from '../../../store/runAction';
import { retryConnection } from '../../../store/thunks/gatewayThunks';
import { setLightsSelected } from '../../../store/thunks/lightThunks';
import {
  holdStrobe,
  releaseStrobe,
  startMode,
  stopMode,
  tapTempo,
} from '../../../store/thunks/sessionThunks';

const LIGHT_IDS = createDefaultHome().lights.map(({ id }) => id);
const FAULT_NAMES = [
  'background',
  'wifiOff',
  'gatewayDropping',
  'gatewayRefusing',
  'gatewaySlow',
  'microphoneFailing',
  'silence',
];

/** By name: the relative frequency, the arbitrary of the event's value, and its effect. */
const EVENT_TYPES = {
  start: {
    weight: 6,
    value: fc.constantFrom('strobe', 'disco', 'mood'),
    apply: ({ dispatch }, mode) => dispatch(startMode(mode)),
  },
  stop: { weight: 2, apply: ({ dispatch }) => dispatch(stopMode()) },
  hold: { weight: 3, apply: ({ dispatch }) => dispatch(holdStrobe()) },
  release: { weight: 3, apply: ({ dispatch }) => dispatch(releaseStrobe()) },
  tap: { weight: 2, apply: ({ dispatch }) => dispatch(tapTempo()) },
  shake: { apply: ({ services }) => services.accelerometer.emitShake() },
  link: {
    weight: 2,
    value: fc.constantFrom(...ACTION_NAMES),
    apply: ({ services }, name) => services.links.openUrl(formatActionUrl(name)),
  },
  select: {
    weight: 2,
    value: fc.tuple(fc.subarray(LIGHT_IDS, { minLength: 1 }), fc.boolean()),
    apply: ({ dispatch }, [ids, isSelected]) => dispatch(setLightsSelected(ids, isSelected)),
  },
  beginFault: {
    weight: 4,
    value: fc.constantFrom(...FAULT_NAMES),
    apply: ({ setFault }, name) => setFault(name, true),
  },
  endFaults: {
    weight: 4,
    apply: ({ setFault }) => FAULT_NAMES.forEach((name) => setFault(name, false)),
  },
  retry: { apply: ({ dispatch }) => dispatch(retryConnection()) },
  restartGateway: { apply: ({ gateway }) => gateway.restart() },
  setPower: {
    value: fc.tuple(fc.constantFrom(...LIGHT_IDS), fc.boolean()),
    apply: ({ gateway }, [id, hasPower]) => gateway.setLightPower(id, hasPower),
  },
};

export const EVENT_NAMES = Object.keys(EVENT_TYPES);

/** Most events follow each other within a flash; some leave time for a retry or a burst. */
const WAIT_MS = fc.oneof(
  { weight: 1, arbitrary: fc.constant(0) },
  { weight: 4, arbitrary: fc.nat(400) },
  { weight: 2, arbitrary: fc.nat(12_000) },
);

function createEventArbitrary(eventNames) {
  const choices = eventNames.map((name) => {
    const { weight = 1, value = fc.constant(null) } = EVENT_TYPES[name];
    return { weight, arbitrary: fc.record({ name: fc.constant(name), value, waitMs: WAIT_MS }) };
  });
  return fc.oneof(...choices);
}

/** A scenario is a platform, music, stored settings and a sequence of events. */
export function createScenarioArbitrary({
  maxStrobeRateHz = 10,
  eventNames = EVENT_NAMES,
  shouldRestoreLights = fc.boolean(),
} = {}) {
  return fc.record({
    platform: fc.constantFrom('android', 'ios'),
    music: fc.record({ bpm: fc.integer({ min: 60, max: 240 }), isTrackable: fc.boolean() }),
    prefs: fc.record({
      rateLimitPreset: fc.constantFrom(...RATE_LIMIT_PRESETS),
      backgroundListening: fc.boolean(),
      shouldRestoreLights,
    }),
    discoSettings: fc.record({
      transition: fc.constantFrom(...TRANSITIONS),
      autoDisco: fc.boolean(),
      autoStyle: fc.constantFrom(...AUTO_STYLES),
      beatSync: fc.boolean(),
    }),
    strobeSettings: fc.record({ rateHz: fc.integer({ min: 1, max: maxStrobeRateHz }) }),
    moodSettings: fc.record({
      cycleSec: fc.constantFrom(1, 15),
      shake: fc.boolean(),
      sleepMin: fc.constantFrom(null, 15),
    }),
    events: fc.array(createEventArbitrary(eventNames), { maxLength: 40, size: 'max' }),
  });
}

export function applyEvent(app, { name, value }) {
  EVENT_TYPES[name].apply(app, value);
}
