/**
 * Sets `sleepEndsAt` when Mood starts or its timer changes, and clears it when Mood ends. A pause or
 * a held strobe does not move the deadline.
 */
import { selectBaseMode } from '../selectors';
import { updateMoodSettings } from '../slices/settingsSlices';

const MS_PER_MINUTE = 60_000;

function selectActiveSleepMin(state) {
  return selectBaseMode(state) === 'mood' ? state.moodSettings.sleepMin : null;
}

export const sleepDeadlineListener = {
  predicate: (action, state, previousState) =>
    selectActiveSleepMin(state) !== selectActiveSleepMin(previousState),
  effect(action, { dispatch, getState }) {
    const sleepMin = selectActiveSleepMin(getState());
    const sleepEndsAt = sleepMin === null ? null : Date.now() + sleepMin * MS_PER_MINUTE;
    dispatch(updateMoodSettings({ sleepEndsAt }));
  },
};
