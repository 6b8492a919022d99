/** The gateway's lights and groups as last read. Never persisted. */
import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  /** 'loading', 'ready' or 'failed'. Once ready, a failed read keeps the list. */
  status: 'loading',
  items: [],
  groups: [],
};

export const lightsSlice = createSlice({
  name: 'lights',
  initialState,
  reducers: {
    resetLights: () => initialState,
    setLights: (state, { payload: { items, groups } }) => ({ status: 'ready', items, groups }),
    updateLights(state, { payload: changedLights }) {
      state.items = state.items.map(
        (light) => changedLights.find(({ id }) => id === light.id) ?? light,
      );
    },
    markLightsFailed(state) {
      if (state.status === 'loading') state.status = 'failed';
    },
  },
});

export const { resetLights, setLights, updateLights, markLightsFailed } = lightsSlice.actions;
