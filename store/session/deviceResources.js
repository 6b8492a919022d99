/** Starts and stops the microphone, the background task, keep-awake and the accelerometer. */
import { createShakeDetector } from '../../engine/shakeDetector';
import { translate } from '../../i18n';
import { updateDevice } from '../slices/deviceSlice';
import { shuffleMood } from '../thunks/sessionThunks';
import { showError } from '../toasts';
import { createResourceController } from './resourceController';
import {
  selectBackgroundTaskVariant,
  selectNeedsAccelerometer,
  selectNeedsMicrophone,
} from './sessionRules';

/** Returns a function that makes the resources match the given state. */
export function createDeviceResources({ dispatch, services, onAudioBuffer }) {
  const { accelerometer, backgroundTask, keepAwake, microphone } = services;

  const markMicrophoneFailed = () => dispatch(updateDevice({ hasMicrophoneFailed: true }));
  const requestMicrophone = createResourceController({
    start: () => microphone.start({ onBuffer: onAudioBuffer, onError: markMicrophoneFailed }),
    stop: () => microphone.stop(),
    onError: markMicrophoneFailed,
  });

  const requestBackgroundTask = createResourceController({
    start: (variant) =>
      backgroundTask.start({
        title: translate(`notification.${variant}.title`),
        description: translate(`notification.${variant}.description`),
        usesMicrophone: variant === 'disco',
      }),
    stop: () => backgroundTask.stop(),
    onError: () => dispatch(showError('session.backgroundFailed')),
  });

  const requestKeepAwake = createResourceController({
    start: () => keepAwake.activate(),
    stop: () => keepAwake.deactivate(),
    onError: () => dispatch(showError('session.keepAwakeFailed')),
  });

  const handleAcceleration = createShakeDetector(() => dispatch(shuffleMood()));
  let unsubscribeAccelerometer;
  const requestAccelerometer = createResourceController({
    start() {
      unsubscribeAccelerometer = accelerometer.subscribe(handleAcceleration);
    },
    stop: () => unsubscribeAccelerometer(),
    onError: () => dispatch(showError('session.shakeFailed')),
  });

  return function syncResources(state) {
    requestMicrophone(selectNeedsMicrophone(state));
    requestBackgroundTask(selectBackgroundTaskVariant(state, backgroundTask.canRunIndefinitely));
    requestKeepAwake(state.session.mode !== 'idle');
    requestAccelerometer(selectNeedsAccelerometer(state));
  };
}
