import { ANALYSIS_SAMPLE_RATE } from '../analysisFormat';
import { BAND_FREQUENCIES_HZ, createBandSpectrum } from '../bandSpectrum';

const SINE_1000_HZ = Float32Array.from({ length: 256 }, (_, index) =>
  Math.sin((2 * Math.PI * 1000 * index) / ANALYSIS_SAMPLE_RATE),
);

function computeSpectra(samples, treblePower = 0) {
  const spectra = [];
  const spectrum = createBandSpectrum((magnitudes) => spectra.push(magnitudes));
  spectrum.addSamples({ samples, treblePowers: samples.map(() => treblePower) });
  return spectra;
}

describe('createBandSpectrum', () => {
  it('emits a spectrum when the window is full and then after each hop', () => {
    expect(computeSpectra(new Float32Array(256 + 2 * 110))).toHaveLength(3);
  });

  it('puts a tone in the band that contains its frequency', () => {
    const [magnitudes] = computeSpectra(SINE_1000_HZ);

    const band = magnitudes.indexOf(Math.max(...magnitudes));
    expect(BAND_FREQUENCIES_HZ.slice(band, band + 2).map(Math.round)).toEqual([969, 1055]);
  });

  it('measures magnitudes as RMS', () => {
    const [magnitudes] = computeSpectra(SINE_1000_HZ);

    expect(Math.hypot(...magnitudes)).toBeCloseTo(0.707);
  });

  it('reports the treble as the last band', () => {
    const [magnitudes] = computeSpectra(new Float32Array(256), 0.25);

    expect(magnitudes.at(-1)).toBeCloseTo(0.5);
  });

  it.each([NaN, Infinity])('treats samples of %d as silence', (value) => {
    const [magnitudes] = computeSpectra(new Float32Array(256).fill(value), value);

    expect(Math.hypot(...magnitudes)).toBe(0);
  });
});
