import { advanceTime, RED, repeatAction, startClient } from './support/startClient';

/** Each beat has a color with a fade of half a beat, and the beat's number as its brightness. */
function playSmoothBeats(setEveryLight, { count, periodMs }) {
  return repeatAction({ count, periodMs }, (index) =>
    setEveryLight(
      { bri: index + 1, xy: RED, fadeMs: periodMs / 2 },
      { expires: true, nextCommandInMs: periodMs },
    ),
  );
}

const getColorCommands = (gateway) => gateway.commands.filter(({ xy }) => xy);
const getReads = (gateway) => gateway.requests.filter(({ method }) => method === 'readLight');

describe.each([700, 500, 484, 400, 353])('smooth beats %d ms apart on three bulbs', (periodMs) => {
  it('send every color in the first three slots of its beat', async () => {
    const { gateway, setEveryLight, getTimes } = await startClient();

    await playSmoothBeats(setEveryLight, { count: 40, periodMs });

    const offsets = getTimes(getColorCommands(gateway)).map((timeMs) => timeMs % periodMs);
    expect(offsets).toEqual(Array(40).fill([0, 100, 200]).flat());
  });

  it('leave no bulb with a brightness over four beats old', async () => {
    const { gateway, setEveryLight } = await startClient();

    await playSmoothBeats(setEveryLight, { count: 40, periodMs });

    const ages = gateway.getLights().map(({ brightness }) => Math.abs(40 - brightness));
    expect(Math.max(...ages)).toBeLessThanOrEqual(4);
  });
});

it('keeps the fade of every beat when the tempo leaves a spare slot', async () => {
  const { gateway, setEveryLight } = await startClient();

  await playSmoothBeats(setEveryLight, { count: 40, periodMs: 484 });

  expect(getColorCommands(gateway).filter(({ fadeMs }) => fadeMs === 0)).toEqual([]);
});

it('reads each bulb again between beats', async () => {
  const { gateway, setEveryLight, getTimes } = await startClient();

  await playSmoothBeats(setEveryLight, { count: 40, periodMs: 484 });

  expect(getTimes(getReads(gateway)).map((timeMs) => timeMs % 484)).toEqual([300, 300, 300]);
});

it('takes one slot in 30 s, just after a change, from beats that leave none', async () => {
  const { gateway, setEveryLight, getTimes } = await startClient();

  await playSmoothBeats(setEveryLight, { count: 150, periodMs: 353 });

  expect(getTimes(getReads(gateway)).map((timeMs) => timeMs % 353)).toEqual([300]);
});

it('finishes a listing while commands use every slot', async () => {
  const { client, setEveryLight } = await startClient({ lightCount: 20 });
  const onListed = jest.fn();
  setInterval(() => setEveryLight({ xy: RED }), 1000);
  await advanceTime(1000);

  client.listLights().then(onListed);
  await advanceTime(15_000);

  expect(onListed).toHaveBeenCalledTimes(1);
});
