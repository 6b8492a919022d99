import { startTestDisco } from './startTestDisco';

const tapped = { settings: { tapBpm: 120 }, lastTapTimeMs: -100, latencyCompensationMs: 0 };
const tappedWithoutMicrophone = { ...tapped, hasMicrophone: false };

describe('Disco with a tapped tempo', () => {
  it('follows the tempo 3 s after the last beat', () => {
    const disco = startTestDisco(tapped);

    disco.playBeats(1);
    disco.playLevel(4000);

    expect(disco.getChangeTimes()).toEqual([500, 3900, 4400]);
  });

  it('returns to the music when a beat is detected', () => {
    const disco = startTestDisco(tapped);
    disco.playLevel(3500);

    disco.playBeats(3, { periodMs: 350 });

    expect(disco.getChangeTimes()).toEqual([3400, 3850, 4200, 4550]);
  });

  it('changes colors at minBri during silence', () => {
    const disco = startTestDisco(tapped);

    disco.playSilence(4000);

    expect(disco.commands.filter((command) => command.xy)).toMatchObject([
      { timeMs: 3400, bri: 30 },
      { timeMs: 3900, bri: 30 },
    ]);
  });

  it('takes over at once when the microphone fails', () => {
    const disco = startTestDisco(tapped);
    disco.playBeats(1);

    disco.update({ hasMicrophone: false });
    jest.advanceTimersByTime(500);

    expect(disco.getChangeTimes()).toEqual([500, 900]);
  });
});

describe('Disco without a microphone', () => {
  it('follows the tapped tempo at once, at maxBri', () => {
    const disco = startTestDisco(tappedWithoutMicrophone);

    jest.advanceTimersByTime(1000);

    expect(disco.commands).toMatchObject([
      { timeMs: 400, bri: 254 },
      { timeMs: 900, bri: 254 },
    ]);
  });

  it('takes the phase from the last tap', () => {
    const disco = startTestDisco(tappedWithoutMicrophone);
    jest.advanceTimersByTime(520);

    disco.update({ lastTapTimeMs: 520 });
    jest.advanceTimersByTime(1000);

    expect(disco.getChangeTimes()).toEqual([400, 1020, 1520]);
  });

  it('starts a stored tempo at the start of the mode', () => {
    const disco = startTestDisco({ ...tappedWithoutMicrophone, lastTapTimeMs: null });

    jest.advanceTimersByTime(1000);

    expect(disco.getChangeTimes()).toEqual([0, 500, 1000]);
  });

  it('sends latencyCompensationMs ahead of each tapped beat', () => {
    const disco = startTestDisco({ ...tappedWithoutMicrophone, latencyCompensationMs: 150 });

    jest.advanceTimersByTime(1000);

    expect(disco.getChangeTimes()).toEqual([250, 750]);
  });

  it('uses every second beat at 200 BPM', () => {
    const disco = startTestDisco({ ...tappedWithoutMicrophone, settings: { tapBpm: 200 } });

    jest.advanceTimersByTime(1500);

    expect(disco.getChangeTimes()).toEqual([200, 800, 1400]);
  });

  it('stops changing when the tempo is cleared', () => {
    const disco = startTestDisco(tappedWithoutMicrophone);
    jest.advanceTimersByTime(500);

    disco.update({ settings: { tapBpm: null } });
    jest.advanceTimersByTime(2000);

    expect(disco.getChangeTimes()).toEqual([400]);
  });
});
