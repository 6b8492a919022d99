import { createColorHome } from '../../dev/fakeHomes';
import { startMode } from '../../store/thunks/sessionThunks';
import { advanceTime, startStore } from './startStore';
import { RETURNING_USER_PREFS } from './testServices';

const RUN_MS = 3000;

/** Runs `mode` on three color bulbs for 3 seconds. `lightsBefore` is their state before it. */
export async function startSession(mode, { prefs, stored, ...options } = {}) {
  const app = await startStore({
    home: createColorHome(3),
    stored: { ...stored, prefs: { ...RETURNING_USER_PREFS, ...prefs } },
    ...options,
  });
  const lightsBefore = app.gateway.getLights();
  await app.dispatch(startMode(mode));
  await advanceTime(RUN_MS);
  return { ...app, lightsBefore };
}

export const getPowerStates = (gateway) => gateway.getLights().map((light) => light.on);

/** Returns the commands that reach the fake gateway within the next `durationMs`. */
export async function collectCommands(gateway, durationMs) {
  gateway.clearCommands();
  await advanceTime(durationMs);
  return gateway.commands;
}
