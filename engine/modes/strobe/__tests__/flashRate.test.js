import { advanceTime } from '../../__tests__/connectTestGateway';
import { startTestStrobe } from './startTestStrobe';

/** Lets the strobe settle, then counts how often a bulb lights up in 10 s. */
async function countFlashesInTenSeconds(strobe) {
  await advanceTime(8000);
  const earlierCount = strobe.listFlashes().length;
  await advanceTime(10_000);
  return strobe.listFlashes().length - earlierCount;
}

describe('the strobe rate', () => {
  it.each([
    { rateHz: 1, lightCount: 1, rateLimitPreset: 'standard', expectedCount: 10 },
    { rateHz: 3, lightCount: 50, rateLimitPreset: 'standard', expectedCount: 30 },
    { rateHz: 10, lightCount: 4, rateLimitPreset: 'standard', expectedCount: 50 },
    { rateHz: 10, lightCount: 4, rateLimitPreset: 'fast', expectedCount: 100 },
    { rateHz: 10, lightCount: 1, rateLimitPreset: 'maximum', expectedCount: 50 },
    { rateHz: 10, lightCount: 2, rateLimitPreset: 'maximum', expectedCount: 100 },
  ])(
    'gives $expectedCount flashes in 10 s at $rateHz Hz with $lightCount bulbs at $rateLimitPreset speed',
    async ({ expectedCount, ...options }) => {
      const strobe = await startTestStrobe(options);

      expect(await countFlashesInTenSeconds(strobe)).toBe(expectedCount);
    },
  );

  it('is reported as lowered when the limits do not allow it', async () => {
    const strobe = await startTestStrobe({ rateHz: 10 });

    expect(strobe.getStatus()).toEqual({
      effectiveRateHz: 5,
      isRoundRobin: false,
      isRateLowered: true,
    });
  });

  it('changes without waiting for the old period to end', async () => {
    const strobe = await startTestStrobe({ rateHz: 1 });
    await advanceTime(1100);

    strobe.updateSettings({ rateHz: 4 });
    await advanceTime(300);

    expect(strobe.listFlashes().map(({ timeMs }) => timeMs)).toEqual([500, 1100, 1350]);
  });

  it('stays even while the client lists the lights', async () => {
    const strobe = await startTestStrobe({ lightCount: 3 });
    await advanceTime(1000);

    await Promise.all([strobe.client.listLights(), advanceTime(5000)]);

    const timesMs = strobe.listFlashes().map(({ timeMs }) => timeMs);
    const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
    expect(new Set(intervalsMs)).toEqual(new Set([334]));
  });

  it('holds across a restart', async () => {
    const strobe = await startTestStrobe({ rateHz: 2 });
    await advanceTime(300);

    strobe.restart();
    await advanceTime(1000);

    expect(strobe.listFlashes().map(({ timeMs }) => timeMs)).toEqual([250, 1084]);
  });

  it('allows 3 blackouts a second when quick restarts alternate with a restore', async () => {
    const strobe = await startTestStrobe();

    for (let pressCount = 0; pressCount < 10; pressCount += 1) {
      await advanceTime(100);
      strobe.client.setAll(true);
      strobe.restart();
    }

    expect(strobe.history.filter(({ light }) => !light.on)).toHaveLength(3);
  });
});

describe('Strobe on a slow gateway', () => {
  async function startSlowStrobe(delayMs) {
    const strobe = await startTestStrobe({ lightCount: 3 });
    strobe.fakeGateway.configure({ delayMs });
    await advanceTime(10_000);
    return strobe;
  }

  it('flashes less often when replies take over 200 ms', async () => {
    const strobe = await startSlowStrobe(250);

    expect(await countFlashesInTenSeconds(strobe)).toBe(20);
  });

  it('reports the lowered rate', async () => {
    const strobe = await startSlowStrobe(250);

    expect(strobe.getStatus()).toMatchObject({ effectiveRateHz: 2, isRateLowered: true });
  });

  it('keeps flashing when on and off together take over a second', async () => {
    const strobe = await startSlowStrobe(1000);

    expect(await countFlashesInTenSeconds(strobe)).toBe(5);
  });

  it('returns to the full rate when the replies are fast again', async () => {
    const strobe = await startSlowStrobe(250);

    strobe.fakeGateway.configure({ delayMs: 0 });

    expect(await countFlashesInTenSeconds(strobe)).toBe(30);
  });
});
