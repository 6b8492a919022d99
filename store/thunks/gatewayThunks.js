import { GATEWAY_NAME } from '../../constants/gateway';
import { selectIsPaired } from '../selectors';
import { setConnectionStatus } from '../slices/connectionSlice';
import { clearGateway, setGateway, updateGateway } from '../slices/gatewaySlice';
import { markLightsFailed, resetLights } from '../slices/lightsSlice';
import { abortSession } from '../slices/sessionSlice';
import { closePrompt } from '../slices/uiSlice';
import { showError } from '../toasts';
import { loadLights } from './lightThunks';
import { stopMode } from './sessionThunks';
import { waitUntil } from './waitThunks';

const connectGateway =
  (psk) =>
  (dispatch, getState, { gateway }) => {
    const { id, host, port, identity } = getState().gateway;
    dispatch(resetLights());
    dispatch(setConnectionStatus('connecting'));
    gateway.connect({ id, host, port, identity, psk });
  };

const disconnectGateway =
  (status) =>
  (dispatch, getState, { gateway }) => {
    dispatch(closePrompt());
    dispatch(abortSession());
    gateway.disconnect();
    dispatch(resetLights());
    dispatch(setConnectionStatus(status));
  };

/** Themes, settings and the selection stay; the Pair screen asks for the code again. */
export const expireCredentials = () => disconnectGateway('expired');

export const connectStoredGateway =
  () =>
  async (dispatch, getState, { secureStorage }) => {
    if (getState().gateway === null) return;
    const psk = await secureStorage.readPsk().catch(() => null);
    dispatch(psk === null ? expireCredentials() : connectGateway(psk));
  };

function isSameGateway(first, second) {
  return first.id && second.id ? first.id === second.id : first.host === second.host;
}

/**
 * `target` is `{ host, port }`, with an `id` if it comes from discovery. Resolves to 'paired',
 * 'rejected', 'timeout', 'refused' or 'storageFailed'.
 */
export const pairGateway =
  (target, code) =>
  async (dispatch, getState, { gateway, secureStorage }) => {
    const { id = null, host, port } = target;
    const { status, identity, psk } = await gateway.pair(host, code, port);
    if (status !== 'paired') return status;

    try {
      await secureStorage.writePsk(psk);
    } catch {
      return 'storageFailed';
    }

    const record = { id, host, port, identity };
    const previousRecord = getState().gateway;
    // Another gateway uses the same light ids for other bulbs, so the selection must not carry over.
    if (previousRecord && !isSameGateway(previousRecord, record)) dispatch(clearGateway());
    dispatch(setGateway({ ...record, name: GATEWAY_NAME, lastSeen: Date.now() }));
    dispatch(connectGateway(psk));
    return status;
  };

function selectIsDoneSending({ connection }) {
  return connection.pendingBatchCount === 0 || connection.status !== 'connected';
}

export const unpairGateway =
  () =>
  async (dispatch, getState, { secureStorage }) => {
    // The restore goes out first, so that no bulb is left dark. A mode can be started meanwhile.
    do {
      dispatch(stopMode());
      await dispatch(waitUntil(selectIsDoneSending));
    } while (getState().session.mode !== 'idle');
    dispatch(disconnectGateway('disconnected'));
    dispatch(clearGateway());
    await secureStorage.deletePsk().catch(() => dispatch(showError('storage.keyNotDeleted')));
  };

export const retryConnection =
  () =>
  (dispatch, getState, { gateway }) => {
    if (!selectIsPaired(getState())) return;
    if (getState().lights.status === 'failed') dispatch(resetLights());
    gateway.reconnect();
    dispatch(loadLights());
  };

export const refreshLights =
  () =>
  async (dispatch, getState, { gateway }) => {
    if (getState().connection.status === 'lost') gateway.reconnect();
    const isLoaded = await dispatch(loadLights());
    if (!isLoaded) dispatch(showError('lights.refreshFailed'));
  };

export const handleConnectionLost = () => (dispatch) => {
  dispatch(setConnectionStatus('lost'));
  dispatch(markLightsFailed());
};

export const handleConnectionEstablished = () => (dispatch) => {
  dispatch(setConnectionStatus('connected'));
  dispatch(updateGateway({ lastSeen: Date.now() }));
  dispatch(loadLights());
};
