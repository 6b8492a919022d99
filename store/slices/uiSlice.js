/**
 * What thunks ask the interface to show. These are state and not calls, because on a cold start
 * they are requested before any screen is mounted.
 */
import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

export const uiSlice = createSlice({
  name: 'ui',
  initialState: {
    isRehydrated: false,
    /** `{ type: 'photosensitivity', pendingMode? }` or `{ type: 'backgroundListening' }`. */
    prompt: null,
    /** The latest toast: `{ id, kind: 'error' | 'success' | 'info', message }`. */
    toast: null,
    requestedTab: null,
    hasUnsavedInput: false,
  },
  reducers: {
    openPrompt(state, { payload: prompt }) {
      state.prompt = prompt;
    },
    closePrompt(state) {
      state.prompt = null;
    },
    showToast(state, { payload: { kind, message } }) {
      state.toast = { id: (state.toast?.id ?? 0) + 1, kind, message };
    },
    setHasUnsavedInput(state, { payload: hasUnsavedInput }) {
      state.hasUnsavedInput = hasUnsavedInput;
    },
    requestTab(state, { payload: tabName }) {
      state.requestedTab = tabName;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REMEMBER_REHYDRATED, (state) => {
      state.isRehydrated = true;
    }),
});

export const { openPrompt, closePrompt, showToast, setHasUnsavedInput, requestTab } =
  uiSlice.actions;
