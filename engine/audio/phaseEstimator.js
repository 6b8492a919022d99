/**
 * Finds where the beats fall, given their period. The recent onsets are cut into cycles and added
 * up, so that sounds that recur at one position of the cycle (one phase) form a peak.
 *
 * A cycle is one bar long, and each register is summed separately, because the sounds on the beats
 * usually vary (kick, snare, a new chord), while the sounds between the beats are the same each time.
 */
import { countHops } from './analysisFormat';
import { continuesPhase } from './continuity';
import { createMovingRms } from './movingAverage';
import { REGISTER_COUNT } from './onsetStrength';

/** Several bars, so that one syncopated bar does not move the beat. */
const HISTORY_LENGTH = countHops(16_000);
const MEMORY_HOPS = countHops(10_000);
const WEIGHTS_BY_AGE = Float64Array.from({ length: HISTORY_LENGTH }, (_, age) =>
  Math.exp(-age / MEMORY_HOPS),
);

/** About one bin per hop at 120 BPM. */
const BINS_PER_BEAT = 24;
const BEATS_PER_CYCLE = 4;
const BINS_PER_CYCLE = BEATS_PER_CYCLE * BINS_PER_BEAT;
/** Collects the onsets of one beat from neighboring bins: instruments are never exactly together. */
const SMOOTHING_WEIGHTS = [0.5, 0.75, 1, 0.75, 0.5];
const SMOOTHING_RADIUS = (SMOOTHING_WEIGHTS.length - 1) / 2;
/** From the lowest register up. Kick drums mark the beat; hi-hats often fall between beats. */
const REGISTER_WEIGHTS = [1.7, 1.4, 1, 1];
/** The weight of the difference between successive beats, relative to their own strength. */
const VARIATION_WEIGHT = 1.5;
/** The factor by which another phase must outscore the current one, or a tapped one, to take over. */
const CONTINUITY_BONUS = 1.1;
const TAP_BONUS = 20;

/** Returns the bin of the cycle that each hop of the history falls in. Bin 0 is the present. */
function computeBinsByAge(periodHops) {
  const binsPerHop = BINS_PER_BEAT / periodHops;
  const binsByAge = new Uint8Array(HISTORY_LENGTH);
  for (let age = 0; age < HISTORY_LENGTH; age += 1) {
    binsByAge[age] = Math.round(age * binsPerHop) % BINS_PER_CYCLE;
  }
  return binsByAge;
}

/** Returns the sum of the onset strengths at each bin of the cycle. */
function foldHistory(strengthsByAge, binsByAge) {
  const cycle = new Float64Array(BINS_PER_CYCLE);
  for (let age = 0; age < HISTORY_LENGTH; age += 1) {
    cycle[binsByAge[age]] += strengthsByAge[age] * WEIGHTS_BY_AGE[age];
  }
  return cycle;
}

function smoothCycle(cycle) {
  const wrapped = [
    ...cycle.slice(-SMOOTHING_RADIUS),
    ...cycle,
    ...cycle.slice(0, SMOOTHING_RADIUS),
  ];
  return cycle.map((_, bin) => {
    let sum = 0;
    for (let index = 0; index < SMOOTHING_WEIGHTS.length; index += 1) {
      sum += SMOOTHING_WEIGHTS[index] * wrapped[bin + index];
    }
    return sum;
  });
}

/** Returns one register's evidence that the beats fall at firstBin and whole beats from it. */
function measureBeatEvidence(cycle, firstBin) {
  let evidence = 0;
  for (let bin = firstBin; bin < BINS_PER_CYCLE; bin += BINS_PER_BEAT) {
    const variation = Math.abs(cycle[bin] - cycle[(bin + BINS_PER_BEAT) % BINS_PER_CYCLE]);
    evidence += cycle[bin] + VARIATION_WEIGHT * variation;
  }
  return Math.max(0, evidence);
}

/** The square root makes an onset in several registers outscore a larger onset in one. */
function scoreBin(cycles, bin) {
  return cycles.reduce(
    (score, cycle, register) =>
      score + REGISTER_WEIGHTS[register] * Math.sqrt(measureBeatEvidence(cycle, bin)),
    0,
  );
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
    const binsByAge = computeBinsByAge(periodHops);
    const cycles = histories.map((history) => smoothCycle(foldHistory(history, binsByAge)));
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
