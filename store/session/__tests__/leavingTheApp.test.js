import {
  collectCommands,
  getPowerStates,
  startSession,
} from '../../../__tests__/support/startSession';
import { advanceTime } from '../../../__tests__/support/startStore';

const MINUTE_MS = 60_000;

async function leaveApp({ setFault }) {
  setFault('background', true);
  await advanceTime(2000);
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  it('continues Disco with background listening on', async () => {
    const app = await startSession('disco', { platform, prefs: { backgroundListening: true } });

    await leaveApp(app);

    expect(await collectCommands(app.gateway, 2000)).not.toHaveLength(0);
  });

  it('pauses Disco and releases the microphone with background listening off', async () => {
    const app = await startSession('disco', { platform });

    await leaveApp(app);

    expect(app.getState().session.pauseReasons).toEqual(['background']);
    expect(app.services.microphone.isCapturing()).toBe(false);
  });

  it('pauses Disco with background listening on but no microphone permission', async () => {
    const prefs = { backgroundListening: true };
    const app = await startSession('disco', { platform, prefs, microphonePermission: 'denied' });

    await leaveApp(app);

    expect(app.getState().session.pauseReasons).toEqual(['background']);
  });

  it('resumes a paused Disco on return', async () => {
    const app = await startSession('disco', { platform });
    await leaveApp(app);

    app.setFault('background', false);

    expect(await collectCommands(app.gateway, 3000)).not.toHaveLength(0);
  });

  it('stops Strobe and restores the lights', async () => {
    const app = await startSession('strobe', { platform });

    await leaveApp(app);

    expect(app.getState().session.mode).toBe('idle');
    expect(app.gateway.getLights()).toEqual(app.lightsBefore);
  });

  it('runs a background task while the restore is being sent', async () => {
    const { services, setFault } = await startSession('strobe', { platform });

    setFault('background', true);
    await advanceTime(0);

    expect(services.backgroundTask.getRunningTask()).toMatchObject({ usesMicrophone: false });
  });

  it('ends the background task after the restore', async () => {
    const app = await startSession('strobe', { platform });

    await leaveApp(app);

    expect(app.services.backgroundTask.getRunningTask()).toBeNull();
  });
});

describe('the Android foreground service', () => {
  it('starts with Disco, before the app is left', async () => {
    const { services } = await startSession('disco', { prefs: { backgroundListening: true } });

    expect(services.backgroundTask.getRunningTask()).toMatchObject({
      title: 'Disco is running',
      usesMicrophone: true,
    });
  });

  it('keeps Mood running without the microphone', async () => {
    const app = await startSession('mood');

    await leaveApp(app);

    expect(app.getState().session.pauseReasons).toEqual([]);
    expect(app.services.backgroundTask.getRunningTask()).toMatchObject({ usesMicrophone: false });
  });
});

describe('Mood on iOS', () => {
  const sleepTimerOptions = { platform: 'ios', stored: { moodSettings: { sleepMin: 15 } } };

  it('pauses', async () => {
    const app = await startSession('mood', { platform: 'ios' });

    await leaveApp(app);

    expect(await collectCommands(app.gateway, MINUTE_MS)).toHaveLength(0);
  });

  it('leaves the bulbs fading to off by the sleep deadline', async () => {
    const app = await startSession('mood', sleepTimerOptions);

    await leaveApp(app);
    await advanceTime(15 * MINUTE_MS);

    expect(getPowerStates(app.gateway)).toEqual([false, false, false]);
  });

  it('restores its brightness on a return before the deadline', async () => {
    const app = await startSession('mood', sleepTimerOptions);
    await leaveApp(app);
    await advanceTime(5 * MINUTE_MS);

    app.setFault('background', false);
    await advanceTime(5000);

    expect(app.gateway.getLights().map((light) => light.brightness)).toEqual([180, 180, 180]);
  });

  it('goes idle without relighting on a return long after the deadline', async () => {
    const app = await startSession('mood', sleepTimerOptions);
    await leaveApp(app);
    await advanceTime(30 * MINUTE_MS);

    app.setFault('background', false);
    await advanceTime(2000);

    expect(app.getState().session.mode).toBe('idle');
    expect(getPowerStates(app.gateway)).toEqual([false, false, false]);
  });
});
