import { startTestDisco } from './startTestDisco';

const LOUD = { gainDb: 10 };
const LOUD_AND_TRACKED = { ...LOUD, beatGrid: { periodMs: 500, beatTimeMs: 0 } };

/** Plays 15 s that get steadily quieter, so the next louder beat, at 15,500 ms, starts a burst. */
function startBeforeBurst({ settings, ...options } = {}) {
  const disco = startTestDisco({ settings: { autoDisco: true, ...settings }, ...options });
  for (let index = 0; index < 30; index += 1) disco.playBeats(1, { gainDb: -index / 100 });
  disco.commands.length = 0;
  return disco;
}

/** Every beat is louder than all before it. */
function playCrescendo(disco, beatCount) {
  for (let index = 0; index < beatCount; index += 1) disco.playBeats(1, { gainDb: 5 + index / 2 });
}

function getOffTimes(disco) {
  return disco.commands.filter(({ on }) => on === false).map(({ timeMs }) => timeMs);
}

describe('an Auto Disco burst', () => {
  it('flashes once a beat for 4 beats when the music gets louder', () => {
    const disco = startBeforeBurst();

    disco.playBeats(8, LOUD);

    expect(getOffTimes(disco)).toEqual([15_600, 16_100, 16_600, 17_100]);
  });

  it('does not start with Auto Disco off', () => {
    const disco = startBeforeBurst({ settings: { autoDisco: false } });

    disco.playBeats(8, LOUD);

    expect(getOffTimes(disco)).toEqual([]);
  });

  it('needs 10 s of history', () => {
    const disco = startTestDisco({ settings: { autoDisco: true } });

    playCrescendo(disco, 21);

    expect(getOffTimes(disco)).toEqual([10_100]);
  });

  it('needs 16 beats since the last burst', () => {
    const disco = startBeforeBurst();

    playCrescendo(disco, 22);

    expect(getOffTimes(disco).slice(3)).toEqual([17_100, 25_600]);
  });

  it('uses every tracked beat at a low sensitivity', () => {
    const disco = startBeforeBurst({ settings: { sensitivity: 10 } });

    disco.playBeats(8, LOUD_AND_TRACKED);

    expect(getOffTimes(disco)).toEqual([15_450, 15_950, 16_450, 16_950]);
  });

  it('is reported in the status', () => {
    const disco = startBeforeBurst();

    disco.playBeats(4, LOUD);

    expect(disco.statuses.at(-1).isBurst).toBe(true);
  });

  it('is 4 snap changes at maxBri with no dark phase in the transition style', () => {
    const disco = startBeforeBurst({
      settings: { autoStyle: 'transition', transition: 'smooth', maxBri: 200 },
    });

    disco.playBeats(1, LOUD);
    disco.playBeats(4);

    const snap = { on: true, bri: 200, fadeMs: 0 };
    expect(disco.commands).toMatchObject([snap, snap, snap, snap, { on: true, fadeMs: 250 }]);
  });
});

describe('a strobe burst', () => {
  it('pairs an expiring on command at maxBri with an off command that never expires', () => {
    const disco = startBeforeBurst();

    disco.playBeats(1, LOUD);
    disco.playLevel(100);

    expect(disco.commands).toMatchObject([
      { on: true, bri: 254, fadeMs: 0, expires: true },
      { on: false, fadeMs: 0, expires: false },
    ]);
  });

  it.each([
    ['a tracked 500 ms beat', LOUD_AND_TRACKED, 8],
    ['1/3 s when beats are not predicted', LOUD, 4],
  ])('uses only the bulbs whose two requests fit into %s', (_, music, expectedOffCount) => {
    const disco = startBeforeBurst({ lightIds: [1, 2, 3, 4, 5] });

    disco.playBeats(8, music);

    expect(getOffTimes(disco)).toHaveLength(expectedOffCount);
  });

  it('is followed by a change that lights its bulb and never expires', () => {
    const disco = startBeforeBurst({ lightIds: [1, 2, 3, 4, 5] });

    disco.playBeats(5, LOUD);

    expect(disco.commands.slice(-2)).toMatchObject([
      { timeMs: 17_100, lightId: 1, on: false },
      { timeMs: 17_500, lightId: 1, on: true, expires: false },
    ]);
  });

  it('lights its bulb again when the beats stop', () => {
    const disco = startBeforeBurst();
    disco.playBeats(2, LOUD);

    disco.playLevel(2000);

    expect(disco.gateway.getLight(1).on).toBe(true);
  });

  it('leaves its bulb at minBri when silence begins', () => {
    const disco = startBeforeBurst();
    disco.playBeats(2, LOUD);

    disco.playSilence(500);

    expect(disco.gateway.getLight(1)).toMatchObject({ on: true, brightness: 30 });
  });

  it('ends lit at the next beat when Auto Disco is switched off', () => {
    const disco = startBeforeBurst();
    disco.playBeats(1, LOUD);

    disco.update({ settings: { autoDisco: false } });
    disco.playBeats(1, LOUD);
    disco.playLevel(300);

    expect(disco.gateway.getLight(1).on).toBe(true);
  });

  it('moves to another bulb and sends nothing more to one that is deselected', () => {
    const disco = startBeforeBurst();
    disco.playBeats(1, LOUD);

    disco.update({ lightIds: [2] });
    disco.playBeats(2, LOUD);

    expect(disco.getCommandValues('lightId')).toEqual([1, 2, 2, 2]);
  });
});
