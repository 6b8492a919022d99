/**
 * Measures how much new sound starts at each hop (the spectral flux). Beats are marked by sounds
 * that start, not by sounds that are loud, so only a band's rise counts.
 */
import { computeMean, interpolateLinear } from '../../utils/math';
import { BAND_FREQUENCIES_HZ } from './bandSpectrum';
import { createMovingAverage } from './movingAverage';

/** The lower edge of each register: kick drum; bass and snare body; melody; cymbals and claps. */
const REGISTER_FREQUENCIES_HZ = [0, 150, 400, 2750];
export const REGISTER_COUNT = REGISTER_FREQUENCIES_HZ.length;

const REGISTER_START_BANDS = REGISTER_FREQUENCIES_HZ.map((registerHz) =>
  BAND_FREQUENCIES_HZ.findIndex((bandHz) => bandHz >= registerHz),
);

/** A rise is relative to the band's usual magnitude, so volume and speaker make no difference. */
const MAGNITUDE_MEMORY_MS = 2000;
/** The share of all bands' mean in that reference. It keeps noise in an empty band from counting. */
const OVERALL_MAGNITUDE_SHARE = 0.4;
/** -140 dBFS. Prevents a division by zero in digital silence. */
const MIN_MAGNITUDE = 1e-7;
/** Steady noise also has rises. Subtracting their mean leaves what stands out. */
const BASELINE_MEMORY_MS = 2000;

export function createOnsetMeter() {
  const magnitudeAverages = BAND_FREQUENCIES_HZ.map(() => createMovingAverage(MAGNITUDE_MEMORY_MS));
  const baselines = REGISTER_START_BANDS.map(() => createMovingAverage(BASELINE_MEMORY_MS));
  let previousMagnitudes = null;

  function computeRelativeRises(magnitudes) {
    const usualMagnitudes = magnitudes.map((magnitude, band) => magnitudeAverages[band](magnitude));
    const overallMagnitude = computeMean(usualMagnitudes) + MIN_MAGNITUDE;
    return usualMagnitudes.map((usualMagnitude, band) => {
      const rise = Math.max(0, magnitudes[band] - previousMagnitudes[band]);
      return rise / interpolateLinear(usualMagnitude, overallMagnitude, OVERALL_MAGNITUDE_SHARE);
    });
  }

  /** Takes one hop's band magnitudes. Returns one strength per register, with a mean of 0. */
  function measureOnsets(magnitudes) {
    previousMagnitudes ??= magnitudes;
    const rises = computeRelativeRises(magnitudes);
    previousMagnitudes = magnitudes;
    return REGISTER_START_BANDS.map((startBand, register) => {
      const meanRise = computeMean(rises.slice(startBand, REGISTER_START_BANDS[register + 1]));
      return meanRise - baselines[register](meanRise);
    });
  }

  return { measureOnsets };
}
