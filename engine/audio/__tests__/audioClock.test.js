import { createAudioClock } from '../audioClock';

const BUFFER_MS = 50;
const SIX_HOURS_MS = 21_600_000;

/** Each buffer arrives its delay after its last sample, and the stream starts at time 0. */
function registerBuffers(delaysMs) {
  const clock = createAudioClock();
  return delaysMs.map((delayMs, index) =>
    clock.registerBuffer(BUFFER_MS, (index + 1) * BUFFER_MS + delayMs),
  );
}

function listGapsMs(results) {
  return results.map(({ gapMs }) => gapMs).filter((gapMs) => gapMs > 0);
}

describe('registerBuffer', () => {
  it('ends the first buffer at its arrival time', () => {
    expect(registerBuffers([30])).toEqual([{ startTimeMs: 30, gapMs: 0 }]);
  });

  it('times a late buffer by its position in the stream', () => {
    expect(registerBuffers([0, 40]).at(-1).startTimeMs).toBe(50);
  });

  it('adopts an earlier arrival at once', () => {
    expect(registerBuffers([30, 0]).at(-1).startTimeMs).toBe(50);
  });

  it('does not take the burst after a 2 s stall for a gap', () => {
    const burstDelaysMs = Array.from({ length: 40 }, (_, index) => 2000 - index * BUFFER_MS);

    const results = registerBuffers([0, ...burstDelaysMs, ...Array(20).fill(0)]);

    expect(listGapsMs(results)).toEqual([]);
  });

  it('does not take a burst that a second stall interrupts for a gap', () => {
    expect(listGapsMs(registerBuffers([0, 1000, 950, 1500, 1450]))).toEqual([]);
  });

  it('reports a lasting delay as one gap', () => {
    expect(listGapsMs(registerBuffers([0, ...Array(40).fill(300)]))).toEqual([300]);
  });

  it.each([50, 300, 60_000])('realigns after %d ms of lost audio', (lostMs) => {
    const results = registerBuffers([0, ...Array(200).fill(lostMs)]);

    expect(results.at(-1).startTimeMs - lostMs).toBe(10_000);
  });

  it.each([-200, 200])('stays within 1 ms over six hours at a drift of %d ppm', (driftPpm) => {
    const delaysMs = Array.from(
      { length: SIX_HOURS_MS / BUFFER_MS + 1 },
      (_, index) => (index * BUFFER_MS * driftPpm) / 1e6,
    );

    const { startTimeMs } = registerBuffers(delaysMs).at(-1);

    expect(startTimeMs - delaysMs.at(-1)).toBeCloseTo(SIX_HOURS_MS, 0);
  });
});
