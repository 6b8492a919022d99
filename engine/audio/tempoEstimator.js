/**
 * Finds the beat period. In most dance music, notes fall on a grid of sixteenth notes, so the right
 * period is the one whose whole grid lines up with the lags at which the onsets repeat. Testing the
 * period alone would mistake a dotted rhythm for a tempo two thirds as fast.
 */
import { HOP_DURATION_MS } from './analysisFormat';
import { createAutocorrelation } from './autocorrelation';
import { continuesTempo } from './continuity';
import { createMovingAverage, createMovingRms } from './movingAverage';
import { REGISTER_COUNT } from './onsetStrength';
import { convertBpmToPeriodMs } from './tapTempo';

const convertBpmToHops = (bpm) => convertBpmToPeriodMs(bpm) / HOP_DURATION_MS;

/** Music outside this range is tracked at double or half its tempo. */
const MIN_PERIOD_HOPS = convertBpmToHops(182);
const MAX_PERIOD_HOPS = convertBpmToHops(85);
/** A rhythm fits several related tempos. Those near the usual dance tempo are preferred. */
const PREFERRED_PERIOD_HOPS = convertBpmToHops(138);
const PREFERENCE_WIDTH_OCTAVES = 0.7;
/** The factor by which another tempo must outscore the current one, or a tapped one, to take over. */
const CONTINUITY_BONUS = 1.1;
const TAP_BONUS = 2;
/** Ratios between successive candidate periods. The fine search covers one coarse step each way. */
const COARSE_STEP_RATIO = 1.007;
const FINE_STEP_RATIO = 1.001;

const SIXTEENTHS_PER_BEAT = 4;
/** For a lag of 1 to 16 sixteenth notes: whole beats count most, then eighth notes. */
const LAG_WEIGHTS = [1, 3, 1, 7, 1, 3, 1, 7, 1, 3, 1, 7, 1, 3, 1, 7];

/** Outlasts a drum fill, yet lets the next song take over within a few seconds. */
const TEMPO_MEMORY_MS = 4000;
/** Shows promptly that the beat has stopped. */
const RECENT_MEMORY_MS = 1000;
/** Subtracting the trend keeps the sharp attack of a drum and removes the slow one of a syllable. */
const TREND_MEMORY_MS = 60;

/** Returns how strongly the onsets repeat on the grid of periodHops, relative to chance. */
function measureConfidence(autocorrelation, periodHops) {
  const sixteenthHops = periodHops / SIXTEENTHS_PER_BEAT;
  const maxLagHops = autocorrelation.getMaxLagHops();
  const lagCount = Math.min(LAG_WEIGHTS.length, Math.floor(maxLagHops / sixteenthHops));
  let weightedSum = 0;
  let weightSum = 0;
  for (let index = 0; index < lagCount; index += 1) {
    const weight = LAG_WEIGHTS[index];
    weightedSum += weight * autocorrelation.getProductSum((index + 1) * sixteenthHops);
    weightSum += weight;
  }
  return weightedSum / weightSum / autocorrelation.getNoiseLevel();
}

function computePreference(periodHops) {
  const distance = Math.log2(periodHops / PREFERRED_PERIOD_HOPS) / PREFERENCE_WIDTH_OCTAVES;
  return Math.exp(-(distance ** 2) / 2);
}

function findBestPeriod(minHops, maxHops, stepRatio, scorePeriod) {
  let best = { periodHops: minHops, score: -Infinity };
  for (let periodHops = minHops; periodHops <= maxHops; periodHops *= stepRatio) {
    const score = scorePeriod(periodHops);
    if (score > best.score) best = { periodHops, score };
  }
  return best;
}

export function createTempoEstimator() {
  const autocorrelation = createAutocorrelation(TEMPO_MEMORY_MS);
  const recentAutocorrelation = createAutocorrelation(RECENT_MEMORY_MS);
  const rmsMeters = Array.from({ length: REGISTER_COUNT }, () => createMovingRms());
  const updateTrend = createMovingAverage(TREND_MEMORY_MS);

  /** Each register is scaled to an RMS of 1, so that no register or loud passage dominates. */
  function addOnsets(strengths) {
    const totalStrength = strengths.reduce(
      (sum, strength, register) => sum + strength / rmsMeters[register](strength ** 2),
      0,
    );
    const attack = totalStrength - updateTrend(totalStrength);
    autocorrelation.addValue(attack);
    recentAutocorrelation.addValue(attack);
  }

  function searchAround(centerHops, maxRatio, stepRatio) {
    return findBestPeriod(centerHops / maxRatio, centerHops * maxRatio, stepRatio, (periodHops) =>
      measureConfidence(autocorrelation, periodHops),
    );
  }

  function selectPeriod(expected) {
    const best = findBestPeriod(
      MIN_PERIOD_HOPS,
      MAX_PERIOD_HOPS,
      COARSE_STEP_RATIO,
      (periodHops) => {
        const bonus = continuesTempo(expected, periodHops) ? CONTINUITY_BONUS : 1;
        return (
          measureConfidence(autocorrelation, periodHops) * computePreference(periodHops) * bonus
        );
      },
    );
    if (!expected?.isFromTap) return best.periodHops;

    // A tapped tempo is exempt from the range and the preference.
    const tapped = searchAround(expected.periodHops, expected.maxTempoRatio, COARSE_STEP_RATIO);
    return tapped.score * TAP_BONUS > best.score ? tapped.periodHops : best.periodHops;
  }

  /** expected is the current grid (see continuity.js), or null. */
  function estimateTempo(expected) {
    const refined = searchAround(selectPeriod(expected), COARSE_STEP_RATIO, FINE_STEP_RATIO);
    return {
      periodHops: refined.periodHops,
      confidence: refined.score,
      recentConfidence: measureConfidence(recentAutocorrelation, refined.periodHops),
    };
  }

  return { addOnsets, estimateTempo };
}
