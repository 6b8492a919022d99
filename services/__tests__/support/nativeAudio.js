/** The native side of react-native-audio-api: its module and the JSI globals that it installs. */
const SUCCESS = { status: 'success' };

const listenersByEventName = new Map();

export const audioApiModule = {
  install: jest.fn(),
  setAudioSessionOptions: jest.fn(),
  setAudioSessionActivity: jest.fn(async () => {}),
};

export const nativeRecorder = {
  start: jest.fn(async () => SUCCESS),
  stop: jest.fn(async () => SUCCESS),
  resume: jest.fn(),
  isPaused: jest.fn(() => false),
  enableFileOutput: jest.fn(() => SUCCESS),
  setOnAudioReady: jest.fn(() => SUCCESS),
  clearOnAudioReady: jest.fn(),
  setOnError: jest.fn(),
  clearOnError: jest.fn(),
};

export const audioApiGlobals = {
  createAudioRecorder: () => nativeRecorder,
  AudioEventEmitter: {
    addAudioEventListener(eventName, listener) {
      listenersByEventName.set(eventName, listener);
      return '1';
    },
    removeAudioEventListener: (eventName) => listenersByEventName.delete(eventName),
  },
};

export function emitAudioBuffer(samples, sampleRate) {
  const buffer = { sampleRate, numberOfChannels: 1, getChannelData: () => samples };
  listenersByEventName.get('audioReady')?.({ buffer, numFrames: samples.length });
}

export function emitRecorderError(message) {
  listenersByEventName.get('recorderError')?.({ message });
}
