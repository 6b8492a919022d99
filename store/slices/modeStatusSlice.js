/** What the running mode last reported. It changes at most once a second. */
import { createSlice } from '@reduxjs/toolkit';

const EMPTY_STATUS = {};

export const modeStatusSlice = createSlice({
  name: 'modeStatus',
  initialState: EMPTY_STATUS,
  reducers: {
    setModeStatus: (state, { payload: status }) => status,
    clearModeStatus: () => EMPTY_STATUS,
  },
});

export const { setModeStatus, clearModeStatus } = modeStatusSlice.actions;
