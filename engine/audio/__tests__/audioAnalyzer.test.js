import { createDrumSource } from '../../../dev/audio/drumPattern';
import { isOnBeat } from '../../../dev/audio/trackerPlayer';
import { createAudioAnalyzer } from '../audioAnalyzer';

const BEAT = { bpm: 120 };

let frames;
let analyzer;

function readDrums(durationSec, sampleRate = 22_050) {
  return createDrumSource({ ...BEAT, sampleRate }).read(durationSec * sampleRate);
}

/** Records from now on. getArrivalTimeMs maps a buffer's end time to the time of its delivery. */
function playSamples(
  samples,
  { sampleRate = 22_050, bufferLength = 1024, getArrivalTimeMs = Math.ceil } = {},
) {
  const startTimeMs = performance.now();
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    const buffer = samples.subarray(offset, offset + bufferLength);
    const endTimeMs = startTimeMs + (1000 * (offset + buffer.length)) / sampleRate;
    jest.advanceTimersByTime(getArrivalTimeMs(endTimeMs) - performance.now());
    analyzer.pushBuffer({ samples: buffer, sampleRate });
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  frames = [];
  analyzer = createAudioAnalyzer({ onFrame: (frame) => frames.push(frame) });
});

afterEach(() => jest.useRealTimers());

describe('frames', () => {
  it.each([1, 1024, 4410])('emits one per 50 ms from buffers of %d samples', (bufferLength) => {
    playSamples(new Float32Array(4410), { bufferLength });

    expect(frames.map(({ timeMs }) => Math.round(timeMs))).toEqual([50, 100, 150, 200]);
  });

  it('accepts an empty buffer', () => {
    analyzer.pushBuffer({ samples: new Float32Array(0), sampleRate: 22_050 });

    expect(frames).toEqual([]);
  });

  it.each([
    [1, 0],
    [-0.1, -20],
    [0, -100],
    [NaN, -100],
  ])('measures samples of %d as %d dBFS', (value, expectedLevelDb) => {
    playSamples(new Float32Array(2048).fill(value));

    expect(frames[0].levelDb).toBeCloseTo(expectedLevelDb);
  });

  it('measures each frame by itself', () => {
    playSamples(new Float32Array(4800).fill(1, 0, 2400), { sampleRate: 48_000 });

    expect(frames.map(({ levelDb }) => levelDb)).toEqual([0, -100]);
  });
});

describe('beat grid', () => {
  it.each([
    [22_050, 1024],
    [44_100, 128],
    [48_000, 16_384],
  ])('is on the beat at %d Hz with buffers of %d samples', (sampleRate, bufferLength) => {
    playSamples(readDrums(4, sampleRate), { sampleRate, bufferLength });

    expect(isOnBeat(frames.at(-1), BEAT)).toBe(true);
  });

  it.each([
    ['in bursts', (endTimeMs) => Math.ceil(endTimeMs / 370) * 370],
    ['late at first', (endTimeMs) => Math.max(200, Math.ceil(endTimeMs))],
  ])('stays on the beat when buffers arrive %s', (_, getArrivalTimeMs) => {
    playSamples(readDrums(6), { getArrivalTimeMs });

    expect(frames.slice(-40).filter((frame) => !isOnBeat(frame, BEAT))).toEqual([]);
  });

  it('stays on the beat when the sample rate changes', () => {
    playSamples(readDrums(4));

    playSamples(readDrums(2, 48_000), { sampleRate: 48_000 });

    expect(frames.slice(-40).filter((frame) => !isOnBeat(frame, BEAT))).toEqual([]);
  });

  it('is on the beat 2 s after 200 ms of audio are lost', () => {
    playSamples(readDrums(6));

    jest.advanceTimersByTime(200);
    playSamples(readDrums(2).subarray(4410));

    expect(isOnBeat(frames.at(-1), BEAT)).toBe(true);
  });

  it('starts afresh after a long interruption', () => {
    playSamples(readDrums(4));

    jest.advanceTimersByTime(60_250);
    playSamples(readDrums(3));

    expect(isOnBeat(frames.at(-1), { ...BEAT, firstBeatTimeMs: 64_250 })).toBe(true);
  });

  it('moves to a tap given on the performance.now() clock', () => {
    jest.advanceTimersByTime(10_100);
    playSamples(readDrums(4));

    analyzer.applyTap({ periodMs: 500, beatTimeMs: 13_850 });
    playSamples(readDrums(3));

    expect(isOnBeat(frames.at(-1), { ...BEAT, firstBeatTimeMs: 13_850 })).toBe(true);
  });
});
