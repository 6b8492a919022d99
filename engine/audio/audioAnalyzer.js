/** Turns microphone buffers of any length and sample rate into one frame per 50 ms of audio. */
import { createAudioClock } from './audioClock';
import { createLevelMeter } from './levelMeter';

const FRAME_DURATION_MS = 50;

/** onFrame receives { timeMs, levelDb, beatGrid }. Times are on the performance.now() clock. */
export function createAudioAnalyzer({ onFrame }) {
  const clock = createAudioClock();
  const levelMeter = createLevelMeter();
  let frameRemainingMs = FRAME_DURATION_MS;
  let frameTimeMs = -Infinity;

  function pushBuffer({ samples, sampleRate }) {
    const sampleDurationMs = 1000 / sampleRate;
    const durationMs = samples.length * sampleDurationMs;
    const { startTimeMs } = clock.registerBuffer(durationMs, performance.now());

    let offset = 0;
    while (offset < samples.length) {
      const missingCount = Math.max(1, Math.round(frameRemainingMs / sampleDurationMs));
      const chunk = samples.subarray(offset, offset + missingCount);
      levelMeter.addSamples(chunk);
      offset += chunk.length;
      frameRemainingMs -= chunk.length * sampleDurationMs;
      if (chunk.length === missingCount) {
        frameRemainingMs += FRAME_DURATION_MS;
        frameTimeMs = Math.max(frameTimeMs, startTimeMs + offset * sampleDurationMs);
        onFrame({ timeMs: frameTimeMs, levelDb: levelMeter.takeLevelDb(), beatGrid: null });
      }
    }
  }

  return { pushBuffer, applyTap() {} };
}
