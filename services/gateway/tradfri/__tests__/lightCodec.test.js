import * as fc from 'fast-check';
import { z } from 'zod';
import { convertHsvToXy } from '../../../../utils/color';
import { LIGHT_KEY } from '../constants';
import { decodeLight, encodeLightRequest } from '../lightCodec';

const IKEA = 'IKEA of Sweden';
const XY = { 5709: 32768, 5710: 16384 };
const HUE = { 5707: 0, 5708: 0 };

const encodeState = (request) => encodeLightRequest(request)[3311][0];

describe('decodeLight', () => {
  it('decodes a color bulb', () => {
    const device = {
      9001: 'Sofa',
      9019: 1,
      3: { 0: IKEA, 1: 'TRADFRI bulb E27 CWS opal 600lm', 3: '2.3.086' },
      3311: [{ 5850: 1, 5851: 203, 5706: 'f1e0b5', ...HUE, ...XY }],
    };

    expect(decodeLight(65537, device)).toEqual({
      id: 65537,
      name: 'Sofa',
      type: 'color',
      reachable: true,
      on: true,
      brightness: 203,
      colorXY: [0.5, 0.25],
      mired: null,
    });
  });

  it('gives a warm/cool bulb a color temperature and no coordinates', () => {
    const light = decodeLight(1, { 3311: [{ 5711: 370, ...XY }] });

    expect(light).toMatchObject({ type: 'spectrum', mired: 370, colorXY: null });
  });

  it('decodes an unreachable bulb that reports no state', () => {
    const light = decodeLight(1, { 9019: 0, 3311: [{ 9003: 0 }] });

    expect(light).toMatchObject({ reachable: false, on: false, brightness: 0 });
  });

  it('lists a bulb without a name or a firmware version under its model', () => {
    expect(decodeLight(1, { 3: { 1: 'LCT012' }, 3311: [{}] }).name).toBe('LCT012');
  });

  it('reads coordinates of zero as no color', () => {
    expect(decodeLight(1, { 3311: [{ ...HUE, 5709: 0, 5710: 0 }] }).colorXY).toBeNull();
  });

  it.each([
    [IKEA, 'TRADFRI bulb E14 CWS opal 600lm', {}, 'color'],
    [IKEA, 'TRADFRI bulb E27 C/WS opal 600', XY, 'color'],
    [IKEA, 'TRADFRIbulbGU10WS345lm', { ...XY, 5711: 370 }, 'spectrum'],
    [IKEA, 'TRADFRI bulb E27 WS opal 980lm', { ...XY, ...HUE }, 'spectrum'],
    [IKEA, 'FLOALT panel WS 30x30', {}, 'spectrum'],
    [IKEA, 'TRADFRI bulb E27 WW 806lm', {}, 'white'],
    ['Philips', 'LST002', { ...XY, ...HUE, 5711: 0 }, 'color'],
    ['Philips', 'LTW001', { ...XY, 5711: 0 }, 'spectrum'],
    ['Other', 'WS2812 controller', HUE, 'color'],
  ])('classifies %s %s with the state %j as %s', (manufacturer, model, state, expectedType) => {
    const light = decodeLight(1, { 3: { 0: manufacturer, 1: model }, 3311: [state] });

    expect(light.type).toBe(expectedType);
  });

  it.each([
    ['a plug', { 5750: 3, 3312: [{ 5850: 1, 5851: 254 }] }],
    ['a bulb that the gateway lists as a remote', { 5750: 0, 15009: [{ 5850: 1 }] }],
    ['a device with an empty state list', { 5750: 2, 3311: [] }],
    ['a device whose state is no object', { 5750: 2, 3311: [null] }],
  ])('skips %s', (_title, device) => {
    expect(decodeLight(1, device)).toBeNull();
  });

  it('returns a valid light whichever keys are missing or hold arbitrary JSON', () => {
    const lightSchema = z.object({
      name: z.string().min(1),
      type: z.enum(['color', 'spectrum', 'white']),
      reachable: z.boolean(),
      on: z.boolean(),
      brightness: z.int().min(0).max(254),
      colorXY: z.array(z.number().gt(0).lt(1)).length(2).nullable(),
      mired: z.number().positive().nullable(),
    });
    const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.integer({ min: -1, max: 70_000 }));
    const createRecord = (keys) =>
      fc.record(Object.fromEntries(keys.map((key) => [key, value])), { requiredKeys: [] });
    const deviceArbitrary = createRecord(['9001', '9019', '3']);
    const stateArbitrary = createRecord(Object.values(LIGHT_KEY));

    fc.assert(
      fc.property(
        deviceArbitrary,
        createRecord(['0', '1']),
        stateArbitrary,
        (device, info, state) => {
          const light = decodeLight(1, { 3: info, ...device, 3311: [state] });

          expect(lightSchema.safeParse(light).error).toBeUndefined();
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('encodeLightRequest', () => {
  it.each([
    [{ on: false }, { 5850: 0 }],
    [
      { on: true, bri: 200 },
      { 5850: 1, 5851: 200 },
    ],
    [
      { bri: 0, fadeMs: 30_000 },
      { 5851: 0, 5712: 300 },
    ],
    [
      { mired: 454, fadeMs: 1000 },
      { 5711: 454, 5712: 10 },
    ],
    [
      { xy: [0.66, 0.32], fadeMs: 0 },
      { 5709: 43254, 5710: 20972, 5712: 0 },
    ],
  ])('encodes exactly the fields of %j', (request, expectedState) => {
    expect(encodeState(request)).toEqual(expectedState);
  });

  it('rounds a fade down to tenths of a second', () => {
    expect(encodeState({ fadeMs: 299 })).toEqual({ 5712: 2 });
  });

  it('limits brightness and color temperature to the ranges of the bulbs', () => {
    expect(encodeState({ bri: 255, mired: 153 })).toEqual({ 5851: 254, 5711: 250 });
  });

  it.each([0, 360])('writes full red at hue %i as coordinates, never as hue or hex', (h) => {
    const xy = convertHsvToXy({ h, s: 100, v: 100 });

    expect(encodeState({ xy })).toEqual({ 5709: 44239, 5710: 20608 });
  });
});
