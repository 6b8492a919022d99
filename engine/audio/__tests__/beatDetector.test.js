import { createBeatDetector } from '../beatDetector';

function detectBeats(levelsDb, settings) {
  const { detectBeat } = createBeatDetector();
  return levelsDb.map((levelDb) =>
    detectBeat(levelDb, { sensitivity: 80, silenceDb: -55, ...settings }),
  );
}

function createSteadySecond(levelDb) {
  return Array(20).fill(levelDb);
}

describe('detectBeat', () => {
  it.each([
    [1, -28.1],
    [50, -33],
    [100, -38],
  ])(
    'at sensitivity %i puts the threshold over a -40 dB average at %f dB',
    (sensitivity, expectedDb) => {
      const results = detectBeats(createSteadySecond(-40), { sensitivity });

      expect(results.at(-1).changeThresholdDb).toBeCloseTo(expectedDb);
    },
  );

  it('reports only the first frame of a rise above the margin', () => {
    const results = detectBeats([...createSteadySecond(-40), -30, -30, -30]);

    expect(results.slice(-3).map((result) => result.isBeat)).toEqual([true, false, false]);
  });

  it('ignores a rise within the margin', () => {
    expect(detectBeats([...createSteadySecond(-40), -36.5]).at(-1).isBeat).toBe(false);
  });

  it('averages the last second only', () => {
    const results = detectBeats([...createSteadySecond(-10), ...createSteadySecond(-40), -30]);

    expect(results.at(-1).meanLevelDb).toBe(-40);
  });

  it('ignores a rise that stays below silenceDb', () => {
    expect(detectBeats([...createSteadySecond(-80), -60]).at(-1).isBeat).toBe(false);
  });

  it('does not report the first frame as a beat', () => {
    expect(detectBeats([-10])[0].isBeat).toBe(false);
  });
});
