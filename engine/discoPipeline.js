/** Connects the audio analyzer to Disco: microphone buffers in, light commands out. */
import { createAudioAnalyzer } from './audio/audioAnalyzer';
import { convertBpmToPeriodMs } from './audio/tapTempo';
import { startDiscoMode } from './modes/discoMode';

/** Takes the options of startDiscoMode. */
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
    const { lastTapTimeMs, settings } = nextConfig;
    const isNewTap =
      lastTapTimeMs !== config.lastTapTimeMs || settings.tapBpm !== config.settings.tapBpm;
    if (isNewTap && lastTapTimeMs !== null && settings.tapBpm !== null) {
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
