/** How the Lights screen describes lights. */
import { createSelector } from '@reduxjs/toolkit';
import { translate } from '../../i18n';

const DISPLAY_STATES = ['inSession', 'on', 'off', 'unreachable'];

function getDisplayState(light, isInSession) {
  if (!light.reachable) return 'unreachable';
  // A mode changes its lights too fast to list their brightness.
  if (isInSession) return 'inSession';
  return light.on ? 'on' : 'off';
}

/** Each Light with `isSelected`, `isLit` and `displayState`, one of DISPLAY_STATES. */
export const selectListedLights = createSelector(
  [
    (state) => state.lights.items,
    (state) => state.selection.lightIds,
    (state) => state.session.mode !== 'idle',
  ],
  (lights, selectedIds, isSessionActive) =>
    lights.map((light) => {
      const isSelected = selectedIds.includes(light.id);
      const displayState = getDisplayState(light, isSelected && isSessionActive);
      const isLit = displayState === 'on' || displayState === 'inSession';
      return { ...light, isSelected, isLit, displayState };
    }),
);

/** Returns the state that all reachable lights share, or null if they differ. */
export function getCommonState(lights) {
  const states = lights.filter((light) => light.reachable).map((light) => light.displayState);
  if (states.length === 0) return 'unreachable';
  return states.every((state) => state === states[0]) ? states[0] : null;
}

/** Returns, for example, ['5 on', '1 off', '1 unreachable']. */
export function formatStateCounts(lights) {
  return DISPLAY_STATES.flatMap((state) => {
    const count = lights.filter((light) => light.displayState === state).length;
    return count === 0 ? [] : [translate(`lights.count.${state}`, { count })];
  });
}
