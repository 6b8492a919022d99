import { GatewayError } from '../../services/gateway/gatewayError';
import { selectIsLightInSession } from '../selectors';
import { beginCommandBatch, endCommandBatch } from '../slices/connectionSlice';
import { markLightsFailed, setLights, updateLights } from '../slices/lightsSlice';
import { setSelection } from '../slices/selectionSlice';
import { abortSession } from '../slices/sessionSlice';
import { showError, showInfo } from '../toasts';

/** About as long as iOS lets a background task run. */
const FLUSH_TIMEOUT_MS = 30_000;

function getDefaultSelection(lights) {
  const colorLights = lights.filter((light) => light.type === 'color' && light.reachable);
  return (colorLights.length > 0 ? colorLights : lights).map(({ id }) => id);
}

/** Resolves to whether the list was read. */
export const loadLights =
  () =>
  async (dispatch, getState, { gateway }) => {
    try {
      const items = await gateway.listLights();
      const groups = await gateway.listGroups();
      if (getState().selection.updatedAt === null && items.length > 0) {
        dispatch(setSelection(getDefaultSelection(items)));
      }
      dispatch(setLights({ items, groups }));
      return true;
    } catch (error) {
      if (!(error instanceof GatewayError)) throw error;
      dispatch(markLightsFailed());
      return false;
    }
  };

/** A mode changes its lights many times a second; only their reachability reaches the state. */
export const handleLightChanged = (light) => (dispatch, getState) => {
  const state = getState();
  const listedLight = state.lights.items.find(({ id }) => id === light.id);
  if (selectIsLightInSession(state, light.id) && light.reachable === listedLight?.reachable) return;
  dispatch(updateLights([light]));
};

export const handleCommandFailed = (lightId) => (dispatch, getState) => {
  const state = getState();
  const light = state.lights.items.find(({ id }) => id === lightId);
  if (light && !selectIsLightInSession(state, lightId)) {
    dispatch(showError('lights.commandFailed', { name: light.name }));
  }
};

/** Keeps the app running, if it is left, until the queued commands have been sent. */
export const flushCommands =
  () =>
  async (dispatch, getState, { gateway }) => {
    dispatch(beginCommandBatch());
    let timer;
    const timeout = new Promise((resolve) => {
      timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
    });
    await Promise.race([gateway.waitUntilIdle(), timeout]);
    clearTimeout(timer);
    dispatch(endCommandBatch());
  };

/** A plain off follows the sleep fade, because a bulb can miss a fade or even be lit by it. */
export const finishSleepTimer =
  ({ hasFaded }) =>
  (dispatch, getState, { gateway }) => {
    dispatch(abortSession());
    if (!hasFaded) return;
    const { lightIds } = getState().selection;
    lightIds.forEach((id) => gateway.setLight(id, { on: false }, { isUrgent: true }));
    dispatch(flushCommands());
  };

const flushSwitchCommands = () => (dispatch, getState) => {
  if (getState().connection.status === 'lost') dispatch(showInfo('lights.switchDeferred'));
  dispatch(flushCommands());
};

export const switchAllLights =
  (on) =>
  (dispatch, getState, { gateway }) => {
    dispatch(abortSession());
    gateway.setAll(on);
    dispatch(flushSwitchCommands());
  };

export const setLightsSelected = (lightIds, isSelected) => (dispatch, getState) => {
  const otherIds = getState().selection.lightIds.filter((id) => !lightIds.includes(id));
  dispatch(setSelection(isSelected ? [...otherIds, ...lightIds] : otherIds));
};

export const switchLight =
  (lightId, on) =>
  (dispatch, getState, { gateway }) => {
    // The running mode would undo the switch with its next command.
    if (selectIsLightInSession(getState(), lightId)) dispatch(setLightsSelected([lightId], false));
    gateway.setLight(lightId, { on }, { isUrgent: true });
    dispatch(flushSwitchCommands());
  };
