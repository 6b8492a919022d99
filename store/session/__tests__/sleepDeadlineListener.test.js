import { startSession } from '../../../__tests__/support/startSession';
import { updateMoodSettings } from '../../slices/settingsSlices';
import { holdStrobe, releaseStrobe, stopMode } from '../../thunks/sessionThunks';

const startMoodWithTimer = () =>
  startSession('mood', { stored: { moodSettings: { sleepMin: 15 } } });

it('counts from the start of Mood', async () => {
  const { getState } = await startMoodWithTimer();

  expect(getState().moodSettings.sleepEndsAt - getState().session.startedAt).toBe(900_000);
});

it('counts again from a change of the timer', async () => {
  const { dispatch, getState } = await startMoodWithTimer();

  dispatch(updateMoodSettings({ sleepMin: 30 }));

  expect(getState().moodSettings.sleepEndsAt - Date.now()).toBe(1_800_000);
});

it('keeps the deadline through a held strobe', async () => {
  const { dispatch, getState } = await startMoodWithTimer();
  const { sleepEndsAt } = getState().moodSettings;

  dispatch(holdStrobe());
  dispatch(releaseStrobe());

  expect(getState().moodSettings.sleepEndsAt).toBe(sleepEndsAt);
});

it('clears the deadline at Stop', async () => {
  const { dispatch, getState } = await startMoodWithTimer();

  dispatch(stopMode());

  expect(getState().moodSettings.sleepEndsAt).toBeNull();
});
