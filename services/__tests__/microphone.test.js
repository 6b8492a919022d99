import './support/installNativeModules';
import { createMicrophone } from '../microphone';
import { setAppState } from './support/nativeAppState';
import {
  audioApiModule,
  emitAudioBuffer,
  emitRecorderError,
  nativeRecorder,
} from './support/nativeAudio';
import { expoModules } from './support/nativeExpoModules';

const { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } = expoModules.ExpoAudio;

async function startMicrophone() {
  const microphone = createMicrophone();
  const callbacks = { onBuffer: jest.fn(), onError: jest.fn() };
  await microphone.start(callbacks);
  return { microphone, ...callbacks };
}

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedPermission) => {
    getRecordingPermissionsAsync.mockResolvedValueOnce(response);

    expect(await createMicrophone().getPermission()).toBe(expectedPermission);
  });

  it('reports an accepted request as granted', async () => {
    expect(await createMicrophone().requestPermission()).toBe('granted');
  });

  it('reports a refused request as denied, even if the system would ask again', async () => {
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });

    expect(await createMicrophone().requestPermission()).toBe('denied');
  });
});

describe('start', () => {
  it("keeps another app's music on its speaker, Bluetooth or AirPlay route", async () => {
    await startMicrophone();

    expect(audioApiModule.setAudioSessionOptions).toHaveBeenCalledWith(
      'playAndRecord',
      'default',
      ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
      true,
      true,
    );
  });

  it('requests mono buffers in the capture format', async () => {
    await startMicrophone();

    expect(nativeRecorder.setOnAudioReady).toHaveBeenCalledWith(
      expect.objectContaining({ sampleRate: 22050, bufferLength: 1024, channelCount: 1 }),
    );
  });

  it('writes no audio file', async () => {
    await startMicrophone();

    expect(nativeRecorder.enableFileOutput).not.toHaveBeenCalled();
  });

  it("rejects with the recorder's message when it cannot start", async () => {
    nativeRecorder.start.mockResolvedValueOnce({ status: 'error', message: 'Input is busy' });

    await expect(startMicrophone()).rejects.toThrow('Input is busy');
  });

  it('releases the audio session when the recorder cannot start', async () => {
    nativeRecorder.start.mockResolvedValueOnce({ status: 'error', message: 'Input is busy' });

    await Promise.allSettled([startMicrophone()]);

    expect(audioApiModule.setAudioSessionActivity.mock.calls).toEqual([[true], [false]]);
  });
});

describe('capture', () => {
  it('delivers the samples with the rate that the buffer reports', async () => {
    const { onBuffer } = await startMicrophone();

    emitAudioBuffer(Float32Array.of(0.5, -0.25), 48000);

    expect(onBuffer).toHaveBeenCalledWith({
      samples: Float32Array.of(0.5, -0.25),
      sampleRate: 48000,
    });
  });

  it('reports a recorder error', async () => {
    const { onError } = await startMicrophone();

    emitRecorderError('Stream disconnected');

    expect(onError).toHaveBeenCalledWith(new Error('Stream disconnected'));
  });

  it('resumes the recorder when the app becomes active', async () => {
    await startMicrophone();

    setAppState('active');

    expect(nativeRecorder.resume).toHaveBeenCalledTimes(1);
  });

  it('reports a recorder that stays paused after an interruption', async () => {
    const { onError } = await startMicrophone();
    nativeRecorder.isPaused.mockReturnValueOnce(true);

    setAppState('active');

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('stop', () => {
  it('stops the recorder and releases the audio session', async () => {
    const { microphone } = await startMicrophone();

    await microphone.stop();

    expect(nativeRecorder.stop).toHaveBeenCalledTimes(1);
    expect(audioApiModule.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  });

  it('delivers no further buffer', async () => {
    const { microphone, onBuffer } = await startMicrophone();

    await microphone.stop();
    emitAudioBuffer(Float32Array.of(0.5), 22050);

    expect(onBuffer).not.toHaveBeenCalled();
  });

  it('leaves the recorder stopped when the app becomes active', async () => {
    const { microphone } = await startMicrophone();

    await microphone.stop();
    setAppState('active');

    expect(nativeRecorder.resume).not.toHaveBeenCalled();
  });

  it('resolves when iOS refuses to deactivate the session', async () => {
    const { microphone } = await startMicrophone();
    audioApiModule.setAudioSessionActivity.mockRejectedValueOnce(new Error('Session is busy'));
    // The library logs each session error.
    jest.spyOn(console, 'log').mockImplementationOnce(() => {});

    await expect(microphone.stop()).resolves.toBeUndefined();
  });
});
