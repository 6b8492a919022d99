/**
 * Microphone PCM from react-native-audio-api. The recorder resamples natively, allocates each
 * buffer anew and writes no file. The permission comes from expo-audio, which unlike the recorder's
 * library reports a permanent denial on Android.
 */
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { CAPTURE_BUFFER_LENGTH, CAPTURE_SAMPLE_RATE } from '../engine/audio/captureFormat';
import { subscribeToActivation } from './appState';

const CAPTURE_FORMAT = {
  sampleRate: CAPTURE_SAMPLE_RATE,
  bufferLength: CAPTURE_BUFFER_LENGTH,
  channelCount: 1,
};

// Keeps another app's music on its speaker, Bluetooth or AirPlay route. 'allowBluetoothHFP' would
// lower it to call quality.
const IOS_SESSION_OPTIONS = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  iosAllowHaptics: true,
};

async function getPermission() {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  const { granted } = await requestRecordingPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

/** The recorder reports a failure in its result instead of throwing. */
function assertSuccess(result) {
  if (result.status === 'error') throw new Error(result.message);
}

export function createMicrophone() {
  const recorder = new AudioRecorder();
  let unsubscribeFromActivation = null;

  /** After an interruption such as a call, iOS can leave the recorder paused without an event. */
  function resumeRecorder(onError) {
    recorder.resume();
    if (recorder.isPaused()) {
      onError(new Error('The recorder did not resume after an audio session interruption'));
    }
  }

  async function start({ onBuffer, onError }) {
    const handleAudioReady = ({ buffer }) =>
      onBuffer({ samples: buffer.getChannelData(0), sampleRate: buffer.sampleRate });

    try {
      AudioManager.setAudioSessionOptions(IOS_SESSION_OPTIONS);
      await AudioManager.setAudioSessionActivity(true);
      recorder.onError(({ message }) => onError(new Error(message)));
      assertSuccess(recorder.onAudioReady(CAPTURE_FORMAT, handleAudioReady));
      assertSuccess(await recorder.start());
    } catch (error) {
      await stop();
      throw error;
    }
    unsubscribeFromActivation = subscribeToActivation(() => resumeRecorder(onError));
  }

  async function stop() {
    unsubscribeFromActivation?.();
    unsubscribeFromActivation = null;
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await recorder.stop();
    // Capture has ended even if iOS refuses the deactivation, and the session mixes with others.
    await AudioManager.setAudioSessionActivity(false).catch(() => {});
  }

  return { getPermission, requestPermission, start, stop };
}
