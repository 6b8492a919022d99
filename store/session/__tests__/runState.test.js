import { collectCommands, startSession } from '../../../__tests__/support/startSession';
import { advanceTime } from '../../../__tests__/support/startStore';
import { updateStrobeSettings } from '../../slices/settingsSlices';
import { holdStrobe, releaseStrobe, startMode, stopMode } from '../../thunks/sessionThunks';

it('holds the microphone and keeps the screen on while Disco runs', async () => {
  const { services } = await startSession('disco');

  expect(services.microphone.isCapturing()).toBe(true);
  expect(services.keepAwake.isActive()).toBe(true);
});

it('releases every device resource at Stop', async () => {
  const { dispatch, services } = await startSession('disco', {
    prefs: { backgroundListening: true },
  });

  dispatch(stopMode());
  await advanceTime(0);

  expect(services.microphone.isCapturing()).toBe(false);
  expect(services.keepAwake.isActive()).toBe(false);
  expect(services.backgroundTask.getRunningTask()).toBeNull();
});

it('stops the running mode when another starts', async () => {
  const { dispatch, gateway } = await startSession('strobe');

  await dispatch(startMode('mood'));

  expect(await collectCommands(gateway, 3000)).not.toContainEqual(
    expect.objectContaining({ bri: 0 }),
  );
});

it('applies a setting to the running mode', async () => {
  const { dispatch, getState } = await startSession('strobe');

  dispatch(updateStrobeSettings({ rateHz: 1 }));
  await advanceTime(2000);

  expect(getState().modeStatus.effectiveRateHz).toBe(1);
});

it('leaves no timer behind when the app unmounts', async () => {
  const { stopApp } = await startSession('disco');

  stopApp();
  await advanceTime(500);

  expect(jest.getTimerCount()).toBe(0);
});

it('releases a failed microphone and keeps Disco running', async () => {
  const { getState, services, setFault } = await startSession('disco');

  setFault('microphoneFailing', true);
  await advanceTime(0);

  expect(services.microphone.isCapturing()).toBe(false);
  expect(getState().session.mode).toBe('disco');
});

describe('the strobe button', () => {
  it('restarts the interrupted mode when it is released', async () => {
    const { dispatch, getState } = await startSession('mood');
    dispatch(holdStrobe());

    dispatch(releaseStrobe());

    expect(getState().session).toMatchObject({ mode: 'mood', interruptedMode: null });
  });

  it('restarts nothing if Stop was pressed while it was held', async () => {
    const { dispatch, getState } = await startSession('mood');
    dispatch(holdStrobe());
    dispatch(stopMode());

    dispatch(releaseStrobe());

    expect(getState().session.mode).toBe('idle');
  });
});

describe('a lost gateway', () => {
  it('pauses the mode', async () => {
    const { getState, setFault } = await startSession('disco');

    setFault('gatewayDropping', true);
    await advanceTime(3000);

    expect(getState().session).toMatchObject({ mode: 'disco', pauseReasons: ['connection'] });
  });

  it('keeps the microphone, so that iOS does not suspend the retries', async () => {
    const { services, setFault } = await startSession('disco');

    setFault('gatewayDropping', true);
    await advanceTime(3000);

    expect(services.microphone.isCapturing()).toBe(true);
  });

  it('resumes the mode within 6 seconds of its return', async () => {
    const { gateway, setFault } = await startSession('disco');
    setFault('gatewayDropping', true);
    await advanceTime(20_000);

    setFault('gatewayDropping', false);

    expect(await collectCommands(gateway, 6000)).not.toHaveLength(0);
  });
});

describe('a shake during Mood', () => {
  const stored = { moodSettings: { shake: true } };

  it('gives haptic feedback', async () => {
    const { services } = await startSession('mood', { stored });

    services.accelerometer.emitShake();

    expect(services.haptics.playedEffects).toEqual(['impact']);
  });

  it('draws a policy and shows it', async () => {
    const { getState, services } = await startSession('mood', { stored, random: () => 0 });

    services.accelerometer.emitShake();

    expect(getState().moodSettings.samePolicy).toBe('always');
    expect(getState().ui.toast.message).toContain('Always');
  });

  it('is not sensed with the setting off', async () => {
    const { services } = await startSession('mood');

    expect(services.accelerometer.isActive()).toBe(false);
  });
});
