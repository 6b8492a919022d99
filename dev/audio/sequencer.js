/** Mixes rendered notes into an endless stream, so that reading costs only additions. */
import { convertBpmToPeriodMs } from '../../engine/audio/tapTempo';

const STEPS_PER_BEAT = 2;
const STEPS_PER_BAR = 8;

/**
 * getStep(stepIndex) returns { notes: [{ samples, gain }], durationSec }: the notes that start at
 * that step, and the time until the next step.
 */
export function createSequencer(sampleRate, getStep) {
  let position = 0;
  let stepIndex = 0;
  let stepPosition = 0;
  let activeNotes = [];

  function startNotesBefore(endPosition) {
    while (Math.round(stepPosition) < endPosition) {
      const { notes, durationSec } = getStep(stepIndex);
      const startPosition = Math.round(stepPosition);
      activeNotes.push(...notes.map((note) => ({ ...note, startPosition })));
      stepIndex += 1;
      stepPosition += durationSec * sampleRate;
    }
  }

  function mixNote(output, { samples, gain, startPosition }) {
    const offset = startPosition - position;
    const endIndex = Math.min(output.length, offset + samples.length);
    for (let index = Math.max(0, offset); index < endIndex; index += 1) {
      output[index] += gain * samples[index - offset];
    }
  }

  function read(sampleCount) {
    const output = new Float32Array(sampleCount);
    startNotesBefore(position + sampleCount);
    activeNotes.forEach((note) => mixNote(output, note));
    position += sampleCount;
    activeNotes = activeNotes.filter((note) => note.startPosition + note.samples.length > position);
    return output;
  }

  return { read };
}

/**
 * Repeats pattern, which holds each instrument's gain at each eighth note of a bar.
 * getBar(barIndex) returns { instruments, gain }: the samples by instrument name, and the bar's gain.
 */
export function createBarSequencer({ bpm, sampleRate, pattern }, getBar) {
  const durationSec = convertBpmToPeriodMs(bpm) / 1000 / STEPS_PER_BEAT;
  return createSequencer(sampleRate, (stepIndex) => {
    const bar = getBar(Math.floor(stepIndex / STEPS_PER_BAR));
    const notes = Object.entries(pattern).map(([name, gains]) => ({
      samples: bar.instruments[name],
      gain: gains[stepIndex % STEPS_PER_BAR] * bar.gain,
    }));
    return { notes: notes.filter(({ gain }) => gain > 0), durationSec };
  });
}
