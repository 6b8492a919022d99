import { startSession } from '../../../__tests__/support/startSession';
import { advanceTime, startStore } from '../../../__tests__/support/startStore';
import { readStoredText } from '../../../__tests__/support/testServices';
import { PARTY_THEME } from '../../../constants/builtInThemes';
import { createColorHome } from '../../../dev/fakeHomes';
import { connectStoredGateway, pairGateway, unpairGateway } from '../gatewayThunks';
import { duplicateTheme } from '../themeThunks';

const ONE_LIGHT_SELECTION = { lightIds: [65538], updatedAt: 1 };

async function pairWithFakeGateway({ dispatch, gateway }, id = gateway.id) {
  const status = await dispatch(pairGateway({ id, host: gateway.host, port: 5684 }, gateway.code));
  await advanceTime(2000);
  return status;
}

async function startExpiredSession() {
  const app = await startSession('mood', { stored: { selection: ONE_LIGHT_SELECTION } });
  app.gateway.expireCredentials();
  await advanceTime(20_000);
  return app;
}

describe('pairing', () => {
  it('puts the psk in secure storage only', async () => {
    const app = await startStore({ isPaired: false });

    await pairWithFakeGateway(app);

    expect(await app.services.secureStorage.readPsk()).toBe('FakePsk000000001');
    expect(await readStoredText(app.services)).not.toContain('FakePsk000000001');
  });

  it('never stores the security code', async () => {
    const app = await startStore({ isPaired: false });

    await pairWithFakeGateway(app);

    expect(await readStoredText(app.services)).not.toContain(app.gateway.code);
  });

  it('stays unpaired if the psk cannot be stored', async () => {
    const app = await startStore({ isPaired: false });
    jest
      .spyOn(app.services.secureStorage, 'writePsk')
      .mockRejectedValue(new Error('Keychain is locked'));

    expect(await pairWithFakeGateway(app)).toBe('storageFailed');
    expect(app.getState().gateway).toBeNull();
  });
});

describe('the first selection', () => {
  it('is the reachable color bulbs', async () => {
    const { getState } = await startStore();

    expect(getState().selection.lightIds).toEqual([65537, 65538, 65539, 65541]);
  });

  it('is every bulb if none has color', async () => {
    const lights = createColorHome(2).lights.map((light) => ({ ...light, type: 'white' }));

    const { getState } = await startStore({ home: { lights, groups: [] } });

    expect(getState().selection.lightIds).toEqual([65537, 65538]);
  });

  it('does not grow when bulbs are added later', async () => {
    const { getState } = await startStore({ stored: { selection: ONE_LIGHT_SELECTION } });

    expect(getState().selection.lightIds).toEqual([65538]);
  });
});

describe('expired credentials', () => {
  it('end the mode and ask for the code', async () => {
    const { getState } = await startExpiredSession();

    expect(getState().session.mode).toBe('idle');
    expect(getState().connection.status).toBe('expired');
  });

  it('keep the selection when the same gateway is paired again', async () => {
    const app = await startExpiredSession();

    await pairWithFakeGateway(app);

    expect(app.getState().selection.lightIds).toEqual([65538]);
  });

  it('reset the selection when another gateway is paired', async () => {
    const app = await startExpiredSession();

    await pairWithFakeGateway(app, 'gw-000000000002');

    expect(app.getState().selection.lightIds).toEqual([65537, 65538, 65539]);
  });

  it('are assumed for a gateway record without its psk', async () => {
    const { dispatch, getState, services } = await startStore();
    await services.secureStorage.deletePsk();

    await dispatch(connectStoredGateway());

    expect(getState().connection.status).toBe('expired');
  });
});

describe('unpairing', () => {
  async function unpair({ dispatch }) {
    dispatch(unpairGateway());
    await advanceTime(3000);
  }

  it('stops the mode and restores the lights first', async () => {
    const app = await startSession('strobe');

    await unpair(app);

    expect(app.gateway.getLights()).toEqual(app.lightsBefore);
  });

  it('deletes the record, the psk and the selection', async () => {
    const app = await startStore();

    await unpair(app);

    expect(app.getState()).toMatchObject({ gateway: null, selection: { lightIds: [] } });
    expect(await app.services.secureStorage.readPsk()).toBeNull();
  });

  it('keeps the themes', async () => {
    const app = await startStore();
    app.dispatch(duplicateTheme(PARTY_THEME.id));

    await unpair(app);

    expect(app.getState().themes).toHaveLength(1);
  });

  it('does not wait for a lost gateway', async () => {
    const app = await startSession('strobe');
    app.setFault('gatewayDropping', true);

    await unpair(app);

    expect(app.getState().gateway).toBeNull();
  });
});

it('stores the new address of a gateway that moved', async () => {
  const { gateway, getState } = await startSession('strobe');

  gateway.configure({ host: '192.168.1.99' });
  await advanceTime(20_000);

  expect(getState().gateway.host).toBe('192.168.1.99');
});

it('refreshes the lights on return to the foreground', async () => {
  const { gateway, getState, setFault } = await startStore();
  setFault('background', true);
  gateway.removeLight(65537);

  setFault('background', false);
  await advanceTime(2000);

  expect(getState().lights.items).toHaveLength(6);
});
