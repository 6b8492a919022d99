import { stopMode } from '../../store/thunks/sessionThunks';
import { advanceTime } from '../support/startStore';
import { checkSessions } from './support/checkSessions';
import { modeRecord } from './support/modeRecorder';
import { createScenarioArbitrary } from './support/sessionEvents';

/** A restore holds the background task for at most this long. */
const RESTORE_TIMEOUT_MS = 30_000;
/** Two throttle intervals of the persistence: one for the write, one for its completion action. */
const PERSISTENCE_DELAY_MS = 200;

/** The client's timers outlast a mode by design, so they are stopped before timers are counted. */
const disconnectClient = (dispatch, getState, { gateway }) => gateway.disconnect();

it('runs at most one mode at a time', () =>
  checkSessions(createScenarioArbitrary(), () => {
    expect(modeRecord.maxRunningCount).toBeLessThanOrEqual(1);
  }));

it('leaves no mode timer at idle', () =>
  checkSessions(createScenarioArbitrary(), async ({ dispatch }) => {
    dispatch(stopMode());
    dispatch(disconnectClient);
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(jest.getTimerCount()).toBe(0);
  }));

it('releases the microphone, background task, keep-awake and accelerometer at idle', () =>
  checkSessions(createScenarioArbitrary(), async ({ dispatch, services }) => {
    dispatch(stopMode());
    await advanceTime(RESTORE_TIMEOUT_MS);

    expect({
      microphone: services.microphone.isCapturing(),
      backgroundTask: services.backgroundTask.getRunningTask(),
      keepAwake: services.keepAwake.isActive(),
      accelerometer: services.accelerometer.isActive(),
    }).toEqual({ microphone: false, backgroundTask: null, keepAwake: false, accelerometer: false });
  }));
