/**
 * Endless dance music for the fake microphone, tests and benchmarks. A quiet verse of 24 beats
 * alternates with a loud chorus of 16, which is what starts an Auto Disco burst.
 */
import { CAPTURE_SAMPLE_RATE } from '../../engine/audio/captureFormat';
import { convertBpmToPeriodMs } from '../../engine/audio/tapTempo';
import { createSeededRandom } from '../../utils/random';
import { renderChord, renderHiHat, renderKick, renderSnare } from './instruments';
import { createSequencer } from './sequencer';

const STEPS_PER_BEAT = 2;
const STEPS_PER_BAR = 8;
/** One gain per bar: the verse, then the chorus. */
const BAR_GAINS = [0.25, 0.25, 0.25, 0.25, 0.25, 0.25, 1, 1, 1, 1];
/** One chord per bar: A minor, then F major. */
const HARMONIES = [
  { bassHz: [55, 110], chordHz: [220, 261.6, 329.6] },
  { bassHz: [43.7, 87.3], chordHz: [174.6, 220, 261.6] },
];
const BASS_DECAY_SEC = 0.06;
const CHORD_DECAY_SEC = 0.2;
/** Each instrument's gain at each step of a bar. */
const PATTERN = {
  kick: [0.55, 0, 0.55, 0, 0.55, 0, 0.55, 0],
  snare: [0, 0, 0.25, 0, 0, 0, 0.25, 0],
  hiHat: [0.04, 0.1, 0.04, 0.1, 0.04, 0.1, 0.04, 0.1],
  bass: [0, 0.15, 0, 0.15, 0, 0.15, 0, 0.15],
  chord: [0.2, 0, 0, 0, 0.15, 0, 0, 0],
};

/** Returns { read(sampleCount) }. The first beat is at the first sample. */
export function createMusicSource({ bpm = 124, sampleRate = CAPTURE_SAMPLE_RATE, seed = 1 } = {}) {
  const random = createSeededRandom(seed);
  const drums = {
    kick: renderKick(sampleRate, random),
    snare: renderSnare(sampleRate, random),
    hiHat: renderHiHat(sampleRate, random),
  };
  const instrumentsByBar = HARMONIES.map(({ bassHz, chordHz }) => ({
    ...drums,
    bass: renderChord(sampleRate, bassHz, BASS_DECAY_SEC),
    chord: renderChord(sampleRate, chordHz, CHORD_DECAY_SEC),
  }));
  const durationSec = convertBpmToPeriodMs(bpm) / 1000 / STEPS_PER_BEAT;

  return createSequencer(sampleRate, (stepIndex) => {
    const barIndex = Math.floor(stepIndex / STEPS_PER_BAR);
    const instruments = instrumentsByBar[barIndex % instrumentsByBar.length];
    const notes = Object.entries(PATTERN).map(([name, gains]) => ({
      samples: instruments[name],
      gain: gains[stepIndex % STEPS_PER_BAR] * BAR_GAINS[barIndex % BAR_GAINS.length],
    }));
    return { notes: notes.filter(({ gain }) => gain > 0), durationSec };
  });
}
