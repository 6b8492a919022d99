/**
 * What the session requires of the phone, as pure functions of the state. `canRunIndefinitely` is
 * true on Android, which has foreground services; iOS keeps an app running only while it records.
 */
import { selectBaseMode, selectHasMicrophone, selectIsPaused } from '../selectors';

function selectCanListenInBackground(state) {
  return state.prefs.backgroundListening && selectHasMicrophone(state);
}

function selectCanRunInBackground(state, canRunIndefinitely) {
  const { mode } = state.session;
  return mode === 'disco' ? selectCanListenInBackground(state) : canRunIndefinitely;
}

export function selectRequiredPauseReasons(state, canRunIndefinitely) {
  const pauseReasons = [];
  if (state.session.mode === 'idle') return pauseReasons;
  if (state.connection.status !== 'connected') pauseReasons.push('connection');
  if (!state.device.isForeground && !selectCanRunInBackground(state, canRunIndefinitely)) {
    pauseReasons.push('background');
  }
  return pauseReasons;
}

/** Capture continues through a lost connection; without it iOS would suspend the retries. */
export function selectNeedsMicrophone(state) {
  return (
    selectBaseMode(state) === 'disco' &&
    selectHasMicrophone(state) &&
    !state.session.pauseReasons.includes('background')
  );
}

export function selectNeedsAccelerometer(state) {
  const { session, moodSettings, device } = state;
  return (
    session.mode === 'mood' && moodSettings.shake && device.isForeground && !selectIsPaused(state)
  );
}

/** Returns 'disco', 'mood', 'flush' (until the queued commands have been sent) or false. */
export function selectBackgroundTaskVariant(state, canRunIndefinitely) {
  const { connection, device } = state;
  const baseMode = selectBaseMode(state);
  if (canRunIndefinitely && baseMode === 'mood') return 'mood';
  if (canRunIndefinitely && baseMode === 'disco' && selectCanListenInBackground(state)) {
    return 'disco';
  }
  return connection.pendingBatchCount > 0 && !device.isForeground ? 'flush' : false;
}
