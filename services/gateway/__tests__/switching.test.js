import { createDefaultHome } from '../../../dev/fakeHomes';
import { advanceTime, FIRST_ID, RED, startClient } from './support/startClient';

const SPECTRUM_ID = 65540;
const UNREACHABLE_ID = 65542;

async function startWithSpectrumBulbOff() {
  const context = await startClient({ home: createDefaultHome() });
  context.client.setLight(SPECTRUM_ID, { on: false });
  await advanceTime(1000);
  context.gateway.clearCommands();
  return context;
}

describe('a bulb that is off', () => {
  it('is sent no color', async () => {
    const { client, gateway } = await startWithSpectrumBulbOff();

    client.setLight(SPECTRUM_ID, { mired: 454 });
    await advanceTime(1000);

    expect(gateway.commands).toEqual([]);
  });

  it('gets the color that was set meanwhile in the request that turns it on', async () => {
    const { client, getCommandFields } = await startWithSpectrumBulbOff();
    client.setLight(SPECTRUM_ID, { mired: 454 });
    await advanceTime(1000);

    client.setLight(SPECTRUM_ID, { on: true });
    await advanceTime(1000);

    expect(getCommandFields()).toEqual([{ on: true, bri: 200, mired: 454, fadeMs: 0 }]);
  });
});

describe('setAll', () => {
  it('switches off without a transition', async () => {
    const { client, getCommandFields } = await startClient({ lightCount: 2 });

    client.setAll(false);
    await advanceTime(1000);

    expect(getCommandFields()).toEqual([{ on: false }, { on: false }]);
  });

  it('turns three fading bulbs off within 1 s', async () => {
    const { client, gateway, setEveryLight } = await startClient();
    setEveryLight({ xy: RED, fadeMs: 15_000 });
    await advanceTime(2200);

    client.setAll(false);
    await advanceTime(1000);

    expect(gateway.getLights().map(({ on }) => on)).toEqual([false, false, false]);
  });

  it('switches off a bulb that a remote control has turned on', async () => {
    const { client, gateway } = await startWithSpectrumBulbOff();
    gateway.device.writeLight(SPECTRUM_ID, { on: true });

    client.setAll(false);
    await advanceTime(1000);

    expect(gateway.getLight(SPECTRUM_ID).on).toBe(false);
  });

  it('addresses a bulb that is marked unreachable last', async () => {
    const { client, getCommandLightIds } = await startClient({ home: createDefaultHome() });

    client.setAll(true);
    await advanceTime(1000);

    expect(getCommandLightIds().at(-1)).toBe(UNREACHABLE_ID);
  });

  it('brings the brightness back after a sleep fade', async () => {
    const { client, gateway } = await startClient();
    client.setLight(FIRST_ID, { on: false, fadeMs: 30_000 });
    await advanceTime(60_000);

    client.setAll(true);
    await advanceTime(1000);

    expect(gateway.getLight(FIRST_ID)).toMatchObject({ on: true, brightness: 200 });
  });
});

describe('restoreLights', () => {
  it.each([
    ['a color fade', { on: true, bri: 10, xy: RED, mired: 250, fadeMs: 15_000 }],
    ['the dark phase of a strobe', { on: false, fadeMs: 0 }],
  ])('puts back on, brightness and color of every bulb type in %s', async (_, state) => {
    const home = createDefaultHome();
    const { client, gateway, lights, setEveryLight } = await startClient({ home });
    setEveryLight({ on: true, bri: 254, xy: [0.3, 0.3], mired: 300 });
    await advanceTime(1000);
    setEveryLight(state);
    await advanceTime(1500);

    client.restoreLights(lights);
    await advanceTime(3000);

    expect(gateway.getLights()).toEqual(home.lights);
  });

  it('sends nothing to bulbs that have not changed', async () => {
    const { client, gateway, lights } = await startClient({ home: createDefaultHome() });

    client.restoreLights(lights);
    await advanceTime(1000);

    expect(gateway.commands).toEqual([]);
  });

  it('undoes a write whose reply was lost', async () => {
    const { client, gateway, lights } = await startClient();
    gateway.configure({ delayMs: 50 });
    client.setLight(FIRST_ID, { on: false, fadeMs: 0 });
    await advanceTime(10);
    client.reconnect();

    client.restoreLights(lights);
    await advanceTime(1000);

    expect(gateway.getLight(FIRST_ID)).toMatchObject({ on: true, brightness: 200 });
  });
});
