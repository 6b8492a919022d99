/** Mixes rendered notes into an endless stream, so that reading costs only additions. */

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
