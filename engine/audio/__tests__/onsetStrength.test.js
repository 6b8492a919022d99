import { BAND_FREQUENCIES_HZ } from '../bandSpectrum';
import { createOnsetMeter } from '../onsetStrength';

function createFlatSpectrum(magnitude) {
  return BAND_FREQUENCIES_HZ.map(() => magnitude);
}

function measureChange(steadyMagnitudes, nextMagnitudes) {
  const { measureOnsets } = createOnsetMeter();
  Array(100).fill(steadyMagnitudes).forEach(measureOnsets);
  return measureOnsets(nextMagnitudes);
}

/** Returns the strength of a doubling that follows an equal one after intervalHops. */
function measureRepeatedDoubling(intervalHops) {
  const { measureOnsets } = createOnsetMeter();
  const magnitudes = [...Array(100).fill(0.1), 0.2, ...Array(intervalHops).fill(0.1)];
  magnitudes.map(createFlatSpectrum).forEach(measureOnsets);
  return measureOnsets(createFlatSpectrum(0.2))[0];
}

describe('measureOnsets', () => {
  it.each([
    ['digital silence', 0, 0],
    ['a steady sound', 0.1, 0.1],
    ['the end of a sound', 0.1, 0],
  ])('measures no onset in %s', (_, before, after) => {
    const strengths = measureChange(createFlatSpectrum(before), createFlatSpectrum(after));

    expect(strengths).toEqual([0, 0, 0, 0]);
  });

  it.each([
    ['a kick drum', (hz) => hz < 120, [1, 0, 0, 0]],
    ['a hi-hat', (hz) => hz > 2700, [0, 0, 0, 1]],
  ])('reports %s in its own register', (_, containsBand, expectedSigns) => {
    const magnitudes = BAND_FREQUENCIES_HZ.map(containsBand).map(Number);

    const strengths = measureChange(createFlatSpectrum(0.1), magnitudes);

    expect(strengths.map(Math.sign)).toEqual(expectedSigns);
  });

  it.each([0.1, 0.0001])('measures a doubling from a magnitude of %d as about 1', (magnitude) => {
    const [strength] = measureChange(
      createFlatSpectrum(magnitude),
      createFlatSpectrum(2 * magnitude),
    );

    expect(strength).toBeCloseTo(1, 1);
  });

  it('measures a sound no louder than a recent one at half strength', () => {
    expect(measureRepeatedDoubling(5)).toBeCloseTo(0.5, 1);
  });

  it('measures a sound at full strength 4 s after an equal one', () => {
    expect(measureRepeatedDoubling(200)).toBeCloseTo(1, 1);
  });

  it('limits the strength of the first sound after a silence', () => {
    const [strength] = measureChange(createFlatSpectrum(0), createFlatSpectrum(0.1));

    expect(strength).toBeCloseTo(5, 0);
  });
});
