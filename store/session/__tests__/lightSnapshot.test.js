import { getPowerStates, startSession } from '../../../__tests__/support/startSession';
import { advanceTime } from '../../../__tests__/support/startStore';
import { setLightsSelected, switchAllLights, switchLight } from '../../thunks/lightThunks';
import { startMode, stopMode } from '../../thunks/sessionThunks';

const FIRST_LIGHT_ID = 65537;

it.each(['disco', 'strobe', 'mood'])('restores the lights when %s stops', async (mode) => {
  const { dispatch, gateway, lightsBefore } = await startSession(mode);

  dispatch(stopMode());
  await advanceTime(2000);

  expect(gateway.getLights()).toEqual(lightsBefore);
});

it('restores the state from before the first of several modes', async () => {
  const { dispatch, gateway, lightsBefore } = await startSession('disco');
  await dispatch(startMode('mood'));
  await advanceTime(2000);

  dispatch(stopMode());
  await advanceTime(2000);

  expect(gateway.getLights()).toEqual(lightsBefore);
});

it('keeps the earlier snapshot when Start interrupts a restore', async () => {
  const { dispatch, gateway, lightsBefore } = await startSession('disco');
  dispatch(stopMode());
  await advanceTime(100);
  await dispatch(startMode('disco'));
  await advanceTime(2000);

  dispatch(stopMode());
  await advanceTime(2000);

  expect(gateway.getLights()).toEqual(lightsBefore);
});

it('takes a new snapshot after a completed restore', async () => {
  const { dispatch, gateway } = await startSession('disco');
  dispatch(stopMode());
  await advanceTime(2000);
  dispatch(switchLight(FIRST_LIGHT_ID, false));
  await advanceTime(1000);
  await dispatch(startMode('disco'));
  await advanceTime(2000);

  dispatch(stopMode());
  await advanceTime(2000);

  expect(getPowerStates(gateway)).toEqual([false, true, true]);
});

it('restores after the gateway returns if Stop was pressed while it was lost', async () => {
  const { dispatch, gateway, lightsBefore, setFault } = await startSession('strobe');
  setFault('gatewayDropping', true);
  await advanceTime(5000);
  dispatch(stopMode());

  setFault('gatewayDropping', false);
  await advanceTime(8000);

  expect(gateway.getLights()).toEqual(lightsBefore);
});

it('restores a light as soon as it is deselected', async () => {
  const { dispatch, gateway, lightsBefore } = await startSession('strobe');

  dispatch(setLightsSelected([FIRST_LIGHT_ID], false));
  await advanceTime(2000);

  expect(gateway.getLight(FIRST_LIGHT_ID)).toEqual(lightsBefore[0]);
});

it('keeps the snapshot of a light that is reselected before its restore is sent', async () => {
  const { dispatch, gateway, lightsBefore } = await startSession('strobe');
  dispatch(stopMode());
  dispatch(startMode('strobe'));
  dispatch(setLightsSelected([FIRST_LIGHT_ID], false));
  dispatch(setLightsSelected([FIRST_LIGHT_ID], true));

  dispatch(stopMode());
  await advanceTime(2000);

  expect(gateway.getLights()).toEqual(lightsBefore);
});

it('leaves a light off that was switched off during the mode', async () => {
  const { dispatch, gateway } = await startSession('disco');

  dispatch(switchLight(FIRST_LIGHT_ID, false));
  await advanceTime(3000);

  expect(getPowerStates(gateway)).toEqual([false, true, true]);
});

it('ends Strobe with the lights on when restoring is switched off', async () => {
  const { dispatch, gateway } = await startSession('strobe', {
    prefs: { shouldRestoreLights: false },
  });

  dispatch(stopMode());
  await advanceTime(2000);

  expect(getPowerStates(gateway)).toEqual([true, true, true]);
});

describe('All off', () => {
  it('ends the mode without restoring', async () => {
    const { dispatch, gateway, getState } = await startSession('mood');

    dispatch(switchAllLights(false));
    await advanceTime(3000);

    expect(getState().session.mode).toBe('idle');
    expect(getPowerStates(gateway)).toEqual([false, false, false]);
  });

  it('cancels a pending restore', async () => {
    const { dispatch, gateway } = await startSession('disco');
    dispatch(stopMode());

    dispatch(switchAllLights(false));
    await advanceTime(3000);

    expect(getPowerStates(gateway)).toEqual([false, false, false]);
  });
});
