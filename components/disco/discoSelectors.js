/** What the Disco screen derives from the store. Each selector returns a primitive value. */
import { selectHasMicrophone, selectIsPaused } from '../../store/selectors';

export function selectIsListening(state) {
  return state.session.mode === 'disco' && !selectIsPaused(state) && selectHasMicrophone(state);
}

export function selectIsSilent(state) {
  return selectIsListening(state) && state.modeStatus.isSilent === true;
}

/** Returns 'undetermined', 'denied', 'failed', or null if there is nothing to resolve. */
export function selectMicrophoneProblem({ device }) {
  if (['undetermined', 'denied'].includes(device.microphonePermission)) {
    return device.microphonePermission;
  }
  return device.hasMicrophoneFailed ? 'failed' : null;
}

/** Returns 'detected', 'tapped' or 'none'. */
export function selectTempoSource({ modeStatus, discoSettings }) {
  if (modeStatus.isLocked) return 'detected';
  return discoSettings.tapBpm === null ? 'none' : 'tapped';
}

/** Returns the detected tempo while beat sync is locked, else the tapped tempo or null. */
export function selectBpm({ modeStatus, discoSettings }) {
  return modeStatus.detectedBpm ?? discoSettings.tapBpm;
}
