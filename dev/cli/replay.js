/**
 * Replays WAV files through Disco with default settings and one color bulb. Prints one JSON line
 * per file: the times, in seconds, at which a color command reached the gateway.
 */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { decodeWav } from '../replay/decodeWav';
import { replayAudio } from '../replay/replayAudio';
import { parseOptionsOrExit } from './usage';

const USAGE = 'Usage: npm run replay -- [--no-beat-sync] FILE.wav...';

function readWav(file) {
  try {
    return decodeWav(readFileSync(file));
  } catch (error) {
    throw new Error(`Cannot read ${file} as a WAV file: ${error.message}`, { cause: error });
  }
}

function parseOptions() {
  const { values, positionals: files } = parseArgs({
    options: { 'no-beat-sync': { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('At least one file is required');
  return { files, settings: values['no-beat-sync'] ? { beatSync: false } : {} };
}

async function replayFiles({ files, settings }) {
  for (const file of files) {
    const commands = await replayAudio(readWav(file), { settings });
    const changeTimes = commands.map(({ timeMs }) => Math.round(timeMs) / 1000);
    console.log(JSON.stringify({ file, changeTimes }));
  }
}

replayFiles(parseOptionsOrExit(USAGE, parseOptions)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
