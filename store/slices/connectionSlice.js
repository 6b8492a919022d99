import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** 'disconnected', 'connecting', 'connected', 'lost' or 'expired'. */
    status: 'disconnected',
    /** Batches of commands, such as a restore, that must finish even if the app is left. */
    pendingBatchCount: 0,
  },
  reducers: {
    setConnectionStatus(state, { payload: status }) {
      state.status = status;
    },
    beginCommandBatch(state) {
      state.pendingBatchCount += 1;
    },
    endCommandBatch(state) {
      state.pendingBatchCount -= 1;
    },
  },
});

export const { setConnectionStatus, beginCommandBatch, endCommandBatch } = connectionSlice.actions;
