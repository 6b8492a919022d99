import { advanceTime, startStore } from '../../../__tests__/support/startStore';
import { RETURNING_USER_PREFS } from '../../../__tests__/support/testServices';
import { setSelection } from '../../slices/selectionSlice';
import { closePrompt } from '../../slices/uiSlice';
import {
  acceptWarning,
  holdStrobe,
  showWarningIfNeeded,
  startMode,
  stopMode,
} from '../sessionThunks';

describe('the photosensitivity warning', () => {
  it.each([
    ['Disco', startMode('disco')],
    ['Strobe', startMode('strobe')],
    ['the strobe button', holdStrobe()],
  ])('blocks %s until it is accepted', async (_, thunk) => {
    const { dispatch, gateway, getState } = await startStore();

    await dispatch(thunk);
    await advanceTime(2000);

    expect(getState().ui.prompt.type).toBe('photosensitivity');
    expect(gateway.commands).toEqual([]);
  });

  it('does not block Mood', async () => {
    const { dispatch, getState } = await startStore();

    await dispatch(startMode('mood'));

    expect(getState().session.mode).toBe('mood');
  });

  it('starts the requested mode once accepted, also if its tab opened meanwhile', async () => {
    const { dispatch, getState } = await startStore();
    await dispatch(startMode('disco'));
    dispatch(showWarningIfNeeded());

    await dispatch(acceptWarning());

    expect(getState().session.mode).toBe('disco');
  });

  it('starts no strobe for a button that is no longer held', async () => {
    const { dispatch, getState } = await startStore();
    dispatch(holdStrobe());

    await dispatch(acceptWarning());

    expect(getState().session.mode).toBe('idle');
  });
});

it('opens Lights instead of starting when no reachable bulb is selected', async () => {
  const unreachableLightId = 65542;
  const selection = { lightIds: [unreachableLightId], updatedAt: 1 };
  const { dispatch, getState } = await startStore({ stored: { selection } });

  await dispatch(startMode('mood'));

  expect(getState().session.mode).toBe('idle');
  expect(getState().ui.requestedTab).toBe('Lights');
});

it('asks for the microphone when Disco first starts', async () => {
  const { dispatch, getState } = await startStore({
    stored: { prefs: RETURNING_USER_PREFS },
    microphonePermission: 'undetermined',
  });

  await dispatch(startMode('disco'));

  expect(getState().device.microphonePermission).toBe('granted');
});

it('does not start Disco if its lights are gone when the permission dialog closes', async () => {
  const { dispatch, getState } = await startStore({
    stored: { prefs: RETURNING_USER_PREFS },
    microphonePermission: 'undetermined',
  });

  dispatch(startMode('disco'));
  dispatch(setSelection([]));
  await advanceTime(0);

  expect(getState().session.mode).toBe('idle');
});

describe('background listening', () => {
  const stored = { prefs: { epilepsyAccepted: true } };

  it('is offered at the first start of Disco', async () => {
    const { dispatch, getState } = await startStore({ stored });

    await dispatch(startMode('disco'));

    expect(getState().ui.prompt).toEqual({ type: 'backgroundListening' });
  });

  it('is not offered a second time', async () => {
    const { dispatch, getState } = await startStore({ stored });
    await dispatch(startMode('disco'));
    dispatch(closePrompt());
    dispatch(stopMode());

    await dispatch(startMode('disco'));

    expect(getState().ui.prompt).toBeNull();
  });
});
