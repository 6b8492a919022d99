/** The run state. store/session/sessionListener.js makes the devices follow it. */
import { createSlice } from '@reduxjs/toolkit';

const IDLE_SESSION = {
  /** 'idle', 'disco', 'strobe' or 'mood'. */
  mode: 'idle',
  startedAt: null,
  /** Any of 'connection' and 'background'. The mode runs while this is empty. */
  pauseReasons: [],
  /** While the strobe button is held: the mode to return to, which can be 'idle'. */
  interruptedMode: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: IDLE_SESSION,
  reducers: {
    beginSession: {
      prepare: (mode, interruptedMode = null) => ({
        payload: { mode, interruptedMode, startedAt: Date.now() },
      }),
      reducer: (state, { payload }) => ({ ...state, ...payload }),
    },
    /** Ends the mode and restores the lights. */
    endSession: () => IDLE_SESSION,
    /** Ends the mode and discards the snapshot, so nothing is restored. */
    abortSession: () => IDLE_SESSION,
    setPauseReasons(state, { payload: pauseReasons }) {
      state.pauseReasons = pauseReasons;
    },
  },
});

export const { beginSession, endSession, abortSession, setPauseReasons } = sessionSlice.actions;
