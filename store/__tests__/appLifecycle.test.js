import { collectCommands, startSession } from '../../__tests__/support/startSession';
import { advanceTime, startStore } from '../../__tests__/support/startStore';
import { switchAllLights } from '../thunks/lightThunks';
import { holdStrobe } from '../thunks/sessionThunks';

describe('leaving the app', () => {
  it('keeps it running until All off has been sent', async () => {
    const { dispatch, services, setFault } = await startStore();
    dispatch(switchAllLights(false));

    setFault('background', true);
    await advanceTime(0);

    expect(services.backgroundTask.getRunningTask()).not.toBeNull();
  });

  it('keeps it running on iOS until the fade of the sleep timer has been sent', async () => {
    const stored = { moodSettings: { sleepMin: 15 } };
    const { services, setFault } = await startSession('mood', { platform: 'ios', stored });

    setFault('background', true);
    await advanceTime(0);

    expect(services.backgroundTask.getRunningTask()).not.toBeNull();
  });

  it('switches the bulbs of a paused Disco on, in case a burst left them dark', async () => {
    const { gateway, setFault } = await startSession('disco');

    setFault('background', true);

    expect(await collectCommands(gateway, 1000)).toMatchObject([
      { on: true },
      { on: true },
      { on: true },
    ]);
  });

  it('releases a held strobe button', async () => {
    const { dispatch, getState, setFault } = await startSession('mood');
    dispatch(holdStrobe());

    setFault('background', true);

    expect(getState().session.mode).toBe('mood');
  });

  it('stops sensing shakes', async () => {
    const { services, setFault } = await startSession('mood', {
      stored: { moodSettings: { shake: true } },
    });

    setFault('background', true);
    await advanceTime(0);

    expect(services.accelerometer.isActive()).toBe(false);
  });

  it('stops the idle pings', async () => {
    const { gateway, setFault } = await startStore();
    gateway.clearCommands();

    setFault('background', true);
    await advanceTime(60_000);

    expect(gateway.requests).toEqual([]);
  });
});

it('tries a failed microphone again on return', async () => {
  const { services, setFault } = await startSession('disco');
  setFault('microphoneFailing', true);
  setFault('background', true);
  setFault('microphoneFailing', false);
  await advanceTime(1000);

  setFault('background', false);
  await advanceTime(0);

  expect(services.microphone.isCapturing()).toBe(true);
});
