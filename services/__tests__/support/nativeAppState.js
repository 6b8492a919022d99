/** The React Native preset mocks AppState without its events. This adds them. */
import { AppState, DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'testAppStateChange';

export function addAppStateListener(type, listener) {
  return DeviceEventEmitter.addListener(EVENT_NAME, listener);
}

export function setAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit(EVENT_NAME, state);
}

export function resetAppState() {
  DeviceEventEmitter.removeAllListeners(EVENT_NAME);
  setAppState('active');
}
