/** The user's themes, oldest first. Built-in themes are constants and are never stored. */
import { createSlice } from '@reduxjs/toolkit';

export const themesSlice = createSlice({
  name: 'themes',
  initialState: [],
  reducers: {
    addTheme: (themes, { payload: theme }) => [...themes, theme],
    updateTheme: (themes, { payload: changes }) =>
      themes.map((theme) => (theme.id === changes.id ? { ...theme, ...changes } : theme)),
    removeTheme: (themes, { payload: themeId }) => themes.filter(({ id }) => id !== themeId),
  },
});

export const { addTheme, updateTheme, removeTheme } = themesSlice.actions;
