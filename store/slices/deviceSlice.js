/** What the phone last reported about itself. */
import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isForeground: true,
    isWifiConnected: true,
    /** 'unknown' until it has been read; then 'undetermined', 'granted' or 'denied'. */
    microphonePermission: 'unknown',
    hasMicrophoneFailed: false,
  },
  reducers: {
    updateDevice(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { updateDevice } = deviceSlice.actions;
