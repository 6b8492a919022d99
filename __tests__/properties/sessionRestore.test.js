import * as fc from 'fast-check';
import { createDefaultHome } from '../../dev/fakeHomes';
import { stopMode } from '../../store/thunks/sessionThunks';
import { advanceTime } from '../support/startStore';
import { checkSessions } from './support/checkSessions';
import { applyEvent, createScenarioArbitrary, EVENT_NAMES } from './support/sessionEvents';

/** Enough to reconnect and to restore the default home. */
const RECOVERY_MS = 15_000;
/** All on, All off and a wall switch change a bulb for good. */
const LASTING_EVENT_NAMES = ['link', 'setPower'];

it('leaves every bulb as it was before the first mode', () => {
  const scenarioArbitrary = createScenarioArbitrary({
    eventNames: EVENT_NAMES.filter((name) => !LASTING_EVENT_NAMES.includes(name)),
    shouldRestoreLights: fc.constant(true),
  });

  return checkSessions(scenarioArbitrary, async (app) => {
    app.dispatch(stopMode());
    applyEvent(app, { name: 'endFaults' });
    await advanceTime(RECOVERY_MS);

    expect(app.gateway.getLights()).toEqual(createDefaultHome().lights);
  });
});
