import { getPowerStates, startSession } from '../../__tests__/support/startSession';
import { advanceTime, startStore } from '../../__tests__/support/startStore';
import { RETURNING_USER_PREFS } from '../../__tests__/support/testServices';
import { createColorHome } from '../../dev/fakeHomes';
import { runAction } from '../runAction';
import { connectStoredGateway } from '../thunks/gatewayThunks';

const home = createColorHome(2);

it.each(['lights://all-off', 'LIGHTS://All-Off/', 'lights:///all-off?source=assistant'])(
  'switches every bulb off for %s',
  async (url) => {
    const { gateway, services } = await startStore({ home });

    services.links.openUrl(url);
    await advanceTime(1000);

    expect(getPowerStates(gateway)).toEqual([false, false]);
  },
);

it('switches every bulb on for all-on', async () => {
  const lights = home.lights.map((light) => ({ ...light, on: false }));
  const { dispatch, gateway } = await startStore({ home: { ...home, lights } });

  await dispatch(runAction('all-on'));
  await advanceTime(1000);

  expect(getPowerStates(gateway)).toEqual([true, true]);
});

it.each(['mood', 'disco'])('starts %s on a cold start, once the lights are read', async (mode) => {
  const stored = { prefs: RETURNING_USER_PREFS };

  const { getState } = await startStore({ stored, initialUrl: `lights://${mode}` });

  expect(getState().session.mode).toBe(mode);
});

it('does not restart a mode that is running', async () => {
  const { dispatch, getState } = await startSession('mood');
  const { session } = getState();

  await dispatch(runAction('mood'));

  expect(getState().session).toBe(session);
});

it('flashes nothing for disco before the warning is accepted', async () => {
  const { gateway, getState } = await startStore({ initialUrl: 'lights://disco' });

  await advanceTime(5000);

  expect(getState().ui.prompt.type).toBe('photosensitivity');
  expect(gateway.commands).toEqual([]);
});

it('answers an unknown action with an error toast', async () => {
  const { dispatch, getState } = await startStore();

  await dispatch(runAction('constructor'));

  expect(getState().ui.toast.message).toMatch(/doesn’t know that link/);
});

it.each(['lights://', 'exp+glimbeat://expo-development-client'])('ignores %s', async (url) => {
  const { getState } = await startStore({ initialUrl: url });

  expect(getState().ui.toast).toBeNull();
});

it('reports a gateway that does not answer on a cold start', async () => {
  const { getState, setFault } = await startStore({ initialUrl: 'lights://mood', startupMs: 0 });

  setFault('gatewayDropping', true);
  await advanceTime(15_000);

  expect(getState().ui.toast.message).toBe('Gateway not reachable – same Wi-Fi?');
});

it('runs an action once a gateway that was silent at launch answers', async () => {
  const options = { home, initialUrl: 'lights://all-off', startupMs: 0 };
  const { gateway, setFault } = await startStore(options);
  setFault('gatewayDropping', true);
  await advanceTime(3000);

  setFault('gatewayDropping', false);
  await advanceTime(5000);

  expect(getPowerStates(gateway)).toEqual([false, false]);
});

it('reads the lights again if their first listing was refused', async () => {
  const { dispatch, gateway, setFault } = await startStore({ home });
  setFault('gatewayRefusing', true);
  await dispatch(connectStoredGateway());
  await advanceTime(200);
  setFault('gatewayRefusing', false);

  dispatch(runAction('all-off'));
  await advanceTime(3000);

  expect(getPowerStates(gateway)).toEqual([false, false]);
});

it('starts a new Mood in place of one that was suspended past its deadline', async () => {
  const options = { platform: 'ios', stored: { moodSettings: { sleepMin: 15 } } };
  const { dispatch, gateway, setFault } = await startSession('mood', options);
  setFault('background', true);
  await advanceTime(30 * 60_000);

  setFault('background', false);
  await dispatch(runAction('mood'));
  await advanceTime(3000);

  expect(getPowerStates(gateway)).toEqual([true, true, true]);
});
