import { updateDevice } from '../slices/deviceSlice';
import { updatePrefs } from '../slices/settingsSlices';

export const refreshMicrophonePermission =
  () =>
  async (dispatch, getState, { microphone }) => {
    const microphonePermission = await microphone.getPermission().catch(() => 'undetermined');
    // After one refusal Android can still ask again, but the explanation must stay on the screen.
    const wasDenied = getState().device.microphonePermission === 'denied';
    if (microphonePermission === 'undetermined' && wasDenied) return;
    dispatch(updateDevice({ microphonePermission }));
  };

export const requestMicrophonePermission =
  () =>
  async (dispatch, getState, { microphone }) => {
    dispatch(updateDevice({ microphonePermission: await microphone.requestPermission() }));
  };

export const retryMicrophone = () => updateDevice({ hasMicrophoneFailed: false });

export const setBackgroundListening =
  (isEnabled) =>
  async (dispatch, getState, { backgroundTask }) => {
    dispatch(updatePrefs({ backgroundListening: isEnabled, hasOfferedBackgroundListening: true }));
    if (!isEnabled) return;
    if (getState().device.microphonePermission === 'undetermined') {
      await dispatch(requestMicrophonePermission());
    }
    await backgroundTask.requestPermission();
  };
