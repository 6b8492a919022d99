/** Turns microphone buffers of any length and sample rate into one frame per 50 ms of audio. */
import { createAudioClock } from './audioClock';
import { createBeatTracker } from './beatTracker';
import { FRAME_DURATION_MS } from './captureFormat';
import { createLevelMeter } from './levelMeter';
import { createResampler } from './resampler';

/** After a longer loss of audio, such as a phone call, the tracker's history is out of date. */
const MAX_GAP_MS = 3000;

/** onFrame receives { timeMs, levelDb, beatGrid }. Times are on the performance.now() clock. */
export function createAudioAnalyzer({ onFrame }) {
  const clock = createAudioClock();
  const resampler = createResampler();
  const levelMeter = createLevelMeter();
  let beatTracker = createBeatTracker();
  let lastSampleTimeMs = performance.now();
  let frameRemainingMs = FRAME_DURATION_MS;
  let frameTimeMs = -Infinity;

  function emitFrame() {
    // An early buffer moves the audio clock back, but frame times never decrease.
    frameTimeMs = Math.max(frameTimeMs, lastSampleTimeMs);
    onFrame({
      timeMs: frameTimeMs,
      levelDb: levelMeter.takeLevelDb(),
      beatGrid: beatTracker.getBeatGrid(lastSampleTimeMs),
    });
  }

  function pushBuffer({ samples, sampleRate }) {
    const sampleDurationMs = 1000 / sampleRate;
    const durationMs = samples.length * sampleDurationMs;
    const { startTimeMs, gapMs } = clock.registerBuffer(durationMs, performance.now());
    if (gapMs > MAX_GAP_MS) beatTracker = createBeatTracker();
    else beatTracker.addGap(gapMs);

    // Splitting at frame boundaries makes each frame independent of the buffer length.
    let offset = 0;
    while (offset < samples.length) {
      const missingCount = Math.max(1, Math.round(frameRemainingMs / sampleDurationMs));
      const chunk = samples.subarray(offset, offset + missingCount);
      const resampled = resampler.resampleBuffer(chunk, sampleRate);
      levelMeter.addEnergy(resampled.inputEnergy, chunk.length);
      beatTracker.addSamples(resampled);
      offset += chunk.length;
      lastSampleTimeMs = startTimeMs + offset * sampleDurationMs;
      frameRemainingMs -= chunk.length * sampleDurationMs;
      if (chunk.length === missingCount) {
        frameRemainingMs += FRAME_DURATION_MS;
        emitFrame();
      }
    }
  }

  /** tap is { periodMs, beatTimeMs }. */
  function applyTap(tap) {
    beatTracker.applyTap(tap, lastSampleTimeMs);
  }

  return { pushBuffer, applyTap };
}
