import './support/installNativeModules';
import { AppRegistry, PermissionsAndroid } from 'react-native';
import { backgroundTask } from '../backgroundTask';
import { setAppState } from './support/nativeAppState';
import { backgroundActionsModule } from './support/nativeModules';
import { selectAndroid } from './support/platform';

const NOTIFICATION = { title: 'Mood is running', description: 'Tap to open' };

/** Returns a mock that is called when `backgroundTask.start` resolves. */
async function requestStart({ usesMicrophone = false } = {}) {
  const onStarted = jest.fn();
  backgroundTask.start({ ...NOTIFICATION, usesMicrophone }).then(onStarted);
  await jest.advanceTimersByTimeAsync(0);
  return onStarted;
}

function getNativeOptions() {
  return backgroundActionsModule.start.mock.lastCall[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on Android', () => {
  beforeEach(() => selectAndroid());

  it('shows the given text with the monochrome icon', async () => {
    await requestStart();

    expect(getNativeOptions()).toMatchObject({
      taskTitle: 'Mood is running',
      taskDesc: 'Tap to open',
      taskIcon: { name: 'notification_icon', type: 'drawable' },
    });
  });

  it.each([
    [false, ['connectedDevice']],
    [true, ['connectedDevice', 'microphone']],
  ])('maps usesMicrophone %s to the service types %j', async (usesMicrophone, expectedTypes) => {
    await requestStart({ usesMicrophone });

    expect(getNativeOptions().foregroundServiceType).toEqual(expectedTypes);
  });

  it('stays pending while the service has not reached the foreground', async () => {
    const onStarted = await requestStart();

    expect(onStarted).not.toHaveBeenCalled();
  });

  it('resolves when the service runs its task', async () => {
    const onStarted = await requestStart();

    AppRegistry.startHeadlessTask(1, getNativeOptions().taskName, {});
    await jest.advanceTimersByTimeAsync(0);

    expect(onStarted).toHaveBeenCalled();
  });

  it('resolves after 10 s when the service never runs its task', async () => {
    const onStarted = await requestStart();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(onStarted).toHaveBeenCalled();
  });

  it('rejects when the system refuses the service', async () => {
    backgroundActionsModule.start.mockRejectedValueOnce(new Error('Start not allowed'));

    await expect(backgroundTask.start(NOTIFICATION)).rejects.toThrow('Start not allowed');
  });

  it('starts a service without the microphone as the app leaves the foreground', async () => {
    setAppState('background');

    await requestStart();

    expect(backgroundActionsModule.start).toHaveBeenCalledTimes(1);
  });

  it('starts no microphone service from the background', async () => {
    setAppState('background');

    await requestStart({ usesMicrophone: true });

    expect(backgroundActionsModule.start).not.toHaveBeenCalled();
  });

  it('starts a deferred microphone service when the app becomes active', async () => {
    setAppState('background');
    await requestStart({ usesMicrophone: true });

    setAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(backgroundActionsModule.start).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  it('resolves as soon as the background task has begun', async () => {
    const onStarted = await requestStart();

    expect(onStarted).toHaveBeenCalled();
  });

  it('never ends the task by itself', async () => {
    await requestStart();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(backgroundActionsModule.stop).not.toHaveBeenCalled();
  });

  it('ends the task on stop', async () => {
    await requestStart();

    await backgroundTask.stop();

    expect(backgroundActionsModule.stop).toHaveBeenCalledTimes(1);
  });
});

describe('requestPermission', () => {
  const requestSpy = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

  it('asks for notifications on Android 13', async () => {
    selectAndroid(33);

    await backgroundTask.requestPermission();

    expect(requestSpy).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
  });

  it('asks for nothing on Android 12', async () => {
    selectAndroid(32);

    await backgroundTask.requestPermission();

    expect(requestSpy).not.toHaveBeenCalled();
  });

  it('asks for nothing on iOS', async () => {
    await backgroundTask.requestPermission();

    expect(requestSpy).not.toHaveBeenCalled();
  });

  it('resolves when the request fails', async () => {
    selectAndroid(33);
    requestSpy.mockRejectedValueOnce(new Error('No activity'));

    await expect(backgroundTask.requestPermission()).resolves.toBeUndefined();
  });
});
