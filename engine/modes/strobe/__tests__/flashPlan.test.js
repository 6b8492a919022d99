import { planFlashes } from '../flashPlan';

const STANDARD_TIMING = { requestIntervalMs: 100, lightIntervalMs: 100, replyTimeMs: null };
const FAST_TIMING = { ...STANDARD_TIMING, requestIntervalMs: 40 };
const MAXIMUM_TIMING = { ...STANDARD_TIMING, requestIntervalMs: 0 };

describe('planFlashes', () => {
  it('flashes every bulb when both limits allow it', () => {
    const plan = planFlashes({ rateHz: 3, lightCount: 4, timing: FAST_TIMING });

    expect(plan).toMatchObject({ lightsPerFlash: 4, effectiveRateHz: 3 });
  });

  it('keeps a bulb on for half of the period', () => {
    const plan = planFlashes({ rateHz: 2, lightCount: 1, timing: STANDARD_TIMING });

    expect(plan).toMatchObject({ periodMs: 500, onDurationMs: 250 });
  });

  it.each([
    { rateHz: 1, lightsPerFlash: 5 },
    { rateHz: 2, lightsPerFlash: 2 },
    { rateHz: 3, lightsPerFlash: 1 },
    { rateHz: 5, lightsPerFlash: 1 },
  ])(
    'keeps $rateHz Hz with $lightsPerFlash of 50 bulbs per flash',
    ({ rateHz, lightsPerFlash }) => {
      const plan = planFlashes({ rateHz, lightCount: 50, timing: STANDARD_TIMING });

      expect(plan).toMatchObject({ lightsPerFlash, effectiveRateHz: rateHz });
    },
  );

  it('alternates two halves of the bulbs when the per-bulb limit is too slow for the rate', () => {
    const plan = planFlashes({ rateHz: 10, lightCount: 6, timing: MAXIMUM_TIMING });

    expect(plan).toMatchObject({ lightsPerFlash: 3, effectiveRateHz: 10 });
  });

  it('shortens the flash to leave a slot for a read', () => {
    const plan = planFlashes({ rateHz: 2, lightCount: 2, timing: STANDARD_TIMING });

    expect(plan).toMatchObject({ periodMs: 500, onDurationMs: 200 });
  });

  it('keeps a bulb on for the per-bulb interval at least', () => {
    const plan = planFlashes({ rateHz: 8, lightCount: 6, timing: MAXIMUM_TIMING });

    expect(plan.onDurationMs).toBe(100);
  });

  it('lowers the rate when the global limit cannot deliver one bulb per flash', () => {
    const plan = planFlashes({ rateHz: 10, lightCount: 6, timing: STANDARD_TIMING });

    expect(plan).toMatchObject({ lightsPerFlash: 1, effectiveRateHz: 5 });
  });

  it('limits a single bulb to 5 Hz', () => {
    const plan = planFlashes({ rateHz: 10, lightCount: 1, timing: MAXIMUM_TIMING });

    expect(plan).toMatchObject({ lightsPerFlash: 1, effectiveRateHz: 5 });
  });

  it('uses fewer bulbs when replies take longer than the request interval', () => {
    const timing = { ...MAXIMUM_TIMING, replyTimeMs: 50 };

    const plan = planFlashes({ rateHz: 3, lightCount: 10, timing });

    expect(plan).toMatchObject({ lightsPerFlash: 3, effectiveRateHz: 3 });
  });

  it.each([
    { replyTimeMs: 200, expectedRateHz: 2 },
    { replyTimeMs: 250, expectedRateHz: 1.6 },
    { replyTimeMs: 1500, expectedRateHz: 1 },
  ])('turns 2 Hz into $expectedRateHz Hz at $replyTimeMs ms per reply', (example) => {
    const timing = { ...STANDARD_TIMING, replyTimeMs: example.replyTimeMs };

    const plan = planFlashes({ rateHz: 2, lightCount: 3, timing });

    expect(plan.effectiveRateHz).toBe(example.expectedRateHz);
  });

  it('plans no bulb when there is none', () => {
    const plan = planFlashes({ rateHz: 3, lightCount: 0, timing: MAXIMUM_TIMING });

    expect(plan).toMatchObject({ lightsPerFlash: 0, effectiveRateHz: 3 });
  });
});
