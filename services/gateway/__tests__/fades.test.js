import { createDefaultHome } from '../../../dev/fakeHomes';
import { advanceTime, BLUE, FIRST_ID, RED, repeatAction, startClient } from './support/startClient';

const SPECTRUM_ID = 65540;

it('gives a bulb both a brightness and a fading color', async () => {
  const { client, gateway } = await startClient();

  client.setLight(FIRST_ID, { bri: 90, xy: RED, fadeMs: 500 });
  await advanceTime(1000);

  expect(gateway.getLight(FIRST_ID)).toMatchObject({ brightness: 90, colorXY: RED });
});

it('splits a long fade into steps of 1 s for three bulbs', async () => {
  const { setEveryLight, getCommandTimes } = await startClient();

  setEveryLight({ xy: RED, fadeMs: 3000 }, { nextCommandInMs: 3000 });
  await advanceTime(5000);

  expect(getCommandTimes()).toEqual([0, 100, 200, 1000, 1100, 1200, 2000, 2100, 2200]);
});

it.each([10, 50])('uses a third of the rate limit for a 60 s fade of %d bulbs', async (count) => {
  const { gateway, setEveryLight } = await startClient({ lightCount: count });

  setEveryLight({ xy: RED, fadeMs: 60_000 }, { nextCommandInMs: 60_000 });
  await advanceTime(70_000);

  expect(gateway.commands).toHaveLength(200);
});

it('ends a long fade at its target', async () => {
  const { client, gateway } = await startClient();

  client.setLight(FIRST_ID, { xy: RED, fadeMs: 60_000 });
  await advanceTime(60_000);

  expect(gateway.getLight(FIRST_ID).colorXY).toEqual(RED);
});

it('lets a new command take over at the next fade step', async () => {
  const { client, getCommandTimes } = await startClient();
  client.setLight(FIRST_ID, { xy: RED, fadeMs: 60_000 });
  await advanceTime(1300);

  client.setLight(FIRST_ID, { xy: BLUE });
  await advanceTime(5000);

  expect(getCommandTimes()).toEqual([0, 1000, 2000]);
});

it('shortens the fade of a late bulb so that it catches up', async () => {
  const { client, getCommandTimes } = await startClient();
  client.setLight(FIRST_ID, { xy: BLUE, fadeMs: 800 });
  await advanceTime(600);

  await repeatAction({ count: 3, periodMs: 1000 }, () =>
    client.setLight(FIRST_ID, { xy: RED, fadeMs: 1000 }, { nextCommandInMs: 1000 }),
  );

  expect(getCommandTimes()).toEqual([0, 1000, 1600, 2600]);
});

it('counts a fade from its reply when the request was retransmitted', async () => {
  const { client, gateway } = await startClient();
  gateway.configure({ isDropping: true });
  client.setLight(FIRST_ID, { xy: RED, fadeMs: 800 });
  await advanceTime(100);
  gateway.configure({ isDropping: false });

  client.setLight(FIRST_ID, { xy: BLUE });
  await advanceTime(2000);

  expect(gateway.getLight(FIRST_ID).colorXY).toEqual(BLUE);
});

it('sends an off at once during a fade and repeats it after the fade', async () => {
  const { client, getCommandTimes } = await startClient();
  client.setLight(FIRST_ID, { xy: RED, fadeMs: 20_000 });
  await advanceTime(300);

  client.setLight(FIRST_ID, { on: false });
  await advanceTime(5000);

  expect(getCommandTimes()).toEqual([0, 300, 1000]);
});

it('turns a bulb off within 1 s during a 20 s color temperature fade', async () => {
  const { client, gateway } = await startClient({ home: createDefaultHome() });
  client.setLight(SPECTRUM_ID, { mired: 250, fadeMs: 20_000 });
  await advanceTime(5050);

  client.setLight(SPECTRUM_ID, { on: false });
  await advanceTime(1000);

  expect(gateway.getLight(SPECTRUM_ID).on).toBe(false);
});

it('starts the sleep fade after the color fade', async () => {
  const { client, gateway } = await startClient();
  client.setLight(FIRST_ID, { xy: RED, fadeMs: 20_000 });
  await advanceTime(300);

  client.setLight(FIRST_ID, { on: false, fadeMs: 30_000 });
  await advanceTime(31_000);

  expect(gateway.getLight(FIRST_ID).on).toBe(false);
});

it('still repeats an ignored off when a fade to off replaces it', async () => {
  const { client, gateway } = await startClient();
  client.setLight(FIRST_ID, { xy: RED, fadeMs: 800 });
  await advanceTime(100);
  client.setLight(FIRST_ID, { on: false });
  await advanceTime(100);

  client.setLight(FIRST_ID, { on: false, fadeMs: 30_000 });
  await advanceTime(1000);

  expect(gateway.getLight(FIRST_ID).on).toBe(false);
});

it('fades only lit bulbs to off', async () => {
  const { client, gateway, setEveryLight } = await startClient();
  client.setLight(FIRST_ID, { on: false });
  await advanceTime(1000);

  setEveryLight({ on: false, fadeMs: 30_000 });
  await advanceTime(31_000);

  expect(gateway.getLights().map(({ on }) => on)).toEqual([false, false, false]);
});

it('repeats a brightness whose fade a color interrupts', async () => {
  const { client, gateway } = await startClient();
  client.setLight(FIRST_ID, { bri: 30, fadeMs: 5000 });
  await advanceTime(1000);

  client.setLight(FIRST_ID, { bri: 30, xy: RED });
  await advanceTime(5000);

  expect(gateway.getLight(FIRST_ID).brightness).toBe(30);
});
