import { addListener } from '@reduxjs/toolkit';

/** Resolves as soon as `predicate(state)` is true. */
export const waitUntil = (predicate) => async (dispatch, getState) => {
  if (predicate(getState())) return;
  await new Promise((resolve) => {
    dispatch(
      addListener({
        predicate: (action, state) => predicate(state),
        effect(action, { unsubscribe }) {
          unsubscribe();
          resolve();
        },
      }),
    );
  });
};

export const waitUntilRehydrated = () => waitUntil((state) => state.ui.isRehydrated);
