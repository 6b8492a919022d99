import { startTestDisco } from './startTestDisco';

const beatGrid = { periodMs: 500, beatTimeMs: 0 };
const GRID_180_BPM = { periodMs: 1000 / 3, beatTimeMs: -0.5 };

describe('Beat sync', () => {
  it('sends latencyCompensationMs before each predicted beat, and not again when heard', () => {
    const disco = startTestDisco({ latencyCompensationMs: 400 });

    disco.playBeats(3, { beatGrid });

    expect(disco.getChangeTimes()).toEqual([100, 600, 1100]);
  });

  it('centers a change of three bulbs on that time', () => {
    const disco = startTestDisco({ lightIds: [1, 2, 3] });

    disco.playGrid(1000, beatGrid);

    expect(disco.getChangeTimes()).toEqual([250, 750]);
  });

  it('applies a new latencyCompensationMs to the next beat', () => {
    const disco = startTestDisco();
    disco.playGrid(500, beatGrid);

    disco.update({ latencyCompensationMs: 20 });
    disco.playGrid(500, beatGrid);

    expect(disco.getChangeTimes()).toEqual([350, 980]);
  });

  it.each([
    [51, [350, 850, 1350, 1850, 2350]],
    [50, [350, 1350, 2350]],
    [26, [350, 1350, 2350]],
    [25, [350, 2350]],
  ])('at sensitivity %i changes at %j ms', (sensitivity, expectedTimesMs) => {
    const disco = startTestDisco({ settings: { sensitivity } });

    disco.playGrid(2500, beatGrid);

    expect(disco.getChangeTimes()).toEqual(expectedTimesMs);
  });

  it('is still on time at the 180th beat of 180 BPM', () => {
    const disco = startTestDisco();

    disco.playGrid(60_000, GRID_180_BPM);

    expect(disco.getChangeTimes()[179]).toBe(59_850);
  });

  it('skips one beat at 180 BPM rather than delay all later ones', () => {
    const disco = startTestDisco({ lastFlashTimeMs: -70 });

    disco.playGrid(1000, GRID_180_BPM);

    expect(disco.getChangeTimes()).toEqual([517, 850]);
  });

  it('uses every second beat at 200 BPM', () => {
    const disco = startTestDisco();

    disco.playGrid(1500, { periodMs: 300, beatTimeMs: 0 });

    expect(disco.getChangeTimes()).toEqual([150, 750, 1350]);
  });

  it('does not repeat a beat that a correction moves later', () => {
    const disco = startTestDisco();
    disco.playGrid(900, { periodMs: 1000, beatTimeMs: 0 });

    disco.playGrid(1500, { periodMs: 1000, beatTimeMs: 400 });

    expect(disco.getChangeTimes()).toEqual([850, 2250]);
  });

  it('sends at once for a beat that a correction moves just into the past', () => {
    const disco = startTestDisco();
    disco.playGrid(250, beatGrid);

    disco.playGrid(600, { periodMs: 500, beatTimeMs: -70 });

    expect(disco.getChangeTimes()).toEqual([300, 780]);
  });

  it('takes priority over a tapped tempo', () => {
    const disco = startTestDisco({ settings: { tapBpm: 120 }, lastTapTimeMs: 0 });

    disco.playGrid(5000, { periodMs: 1000, beatTimeMs: 0 });

    expect(disco.getChangeTimes()).toEqual([850, 1850, 2850, 3850, 4850]);
  });
});

describe('Beat sync and the level rule', () => {
  it('uses the level rule while Beat sync is switched off', () => {
    const disco = startTestDisco({ settings: { beatSync: false } });

    disco.playBeats(2, { beatGrid });

    expect(disco.getChangeTimes()).toEqual([500, 1000]);
  });

  it('changes once per beat when the tracker locks', () => {
    const disco = startTestDisco();

    disco.playBeats(2);
    disco.playBeats(2, { beatGrid });

    expect(disco.getChangeTimes()).toEqual([500, 1000, 1350, 1850]);
  });

  it('changes once per beat when the tracker locks too late to predict the next beat', () => {
    const disco = startTestDisco();
    disco.playBeats(1);
    disco.playLevel(450);

    disco.playLevel(50, -20, beatGrid);
    disco.playBeats(1, { beatGrid });

    expect(disco.getChangeTimes()).toEqual([500, 1000, 1350]);
  });

  it('changes once per beat when the lock is lost between a command and its beat', () => {
    const disco = startTestDisco({ latencyCompensationMs: 400 });
    disco.playGrid(450, beatGrid);

    disco.playLevel(50, -20);
    disco.playBeats(2);

    expect(disco.getChangeTimes()).toEqual([100, 1000, 1500]);
  });
});

describe('Beat sync in quiet music', () => {
  it('keeps the beat through a 1 s dip below silenceDb', () => {
    const disco = startTestDisco();

    disco.playGrid(500, beatGrid);
    disco.playSilence(1000, beatGrid);
    disco.playGrid(500, beatGrid);

    expect(disco.getChangeTimes()).toEqual([350, 850, 1350, 1850]);
  });

  it('does not dim a bulb between its command and a slow beat', () => {
    const disco = startTestDisco();
    const slowGrid = { periodMs: 600, beatTimeMs: 0 };

    disco.playLevel(50, -20, slowGrid);
    disco.playSilence(550, slowGrid);

    expect(disco.getCommandValues('bri')).toEqual([254]);
  });

  it('stops predicting 2 s after the last sound', () => {
    const disco = startTestDisco();

    disco.playGrid(500, beatGrid);
    disco.playSilence(5000, beatGrid);

    expect(disco.getChangeTimes().at(-1)).toBe(2350);
  });

  it('stops predicting 2 s after the last frame', () => {
    const disco = startTestDisco();

    disco.playGrid(500, beatGrid);
    jest.advanceTimersByTime(5000);

    expect(disco.getChangeTimes().at(-1)).toBe(2350);
  });
});
