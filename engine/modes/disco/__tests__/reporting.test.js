import { startTestDisco } from './startTestDisco';

const beatGrid = { periodMs: 500, beatTimeMs: 0 };

describe('the Disco status', () => {
  it('is reported at most once a second', () => {
    const disco = startTestDisco();

    for (let levelDb = -50; levelDb < 0; levelDb += 1) disco.playLevel(50, levelDb);

    expect(disco.statuses.map((status) => status.timeMs)).toEqual([0, 1000, 2000]);
  });

  it('has the rounded level and tempo while the tracker is locked', () => {
    const disco = startTestDisco();

    disco.playLevel(1000, -23.4, { periodMs: 484, beatTimeMs: 0 });

    expect(disco.statuses.at(-1)).toMatchObject({ levelDb: -23, isLocked: true, detectedBpm: 124 });
  });

  it('has no lock while Beat sync is switched off', () => {
    const disco = startTestDisco({ settings: { beatSync: false } });

    disco.playGrid(1000, beatGrid);

    expect(disco.statuses.at(-1)).toMatchObject({ isLocked: false, detectedBpm: null });
  });

  it('shows silence', () => {
    const disco = startTestDisco();

    disco.playSilence(1000);

    expect(disco.statuses.at(-1).isSilent).toBe(true);
  });

  it('has no level and no silence after the microphone fails', () => {
    const disco = startTestDisco();
    disco.playSilence(1000);

    disco.update({ hasMicrophone: false });
    jest.advanceTimersByTime(1000);

    expect(disco.statuses.at(-1)).toMatchObject({ levelDb: null, isSilent: false });
  });
});

describe('Disco live events', () => {
  it('carry the level and the change threshold of each frame', () => {
    const disco = startTestDisco();

    disco.playLevel(50, -40);
    disco.playLevel(50, -38);

    expect(disco.getEvents('level').map((event) => event.payload)).toEqual([
      { levelDb: -40, changeThresholdDb: -36, isSilent: false },
      { levelDb: -38, changeThresholdDb: -36, isSilent: false },
    ]);
  });

  it('count a change of several bulbs once', () => {
    const disco = startTestDisco({ lightIds: [1, 2, 3] });

    disco.playBeats(1);

    expect(disco.getEvents('change')).toHaveLength(1);
  });

  it('mark each tracked beat at the time of the beat', () => {
    const disco = startTestDisco({ settings: { sensitivity: 10 } });

    disco.playGrid(1500, { periodMs: 500, beatTimeMs: 300 });

    expect(disco.getEvents('beat').map((event) => event.timeMs)).toEqual([300, 800, 1300]);
  });
});

describe('stopping Disco', () => {
  it('leaves no timer behind', () => {
    const disco = startTestDisco({ settings: { tapBpm: 100, transition: 'smooth' } });
    disco.playBeats(3, { beatGrid });

    disco.stop();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('cancels a delayed change', () => {
    const disco = startTestDisco();
    disco.playBeats(2, { periodMs: 300 });

    disco.stop();
    jest.advanceTimersByTime(1000);

    expect(disco.getChangeTimes()).toEqual([300]);
  });
});
