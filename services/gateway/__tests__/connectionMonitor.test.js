import {
  advanceTime,
  createTestClient,
  FIRST_ID,
  RED,
  settleAfter,
  startClient,
} from './support/startClient';

/** Returns a client that has just reported the loss of a gateway that drops every datagram. */
async function startLostClient() {
  const context = await startClient();
  await advanceTime(5000);
  context.gateway.configure({ isDropping: true });
  context.setEveryLight({ bri: 10 });
  await advanceTime(2000);
  return context;
}

describe('connect', () => {
  it('calls onBack when the handshake succeeds', async () => {
    const { client, target } = createTestClient();
    const onBack = jest.fn();
    client.subscribe(jest.fn(), onBack);

    client.connect(target);
    await advanceTime(0);

    expect(onBack).toHaveBeenCalledTimes(1);
  });

  it('calls onLost once while the gateway stays silent', async () => {
    const { client, gateway, target } = createTestClient();
    const onLost = jest.fn();
    client.subscribe(onLost, jest.fn());
    gateway.configure({ isDropping: true });

    client.connect(target);
    await advanceTime(60_000);

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  it('does not call a listener that has unsubscribed', async () => {
    const { client, target } = createTestClient();
    const onBack = jest.fn();
    const unsubscribe = client.subscribe(jest.fn(), onBack);

    unsubscribe();
    client.connect(target);
    await advanceTime(0);

    expect(onBack).not.toHaveBeenCalled();
  });
});

describe('a lost connection', () => {
  it('is not reported for one lost datagram', async () => {
    const { client, gateway, eventLog } = await startClient();
    gateway.configure({ isDropping: true });
    client.setLight(FIRST_ID, { bri: 10 });
    await advanceTime(100);

    gateway.configure({ isDropping: false });
    await advanceTime(5000);

    expect(eventLog).toEqual([]);
  });

  it('is reported after the timeout of one call', async () => {
    const { eventLog } = await startLostClient();

    expect(eventLog).toEqual(['lost']);
  });

  it('is retried with a new handshake every 5 s', async () => {
    const { gateway } = await startLostClient();
    const connectSpy = jest.spyOn(gateway.driver, 'connect');

    await advanceTime(60_000);

    expect(connectSpy).toHaveBeenCalledTimes(12);
  });

  it.each([0, 1001, 4501, 5001, 64_501])(
    'ends within 2 s of an outage of %d ms',
    async (outageMs) => {
      const { gateway, eventLog } = await startLostClient();
      await advanceTime(outageMs);

      gateway.configure({ isDropping: false });
      await advanceTime(2000);

      expect(eventLog).toEqual(['lost', 'back']);
    },
  );

  it('ends with a new handshake within 6 s of a gateway restart', async () => {
    const { client, gateway, eventLog } = await startClient();

    gateway.restart();
    client.setLight(FIRST_ID, { bri: 10 });
    await advanceTime(6000);

    expect(eventLog).toEqual(['lost', 'back']);
  });

  it('leaves no stale command to send', async () => {
    const { gateway, setEveryLight } = await startLostClient();
    setEveryLight({ xy: RED });

    gateway.configure({ isDropping: false });
    await advanceTime(6000);

    expect(gateway.commands).toEqual([]);
  });

  it('keeps All off until the gateway is back', async () => {
    const { client, gateway } = await startLostClient();
    client.setAll(false);
    await advanceTime(30_000);

    gateway.configure({ isDropping: false });
    await advanceTime(6000);

    expect(gateway.getLights().map(({ on }) => on)).toEqual([false, false, false]);
  });
});

describe('reconnect', () => {
  it('retries at once after a loss', async () => {
    const { client, gateway, eventLog } = await startLostClient();
    gateway.configure({ isDropping: false });

    client.reconnect();
    await advanceTime(0);

    expect(eventLog).toEqual(['lost', 'back']);
  });

  it('emits nothing when the gateway answers', async () => {
    const { client, eventLog } = await startClient();

    client.reconnect();
    await advanceTime(5000);

    expect(eventLog).toEqual([]);
  });

  it('reports a silent gateway after 2 s', async () => {
    const { client, gateway, eventLog } = await startClient();
    gateway.configure({ isDropping: true });

    client.reconnect();
    await advanceTime(2000);

    expect(eventLog).toEqual(['lost']);
  });

  it('sends the pending commands, the one in flight included, on the new session', async () => {
    const { client, gateway, setEveryLight } = await startClient();
    gateway.restart();
    setEveryLight({ bri: 10 });
    await advanceTime(100);

    client.reconnect();
    await advanceTime(1000);

    expect(gateway.getLights().map(({ brightness }) => brightness)).toEqual([10, 10, 10]);
  });

  it('continues a listing on the new session', async () => {
    const { client, gateway } = await startClient();
    gateway.restart();
    const listing = client.listLights();
    await advanceTime(100);

    client.reconnect();

    expect(await settleAfter(1000, listing)).toHaveLength(3);
  });

  it('leaves exactly one session open', async () => {
    const { client, gateway, setEveryLight } = await startClient({ lightCount: 10 });
    setEveryLight({ bri: 10 });

    client.reconnect();
    client.reconnect();
    await advanceTime(5000);

    expect(gateway.getSessionCount()).toBe(1);
  });

  it('does nothing before connect', async () => {
    const { client, gateway } = createTestClient();
    const connectSpy = jest.spyOn(gateway.driver, 'connect');

    client.reconnect();

    expect(connectSpy).not.toHaveBeenCalled();
  });
});

describe('disconnect', () => {
  it('closes the session', async () => {
    const { client, gateway } = await startClient();

    client.disconnect();

    expect(gateway.getSessionCount()).toBe(0);
  });

  it('leaves no timer during a fade', async () => {
    const { client, setEveryLight } = await startClient();
    setEveryLight({ xy: RED, fadeMs: 60_000 });
    await advanceTime(500);

    client.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('leaves no timer during a retry and a discovery', async () => {
    const { client } = await startLostClient();
    await advanceTime(12_000);

    client.disconnect();
    await advanceTime(0);

    expect(jest.getTimerCount()).toBe(0);
  });
});
