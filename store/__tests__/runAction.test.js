import { getPowerStates, startSession } from '../../__tests__/support/startSession';
import { advanceTime, startStore } from '../../__tests__/support/startStore';
import { RETURNING_USER_PREFS } from '../../__tests__/support/testServices';
import { createColorHome } from '../../dev/fakeHomes';
import { runAction } from '../runAction';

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
  await advanceTime(5000);

  expect(getState().ui.toast.message).toBe('Gateway not reachable – same Wi-Fi?');
});
