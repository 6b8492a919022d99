/**
 * The app's lifecycle. iOS is 'inactive' under a system prompt or Control Center, which still
 * counts as the foreground. Android is in the 'background' even under a permission dialog.
 */
import { AppState } from 'react-native';

function subscribeToState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app is in the foreground with no system prompt over it. */
export function isAppActive() {
  return AppState.currentState === 'active';
}

export function subscribeToActivation(listener) {
  return subscribeToState((state) => {
    if (state === 'active') listener();
  });
}

export function waitUntilActive() {
  if (isAppActive()) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = subscribeToActivation(() => {
      unsubscribe();
      resolve();
    });
  });
}

export const appState = {
  subscribe: (listener) => subscribeToState((state) => listener(state !== 'background')),
};
