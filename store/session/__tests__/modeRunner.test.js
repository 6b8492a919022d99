/** Each stored value that a mode depends on reaches the running mode. */
import { collectCommands, startSession } from '../../../__tests__/support/startSession';
import { advanceTime } from '../../../__tests__/support/startStore';
import { createColorHome } from '../../../dev/fakeHomes';
import { updatePrefs } from '../../slices/settingsSlices';
import { tapTempo } from '../../thunks/sessionThunks';

const home = createColorHome(1);

async function tapTwice({ dispatch }, intervalMs) {
  dispatch(tapTempo());
  await advanceTime(intervalMs);
  dispatch(tapTempo());
}

it('applies the gateway speed', async () => {
  const { dispatch, getState } = await startSession('strobe');

  dispatch(updatePrefs({ rateLimitPreset: 'fast' }));
  await advanceTime(1000);

  expect(getState().modeStatus.isRoundRobin).toBe(false);
});

it.each([
  { latencyCompensationMs: 100, expectedDelayMs: 900 },
  { latencyCompensationMs: 300, expectedDelayMs: 700 },
])('sends $latencyCompensationMs ms before the beat that follows the last tap', async (example) => {
  const prefs = { latencyCompensationMs: example.latencyCompensationMs };
  const app = await startSession('disco', { home, prefs, microphonePermission: 'denied' });
  await advanceTime(123);
  await tapTwice(app, 1000);
  const tapTimeMs = performance.now();

  const commands = await collectCommands(app.gateway, 950);

  expect(commands.at(-1).timeMs - tapTimeMs).toBe(example.expectedDelayMs);
});

it('resets a locked tracker to a tapped tempo', async () => {
  const app = await startSession('disco', { home });

  await tapTwice(app, 1000);
  await advanceTime(1500);

  expect(app.getState().modeStatus.detectedBpm).toBe(60);
});

it('does not apply a stored tempo to the tracker at a single tap', async () => {
  const stored = { discoSettings: { tapBpm: 90 } };
  const { dispatch, getState } = await startSession('disco', { home, stored });

  dispatch(tapTempo());
  await advanceTime(1500);

  expect(getState().modeStatus.detectedBpm).toBe(124);
});

it('changes the colors at a shake that draws the same policy', async () => {
  const stored = { moodSettings: { shake: true, samePolicy: 'always' } };
  const { gateway, services } = await startSession('mood', { home, stored, random: () => 0 });
  const [{ colorXY }] = gateway.getLights();

  services.accelerometer.emitShake();
  await advanceTime(1000);

  expect(gateway.getLights()[0].colorXY).not.toEqual(colorXY);
});
