/** The one listener that makes the mode, the lights and the phone's resources follow the state. */
import { shallowEqual } from 'react-redux';
import { updateLights } from '../slices/lightsSlice';
import { abortSession, beginSession, endSession, setPauseReasons } from '../slices/sessionSlice';
import { createDeviceResources } from './deviceResources';
import { createLightSnapshot } from './lightSnapshot';
import { createModeRunner } from './modeRunner';
import { selectRequiredPauseReasons } from './sessionRules';

export function createSessionListener({ dispatch, getState }, services) {
  const { backgroundTask, gateway } = services;
  const modeRunner = createModeRunner(dispatch, services);
  const snapshot = createLightSnapshot(dispatch, gateway);
  const syncResources = createDeviceResources({
    dispatch,
    services,
    onAudioBuffer: modeRunner.pushAudioBuffer,
  });
  let isSyncing = false;

  /** Returns the reasons that were added. */
  function updatePauseReasons() {
    const { pauseReasons } = getState().session;
    const required = selectRequiredPauseReasons(getState(), backgroundTask.canRunIndefinitely);
    if (!shallowEqual(required, pauseReasons)) dispatch(setPauseReasons(required));
    return required.filter((reason) => !pauseReasons.includes(reason));
  }

  function syncSession(action) {
    const addedPauseReasons = updatePauseReasons();
    const state = getState();
    gateway.setRateLimitPreset(state.prefs.rateLimitPreset);
    modeRunner.stopObsoleteMode(state);

    if (beginSession.match(action)) snapshot.cancelRestore();
    if (endSession.match(action)) snapshot.restoreLights(state);
    if (abortSession.match(action)) snapshot.discardSnapshot();
    if (endSession.match(action) || abortSession.match(action)) {
      dispatch(updateLights(gateway.getLights()));
    }
    if (addedPauseReasons.includes('background')) snapshot.prepareForSuspension(state);

    modeRunner.runRequiredMode(state);
    if (state.session.mode !== 'idle') snapshot.followSelection(state);
    syncResources(getState());
  }

  return {
    // The actions that syncSession dispatches must not enter it again.
    predicate: () => !isSyncing,
    effect(action) {
      isSyncing = true;
      try {
        syncSession(action);
      } finally {
        isSyncing = false;
      }
    },
  };
}
