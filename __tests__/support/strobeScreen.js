/** Operates the Strobe tab of the rendered app. */
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createColorHome } from '../../dev/fakeHomes';
import { advanceTime, openTab, renderApp, setSwitch } from './renderApp';
import { RETURNING_USER_PREFS } from './testServices';

/** Opens Strobe with three color bulbs. Other options go to renderApp. */
export async function openStrobe({
  prefs = RETURNING_USER_PREFS,
  strobeSettings = {},
  ...options
} = {}) {
  const stored = { prefs, strobeSettings };
  const app = await renderApp({ home: createColorHome(3), stored, ...options });
  await openTab('Strobe');
  return app;
}

export const setKeepStrobing = (isOn) => setSwitch('Keep strobing', isOn);

/** Emits the native events itself, because fireGestureHandler always ends a gesture at once. */
function emitHoldStates(...states) {
  const { handlerTag } = getByGestureTestId('holdToStrobe');
  return act(async () => {
    states.slice(1).forEach((state, index) => {
      const event = { handlerTag, state, oldState: states[index] };
      DeviceEventEmitter.emit('onGestureHandlerStateChange', event);
    });
  });
}

export const holdButton = () => emitHoldStates(State.UNDETERMINED, State.BEGAN, State.ACTIVE);
export const releaseButton = () => emitHoldStates(State.ACTIVE, State.END);
export const cancelHold = () => emitHoldStates(State.ACTIVE, State.CANCELLED);
export const scrollFromButton = () => emitHoldStates(State.UNDETERMINED, State.BEGAN, State.FAILED);

/** Returns the commands that light a bulb at full brightness during the next `durationMs`. */
export async function collectFlashes(gateway, durationMs) {
  gateway.clearCommands();
  await advanceTime(durationMs);
  return gateway.commands.filter(({ bri }) => bri === 254);
}
