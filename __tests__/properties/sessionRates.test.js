import { checkSessions } from './support/checkSessions';
import { modeRecord } from './support/modeRecorder';
import { createScenarioArbitrary } from './support/sessionEvents';

const REQUEST_INTERVALS_MS = { standard: 100, fast: 40, maximum: 0 };

/** Returns the shortest time that holds `count` consecutive times, or Infinity if there are fewer. */
function computeShortestSpanMs(timesMs, count) {
  const spansMs = timesMs.slice(count - 1).map((timeMs, index) => timeMs - timesMs[index]);
  return Math.round(Math.min(...spansMs));
}

const getTimes = (log) => log.map(({ timeMs }) => timeMs);

function groupByField(log, field) {
  const values = new Set(log.map((entry) => entry[field]));
  return [...values].map((value) => log.filter((entry) => entry[field] === value));
}

/** Keeps the commands that take a bulb from lit to dark or back. */
function selectSwitches(commands) {
  const isOff = (command) => command?.on === false || command?.bri === 0;
  return commands.filter((command, index) => isOff(command) !== isOff(commands[index - 1]));
}

it('keeps the global rate limit over requests of every kind', () =>
  checkSessions(createScenarioArbitrary(), ({ gateway }, { prefs }) => {
    const shortestGapMs = computeShortestSpanMs(getTimes(gateway.requests), 2);

    expect(shortestGapMs).toBeGreaterThanOrEqual(REQUEST_INTERVALS_MS[prefs.rateLimitPreset]);
  }));

it('keeps 100 ms between two commands to one bulb', () =>
  checkSessions(createScenarioArbitrary(), ({ gateway }) => {
    const writes = gateway.requests.filter(({ method }) => method === 'writeLight');
    const gapsMs = groupByField(writes, 'resourceId').map((lightWrites) =>
      computeShortestSpanMs(getTimes(lightWrites), 2),
    );

    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(100);
  }));

describe('with the strobe rate at 3 Hz or less', () => {
  it('starts no fourth flash or beat color within a second', () =>
    checkSessions(createScenarioArbitrary({ maxStrobeRateHz: 3 }), () => {
      // Timers count whole milliseconds, so three periods of 3 Hz can be 3 × 333 ms.
      expect(computeShortestSpanMs(modeRecord.flashTimesMs, 4)).toBeGreaterThanOrEqual(999);
    }));

  it('switches no bulb on and off four times in a second, restores included', () => {
    const eventNames = ['start', 'stop', 'hold', 'release'];

    return checkSessions(createScenarioArbitrary({ maxStrobeRateHz: 3, eventNames }), (app) => {
      const spansMs = groupByField(app.gateway.commands, 'lightId').map((commands) =>
        computeShortestSpanMs(getTimes(selectSwitches(commands)), 8),
      );

      expect(Math.min(...spansMs)).toBeGreaterThanOrEqual(1000);
    });
  });
});
