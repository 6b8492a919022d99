import * as fc from 'fast-check';
import { RATE_LIMIT_PRESETS } from '../../constants/options';
import {
  advanceTime,
  FIRST_ID,
  SECOND_ID,
  startClient,
} from '../../services/gateway/__tests__/support/startClient';
import { assertProperty } from './support/assertProperty';

const RUN_COUNT = 100;
/** Longer than the longest fade, with its steps. */
const SETTLE_MS = 20_000;

const BRIGHTNESS = fc.integer({ min: 1, max: 254 });
const XY = fc.constantFrom([0.66, 0.32], [0.17, 0.05], [0.25, 0.5]);
const FADE_MS = fc.constantFrom(undefined, 0, 250, 1000, 8000);

const LIT_STATE = fc.record({ bri: BRIGHTNESS, xy: XY, fadeMs: FADE_MS });
const OFF_STATE = fc.record({ on: fc.constant(false), fadeMs: FADE_MS });
const PARTIAL_STATE = fc.record(
  { on: fc.constant(true), bri: BRIGHTNESS, xy: XY, fadeMs: FADE_MS },
  { requiredKeys: [] },
);

const INTERRUPTIONS = {
  none: () => {},
  reconnect: (client) => client.reconnect(),
  cancel: (client) => client.cancelPendingCommands([FIRST_ID, SECOND_ID]),
};

const HISTORY = fc.record({
  preset: fc.constantFrom(...RATE_LIMIT_PRESETS),
  delayMs: fc.constantFrom(0, 30, 350),
  steps: fc.array(
    fc.record({
      lightId: fc.constantFrom(FIRST_ID, SECOND_ID),
      state: fc.oneof(LIT_STATE, OFF_STATE, PARTIAL_STATE),
      options: fc.constantFrom({}, { isUrgent: true }, { expires: true, nextCommandInMs: 500 }),
      interruption: fc.constantFrom(...Object.keys(INTERRUPTIONS)),
      waitMs: fc.nat(600),
    }),
  ),
});

/** Resolves with what the first bulb shows after `history` and then `finalState`. */
async function playCommands({ preset, delayMs, steps }, finalState) {
  const { client, gateway } = await startClient({ lightCount: 2 });
  client.setRateLimitPreset(preset);
  gateway.configure({ delayMs, capacityPerSecond: Infinity });
  for (const { lightId, state, options, interruption, waitMs } of steps) {
    client.setLight(lightId, state, options);
    await advanceTime(waitMs);
    INTERRUPTIONS[interruption](client);
  }
  client.setLight(FIRST_ID, finalState);
  await advanceTime(SETTLE_MS);
  return gateway.getLight(FIRST_ID);
}

it('gives a bulb the last brightness and color, whatever came before', () => {
  const property = fc.asyncProperty(HISTORY, LIT_STATE, async (history, state) => {
    const light = await playCommands(history, state);

    expect(light).toMatchObject({ on: true, brightness: state.bri, colorXY: state.xy });
  });

  return assertProperty(property, RUN_COUNT);
});

it('leaves a bulb off after an off, whatever came before', () => {
  const property = fc.asyncProperty(HISTORY, OFF_STATE, async (history, state) => {
    const light = await playCommands(history, state);

    expect(light.on).toBe(false);
  });

  return assertProperty(property, RUN_COUNT);
});
