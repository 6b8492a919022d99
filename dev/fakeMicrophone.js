/** Delivers synthesized music in real time, in the buffers that the phone's recorder delivers. */
import { CAPTURE_BUFFER_LENGTH, CAPTURE_SAMPLE_RATE } from '../engine/audio/captureFormat';
import { createMusicSource } from './audio/synthesizedMusic';

const BUFFER_DURATION_MS = (1000 * CAPTURE_BUFFER_LENGTH) / CAPTURE_SAMPLE_RATE;

export function createFakeMicrophone(initialPermission) {
  let permission = initialPermission;
  let isSilent = false;
  let isFailing = false;
  /** `{ timer, onError }` while capturing. */
  let capture = null;

  return {
    getPermission: async () => permission,

    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },

    async start({ onBuffer, onError }) {
      if (isFailing) throw new Error('The microphone is in use');
      const music = createMusicSource();
      let deliveredUntilMs = performance.now();

      function deliverDueBuffers() {
        while (deliveredUntilMs + BUFFER_DURATION_MS <= performance.now()) {
          deliveredUntilMs += BUFFER_DURATION_MS;
          const samples = music.read(CAPTURE_BUFFER_LENGTH);
          if (isSilent) samples.fill(0);
          onBuffer({ samples, sampleRate: CAPTURE_SAMPLE_RATE });
        }
      }
      capture = { timer: setInterval(deliverDueBuffers, BUFFER_DURATION_MS / 2), onError };
    },

    async stop() {
      clearInterval(capture.timer);
      capture = null;
    },

    isCapturing: () => capture !== null,
    setPermission(status) {
      permission = status;
    },
    setSilent(isEnabled) {
      isSilent = isEnabled;
    },
    setFailing(isEnabled) {
      isFailing = isEnabled;
      if (isFailing) capture?.onError(new Error('The microphone was disconnected'));
    },
  };
}
