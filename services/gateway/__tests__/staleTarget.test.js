import { advanceTime, createTestClient, FIRST_ID, startClient } from './support/startClient';

const NEW_HOST = '192.168.1.77';

describe('after an address change', () => {
  it('reconnects with the same credentials within 20 s', async () => {
    const { client, gateway, eventLog } = await startClient();

    gateway.configure({ host: NEW_HOST });
    client.setLight(FIRST_ID, { bri: 10 });
    await advanceTime(20_000);

    expect(eventLog).toEqual(['lost', 'addressChanged', 'back']);
  });

  it('starts discovery when the second retry has failed', async () => {
    const { client, gateway, target } = createTestClient();
    const discoveryTimes = [];
    gateway.driver.discover = () => discoveryTimes.push(performance.now());
    gateway.configure({ host: NEW_HOST });

    client.connect(target);
    await advanceTime(20_000);

    expect(discoveryTimes).toEqual([14_000]);
  });

  it('learns the id and address of a gateway that was paired by address', async () => {
    const { client, gateway, target } = createTestClient();
    const onAddressChanged = jest.fn();
    client.events.on('addressChanged', onAddressChanged);
    gateway.configure({ host: NEW_HOST });

    client.connect({ ...target, id: null });
    await advanceTime(20_000);

    expect(onAddressChanged.mock.calls).toEqual([
      [{ id: 'gw-b072bf25a1c4', host: NEW_HOST, port: 5684 }],
    ]);
  });

  it('ignores a gateway with another id', async () => {
    const { client, gateway, target, eventLog } = createTestClient();
    gateway.configure({ host: NEW_HOST });

    client.connect({ ...target, id: 'gw-000000000001' });
    await advanceTime(60_000);

    expect(eventLog).toEqual(['lost']);
  });

  it('keeps the credentials when a gateway of unknown id rejects them', async () => {
    const { client, gateway, target, eventLog } = createTestClient();
    gateway.configure({ host: NEW_HOST });

    client.connect({ ...target, id: null, identity: 'identityOfAnotherGateway' });
    await advanceTime(60_000);

    expect(eventLog).toEqual(['lost']);
  });

  it('keeps the stored address when the discovered one does not answer', async () => {
    const { client, gateway, target, eventLog } = createTestClient();
    gateway.driver.discover = ({ onFound }) => onFound({ id: target.id, host: NEW_HOST, port: 1 });
    gateway.configure({ isDropping: true });
    client.connect(target);
    await advanceTime(60_000);

    gateway.configure({ isDropping: false });
    await advanceTime(6000);

    expect(eventLog).toEqual(['lost', 'back']);
  });
});

describe('expired credentials', () => {
  it('are reported at once at the first connection after a long pause', async () => {
    const { client, gateway, target, eventLog } = createTestClient();
    gateway.expireCredentials();

    client.connect(target);
    await advanceTime(0);

    expect(eventLog).toEqual(['credentialsRejected']);
  });

  it('are reported at the first retry after a firmware update', async () => {
    const { client, gateway, eventLog } = await startClient();

    gateway.expireCredentials();
    client.setLight(FIRST_ID, { bri: 10 });
    await advanceTime(6000);

    expect(eventLog).toEqual(['lost', 'credentialsRejected']);
  });

  it('are never tried again', async () => {
    const { client, gateway, target } = createTestClient();
    const connectSpy = jest.spyOn(gateway.driver, 'connect');
    gateway.expireCredentials();

    client.connect(target);
    await advanceTime(60_000);
    client.reconnect();

    expect(connectSpy).toHaveBeenCalledTimes(1);
  });
});
