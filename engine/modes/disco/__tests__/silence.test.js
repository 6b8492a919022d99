import { startTestDisco } from './startTestDisco';

describe('Disco during silence', () => {
  it('sends minBri once, after 500 ms, in a command that never expires', () => {
    const disco = startTestDisco();

    disco.playSilence(5000);

    expect(disco.commands).toEqual([
      { timeMs: 500, lightId: 1, on: true, bri: 30, fadeMs: 0, expires: false },
    ]);
  });

  it('dims every selected bulb', () => {
    const disco = startTestDisco({ lightIds: [1, 2, 3, 4, 5] });

    disco.playSilence(2000);

    expect(disco.getCommandValues('lightId').sort()).toEqual([1, 2, 3, 4, 5]);
  });

  it('queues no more commands than the gateway can take during a short break', () => {
    const disco = startTestDisco({ lightIds: Array.from({ length: 50 }, (_, index) => index) });

    disco.playSilence(800);

    expect(disco.getCommandValues('timeMs')).toEqual([500, 550, 650, 750]);
  });

  it('follows a change of minBri', () => {
    const disco = startTestDisco();
    disco.playSilence(1000);

    disco.update({ settings: { minBri: 80 } });
    disco.playSilence(50);

    expect(disco.getCommandValues('bri')).toEqual([30, 80]);
  });

  it('treats music below a raised silenceDb as silence', () => {
    const disco = startTestDisco();

    disco.update({ settings: { silenceDb: -10 } });
    disco.playBeats(4);

    expect(disco.getCommandValues('bri')).toEqual([30]);
  });

  it('changes the lights with the first sound after it', () => {
    const disco = startTestDisco();
    disco.playSilence(2000);

    disco.playLevel(50, -20);

    expect(disco.commands.at(-1)).toMatchObject({ timeMs: 2050, bri: 254 });
  });
});
