/** A steady drum loop with known beat times. */
import { CAPTURE_SAMPLE_RATE } from '../../engine/audio/captureFormat';
import { createSeededRandom } from '../../utils/random';
import { renderDrumKit } from './instruments';
import { createBarSequencer } from './sequencer';

/** Each drum's gain at each eighth note of a bar. */
export const DRUM_PATTERNS = {
  dance: {
    kick: [0.55, 0, 0.55, 0, 0.55, 0, 0.55, 0],
    snare: [0, 0, 0.25, 0, 0, 0, 0.25, 0],
    hiHat: [0.04, 0.1, 0.04, 0.1, 0.04, 0.1, 0.04, 0.1],
  },
  rock: {
    kick: [0.55, 0, 0, 0, 0.55, 0, 0, 0],
    snare: [0, 0, 0.4, 0, 0, 0, 0.4, 0],
    hiHat: [0.15, 0.15, 0.15, 0.15, 0.15, 0.15, 0.15, 0.15],
  },
  kickOnly: {
    kick: [0.55, 0, 0.55, 0, 0.55, 0, 0.55, 0],
  },
};

/** Returns { read(sampleCount) }. The first beat is at the first sample. */
export function createDrumSource({
  bpm,
  pattern = DRUM_PATTERNS.dance,
  sampleRate = CAPTURE_SAMPLE_RATE,
  seed = 1,
}) {
  const instruments = renderDrumKit(sampleRate, createSeededRandom(seed));
  return createBarSequencer({ bpm, sampleRate, pattern }, () => ({ instruments, gain: 1 }));
}
