/**
 * Ends an unattended session that controls no light, so that it does not hold the microphone and
 * the foreground service indefinitely.
 */
import { MAX_OVERDUE_MS } from '../../engine/modes/moodMode';
import { selectActiveLightIds } from '../selectors';
import { abortSession } from '../slices/sessionSlice';

const BACKGROUND_STALL_TIMEOUT_MS = 30 * 60_000;

function selectIsStalled(state) {
  const { mode, pauseReasons } = state.session;
  if (mode === 'idle') return false;
  return pauseReasons.includes('connection') || selectActiveLightIds(state).length === 0;
}

const INPUT_SELECTORS = [
  selectIsStalled,
  (state) => state.device.isForeground,
  (state) => state.moodSettings.sleepEndsAt,
];

/** Returns null if the session may stay as it is. */
function computeTimeoutMs(state) {
  if (!selectIsStalled(state)) return null;
  // A Mood with a sleep timer waits for as long as it could still switch the lights off.
  const { sleepEndsAt } = state.moodSettings;
  if (sleepEndsAt !== null) return sleepEndsAt + MAX_OVERDUE_MS - Date.now();
  return state.device.isForeground ? null : BACKGROUND_STALL_TIMEOUT_MS;
}

export function createStallListener() {
  let timer;
  return {
    predicate: (action, state, previousState) =>
      INPUT_SELECTORS.some((selectInput) => selectInput(state) !== selectInput(previousState)),
    effect(action, { dispatch, getState }) {
      clearTimeout(timer);
      const timeoutMs = computeTimeoutMs(getState());
      if (timeoutMs !== null) timer = setTimeout(() => dispatch(abortSession()), timeoutMs);
    },
  };
}
