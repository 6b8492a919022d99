/** The lights that modes control. `updatedAt` is null until the first list has been read. */
import { createSlice } from '@reduxjs/toolkit';
import { clearGateway } from './gatewaySlice';

const initialState = { lightIds: [], updatedAt: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    setSelection: {
      prepare: (lightIds) => ({ payload: { lightIds, updatedAt: Date.now() } }),
      reducer: (state, { payload: selection }) => selection,
    },
  },
  extraReducers: (builder) => builder.addCase(clearGateway, () => initialState),
});

export const { setSelection } = selectionSlice.actions;
