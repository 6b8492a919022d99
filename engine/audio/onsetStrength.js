/**
 * Measures how much new sound starts at each hop (the spectral flux). Beats are marked by sounds
 * that start, not by sounds that are loud, so only a band's rise counts.
 */
import { computeMean } from '../../utils/math';
import { countHops } from './analysisFormat';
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
/** A rise counts in full only above the band's recent peak: accents and new notes favor the beat. */
const BELOW_PEAK_WEIGHT = 0.5;
const PEAK_MEMORY_MS = 4000;
const PEAK_DECAY_PER_HOP = Math.exp(-1 / countHops(PEAK_MEMORY_MS));
/** The first sound after a silence would otherwise outweigh the next several beats. */
const MAX_RELATIVE_RISE = 5;
/** Steady noise also has rises. Subtracting their mean leaves what stands out. */
const BASELINE_MEMORY_MS = 2000;

export function createOnsetMeter() {
  const magnitudeAverages = BAND_FREQUENCIES_HZ.map(() => createMovingAverage(MAGNITUDE_MEMORY_MS));
  const baselines = REGISTER_START_BANDS.map(() => createMovingAverage(BASELINE_MEMORY_MS));
  const peakMagnitudes = new Float64Array(BAND_FREQUENCIES_HZ.length);
  let previousMagnitudes = null;

  function measureRise(magnitude, band) {
    const previousMagnitude = previousMagnitudes[band];
    const peakMagnitude = Math.max(previousMagnitude, peakMagnitudes[band] * PEAK_DECAY_PER_HOP);
    peakMagnitudes[band] = peakMagnitude;
    if (magnitude <= previousMagnitude) return 0;

    const riseAbovePeak = Math.max(0, magnitude - peakMagnitude);
    const riseBelowPeak = magnitude - previousMagnitude - riseAbovePeak;
    return riseAbovePeak + BELOW_PEAK_WEIGHT * riseBelowPeak;
  }

  function computeRelativeRises(magnitudes) {
    const usualMagnitudes = magnitudes.map((magnitude, band) => magnitudeAverages[band](magnitude));
    const sharedMagnitude =
      OVERALL_MAGNITUDE_SHARE * (computeMean(usualMagnitudes) + MIN_MAGNITUDE);
    return usualMagnitudes.map((usualMagnitude, band) => {
      const referenceMagnitude = (1 - OVERALL_MAGNITUDE_SHARE) * usualMagnitude + sharedMagnitude;
      return Math.min(MAX_RELATIVE_RISE, measureRise(magnitudes[band], band) / referenceMagnitude);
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
