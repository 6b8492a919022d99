/** The adapters that are too small for a test file of their own. */
import './support/installNativeModules';
import { Linking } from 'react-native';
import { createPhoneServices } from '../phoneServices';
import { setAppState } from './support/nativeAppState';
import { expoModules } from './support/nativeExpoModules';

const { ExpoKeepAwake, ExponentAccelerometer, ExpoSecureStore } = expoModules;
const { accelerometer, appState, haptics, keepAwake, links, secureStorage } = createPhoneServices();

describe('secureStorage', () => {
  it('reads the psk that was written', async () => {
    await secureStorage.writePsk('secret');

    expect(await secureStorage.readPsk()).toBe('secret');
  });

  it('reads null after the psk was deleted', async () => {
    await secureStorage.writePsk('secret');

    await secureStorage.deletePsk();

    expect(await secureStorage.readPsk()).toBeNull();
  });

  it('keeps the psk on this device and readable while it is locked', async () => {
    await secureStorage.writePsk('secret');

    expect(ExpoSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret', 'gateway.psk', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});

describe('appState', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('reports %s as isForeground %s', (state, expectedValue) => {
    const listener = jest.fn();
    appState.subscribe(listener);

    setAppState(state);

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });

  it('reports nothing after unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = appState.subscribe(listener);

    unsubscribe();
    setAppState('background');

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('accelerometer', () => {
  it('samples every 20 ms', () => {
    accelerometer.subscribe(jest.fn());

    expect(ExponentAccelerometer.setUpdateInterval).toHaveBeenCalledWith(20);
  });

  it('delivers samples until unsubscribe', () => {
    const listener = jest.fn();
    const unsubscribe = accelerometer.subscribe(listener);

    ExponentAccelerometer.emit('accelerometerDidUpdate', { x: 0, y: 3, z: 1 });
    unsubscribe();
    ExponentAccelerometer.emit('accelerometerDidUpdate', { x: 0, y: 0, z: 1 });

    expect(listener.mock.calls).toEqual([[{ x: 0, y: 3, z: 1 }]]);
  });
});

describe('keepAwake', () => {
  it('releases a leftover tag when it activates', async () => {
    await keepAwake.activate();

    expect(ExpoKeepAwake.deactivate).toHaveBeenCalledWith('LightShow');
    expect(ExpoKeepAwake.activate).toHaveBeenCalledWith('LightShow');
  });

  it.each(['activate', 'deactivate'])('resolves %s without an activity', async (methodName) => {
    ExpoKeepAwake[methodName].mockRejectedValueOnce(new Error('No activity'));

    await expect(keepAwake[methodName]()).resolves.toBeUndefined();
  });
});

describe('haptics', () => {
  it.each([
    ['playSelection', 'selectionAsync'],
    ['playImpact', 'impactAsync'],
    ['playSuccess', 'notificationAsync'],
    ['playError', 'notificationAsync'],
  ])('resolves %s when %s fails', async (methodName, nativeMethodName) => {
    const nativeMethod = expoModules.ExpoHaptics[nativeMethodName];
    nativeMethod.mockRejectedValueOnce(new Error('No vibrator'));

    await expect(haptics[methodName]()).resolves.toBeUndefined();
    expect(nativeMethod).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  it('resolves with the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('lights://mood');

    expect(await links.getInitialUrl()).toBe('lights://mood');
  });

  it('delivers the URL of a link that is opened later', () => {
    const listener = jest.fn();
    links.subscribe(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

    emitUrlEvent({ url: 'lights://all-off' });

    expect(listener).toHaveBeenCalledWith('lights://all-off');
  });
});
