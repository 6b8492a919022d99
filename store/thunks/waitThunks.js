import { addListener } from '@reduxjs/toolkit';

/** Resolves as soon as `predicate(state)` is true, or after the optional `timeoutMs`. */
export const waitUntil = (predicate, timeoutMs) => async (dispatch, getState) => {
  if (predicate(getState())) return;
  let timer;
  let unsubscribe;
  await new Promise((resolve) => {
    if (timeoutMs !== undefined) timer = setTimeout(resolve, timeoutMs);
    unsubscribe = dispatch(
      addListener({ predicate: (action, state) => predicate(state), effect: resolve }),
    );
  });
  clearTimeout(timer);
  unsubscribe();
};

export const waitUntilRehydrated = () => waitUntil((state) => state.ui.isRehydrated);
