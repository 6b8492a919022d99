/**
 * Measures the magnitude of each frequency band once per hop. A drum hit that barely changes the
 * overall level still stands out in its own bands.
 */
import FFT from 'fft.js';
import { ANALYSIS_SAMPLE_RATE, HOP_LENGTH } from './analysisFormat';

/** In samples: 46 ms, long enough to separate a kick drum from a bass note. */
const WINDOW_LENGTH = 256;
const OVERLAP_LENGTH = WINDOW_LENGTH - HOP_LENGTH;
const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / WINDOW_LENGTH;
const LOWEST_BIN = 2;
const OCTAVE_COUNT = 6;
const BANDS_PER_OCTAVE = 8;

/** FFT bin indexes, spaced like musical pitch. Bands narrower than a bin merge. */
const BAND_EDGES = [
  ...new Set(
    Array.from({ length: OCTAVE_COUNT * BANDS_PER_OCTAVE + 1 }, (_, index) =>
      Math.round(LOWEST_BIN * 2 ** (index / BANDS_PER_OCTAVE)),
    ),
  ),
];

/** The lower edge of each band. The last band is the treble, which the resampler measures. */
export const BAND_FREQUENCIES_HZ = BAND_EDGES.map((bin) => bin * BIN_WIDTH_HZ);

/** Fades the window's ends, which keeps a tone from leaking into other bands. */
const HANN_WINDOW = Array.from(
  { length: WINDOW_LENGTH },
  (_, index) => Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2,
);
/** These scale the sums below to a mean square, so that every band's magnitude is its RMS. */
const WINDOW_POWER = HANN_WINDOW.reduce((sum, weight) => sum + weight ** 2, 0);
const FFT_POWER_GAIN = (WINDOW_POWER * WINDOW_LENGTH) / 2;

/** One NaN from a corrupt buffer would stay in the later stages' averages forever. */
function convertPowerToMagnitude(power) {
  return Number.isFinite(power) && power > 0 ? Math.sqrt(power) : 0;
}

/** Calls onSpectrum(magnitudes) after each hop, with one magnitude per BAND_FREQUENCIES_HZ entry. */
export function createBandSpectrum(onSpectrum) {
  const fft = new FFT(WINDOW_LENGTH);
  const recentSamples = new Float32Array(WINDOW_LENGTH);
  const recentTreblePowers = new Float32Array(WINDOW_LENGTH);
  const fftInput = new Float64Array(WINDOW_LENGTH);
  const fftOutput = fft.createComplexArray();
  let sampleCount = 0;

  /** fftOutput holds two numbers per bin: the real and the imaginary part. */
  function measureBandPower(startBin, endBin) {
    let power = 0;
    for (let index = 2 * startBin; index < 2 * endBin; index += 1) {
      const part = fftOutput[index];
      power += part * part;
    }
    return power / FFT_POWER_GAIN;
  }

  function computeMagnitudes() {
    let treblePower = 0;
    for (let index = 0; index < WINDOW_LENGTH; index += 1) {
      const weight = HANN_WINDOW[index];
      fftInput[index] = recentSamples[index] * weight;
      treblePower += recentTreblePowers[index] * weight * weight;
    }
    fft.realTransform(fftOutput, fftInput);
    const powers = BAND_EDGES.slice(1).map((endBin, band) =>
      measureBandPower(BAND_EDGES[band], endBin),
    );
    powers.push(treblePower / WINDOW_POWER);
    return powers.map(convertPowerToMagnitude);
  }

  /** Takes the resampler's output. */
  function addSamples({ samples, treblePowers }) {
    let startIndex = 0;
    while (startIndex < samples.length) {
      const endIndex = Math.min(samples.length, startIndex + WINDOW_LENGTH - sampleCount);
      recentSamples.set(samples.subarray(startIndex, endIndex), sampleCount);
      recentTreblePowers.set(treblePowers.subarray(startIndex, endIndex), sampleCount);
      sampleCount += endIndex - startIndex;
      startIndex = endIndex;
      if (sampleCount === WINDOW_LENGTH) {
        onSpectrum(computeMagnitudes());
        recentSamples.copyWithin(0, HOP_LENGTH);
        recentTreblePowers.copyWithin(0, HOP_LENGTH);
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
