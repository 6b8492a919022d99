/** Holds the one running mode. A pause stops it, and a resume starts a new one. */
import { shallowEqual } from 'react-redux';
import { startDiscoPipeline } from '../../engine/discoPipeline';
import { startMoodMode } from '../../engine/modes/moodMode';
import { startStrobeMode } from '../../engine/modes/strobeMode';
import {
  selectActiveLightIds,
  selectDiscoPalette,
  selectHasMicrophone,
  selectIsPaused,
  selectMoodPalette,
  selectStrobePalette,
} from '../selectors';
import { clearModeStatus, setModeStatus } from '../slices/modeStatusSlice';
import { finishSleepTimer } from '../thunks/lightThunks';

const MODES = {
  disco: {
    start: startDiscoPipeline,
    selectConfig: (state) => ({
      settings: state.discoSettings,
      palette: selectDiscoPalette(state),
      lightIds: selectActiveLightIds(state),
      latencyCompensationMs: state.prefs.latencyCompensationMs,
      hasMicrophone: selectHasMicrophone(state),
      lastTapTimeMs: state.gestures.tapTimesMs.at(-1) ?? null,
      tapCount: state.gestures.tapTimesMs.length,
    }),
  },
  strobe: {
    start: startStrobeMode,
    selectConfig: (state) => ({
      settings: state.strobeSettings,
      palette: selectStrobePalette(state),
      lightIds: selectActiveLightIds(state),
    }),
  },
  mood: {
    start: startMoodMode,
    selectConfig: (state) => ({
      settings: state.moodSettings,
      palette: selectMoodPalette(state),
      lightIds: selectActiveLightIds(state),
      shakeCount: state.gestures.shakeCount,
    }),
  },
};

function selectRunnableMode(state) {
  return selectIsPaused(state) ? undefined : MODES[state.session.mode];
}

export function createModeRunner(dispatch, { gateway, liveEvents, random }) {
  const modeOptions = {
    gateway,
    liveEvents,
    random,
    // Shared by all instances, so that quick restarts cannot exceed the flash rate limit.
    flashClock: { lastFlashTimeMs: -Infinity },
    onStatus: (status) => dispatch(setModeStatus(status)),
    onFinish: (result) => dispatch(finishSleepTimer(result)),
  };
  /** `{ mode, config, instance }`, or null. */
  let running = null;

  return {
    /** Stops the running mode unless `state` still calls for it. */
    stopObsoleteMode(state) {
      if (running === null || running.mode === selectRunnableMode(state)) return;
      running.instance.stop();
      gateway.cancelPendingCommands(running.config.lightIds);
      running = null;
      dispatch(clearModeStatus());
    },

    /** Starts the mode that `state` calls for, or passes it the changed config. */
    runRequiredMode(state) {
      const mode = selectRunnableMode(state);
      if (!mode) return;
      const config = mode.selectConfig(state);
      if (running === null) {
        running = { mode, config, instance: mode.start({ ...modeOptions, config }) };
      } else if (!shallowEqual(config, running.config)) {
        running.config = config;
        running.instance.update(config);
      }
    },

    pushAudioBuffer(buffer) {
      if (running?.mode === MODES.disco) running.instance.pushBuffer(buffer);
    },
  };
}
