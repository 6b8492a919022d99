/** Tempo taps and shakes, which reach the running mode as part of its config. */
import { createSlice } from '@reduxjs/toolkit';

export const gesturesSlice = createSlice({
  name: 'gestures',
  initialState: {
    /** On the performance.now() clock. */
    tapTimesMs: [],
    shakeCount: 0,
  },
  reducers: {
    setTapTimes(state, { payload: tapTimesMs }) {
      state.tapTimesMs = tapTimesMs;
    },
    countShake(state) {
      state.shakeCount += 1;
    },
  },
});

export const { setTapTimes, countShake } = gesturesSlice.actions;
