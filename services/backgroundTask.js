/**
 * Keeps JavaScript timers running outside the foreground: on Android in a foreground service with a
 * notification, on iOS in a background task that the system ends after about 30 s.
 */
import { PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { colors } from '../constants/tokens';
import { waitUntilActive } from './appState';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;
const SERVICE_START_TIMEOUT_MS = 10_000;

// Without a linkingURI, a tap on the notification opens the app and runs no action.
const TASK_OPTIONS = {
  taskName: 'LightShow',
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: colors.accent,
};

/** The service also runs when this is refused; Android only hides its notification. */
async function requestPermission() {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    const permission = PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS;
    await PermissionsAndroid.request(permission).catch(() => {});
  }
}

/**
 * Resolves once the task runs, which is later than BackgroundService.start resolves: Android
 * terminates an app that stops a service before that service has reached the foreground. A service
 * that Android refuses at that stage sends no event, hence the timeout.
 */
function startTask(options) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    function runUntilStopped() {
      resolve();
      return new Promise(() => {});
    }

    timeoutId = setTimeout(resolve, SERVICE_START_TIMEOUT_MS);
    BackgroundService.start(runUntilStopped, options).catch(reject);
  }).finally(() => clearTimeout(timeoutId));
}

async function start({ title, description, usesMicrophone }) {
  // Android 14 terminates an app that starts a 'microphone' service from the background, and a link
  // can start Disco just before the app becomes active.
  if (usesMicrophone) await waitUntilActive();
  await startTask({
    ...TASK_OPTIONS,
    taskTitle: title,
    taskDesc: description,
    foregroundServiceType: usesMicrophone ? ['connectedDevice', 'microphone'] : ['connectedDevice'],
  });
}

export const backgroundTask = {
  canRunIndefinitely: Platform.OS === 'android',
  requestPermission,
  start,
  stop: () => BackgroundService.stop(),
};
