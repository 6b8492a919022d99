import { ESTIMATED_ORIGIN, TAPPED_ORIGIN } from '../continuity';
import { createTempoEstimator } from '../tempoEstimator';
import { HI_HAT, KICK, REST, SNARE, addRhythm } from './onsetFixtures';

function createEstimatorAfter(steps, stepHops) {
  const estimator = createTempoEstimator();
  addRhythm(estimator, { steps, stepHops, hopCount: 500 });
  return estimator;
}

describe('estimateTempo', () => {
  it.each([17.6, 24.5, 33])('finds a period of %d hops', (periodHops) => {
    const estimator = createEstimatorAfter([KICK], periodHops);

    expect(estimator.estimateTempo(null).periodHops).toBeCloseTo(periodHops, 1);
  });

  it('does not take hi-hats on the eighth notes for the beat at 88 BPM', () => {
    const estimator = createEstimatorAfter([KICK, HI_HAT, SNARE, HI_HAT], 17);

    expect(estimator.estimateTempo(null).periodHops).toBeCloseTo(34, 0);
  });

  it('does not take a dotted rhythm for a slower tempo', () => {
    const estimator = createEstimatorAfter([KICK, REST, REST, KICK, REST, REST, KICK, REST], 10);

    expect(estimator.estimateTempo(null).periodHops).toBeCloseTo(20, 0);
  });

  it('doubles a tempo below its range', () => {
    const estimator = createEstimatorAfter([KICK], 44);

    expect(estimator.estimateTempo(null).periodHops).toBeCloseTo(22, 0);
  });

  it('does not follow the current tempo out of its range', () => {
    const estimator = createEstimatorAfter([KICK], 16);

    const tempo = estimator.estimateTempo({ ...ESTIMATED_ORIGIN, periodHops: 16.3 });

    expect(tempo.periodHops).toBeCloseTo(32, 0);
  });

  it('fits an imprecise tap to the music, also outside its range', () => {
    const estimator = createEstimatorAfter([KICK], 24);

    const tempo = estimator.estimateTempo({ ...TAPPED_ORIGIN, periodHops: 51 });

    expect(tempo.periodHops).toBeCloseTo(48, 0);
  });

  it('has no confidence in silence', () => {
    const estimator = createEstimatorAfter([REST], 24);

    expect(estimator.estimateTempo(null)).toMatchObject({ confidence: 0, recentConfidence: 0 });
  });
});
