/** Connects the audio analyzer to Disco: microphone buffers in, light commands out. */
import { createAudioAnalyzer } from './audio/audioAnalyzer';
import { convertBpmToPeriodMs } from './audio/tapTempo';
import { startDiscoMode } from './modes/discoMode';

/** Takes the options of startDiscoMode. `config.tapCount` counts the taps of the last series. */
export function startDiscoPipeline(options) {
  const mode = startDiscoMode(options);
  const analyzer = createAudioAnalyzer({ onFrame: mode.handleFrame });
  let { config } = options;
  let isRunning = true;

  /** The microphone stops asynchronously, so a buffer can arrive after stop(). */
  function pushBuffer(buffer) {
    if (isRunning) analyzer.pushBuffer(buffer);
  }

  function update(nextConfig) {
    const { lastTapTimeMs, tapCount, settings } = nextConfig;
    // At the first tap of a series, tapBpm is still that of an earlier song.
    if (tapCount > 1 && lastTapTimeMs !== config.lastTapTimeMs) {
      analyzer.applyTap({
        periodMs: convertBpmToPeriodMs(settings.tapBpm),
        beatTimeMs: lastTapTimeMs,
      });
    }
    config = nextConfig;
    mode.update(nextConfig);
  }

  function stop() {
    isRunning = false;
    mode.stop();
  }

  return { pushBuffer, update, stop };
}
