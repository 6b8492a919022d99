/** The persisted settings records. Each update takes the fields that change. */
import { createSlice } from '@reduxjs/toolkit';
import { FALLBACK_THEME } from '../../constants/builtInThemes';
import {
  DEFAULT_DISCO_SETTINGS,
  DEFAULT_MOOD_SETTINGS,
  DEFAULT_PREFS,
  DEFAULT_STROBE_SETTINGS,
} from '../../constants/defaultSettings';
import { removeTheme } from './themesSlice';

function mergeChanges(settings, { payload: changes }) {
  Object.assign(settings, changes);
}

function addThemeFallback(builder) {
  builder.addCase(removeTheme, (settings, { payload: themeId }) => {
    if (settings.themeId === themeId) settings.themeId = FALLBACK_THEME.id;
  });
}

export const discoSettingsSlice = createSlice({
  name: 'discoSettings',
  initialState: DEFAULT_DISCO_SETTINGS,
  reducers: {
    updateDiscoSettings(settings, { payload: changes }) {
      Object.assign(settings, changes);
      if ('minBri' in changes) settings.maxBri = Math.max(settings.maxBri, settings.minBri);
      if ('maxBri' in changes) settings.minBri = Math.min(settings.minBri, settings.maxBri);
    },
  },
  extraReducers: addThemeFallback,
});

export const strobeSettingsSlice = createSlice({
  name: 'strobeSettings',
  initialState: DEFAULT_STROBE_SETTINGS,
  reducers: { updateStrobeSettings: mergeChanges },
  extraReducers: addThemeFallback,
});

export const moodSettingsSlice = createSlice({
  name: 'moodSettings',
  initialState: DEFAULT_MOOD_SETTINGS,
  reducers: { updateMoodSettings: mergeChanges },
  extraReducers: addThemeFallback,
});

export const prefsSlice = createSlice({
  name: 'prefs',
  initialState: DEFAULT_PREFS,
  reducers: { updatePrefs: mergeChanges },
});

export const { updateDiscoSettings } = discoSettingsSlice.actions;
export const { updateStrobeSettings } = strobeSettingsSlice.actions;
export const { updateMoodSettings } = moodSettingsSlice.actions;
export const { updatePrefs } = prefsSlice.actions;
