import { createMusicSource } from '../../dev/audio/synthesizedMusic';
import { startDefaultDisco } from '../../dev/replay/defaultDisco';

const SAMPLE_RATE = 22_050;
const BUFFER_DURATION_MS = 100;
const BUFFER_LENGTH = 2205;
const PERIOD_MS = 500;

function startPipeline() {
  jest.useFakeTimers();
  const commandTimesMs = [];
  const music = createMusicSource({ bpm: 120, sampleRate: SAMPLE_RATE });
  const pipeline = startDefaultDisco({
    getLights: () => [{ id: 1 }],
    getTiming: () => ({ requestIntervalMs: 100, lightIntervalMs: 100, replyTimeMs: null }),
    setLight: () => commandTimesMs.push(performance.now()),
  });

  function playMusic(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_DURATION_MS) {
      jest.advanceTimersByTime(BUFFER_DURATION_MS);
      pipeline.pushBuffer({ samples: music.read(BUFFER_LENGTH), sampleRate: SAMPLE_RATE });
    }
  }

  /** Returns the last command's time after the beat before it, to the nearest 50 ms. */
  function getLastCommandPhaseMs() {
    return Math.round((commandTimesMs.at(-1) % PERIOD_MS) / 50) * 50;
  }

  return { ...pipeline, commandTimesMs, playMusic, getLastCommandPhaseMs };
}

describe('the Disco pipeline', () => {
  it('locks to music and sends 150 ms before its beats', () => {
    const pipeline = startPipeline();

    pipeline.playMusic(6000);

    expect(pipeline.getLastCommandPhaseMs()).toBe(350);
  });

  it('moves a locked tracker to the phase of a tap', () => {
    const { config, update, playMusic, getLastCommandPhaseMs } = startPipeline();
    playMusic(6300);

    const settings = { ...config.settings, tapBpm: 120 };
    update({ ...config, settings, lastTapTimeMs: 6300, tapCount: 2 });
    playMusic(1500);

    expect(getLastCommandPhaseMs()).toBe(150);
  });

  it('ignores buffers that arrive after stop', () => {
    const pipeline = startPipeline();

    pipeline.stop();
    pipeline.playMusic(2000);

    expect(pipeline.commandTimesMs).toEqual([]);
  });
});
