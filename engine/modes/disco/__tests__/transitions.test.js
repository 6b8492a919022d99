import { startTestDisco } from './startTestDisco';

const settings = { transition: 'smooth' };
const DIM_BULB = { brightness: 30 };

describe('Snap', () => {
  it('sends color and brightness together with a fade of 0', () => {
    const disco = startTestDisco({ settings: { transition: 'snap' } });

    disco.playBeats(1);

    expect(disco.commands).toMatchObject([
      { on: true, bri: 254, xy: expect.any(Array), fadeMs: 0 },
    ]);
  });
});

describe('Mix', () => {
  it('draws smooth or snap once for each change', () => {
    const random = jest.fn().mockReturnValueOnce(0.2).mockReturnValueOnce(0.7);
    const disco = startTestDisco({ settings: { transition: 'mix' }, lightIds: [1, 2], random });

    disco.playBeats(2);

    expect(disco.getCommandValues('fadeMs')).toEqual([250, 250, 0, 0]);
  });
});

describe('a Smooth fade', () => {
  it('assumes a 500 ms beat, then lasts half the measured interval', () => {
    const disco = startTestDisco({ settings });

    disco.playBeats(2, { periodMs: 800 });

    expect(disco.getCommandValues('fadeMs')).toEqual([250, 400]);
  });

  it('keeps its length across a pause in the music', () => {
    const disco = startTestDisco({ settings });
    disco.playBeats(2, { periodMs: 800 });

    disco.playBeats(1, { periodMs: 5000 });

    expect(disco.commands.at(-1).fadeMs).toBe(400);
  });

  it('lasts half the tracked period and announces the next change', () => {
    const disco = startTestDisco({ settings: { ...settings, sensitivity: 50 } });

    disco.playGrid(600, { periodMs: 600, beatTimeMs: 0 });

    expect(disco.commands).toMatchObject([{ fadeMs: 300, nextCommandInMs: 1200 }]);
  });

  it('ends before a brightness request to the same bulb', () => {
    const disco = startTestDisco({ settings, light: DIM_BULB, lightIds: [1, 2] });

    disco.playBeats(1);

    expect(disco.getCommandValues('nextCommandInMs')).toEqual([400, 500]);
  });
});

describe('Smooth brightness', () => {
  it('leaves in its own request 100 ms before the next beat', () => {
    const disco = startTestDisco({ settings, light: DIM_BULB });

    disco.playBeats(2);

    expect(disco.commands.filter((command) => command.bri)).toEqual([
      { timeMs: 900, lightId: 1, bri: 254, fadeMs: 100, expires: false },
    ]);
  });

  it('costs no request for a small difference', () => {
    const disco = startTestDisco({ settings, light: { brightness: 240 } });

    disco.playBeats(2);

    expect(disco.getCommandValues('timeMs')).toEqual([500, 1000]);
  });

  it('follows a slightly lowered maxBri', () => {
    const disco = startTestDisco({ settings });

    disco.update({ settings: { maxBri: 250 } });
    disco.playBeats(2);

    expect(disco.gateway.getLight(1).brightness).toBe(250);
  });

  it('reaches every bulb in turn', () => {
    const disco = startTestDisco({ settings, light: DIM_BULB, lightIds: [1, 2, 3] });

    disco.playBeats(4);

    expect([1, 2, 3].map((id) => disco.gateway.getLight(id).brightness)).toEqual([254, 254, 254]);
  });

  it('replaces one color when a fast beat has no spare request', () => {
    const disco = startTestDisco({ settings, light: DIM_BULB, lightIds: [1, 2, 3] });

    disco.playGrid(400, { periodMs: 350, beatTimeMs: 0 });

    expect(disco.getCommandValues('bri')).toEqual([undefined, undefined, 254]);
  });

  it('is not sent to a bulb that was deselected after the beat', () => {
    const disco = startTestDisco({ settings, light: DIM_BULB });
    disco.playBeats(1);

    disco.update({ lightIds: [] });
    disco.playLevel(500);

    expect(disco.getCommandValues('timeMs')).toEqual([500]);
  });

  it.each([
    ['is off', { on: false }],
    ['has no color', { type: 'white' }],
  ])('leaves on the beat for a bulb that %s', (_, light) => {
    const disco = startTestDisco({ settings, light });

    disco.playBeats(1);

    expect(disco.commands).toMatchObject([{ timeMs: 500, on: true, bri: 254 }]);
  });

  it('is not sent once silence has begun', () => {
    const disco = startTestDisco({ settings, light: DIM_BULB });
    const slowGrid = { periodMs: 1000, beatTimeMs: 0 };
    disco.playGrid(850, slowGrid);

    disco.playSilence(950, slowGrid);

    expect(disco.getCommandValues('bri')).not.toContain(254);
  });
});
