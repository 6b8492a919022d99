import { getPowerStates, startSession } from '../../../__tests__/support/startSession';
import { advanceTime, startStore } from '../../../__tests__/support/startStore';
import { createColorHome } from '../../../dev/fakeHomes';
import { GatewayError } from '../../../services/gateway/gatewayError';
import { unpairGateway } from '../../thunks/gatewayThunks';
import { switchAllLights } from '../../thunks/lightThunks';
import { startMode, stopMode } from '../../thunks/sessionThunks';

const FIRST_LIGHT_ID = 65537;
const UNREACHABLE_LIGHT_ID = 65542;
const MINUTE_MS = 60_000;
const SLEEP_TIMER = { moodSettings: { sleepMin: 15, cycleSec: 600 } };

describe('All off', () => {
  it('reaches a bulb whose power has just returned', async () => {
    const { dispatch, gateway } = await startStore();
    gateway.setLightPower(UNREACHABLE_LIGHT_ID, true);

    dispatch(switchAllLights(false));
    await advanceTime(1000);

    expect(gateway.getLight(UNREACHABLE_LIGHT_ID).on).toBe(false);
  });

  it('reaches 50 bulbs at the Maximum gateway speed', async () => {
    const { dispatch, gateway } = await startStore({
      home: createColorHome(50),
      stored: { prefs: { rateLimitPreset: 'maximum' } },
    });

    dispatch(switchAllLights(false));
    await advanceTime(6000);

    expect(getPowerStates(gateway)).not.toContain(true);
  });
});

it('sends no fourth flash within a second after a slow reply', async () => {
  const stored = { discoSettings: { tapBpm: 175 } };
  const options = { home: createColorHome(1), stored, microphonePermission: 'denied' };
  const { gateway } = await startSession('disco', options);

  gateway.configure({ delayMs: 450 });
  await advanceTime(350);
  gateway.configure({ delayMs: 0 });
  await advanceTime(3000);

  const timesMs = gateway.commands.map(({ timeMs }) => timeMs);
  const spansMs = timesMs.slice(3).map((timeMs, index) => timeMs - timesMs[index]);
  expect(Math.min(...spansMs)).toBeGreaterThanOrEqual(1000);
});

describe('a restore', () => {
  it('outlasts five seconds of refused writes', async () => {
    const { dispatch, gateway, lightsBefore } = await startSession('strobe');
    const writeLight = jest.spyOn(gateway.device, 'writeLight').mockImplementation(() => {
      throw new GatewayError('refused', 'The gateway is overloaded');
    });

    dispatch(stopMode());
    await advanceTime(5000);
    writeLight.mockRestore();
    await advanceTime(5000);

    expect(gateway.getLights()).toEqual(lightsBefore);
  });

  it('waits for a gateway that the Fast speed has overloaded', async () => {
    const options = { home: createColorHome(10), prefs: { rateLimitPreset: 'fast' } };
    const { dispatch, gateway, lightsBefore } = await startSession('strobe', options);

    dispatch(stopMode());
    await advanceTime(5000);

    expect(gateway.getLights()).toEqual(lightsBefore);
  });

  it('is dropped after an outage of over ten minutes', async () => {
    const { dispatch, gateway, setFault } = await startSession('strobe');
    setFault('gatewayDropping', true);
    dispatch(stopMode());
    await advanceTime(11 * MINUTE_MS);
    gateway.clearCommands();

    setFault('gatewayDropping', false);
    await advanceTime(10_000);

    expect(gateway.commands).toEqual([]);
  });

  it('also follows a mode that was started while unpairing', async () => {
    const { dispatch, gateway, lightsBefore } = await startSession('strobe');
    dispatch(unpairGateway());

    dispatch(startMode('strobe'));
    await advanceTime(3000);

    expect(gateway.getLights()).toEqual(lightsBefore);
  });
});

describe('the sleep timer', () => {
  it('leaves a bulb off that a remote control switched off earlier', async () => {
    const { gateway } = await startSession('mood', { stored: SLEEP_TIMER });
    await advanceTime(14 * MINUTE_MS);

    gateway.device.writeLight(FIRST_LIGHT_ID, { on: false });
    await advanceTime(2 * MINUTE_MS);

    expect(getPowerStates(gateway)).toEqual([false, false, false]);
  });

  it('fades the bulbs off if an iPhone is locked during a gateway restart', async () => {
    const { gateway, setFault } = await startSession('mood', {
      platform: 'ios',
      stored: SLEEP_TIMER,
    });
    gateway.restart();

    setFault('background', true);
    await advanceTime(16 * MINUTE_MS);

    expect(getPowerStates(gateway)).toEqual([false, false, false]);
  });
});

describe('a gateway that stays lost', () => {
  async function startLostSession(mode, options) {
    const app = await startSession(mode, options);
    app.setFault('gatewayDropping', true);
    return app;
  }

  it('ends the session and its service after 30 minutes in the background', async () => {
    const { services, setFault } = await startLostSession('mood');

    setFault('background', true);
    await advanceTime(31 * MINUTE_MS);

    expect(services.backgroundTask.getRunningTask()).toBeNull();
  });

  it('ends a Mood ten minutes after its sleep deadline', async () => {
    const { getState } = await startLostSession('mood', { stored: SLEEP_TIMER });

    await advanceTime(25 * MINUTE_MS);

    expect(getState().session.mode).toBe('idle');
  });

  it('keeps a mode paused for as long as the app is open', async () => {
    const { getState } = await startLostSession('mood');

    await advanceTime(40 * MINUTE_MS);

    expect(getState().session.mode).toBe('mood');
  });
});
