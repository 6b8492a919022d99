/**
 * Finds where the beats fall, given their period. The recent onsets are cut into cycles and added
 * up, so that sounds that recur at one position of the cycle (one phase) form a peak.
 *
 * A cycle is two beats long, and each register is summed separately, because kick and snare usually
 * alternate on the beats, while the sounds between the beats are the same each time.
 */
import { countHops } from './analysisFormat';
import { continuesPhase } from './continuity';
import { createMovingRms } from './movingAverage';
import { REGISTER_COUNT } from './onsetStrength';

/** Several bars, so that one syncopated bar does not move the beat. */
const HISTORY_LENGTH = countHops(12_000);
const MEMORY_HOPS = countHops(10_000);
const WEIGHTS_BY_AGE = Float64Array.from({ length: HISTORY_LENGTH }, (_, age) =>
  Math.exp(-age / MEMORY_HOPS),
);

/** About one bin per hop at 120 BPM. */
const BINS_PER_BEAT = 24;
const BINS_PER_CYCLE = 2 * BINS_PER_BEAT;
/** Collects the onsets of one beat from neighboring bins: instruments are never exactly together. */
const SMOOTHING_WEIGHTS = [0.5, 0.75, 1, 0.75, 0.5];
const SMOOTHING_RADIUS = (SMOOTHING_WEIGHTS.length - 1) / 2;
/** From the lowest register up. Kick drums mark the beat; hi-hats often fall between beats. */
const REGISTER_WEIGHTS = [1.7, 1.4, 1, 1];
/** The share of the weaker beat that is subtracted, which favors sounds that alternate. */
const REPETITION_PENALTY = 0.4;
/** The factor by which another phase must outscore the current one, or a tapped one, to take over. */
const CONTINUITY_BONUS = 1.1;
const TAP_BONUS = 20;

/** Returns the smoothed sum of the onset strengths at each bin of the cycle. Bin 0 is the present. */
function foldHistory(strengthsByAge, periodHops) {
  const binsPerHop = BINS_PER_BEAT / periodHops;
  const sums = new Array(BINS_PER_CYCLE).fill(0);
  for (let age = 0; age < HISTORY_LENGTH; age += 1) {
    const bin = Math.round(age * binsPerHop) % BINS_PER_CYCLE;
    sums[bin] += strengthsByAge[age] * WEIGHTS_BY_AGE[age];
  }
  return sums.map((_, bin) =>
    SMOOTHING_WEIGHTS.reduce((total, weight, index) => {
      const neighborBin = (bin + index - SMOOTHING_RADIUS + BINS_PER_CYCLE) % BINS_PER_CYCLE;
      return total + weight * sums[neighborBin];
    }, 0),
  );
}

/** The square root makes an onset in several registers outscore a larger onset in one. */
function scoreBin(cycles, bin) {
  return cycles.reduce((score, cycle, register) => {
    const stronger = Math.max(cycle[bin], cycle[bin + BINS_PER_BEAT]);
    const weaker = Math.min(cycle[bin], cycle[bin + BINS_PER_BEAT]);
    const strength = Math.max(0, stronger - REPETITION_PENALTY * weaker);
    return score + REGISTER_WEIGHTS[register] * Math.sqrt(strength);
  }, 0);
}

export function createPhaseEstimator() {
  const histories = Array.from({ length: REGISTER_COUNT }, () => new Float64Array(HISTORY_LENGTH));
  const updateRms = createMovingRms();

  /** Dividing by the recent RMS keeps one knock on the table from outweighing a song. */
  function addOnsets(strengths) {
    const rms = updateRms(Math.hypot(...strengths) ** 2);
    histories.forEach((strengthsByAge, register) => {
      strengthsByAge.copyWithin(1, 0);
      strengthsByAge[0] = strengths[register] / rms;
    });
  }

  /** Returns the hops since the last beat. expected is the current grid (see continuity.js), or null. */
  function estimateBeatAge(periodHops, expected) {
    const cycles = histories.map((strengthsByAge) => foldHistory(strengthsByAge, periodHops));
    const bonus = expected?.isFromTap ? TAP_BONUS : CONTINUITY_BONUS;
    let best = { beatAgeHops: 0, score: -Infinity };
    for (let bin = 0; bin < BINS_PER_BEAT; bin += 1) {
      const beatAgeHops = (bin / BINS_PER_BEAT) * periodHops;
      const isExpected = continuesPhase(expected, { periodHops, beatAgeHops });
      const score = scoreBin(cycles, bin) * (isExpected ? bonus : 1);
      if (score > best.score) best = { beatAgeHops, score };
    }
    return best.beatAgeHops;
  }

  return { addOnsets, estimateBeatAge };
}
