import { createDefaultHome } from '../../../dev/fakeHomes';
import { advanceTime, FIRST_ID, RED, repeatAction, startClient } from './support/startClient';

const UNREACHABLE_ID = 65542;

const getRequests = (gateway, expectedMethod) =>
  gateway.requests.filter(({ method }) => method === expectedMethod);

describe('pings', () => {
  it('are 10 s apart while idle in the foreground', async () => {
    const { gateway, getTimes } = await startClient();

    await advanceTime(30_000);

    expect(getTimes(getRequests(gateway, 'ping'))).toEqual([9500, 19_500, 29_500]);
  });

  it('find a lost gateway while idle', async () => {
    const { gateway, eventLog } = await startClient();

    gateway.configure({ isDropping: true });
    await advanceTime(12_000);

    expect(eventLog).toEqual(['lost']);
  });

  it('are not sent while commands are', async () => {
    const { gateway, setEveryLight } = await startClient();

    await repeatAction({ count: 10, periodMs: 5000 }, () => setEveryLight({ xy: RED }));

    expect(getRequests(gateway, 'ping')).toEqual([]);
  });
});

it('sends nothing while idle in the background', async () => {
  const { client, gateway } = await startClient({ home: createDefaultHome() });

  client.setForeground(false);
  await advanceTime(120_000);

  expect(gateway.requests).toEqual([]);
});

describe('reachability', () => {
  it('is read again after a command, which marks a bulb without power', async () => {
    const { client, gateway } = await startClient();
    gateway.setLightPower(FIRST_ID, false);

    client.setLight(FIRST_ID, { bri: 10 });
    await advanceTime(5000);

    expect(client.getLight(FIRST_ID).reachable).toBe(false);
  });

  it('is read once in 30 s for a bulb that gets many commands', async () => {
    const { gateway, setEveryLight } = await startClient({ lightCount: 1 });

    await repeatAction({ count: 120, periodMs: 500 }, () => setEveryLight({ xy: RED }));

    expect(getRequests(gateway, 'readLight')).toHaveLength(2);
  });

  it('returns within 20 s for a bulb that gets power back', async () => {
    const { client, gateway } = await startClient({ home: createDefaultHome() });
    await advanceTime(50_000);

    gateway.setLightPower(UNREACHABLE_ID, true);
    await advanceTime(20_000);

    expect(client.getLight(UNREACHABLE_ID)).toMatchObject({ reachable: true, on: true });
  });

  it('also returns while a mode runs in the background', async () => {
    const { client, gateway } = await startClient({ home: createDefaultHome() });
    client.setForeground(false);
    gateway.setLightPower(UNREACHABLE_ID, true);

    await repeatAction({ count: 40, periodMs: 500 }, () => client.setLight(FIRST_ID, { xy: RED }));

    expect(client.getLight(UNREACHABLE_ID).reachable).toBe(true);
  });

  it('ends the fade steps of a bulb without power', async () => {
    const { client, gateway } = await startClient();
    gateway.setLightPower(FIRST_ID, false);

    client.setLight(FIRST_ID, { xy: RED, fadeMs: 60_000 });
    await advanceTime(60_000);

    expect(gateway.commands).toHaveLength(4);
  });

  it('emits nothing when a read finds no change', async () => {
    const { client } = await startClient({ home: createDefaultHome() });
    const onLightChanged = jest.fn();
    client.events.on('lightChanged', onLightChanged);

    await advanceTime(60_000);

    expect(onLightChanged).not.toHaveBeenCalled();
  });
});
