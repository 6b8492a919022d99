/** Renders one note of each synthesized instrument as a Float32Array with a peak of about 1. */

const TWO_PI = 2 * Math.PI;
/** After this many time constants an exponential decay is 43 dB down. */
const DECAY_TIME_CONSTANT_COUNT = 5;

function renderDecayingNote(sampleRate, decaySec, computeWave) {
  const length = Math.round(DECAY_TIME_CONSTANT_COUNT * decaySec * sampleRate);
  return Float32Array.from({ length }, (_, index) => {
    const timeSec = index / sampleRate;
    return Math.exp(-timeSec / decaySec) * computeWave(timeSec);
  });
}

function computeSine(frequencyHz, timeSec) {
  return Math.sin(TWO_PI * frequencyHz * timeSec);
}

/** A sine that falls from 200 to 50 Hz, with a click of noise at its start. */
function renderKick(sampleRate, random) {
  return renderDecayingNote(sampleRate, 0.07, (timeSec) => {
    const cycleCount = 50 * timeSec + 4.5 * (1 - Math.exp(-timeSec / 0.03));
    const click = (2 * random() - 1) * Math.exp(-timeSec / 0.005);
    return 0.9 * Math.sin(TWO_PI * cycleCount) + 0.3 * click;
  });
}

function renderSnare(sampleRate, random) {
  return renderDecayingNote(
    sampleRate,
    0.04,
    (timeSec) => 0.7 * (2 * random() - 1) + 0.3 * computeSine(190, timeSec),
  );
}

/** The difference of successive noise samples has mostly high frequencies. */
function renderHiHat(sampleRate, random) {
  const noise = renderDecayingNote(sampleRate, 0.015, () => random() - 0.5);
  return noise.map((sample, index) => sample - (noise[index - 1] ?? 0));
}

export function renderDrumKit(sampleRate, random) {
  return {
    kick: renderKick(sampleRate, random),
    snare: renderSnare(sampleRate, random),
    hiHat: renderHiHat(sampleRate, random),
  };
}

export function renderChord(sampleRate, frequenciesHz, decaySec) {
  return renderDecayingNote(sampleRate, decaySec, (timeSec) => {
    const sum = frequenciesHz.reduce((total, hz) => total + computeSine(hz, timeSec), 0);
    return sum / frequenciesHz.length;
  });
}
