/** Plays audio sources into one beat tracker, faster than real time, for tests and benchmarks. */
import { createBeatTracker } from '../../engine/audio/beatTracker';
import { CAPTURE_SAMPLE_RATE } from '../../engine/audio/captureFormat';
import { createResampler } from '../../engine/audio/resampler';
import { convertBpmToPeriodMs, convertPeriodMsToBpm } from '../../engine/audio/tapTempo';

const STEP_DURATION_MS = 100;
const STEP_LENGTH = (CAPTURE_SAMPLE_RATE * STEP_DURATION_MS) / 1000;
const TEMPO_TOLERANCE = 0.02;
const PHASE_TOLERANCE_MS = 35;

/** Returns whether the beat predicted nearest to the frame's time is a beat of the music. */
export function isOnBeat({ timeMs, beatGrid }, { bpm, firstBeatTimeMs = 0 }) {
  if (!beatGrid) return false;
  const { periodMs, beatTimeMs } = beatGrid;
  if (Math.abs(convertPeriodMsToBpm(periodMs) / bpm - 1) > TEMPO_TOLERANCE) return false;

  const predictedTimeMs = beatTimeMs + Math.round((timeMs - beatTimeMs) / periodMs) * periodMs;
  const beatCount = (predictedTimeMs - firstBeatTimeMs) / convertBpmToPeriodMs(bpm);
  return Math.abs(beatCount - Math.round(beatCount)) * periodMs <= PHASE_TOLERANCE_MS;
}

/** Time 0 is the first sample played. */
export function createTrackerPlayer() {
  const resampler = createResampler();
  const tracker = createBeatTracker();
  let timeMs = 0;

  /** Returns one frame, { timeMs, beatGrid }, per STEP_DURATION_MS. */
  function playSource(source, durationMs) {
    return Array.from({ length: durationMs / STEP_DURATION_MS }, () => {
      tracker.addSamples(resampler.resampleBuffer(source.read(STEP_LENGTH), CAPTURE_SAMPLE_RATE));
      timeMs += STEP_DURATION_MS;
      return { timeMs, beatGrid: tracker.getBeatGrid(timeMs) };
    });
  }

  return { playSource, applyTap: (tap) => tracker.applyTap(tap, timeMs) };
}
