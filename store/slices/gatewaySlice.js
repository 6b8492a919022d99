/** The paired gateway `{ id, host, port, identity, name, lastSeen }`, or null. It has no psk. */
import { createSlice } from '@reduxjs/toolkit';

export const gatewaySlice = createSlice({
  name: 'gateway',
  initialState: null,
  reducers: {
    setGateway: (state, { payload: record }) => record,
    updateGateway: (state, { payload: changes }) => ({ ...state, ...changes }),
    clearGateway: () => null,
  },
});

export const { setGateway, updateGateway, clearGateway } = gatewaySlice.actions;
