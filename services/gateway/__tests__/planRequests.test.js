import { planRequests } from '../planRequests';

const COLOR = { xy: [0.6, 0.4], mired: 400 };
const LIT_LIGHT = {
  type: 'color',
  on: true,
  brightness: 200,
  colorXY: [0.2, 0.4],
  mired: null,
  isColorFading: false,
  isUncertain: false,
  lastLitBrightness: null,
  deferralCount: 0,
  fadeStepMs: 1000,
};

const planForLight = (command, fields) => planRequests(command, { ...LIT_LIGHT, ...fields });
const getFades = (requests) => requests.map(({ fadeMs }) => fadeMs);

describe('a change without a fade', () => {
  it.each([
    ['color', { bri: 90, xy: [0.6, 0.4], fadeMs: 0 }],
    ['spectrum', { bri: 90, mired: 400, fadeMs: 0 }],
    ['white', { bri: 90, fadeMs: 0 }],
  ])('is one request with the fields of a %s bulb', (type, expectedRequest) => {
    expect(planForLight({ bri: 90, ...COLOR }, { type })).toEqual([expectedRequest]);
  });

  it('omits an unchanged brightness', () => {
    expect(planForLight({ bri: 200, ...COLOR })).toEqual([{ xy: [0.6, 0.4], fadeMs: 0 }]);
  });

  it('repeats a brightness that the bulb may not have', () => {
    expect(planForLight({ bri: 200 }, { isUncertain: true })).toEqual([{ bri: 200, fadeMs: 0 }]);
  });

  it('sends a color that equals the cached one', () => {
    expect(planForLight({ xy: [0.2, 0.4] })).toEqual([{ xy: [0.2, 0.4], fadeMs: 0 }]);
  });

  it('sends nothing for a color on a white bulb', () => {
    expect(planForLight(COLOR, { type: 'white' })).toEqual([]);
  });
});

describe('a fade', () => {
  const BEAT = { bri: 90, ...COLOR, fadeMs: 250, expires: true, nextCommandInMs: 500 };

  it('sends the brightness before the fading color', () => {
    expect(planForLight({ bri: 90, ...COLOR, fadeMs: 500 })).toEqual([
      { bri: 90, fadeMs: 0 },
      { xy: [0.6, 0.4], fadeMs: 500 },
    ]);
  });

  it('sends the color first on a beat', () => {
    expect(planForLight(BEAT)).toEqual([
      { xy: [0.6, 0.4], fadeMs: 200 },
      { bri: 90, fadeMs: 0 },
    ]);
  });

  it('is shortened to leave room for the brightness before the next beat', () => {
    expect(getFades(planForLight({ ...BEAT, nextCommandInMs: 480 }))).toEqual([100, 0]);
  });

  it('is given up for a brightness that found no slot in four beats', () => {
    expect(planForLight(BEAT, { deferralCount: 4 })).toEqual([
      { bri: 90, xy: [0.6, 0.4], fadeMs: 0 },
    ]);
  });

  it('ends 200 ms before the next command', () => {
    const requests = planForLight({ ...COLOR, fadeMs: 1000, nextCommandInMs: 1000 });

    expect(getFades(requests)).toEqual([800]);
  });

  it('is split into steps from the present color to the target', () => {
    expect(planForLight({ ...COLOR, fadeMs: 2000, nextCommandInMs: 2000 })).toEqual([
      { xy: [0.4, 0.4], fadeMs: 800 },
      { xy: [0.6, 0.4], fadeMs: 800 },
    ]);
  });

  it('steps through color temperatures on a warm/cool bulb', () => {
    const requests = planForLight({ ...COLOR, fadeMs: 3000 }, { type: 'spectrum', mired: 250 });

    expect(requests.map(({ mired }) => mired)).toEqual([300, 350, 400]);
  });

  it('has steps of fadeStepMs, margin included', () => {
    const command = { ...COLOR, fadeMs: 10_000, nextCommandInMs: 10_000 };

    expect(getFades(planForLight(command, { fadeStepMs: 4000 }))).toEqual([3800, 3800]);
  });

  it('is not split for a brightness alone', () => {
    expect(planForLight({ bri: 90, fadeMs: 60_000 })).toEqual([{ bri: 90, fadeMs: 60_000 }]);
  });
});

describe('switching on', () => {
  it('gives a bulb that is off its brightness and color in one request', () => {
    expect(planForLight({ bri: 90, ...COLOR, fadeMs: 500 }, { on: false })).toEqual([
      { on: true, bri: 90, xy: [0.6, 0.4], fadeMs: 0 },
    ]);
  });

  it('uses the last lit brightness after a fade to off', () => {
    const light = { on: false, brightness: 0, lastLitBrightness: 120 };

    expect(planForLight({ on: true }, light)).toEqual([{ on: true, bri: 120, fadeMs: 0 }]);
  });

  it('uses full brightness when the last lit one is unknown', () => {
    const light = { on: false, brightness: 1 };

    expect(planForLight({ on: true }, light)).toEqual([{ on: true, bri: 254, fadeMs: 0 }]);
  });

  it('is sent to a bulb that is cached as on', () => {
    expect(planForLight({ on: true })).toEqual([{ on: true }]);
  });
});

describe('switching off', () => {
  it('keeps the brightness without a fade time', () => {
    expect(planForLight({ on: false })).toEqual([{ on: false }]);
  });

  it.each([0, 30_000])('goes through brightness 0 with a fade of %d ms', (fadeMs) => {
    expect(planForLight({ on: false, fadeMs })).toEqual([{ bri: 0, fadeMs }]);
  });

  it('sends no transition with a sharp off to a bulb that is off', () => {
    expect(planForLight({ on: false, fadeMs: 0 }, { on: false })).toEqual([{ on: false }]);
  });

  it('repeats a sharp off without its transition during a color fade', () => {
    expect(planForLight({ on: false, fadeMs: 0 }, { isColorFading: true })).toEqual([
      { bri: 0, fadeMs: 0 },
      { on: false },
    ]);
  });
});
