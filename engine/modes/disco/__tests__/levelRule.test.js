import { startTestDisco } from './startTestDisco';

describe('Disco on the level rule', () => {
  it('sends a color in the frame of each beat', () => {
    const disco = startTestDisco();

    disco.playBeats(3);

    expect(disco.getCommandValues('timeMs')).toEqual([500, 1000, 1500]);
  });

  it('lets a beat color expire in the queue', () => {
    const disco = startTestDisco();

    disco.playBeats(1);

    expect(disco.getCommandValues('expires')).toEqual([true]);
  });

  it('sends nothing while the level is steady', () => {
    const disco = startTestDisco();

    disco.playLevel(3000, -20);

    expect(disco.commands).toEqual([]);
  });

  it('delays a slightly early change to 1/3 s after the previous one', () => {
    const disco = startTestDisco();

    disco.playBeats(2, { periodMs: 300 });
    disco.playLevel(100);

    expect(disco.getChangeTimes()).toEqual([300, 634]);
  });

  it('uses every second beat of a tempo that is too fast', () => {
    const disco = startTestDisco();

    disco.playBeats(6, { periodMs: 200 });

    expect(disco.getChangeTimes()).toEqual([200, 600, 1000]);
  });

  it('keeps 1/3 s from the last flash of the previous mode', () => {
    const disco = startTestDisco({ lastFlashTimeMs: 0 });

    disco.playBeats(1, { periodMs: 250 });
    disco.playLevel(100);

    expect(disco.getChangeTimes()).toEqual([334]);
  });

  it('records each change for the next mode', () => {
    const disco = startTestDisco();

    disco.playBeats(2);

    expect(disco.flashClock.lastFlashTimeMs).toBe(1000);
  });
});
