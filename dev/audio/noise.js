/** Sounds without a tempo, on which the beat tracker must not lock. Each returns { read }. */
import { CAPTURE_SAMPLE_RATE } from '../../engine/audio/captureFormat';
import { interpolateLinear } from '../../utils/math';
import { createSeededRandom, selectRandomItem } from '../../utils/random';
import { createSequencer } from './sequencer';

const NOISE_AMPLITUDE = 0.1;
const SYLLABLE_VARIANT_COUNT = 48;
/** About five talkers. */
const SYLLABLES_PER_SECOND = 18;
const SYLLABLE_DURATION_RANGE_SEC = [0.08, 0.3];
const SYLLABLE_GAIN_RANGE = [0.02, 0.08];
const PITCH_RANGE_HZ = [90, 260];
const FORMANT_RANGES_HZ = [
  [280, 850],
  [850, 2600],
];
const FORMANT_DECAY_SEC = 0.002;

export function createWhiteNoiseSource({ amplitude = NOISE_AMPLITUDE, seed = 1 } = {}) {
  const random = createSeededRandom(seed);
  return {
    read: (sampleCount) => new Float32Array(sampleCount).map(() => amplitude * (2 * random() - 1)),
  };
}

/** A vowel: each pulse of the vocal folds excites two resonances, the formants. */
function renderSyllable(sampleRate, random) {
  const durationSec = interpolateLinear(...SYLLABLE_DURATION_RANGE_SEC, random());
  const pulseIntervalSec = 1 / interpolateLinear(...PITCH_RANGE_HZ, random());
  const [lowHz, highHz] = FORMANT_RANGES_HZ.map((range) => interpolateLinear(...range, random()));
  const { exp, sin, PI } = Math;
  return new Float32Array(Math.round(durationSec * sampleRate)).map((_, index) => {
    const timeSec = index / sampleRate;
    const pulseAgeSec = timeSec % pulseIntervalSec;
    const resonance = sin(2 * PI * lowHz * pulseAgeSec) + sin(2 * PI * highHz * pulseAgeSec) / 2;
    return sin((PI * timeSec) / durationSec) * exp(-pulseAgeSec / FORMANT_DECAY_SEC) * resonance;
  });
}

/** Overlapping syllables. Their intervals are exponentially distributed, so they have no period. */
export function createBabbleSource({ sampleRate = CAPTURE_SAMPLE_RATE, seed = 1 } = {}) {
  const random = createSeededRandom(seed);
  const syllables = Array.from({ length: SYLLABLE_VARIANT_COUNT }, () =>
    renderSyllable(sampleRate, random),
  );
  return createSequencer(sampleRate, () => {
    const samples = selectRandomItem(syllables, random);
    const gain = interpolateLinear(...SYLLABLE_GAIN_RANGE, random());
    const durationSec = -Math.log(1 - random()) / SYLLABLES_PER_SECOND;
    return { notes: [{ samples, gain }], durationSec };
  });
}
