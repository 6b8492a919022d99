/**
 * Measures the magnitude of each frequency band once per hop. A drum hit that barely changes the
 * overall level still stands out in its own bands.
 */
import FFT from 'fft.js';
import { ANALYSIS_SAMPLE_RATE, HOP_LENGTH } from './analysisFormat';

/** In samples: 46 ms, long enough to separate a kick drum from a bass note. */
const WINDOW_LENGTH = 512;
const OVERLAP_LENGTH = WINDOW_LENGTH - HOP_LENGTH;
const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / WINDOW_LENGTH;
const LOWEST_BIN = 2;
const OCTAVE_COUNT = 7;
const BANDS_PER_OCTAVE = 8;

/** FFT bin indexes, spaced like musical pitch. Bands narrower than a bin merge. */
const BAND_EDGES = [
  ...new Set(
    Array.from({ length: OCTAVE_COUNT * BANDS_PER_OCTAVE + 1 }, (_, index) =>
      Math.round(LOWEST_BIN * 2 ** (index / BANDS_PER_OCTAVE)),
    ),
  ),
];

/** The lower edge of each band. */
export const BAND_FREQUENCIES_HZ = BAND_EDGES.slice(0, -1).map((bin) => bin * BIN_WIDTH_HZ);

/** Keeps a tone from leaking into other bands. Scaled so that a full-scale sine measures about 1. */
const HANN_WINDOW = Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => (4 / WINDOW_LENGTH) * Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2,
);

/** Calls onSpectrum(magnitudes) after each hop, with one magnitude per BAND_FREQUENCIES_HZ entry. */
export function createBandSpectrum(onSpectrum) {
  const fft = new FFT(WINDOW_LENGTH);
  const recentSamples = new Float32Array(WINDOW_LENGTH);
  const fftInput = new Array(WINDOW_LENGTH).fill(0);
  const fftOutput = fft.createComplexArray();
  let sampleCount = 0;

  /** fftOutput holds two numbers per bin: the real and the imaginary part. */
  function measureBand(bandIndex) {
    const endIndex = 2 * BAND_EDGES[bandIndex + 1];
    let power = 0;
    for (let index = 2 * BAND_EDGES[bandIndex]; index < endIndex; index += 1) {
      const part = fftOutput[index];
      power += part * part;
    }
    // One NaN from a corrupt buffer would stay in the later stages' averages forever.
    return Number.isFinite(power) ? Math.sqrt(power) : 0;
  }

  function computeMagnitudes() {
    for (let index = 0; index < WINDOW_LENGTH; index += 1) {
      fftInput[index] = recentSamples[index] * HANN_WINDOW[index];
    }
    fft.realTransform(fftOutput, fftInput);
    return BAND_FREQUENCIES_HZ.map((_, bandIndex) => measureBand(bandIndex));
  }

  /** samples are at ANALYSIS_SAMPLE_RATE. */
  function addSamples(samples) {
    let offset = 0;
    while (offset < samples.length) {
      const chunk = samples.subarray(offset, offset + WINDOW_LENGTH - sampleCount);
      recentSamples.set(chunk, sampleCount);
      offset += chunk.length;
      sampleCount += chunk.length;
      if (sampleCount === WINDOW_LENGTH) {
        onSpectrum(computeMagnitudes());
        recentSamples.copyWithin(0, HOP_LENGTH);
        sampleCount = OVERLAP_LENGTH;
      }
    }
  }

  /** Returns how much of a hop has been added since the last spectrum. */
  function getPendingHopFraction() {
    return (sampleCount - OVERLAP_LENGTH) / HOP_LENGTH;
  }

  return { addSamples, getPendingHopFraction };
}
