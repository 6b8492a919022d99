/** What the replay and the benchmarks need in place of the store and the microphone. */
import mitt from 'mitt';
import { PARTY_THEME } from '../../constants/builtInThemes';
import { DEFAULT_DISCO_SETTINGS, DEFAULT_PREFS } from '../../constants/defaultSettings';
import { CAPTURE_BUFFER_LENGTH } from '../../engine/audio/captureFormat';
import { startDiscoPipeline } from '../../engine/discoPipeline';
import { createSeededRandom } from '../../utils/random';

/** Starts Disco on every bulb that `gateway` has listed. `settings` overrides the defaults. */
export function startDefaultDisco(gateway, settings) {
  const liveEvents = mitt();
  const config = {
    settings: { ...DEFAULT_DISCO_SETTINGS, ...settings },
    palette: PARTY_THEME.colors,
    lightIds: gateway.getLights().map((light) => light.id),
    latencyCompensationMs: DEFAULT_PREFS.latencyCompensationMs,
    hasMicrophone: true,
    lastTapTimeMs: null,
  };
  const pipeline = startDiscoPipeline({
    gateway,
    liveEvents,
    random: createSeededRandom(1),
    onStatus: () => {},
    flashClock: { lastFlashTimeMs: -Infinity },
    config,
  });
  return { ...pipeline, config, liveEvents };
}

/** Returns microphone-sized buffers. endTimeMs is the first millisecond after the last sample. */
export function splitIntoBuffers({ samples, sampleRate }) {
  const bufferCount = Math.ceil(samples.length / CAPTURE_BUFFER_LENGTH);
  return Array.from({ length: bufferCount }, (_, index) => {
    const startOffset = index * CAPTURE_BUFFER_LENGTH;
    const endOffset = Math.min(startOffset + CAPTURE_BUFFER_LENGTH, samples.length);
    const endTimeMs = Math.ceil((endOffset * 1000) / sampleRate);
    return { samples: samples.subarray(startOffset, endOffset), sampleRate, endTimeMs };
  });
}
