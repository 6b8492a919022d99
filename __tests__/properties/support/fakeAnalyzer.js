/**
 * Replaces the audio analyzer with frames computed from a tempo. It is several times faster, and it
 * reaches tempos that Disco must thin out to stay at 3 changes a second.
 */

const BEAT_DURATION_MS = 60;
const LEVELS_DB = { beat: -10, gap: -35, silence: -100 };
/** The music swells and fades by this much, so that Auto Disco finds loud passages. */
const SWELL = { amplitudeDb: 8, periodMs: 7000 };

let music = null;

/** `newMusic` is `{ bpm, isTrackable }`. */
export function setMusic(newMusic) {
  music = newMusic;
}

function computeFrame(timeMs) {
  const periodMs = 60_000 / music.bpm;
  const swellDb = SWELL.amplitudeDb * Math.sin((2 * Math.PI * timeMs) / SWELL.periodMs);
  const levelDb = swellDb + (timeMs % periodMs < BEAT_DURATION_MS ? LEVELS_DB.beat : LEVELS_DB.gap);
  return { timeMs, levelDb, beatGrid: music.isTrackable ? { periodMs, beatTimeMs: 0 } : null };
}

/** The fake microphone zeroes this one sample during silence. */
export function createMusicSource() {
  return { read: () => Float32Array.of(1) };
}

export function createAudioAnalyzer({ onFrame }) {
  function pushBuffer({ samples }) {
    const timeMs = performance.now();
    const silentFrame = { timeMs, levelDb: LEVELS_DB.silence, beatGrid: null };
    onFrame(samples[0] === 0 ? silentFrame : computeFrame(timeMs));
  }
  return { pushBuffer, applyTap() {} };
}
