/** Every way to start or stop a mode. Screens and links never dispatch beginSession themselves. */
import { SAME_COLOR_POLICIES } from '../../constants/options';
import { appendTap, computeTapBpm } from '../../engine/audio/tapTempo';
import { translate } from '../../i18n';
import { selectRandomItem } from '../../utils/random';
import { selectActiveLightIds, selectHasMicrophone } from '../selectors';
import { countShake, setTapTimes } from '../slices/gesturesSlice';
import { abortSession, beginSession, endSession } from '../slices/sessionSlice';
import { updateDiscoSettings, updateMoodSettings, updatePrefs } from '../slices/settingsSlices';
import { closePrompt, openPrompt, requestTab } from '../slices/uiSlice';
import { showInfo } from '../toasts';
import { requestMicrophonePermission, retryMicrophone } from './deviceThunks';

const FLASHING_MODES = ['disco', 'strobe'];

/**
 * Returns whether `mode` may start, and otherwise shows the reason. `pendingMode` starts when the
 * photosensitivity warning is accepted.
 */
const checkPreconditions = (mode, pendingMode) => (dispatch, getState) => {
  const state = getState();
  if (selectActiveLightIds(state).length === 0) {
    dispatch(requestTab('Lights'));
    dispatch(showInfo('session.chooseLights'));
    return false;
  }
  if (FLASHING_MODES.includes(mode) && !state.prefs.epilepsyAccepted) {
    dispatch(openPrompt({ type: 'photosensitivity', pendingMode }));
    return false;
  }
  return true;
};

const offerBackgroundListening = () => (dispatch, getState) => {
  if (selectHasMicrophone(getState()) && !getState().prefs.hasOfferedBackgroundListening) {
    dispatch(updatePrefs({ hasOfferedBackgroundListening: true }));
    dispatch(openPrompt({ type: 'backgroundListening' }));
  }
};

export const startMode = (mode) => async (dispatch, getState) => {
  // iOS can suspend a Mood until long after its deadline. It must not count as running.
  if (Date.now() >= (getState().moodSettings.sleepEndsAt ?? Infinity)) dispatch(abortSession());

  const { session, device } = getState();
  const isRunning = session.mode === mode && session.interruptedMode === null;
  if (isRunning || !dispatch(checkPreconditions(mode, mode))) return;

  if (mode === 'disco' && device.microphonePermission === 'undetermined') {
    await dispatch(requestMicrophonePermission());
    // The lights can be gone by the time the system dialog is answered.
    if (!dispatch(checkPreconditions(mode, mode))) return;
  }
  dispatch(retryMicrophone());
  dispatch(beginSession(mode));
  if (mode === 'disco') dispatch(offerBackgroundListening());
};

export const stopMode = () => (dispatch, getState) => {
  if (getState().session.mode !== 'idle') dispatch(endSession());
};

export const holdStrobe = () => (dispatch, getState) => {
  const { mode, interruptedMode } = getState().session;
  if (interruptedMode !== null || !dispatch(checkPreconditions('strobe'))) return;
  dispatch(beginSession('strobe', mode));
};

export const releaseStrobe = () => (dispatch, getState) => {
  const { interruptedMode } = getState().session;
  if (interruptedMode === null) return;
  dispatch(interruptedMode === 'idle' ? endSession() : beginSession(interruptedMode));
};

export const showWarningIfNeeded = () => (dispatch, getState) => {
  const { prefs, ui } = getState();
  if (!prefs.epilepsyAccepted && ui.prompt === null) {
    dispatch(openPrompt({ type: 'photosensitivity' }));
  }
};

export const acceptWarning = () => async (dispatch, getState) => {
  const pendingMode = getState().ui.prompt?.pendingMode;
  dispatch(updatePrefs({ epilepsyAccepted: true }));
  dispatch(closePrompt());
  if (pendingMode) await dispatch(startMode(pendingMode));
};

export const tapTempo = () => (dispatch, getState) => {
  const tapTimesMs = appendTap(getState().gestures.tapTimesMs, performance.now());
  const tapBpm = computeTapBpm(tapTimesMs);
  // The tempo goes first: the running mode applies it when it sees the new tap time.
  if (tapBpm !== null) dispatch(updateDiscoSettings({ tapBpm }));
  dispatch(setTapTimes(tapTimesMs));
};

export const clearTapTempo = () => (dispatch) => {
  dispatch(updateDiscoSettings({ tapBpm: null }));
  dispatch(setTapTimes([]));
};

export const shuffleMood =
  () =>
  (dispatch, getState, { haptics, random }) => {
    const samePolicy = selectRandomItem(SAME_COLOR_POLICIES, random);
    haptics.playImpact();
    dispatch(updateMoodSettings({ samePolicy }));
    dispatch(countShake());
    dispatch(showInfo('mood.shakeResult', { policy: translate(`mood.policy.${samePolicy}`) }));
  };
