import { startTestDisco } from './startTestDisco';

const settings = { silenceDb: -60, minBri: 50, maxBri: 250 };

describe('Disco brightness', () => {
  it('is linear in the level from silenceDb to the recent peak', () => {
    const disco = startTestDisco({ settings });

    disco.playBeats(1);
    disco.playBeats(1, { gainDb: -10 });

    expect(disco.getCommandValues('bri')).toEqual([250, 200]);
  });

  it('returns to maxBri for quieter music once the peak is 10 s old', () => {
    const disco = startTestDisco({ settings });

    disco.playBeats(1);
    disco.playBeats(20, { gainDb: -10 });

    expect(disco.getCommandValues('bri').slice(-2)).toEqual([200, 250]);
  });

  it('spreads the range over at least 10 dB', () => {
    const disco = startTestDisco({ settings });

    disco.playLevel(500, -60);
    disco.playLevel(50, -55);

    expect(disco.getCommandValues('bri')).toEqual([150]);
  });

  it('gives a predicted beat the level of the previous beat', () => {
    const disco = startTestDisco({ settings });

    disco.playBeats(2, { beatGrid: { periodMs: 500, beatTimeMs: 0 } });

    expect(disco.commands.at(-1)).toMatchObject({ timeMs: 850, bri: 250 });
  });

  it('uses a new maxBri from the next change', () => {
    const disco = startTestDisco({ settings });

    disco.update({ settings: { maxBri: 120 } });
    disco.playBeats(1);

    expect(disco.getCommandValues('bri')).toEqual([120]);
  });
});
