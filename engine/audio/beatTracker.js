/**
 * Predicts beats from the audio so far, so that a light command can leave before its beat:
 * resampled audio -> band spectrum -> onset strength -> tempo -> phase -> confidence gate.
 */
import { HOP_DURATION_MS, countHops } from './analysisFormat';
import { createBandSpectrum } from './bandSpectrum';
import { shouldLock } from './confidenceGate';
import { CORRECTED_ORIGIN, ESTIMATED_ORIGIN, TAPPED_ORIGIN, continuesTempo } from './continuity';
import { REGISTER_COUNT, createOnsetMeter } from './onsetStrength';
import { createPhaseEstimator } from './phaseEstimator';
import { createTempoEstimator } from './tempoEstimator';

/** Tempo and phase change slowly, and estimating them costs more than several hops do. */
const ESTIMATE_INTERVAL_HOPS = countHops(440);
/** The tempo is estimated this long before the phase, so that no one buffer pays for both. */
const TEMPO_LEAD_HOPS = countHops(60);
/** While a guest is tapping, the grid follows the taps unchanged. */
const TAP_OVERRIDE_HOPS = countHops(2000);
/** A sound's onset strength peaks this long after its start, near the middle of the FFT window. */
const ONSET_DELAY_MS = 33;
const NO_ONSETS = new Array(REGISTER_COUNT).fill(0);

/** In every function, endTimeMs is the time of the last sample added. */
export function createBeatTracker() {
  const spectrum = createBandSpectrum(handleSpectrum);
  const onsetMeter = createOnsetMeter();
  const tempoEstimator = createTempoEstimator();
  const phaseEstimator = createPhaseEstimator();
  let hopsUntilEstimate = ESTIMATE_INTERVAL_HOPS;
  let tempo = null;
  let grid = null;
  let isLocked = false;

  function advanceHop(strengths) {
    tempoEstimator.addOnsets(strengths);
    phaseEstimator.addOnsets(strengths);
    if (grid) grid.beatAgeHops += 1;
  }

  function updateGrid() {
    const { periodHops } = tempo;
    isLocked = shouldLock(tempo, isLocked);
    const isCorrected = isLocked && continuesTempo(grid, periodHops) && grid.isFromTap;
    const beatAgeHops = phaseEstimator.estimateBeatAge(periodHops, grid);
    grid = { ...(isCorrected ? CORRECTED_ORIGIN : ESTIMATED_ORIGIN), periodHops, beatAgeHops };
  }

  function handleSpectrum(magnitudes) {
    advanceHop(onsetMeter.measureOnsets(magnitudes));
    hopsUntilEstimate -= 1;
    if (hopsUntilEstimate === TEMPO_LEAD_HOPS) tempo = tempoEstimator.estimateTempo(grid);
    if (hopsUntilEstimate === 0) {
      updateGrid();
      hopsUntilEstimate = ESTIMATE_INTERVAL_HOPS;
    }
  }

  /** Returns the start time of a sound whose onset strength peaks at the last hop. */
  function getLastHopTimeMs(endTimeMs) {
    return endTimeMs - spectrum.getPendingHopFraction() * HOP_DURATION_MS - ONSET_DELAY_MS;
  }

  /** Accounts for lost audio, so that the onsets before and after it stay on one grid. */
  function addGap(durationMs) {
    for (let hop = 0; hop < countHops(durationMs); hop += 1) advanceHop(NO_ONSETS);
  }

  function applyTap({ periodMs, beatTimeMs }, endTimeMs) {
    grid = {
      ...TAPPED_ORIGIN,
      periodHops: periodMs / HOP_DURATION_MS,
      beatAgeHops: (getLastHopTimeMs(endTimeMs) - beatTimeMs) / HOP_DURATION_MS,
    };
    hopsUntilEstimate = TAP_OVERRIDE_HOPS;
  }

  /** Returns null unless locked. Beats fall at beatTimeMs plus any multiple of periodMs. */
  function getBeatGrid(endTimeMs) {
    if (!isLocked) return null;
    return {
      periodMs: grid.periodHops * HOP_DURATION_MS,
      beatTimeMs: getLastHopTimeMs(endTimeMs) - grid.beatAgeHops * HOP_DURATION_MS,
    };
  }

  return { addSamples: spectrum.addSamples, addGap, applyTap, getBeatGrid };
}
