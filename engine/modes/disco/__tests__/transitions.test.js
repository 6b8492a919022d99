import { startTestDisco } from './startTestDisco';

const settings = { transition: 'smooth' };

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
});

describe('Smooth brightness', () => {
  it('is part of the command when the step is large', () => {
    const disco = startTestDisco({ settings, light: { brightness: 30 } });

    disco.playBeats(1);

    expect(disco.commands).toMatchObject([{ bri: 254, fadeMs: 250, expires: true }]);
  });

  it('costs no request for a small difference', () => {
    const disco = startTestDisco({ settings, light: { brightness: 240 } });

    disco.playBeats(1);

    expect(disco.commands[0]).not.toHaveProperty('bri');
  });

  it('follows a slightly lowered maxBri', () => {
    const disco = startTestDisco({ settings });

    disco.update({ settings: { maxBri: 250 } });
    disco.playBeats(2);

    expect(disco.gateway.getLight(1).brightness).toBe(250);
  });

  it.each([
    ['is off', { on: false }],
    ['has no color', { type: 'white' }],
  ])('is always sent to a bulb that %s', (_, light) => {
    const disco = startTestDisco({ settings, light });

    disco.playBeats(1);

    expect(disco.commands).toMatchObject([{ timeMs: 500, on: true, bri: 254 }]);
  });
});
