/** The actions behind the `lights://` links, which voice and launcher shortcuts open. */
import { selectIsPaired } from './selectors';
import { requestTab } from './slices/uiSlice';
import { retryConnection } from './thunks/gatewayThunks';
import { switchAllLights } from './thunks/lightThunks';
import { startMode } from './thunks/sessionThunks';
import { waitUntil, waitUntilRehydrated } from './thunks/waitThunks';
import { showError, showInfo } from './toasts';

const ACTION_URL_PATTERN = /^lights:\/*([^?#]*)/i;
const CONNECTION_TIMEOUT_MS = 10_000;

const ACTIONS = [
  { name: 'all-on', tabName: 'Lights', createThunk: () => switchAllLights(true) },
  { name: 'all-off', tabName: 'Lights', createThunk: () => switchAllLights(false) },
  { name: 'mood', tabName: 'Mood', createThunk: () => startMode('mood') },
  { name: 'disco', tabName: 'Disco', createThunk: () => startMode('disco') },
];

export const ACTION_NAMES = ACTIONS.map(({ name }) => name);

export function formatActionUrl(name) {
  return `lights://${name}`;
}

function findAction(name) {
  const normalizedName = name.toLowerCase().replace(/(\/|\s|%20)+$/, '');
  return ACTIONS.find((action) => action.name === normalizedName);
}

/** A listing in progress is awaited to its end; a failed one gets the time for two retries. */
const waitForLights = () => async (dispatch, getState) => {
  const waitForStatus = (statuses, timeoutMs) =>
    dispatch(
      waitUntil(
        (state) => !selectIsPaired(state) || statuses.includes(state.lights.status),
        timeoutMs,
      ),
    );

  if (getState().lights.status === 'failed') dispatch(retryConnection());
  await waitForStatus(['ready', 'failed']);
  await waitForStatus(['ready'], CONNECTION_TIMEOUT_MS);
};

export const runAction = (name) => async (dispatch, getState) => {
  await dispatch(waitUntilRehydrated());
  const action = findAction(name);
  if (!action) {
    dispatch(showError('action.unknown'));
    return;
  }

  await dispatch(waitForLights());
  if (!selectIsPaired(getState())) {
    // The navigator already shows the setup screens.
    dispatch(showInfo('action.pairFirst'));
  } else if (getState().lights.status !== 'ready') {
    dispatch(showError('pair.error.timeout'));
  } else {
    dispatch(requestTab(action.tabName));
    await dispatch(action.createThunk());
  }
};

/** A bare `lights://`, as on the Android notification, only opens the app. */
export const openUrl = (url) => async (dispatch) => {
  const name = ACTION_URL_PATTERN.exec(url)?.[1];
  if (name) await dispatch(runAction(name));
};
