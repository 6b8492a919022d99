import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { BUILT_IN_THEMES, FALLBACK_THEME } from '../constants/builtInThemes';
import { sampleHueRange } from '../engine/palette';

export const selectAllThemes = createSelector([(state) => state.themes], (userThemes) => [
  ...BUILT_IN_THEMES,
  ...userThemes,
]);

export function selectThemeById(state, themeId) {
  return selectAllThemes(state).find(({ id }) => id === themeId) ?? FALLBACK_THEME;
}

export function selectIsThemeInUse({ discoSettings, strobeSettings, moodSettings }, themeId) {
  return [discoSettings, strobeSettings, moodSettings].some(
    (settings) => settings.themeId === themeId,
  );
}

/** Returns null if the mode takes its colors from something other than a theme. */
export function selectModeTheme(state, mode) {
  const { discoSettings, strobeSettings, moodSettings } = state;
  if (mode === 'disco' && discoSettings.themeId !== null) {
    return selectThemeById(state, discoSettings.themeId);
  }
  if (mode === 'strobe' && strobeSettings.type === 'theme') {
    return selectThemeById(state, strobeSettings.themeId);
  }
  if (mode === 'mood' && moodSettings.source === 'theme') {
    return selectThemeById(state, moodSettings.themeId);
  }
  return null;
}

function createPaletteSelector(mode, selectSettings) {
  return createSelector(
    [
      (state) => selectModeTheme(state, mode),
      (state) => selectSettings(state).hueStart,
      (state) => selectSettings(state).hueEnd,
    ],
    (theme, hueStart, hueEnd) => theme?.colors ?? sampleHueRange(hueStart, hueEnd),
    { memoize: lruMemoize },
  );
}

export const selectDiscoPalette = createPaletteSelector('disco', (state) => state.discoSettings);
export const selectMoodPalette = createPaletteSelector('mood', (state) => state.moodSettings);

export function selectStrobePalette(state) {
  return selectThemeById(state, state.strobeSettings.themeId).colors;
}

/** The selected lights that are reachable. The array keeps its identity until an id changes. */
export const selectActiveLightIds = createSelector(
  [(state) => state.lights.items, (state) => state.selection.lightIds],
  (lights, selectedIds) =>
    lights.filter(({ id, reachable }) => reachable && selectedIds.includes(id)).map(({ id }) => id),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectIsPaused(state) {
  return state.session.pauseReasons.length > 0;
}

/** The mode that was started, also while the held strobe button interrupts it. */
export function selectBaseMode({ session }) {
  return session.interruptedMode ?? session.mode;
}

/** Whether a mode, running or paused, controls the light. */
export function selectIsLightInSession({ session, selection }, lightId) {
  return session.mode !== 'idle' && selection.lightIds.includes(lightId);
}

export function selectIsPaired(state) {
  return state.gateway !== null && state.connection.status !== 'expired';
}

export function selectHasMicrophone({ device }) {
  return device.microphonePermission === 'granted' && !device.hasMicrophoneFailed;
}
