import { DRUM_PATTERNS, createDrumSource } from '../../../dev/audio/drumPattern';
import { createBabbleSource, createWhiteNoiseSource } from '../../../dev/audio/noise';
import { createTrackerPlayer, isOnBeat } from '../../../dev/audio/trackerPlayer';

function createConstantSource(value) {
  return { read: (sampleCount) => new Float32Array(sampleCount).fill(value) };
}

/** Returns a player that has heard 4 s of the drums. */
function startDrums(bpm) {
  const player = createTrackerPlayer();
  const drums = createDrumSource({ bpm });
  player.playSource(drums, 4000);
  return { player, drums };
}

describe('locking', () => {
  it.each([
    ['rock', 90],
    ['dance', 128],
    ['kickOnly', 170],
  ])('locks on the %s pattern at %d BPM within 4 s', (name, bpm) => {
    const drums = createDrumSource({ bpm, pattern: DRUM_PATTERNS[name] });

    const frames = createTrackerPlayer().playSource(drums, 4000);

    expect(isOnBeat(frames.at(-1), { bpm })).toBe(true);
  });

  it.each([
    ['white noise', createWhiteNoiseSource],
    ['babble', createBabbleSource],
    ['digital silence', () => createConstantSource(0)],
  ])('does not lock on %s', (_, createSource) => {
    const frames = createTrackerPlayer().playSource(createSource(), 8000);

    expect(frames.filter(({ beatGrid }) => beatGrid)).toEqual([]);
  });

  it.each([0, NaN, Infinity])('locks on music that follows samples of %d', (value) => {
    const player = createTrackerPlayer();
    player.playSource(createConstantSource(value), 1000);

    const frames = player.playSource(createDrumSource({ bpm: 120 }), 4000);

    expect(isOnBeat(frames.at(-1), { bpm: 120, firstBeatTimeMs: 1000 })).toBe(true);
  });

  it('keeps the beat through a one-bar break', () => {
    const { player } = startDrums(120);

    const frames = player.playSource(createConstantSource(0), 2000);

    expect(isOnBeat(frames.at(-1), { bpm: 120 })).toBe(true);
  });

  it('unlocks after the music ends', () => {
    const { player } = startDrums(120);

    const frames = player.playSource(createConstantSource(0), 7000);

    expect(frames.at(-1).beatGrid).toBeNull();
  });

  it('follows the next song within 5 s', () => {
    const { player } = startDrums(100);

    const frames = player.playSource(createDrumSource({ bpm: 132 }), 5000);

    expect(isOnBeat(frames.at(-1), { bpm: 132, firstBeatTimeMs: 4000 })).toBe(true);
  });
});

describe('applyTap', () => {
  it('replaces the tempo and phase at once', () => {
    const { player, drums } = startDrums(120);

    player.applyTap({ periodMs: 600, beatTimeMs: 3900 });
    const [{ beatGrid }] = player.playSource(drums, 100);

    expect(beatGrid).toEqual({
      periodMs: expect.closeTo(600),
      beatTimeMs: expect.closeTo(3900, 0),
    });
  });

  it.each([
    ['the off-beat', { periodMs: 620, beatTimeMs: 3940 }, { bpm: 100, firstBeatTimeMs: 300 }],
    ['half tempo', { periodMs: 1160, beatTimeMs: 3640 }, { bpm: 50 }],
    ['double tempo', { periodMs: 310, beatTimeMs: 3880 }, { bpm: 200 }],
  ])('holds an imprecise correction to %s', (_, tap, expectedBeat) => {
    const { player, drums } = startDrums(100);

    player.applyTap(tap);
    const frames = player.playSource(drums, 13_000);

    expect(isOnBeat(frames.at(-1), expectedBeat)).toBe(true);
  });

  it('drops the correction at the next song', () => {
    const { player, drums } = startDrums(100);
    player.applyTap({ periodMs: 600, beatTimeMs: 3900 });
    player.playSource(drums, 3000);

    const frames = player.playSource(createDrumSource({ bpm: 140 }), 8000);

    expect(isOnBeat(frames.at(-1), { bpm: 140, firstBeatTimeMs: 7000 })).toBe(true);
  });

  it('does not lock without music', () => {
    const player = createTrackerPlayer();

    player.applyTap({ periodMs: 500, beatTimeMs: 0 });
    const frames = player.playSource(createConstantSource(0), 3000);

    expect(frames.filter(({ beatGrid }) => beatGrid)).toEqual([]);
  });
});
