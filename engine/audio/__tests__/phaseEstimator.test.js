import { CORRECTED_ORIGIN, ESTIMATED_ORIGIN } from '../continuity';
import { createPhaseEstimator } from '../phaseEstimator';
import { HI_HAT, KICK, REST, SNARE, addRhythm } from './onsetFixtures';

const PERIOD_HOPS = 24;
const BEAT_AGE_HOPS = 3;
const OFF_BEAT_AGE_HOPS = 15;
const OFF_BEAT_GRID = { periodHops: PERIOD_HOPS, beatAgeHops: OFF_BEAT_AGE_HOPS };

function createEstimatorAfter(eighthNotes) {
  const estimator = createPhaseEstimator();
  const hopCount = 20 * PERIOD_HOPS + 1 + BEAT_AGE_HOPS;
  addRhythm(estimator, { steps: eighthNotes, stepHops: PERIOD_HOPS / 2, hopCount });
  return estimator;
}

describe('estimateBeatAge', () => {
  it.each([
    ['a kick drum alone', [KICK, REST]],
    ['a kick drum between hi-hats', [KICK, HI_HAT]],
    [
      'kick and snare that alternate between equal chords',
      [KICK, [3, 3, 3, 3], SNARE, [3, 3, 3, 3]],
    ],
    [
      'kicks that vary within the bar, between equal ones',
      [KICK, KICK, KICK, KICK, REST, KICK, REST, KICK],
    ],
  ])('puts the beat on %s', (_, eighthNotes) => {
    const estimator = createEstimatorAfter(eighthNotes);

    expect(estimator.estimateBeatAge(PERIOD_HOPS, null)).toBe(BEAT_AGE_HOPS);
  });

  it('ignores one very loud knock', () => {
    const estimator = createEstimatorAfter([KICK, REST, SNARE, REST]);

    estimator.addOnsets([100, 100, 100, 100]);

    expect(estimator.estimateBeatAge(PERIOD_HOPS, null)).toBe(BEAT_AGE_HOPS + 1);
  });

  it('keeps the current phase when another is only as strong', () => {
    const estimator = createEstimatorAfter([KICK, KICK]);
    const grid = { ...ESTIMATED_ORIGIN, ...OFF_BEAT_GRID };

    expect(estimator.estimateBeatAge(PERIOD_HOPS, grid)).toBe(OFF_BEAT_AGE_HOPS);
  });

  it('leaves the current phase for a clearly stronger one', () => {
    const estimator = createEstimatorAfter([KICK, HI_HAT]);
    const grid = { ...ESTIMATED_ORIGIN, ...OFF_BEAT_GRID };

    expect(estimator.estimateBeatAge(PERIOD_HOPS, grid)).toBe(BEAT_AGE_HOPS);
  });

  it('keeps a tapped phase against a clearly stronger one', () => {
    const estimator = createEstimatorAfter([KICK, HI_HAT]);
    const grid = { ...CORRECTED_ORIGIN, ...OFF_BEAT_GRID };

    expect(estimator.estimateBeatAge(PERIOD_HOPS, grid)).toBe(OFF_BEAT_AGE_HOPS);
  });
});
