/** Connects the store to the phone's and the gateway's events for as long as the app is mounted. */
import { openUrl } from './runAction';
import { updateDevice } from './slices/deviceSlice';
import { updateGateway } from './slices/gatewaySlice';
import { abortSession } from './slices/sessionSlice';
import { refreshMicrophonePermission, retryMicrophone } from './thunks/deviceThunks';
import {
  connectStoredGateway,
  expireCredentials,
  handleConnectionEstablished,
  handleConnectionLost,
  retryConnection,
} from './thunks/gatewayThunks';
import { handleCommandFailed, handleLightChanged } from './thunks/lightThunks';
import { releaseStrobe, stopMode } from './thunks/sessionThunks';
import { waitUntilRehydrated } from './thunks/waitThunks';

const handleWifiChange = (isWifiConnected) => (dispatch, getState) => {
  if (isWifiConnected === getState().device.isWifiConnected) return;
  dispatch(updateDevice({ isWifiConnected }));
  // The Wi-Fi state is only a hint: the handshake decides whether the gateway is reachable.
  dispatch(retryConnection());
};

const handleForegroundChange =
  (isForeground) =>
  (dispatch, getState, { gateway }) => {
    if (isForeground === getState().device.isForeground) return;
    gateway.setForeground(isForeground);
    if (isForeground) {
      dispatch(retryConnection());
      dispatch(retryMicrophone());
      dispatch(refreshMicrophonePermission());
    } else {
      dispatch(releaseStrobe());
      if (getState().session.mode === 'strobe') dispatch(stopMode());
    }
    dispatch(updateDevice({ isForeground }));
  };

function subscribeToGateway(dispatch, gateway) {
  gateway.events.on('credentialsRejected', () => dispatch(expireCredentials()));
  gateway.events.on('addressChanged', (address) => dispatch(updateGateway(address)));
  gateway.events.on('lightChanged', (light) => dispatch(handleLightChanged(light)));
  gateway.events.on('commandFailed', ({ lightId }) => dispatch(handleCommandFailed(lightId)));
  gateway.subscribe(
    () => dispatch(handleConnectionLost()),
    () => dispatch(handleConnectionEstablished()),
  );
}

/** Resolves to a function that ends the session and releases everything. */
export const startApp =
  () =>
  async (dispatch, getState, { appState, gateway, links, network }) => {
    // Rehydration replaces the whole state, so nothing may be dispatched before it.
    await dispatch(waitUntilRehydrated());

    subscribeToGateway(dispatch, gateway);
    const unsubscribeFunctions = [
      network.subscribe((isWifiConnected) => dispatch(handleWifiChange(isWifiConnected))),
      appState.subscribe((isForeground) => dispatch(handleForegroundChange(isForeground))),
      links.subscribe((url) => dispatch(openUrl(url))),
    ];
    await Promise.all([dispatch(connectStoredGateway()), dispatch(refreshMicrophonePermission())]);

    // Android can reject this call, which must not keep the app on its splash screen.
    const initialUrl = await links.getInitialUrl().catch(() => null);
    if (initialUrl) dispatch(openUrl(initialUrl));

    return function stopApp() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      dispatch(abortSession());
      gateway.disconnect();
    };
  };
