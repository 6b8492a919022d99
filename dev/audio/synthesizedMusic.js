/**
 * Endless dance music for the fake microphone, tests and benchmarks. A quiet verse of 24 beats
 * alternates with a loud chorus of 16, which is what starts an Auto Disco burst.
 */
import { CAPTURE_SAMPLE_RATE } from '../../engine/audio/captureFormat';
import { createSeededRandom } from '../../utils/random';
import { DRUM_PATTERNS } from './drumPattern';
import { renderChord, renderDrumKit } from './instruments';
import { createBarSequencer } from './sequencer';

/** One gain per bar: the verse, then the chorus. */
const BAR_GAINS = [0.25, 0.25, 0.25, 0.25, 0.25, 0.25, 1, 1, 1, 1];
/** One chord per bar: A minor, then F major. */
const HARMONIES = [
  { bassHz: [55, 110], chordHz: [220, 261.6, 329.6] },
  { bassHz: [43.7, 87.3], chordHz: [174.6, 220, 261.6] },
];
const BASS_DECAY_SEC = 0.06;
const CHORD_DECAY_SEC = 0.2;
const PATTERN = {
  ...DRUM_PATTERNS.dance,
  bass: [0, 0.15, 0, 0.15, 0, 0.15, 0, 0.15],
  chord: [0.2, 0, 0, 0, 0.15, 0, 0, 0],
};

/** Returns { read(sampleCount) }. The first beat is at the first sample. */
export function createMusicSource({ bpm = 124, sampleRate = CAPTURE_SAMPLE_RATE, seed = 1 } = {}) {
  const drums = renderDrumKit(sampleRate, createSeededRandom(seed));
  const instrumentsByBar = HARMONIES.map(({ bassHz, chordHz }) => ({
    ...drums,
    bass: renderChord(sampleRate, bassHz, BASS_DECAY_SEC),
    chord: renderChord(sampleRate, chordHz, CHORD_DECAY_SEC),
  }));
  return createBarSequencer({ bpm, sampleRate, pattern: PATTERN }, (barIndex) => ({
    instruments: instrumentsByBar[barIndex % instrumentsByBar.length],
    gain: BAR_GAINS[barIndex % BAR_GAINS.length],
  }));
}
