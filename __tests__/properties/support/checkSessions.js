/** Plays generated scenarios on the store, the real modes and the gateway client. */
import * as fc from 'fast-check';
import { advanceTime, startStore } from '../../support/startStore';
import { RETURNING_USER_PREFS } from '../../support/testServices';
import { assertProperty } from './assertProperty';
import { setMusic } from './fakeAnalyzer';
import { resetModeRecord } from './modeRecorder';
import { applyEvent } from './sessionEvents';

jest.mock('../../../engine/discoPipeline', () =>
  jest.requireActual('./modeRecorder').recordMode('discoPipeline', 'startDiscoPipeline'),
);
jest.mock('../../../engine/modes/strobeMode', () =>
  jest.requireActual('./modeRecorder').recordMode('modes/strobeMode', 'startStrobeMode'),
);
jest.mock('../../../engine/modes/moodMode', () =>
  jest.requireActual('./modeRecorder').recordMode('modes/moodMode', 'startMoodMode'),
);
jest.mock('../../../engine/audio/audioAnalyzer', () => jest.requireActual('./fakeAnalyzer'));
jest.mock('../../../dev/audio/synthesizedMusic', () => jest.requireActual('./fakeAnalyzer'));

const RUN_COUNT = 25;

async function playScenario({ platform, music, events, prefs, ...settings }) {
  resetModeRecord();
  setMusic(music);
  const stored = { ...settings, prefs: { ...RETURNING_USER_PREFS, ...prefs } };
  const app = await startStore({ platform, stored });
  // The scenario may choose a faster preset than the fake sustains by default.
  app.gateway.configure({ capacityPerSecond: Infinity });
  for (const event of events) {
    applyEvent(app, event);
    // A wait of 0 lets no promise settle before the next event.
    if (event.waitMs > 0) await advanceTime(event.waitMs);
  }
  await advanceTime(0);
  return app;
}

/** Calls `verify(app, scenario)` after each scenario, and rejects with the smallest that fails. */
export function checkSessions(scenarioArbitrary, verify) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const app = await playScenario(scenario);
    try {
      await verify(app, scenario);
    } finally {
      app.stopApp();
      await advanceTime(0);
    }
  });
  return assertProperty(property, RUN_COUNT);
}
