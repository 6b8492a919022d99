/** Runs the store on stand-ins and fake timers, without React. */
import { startApp } from '../../store/appLifecycle';
import { createAppStore } from '../../store/appStore';
import { createTestServices, STARTUP_MS } from './testServices';

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Takes the options of createTestServices, and `startupMs` to wait for the light list. */
export async function startStore({ startupMs = STARTUP_MS, ...options } = {}) {
  // Also drops the timers of the previous test's store.
  jest.useFakeTimers();
  const fakes = await createTestServices(options);
  const { dispatch, getState } = createAppStore(fakes.services).store;
  const stopApp = await dispatch(startApp());
  await advanceTime(startupMs);
  return { ...fakes, dispatch, getState, stopApp };
}
