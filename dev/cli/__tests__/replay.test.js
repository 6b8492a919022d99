import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

/** At this rate a buffer of 1,024 samples is exactly one 50 ms frame. */
const SAMPLE_RATE = 20_480;
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'glimbeat-replay-'));

/** Writes one second of silence with a single click. */
function writeClickWav(fileName, clickTimeSec) {
  const samples = new Int16Array(SAMPLE_RATE);
  samples[Math.round(clickTimeSec * SAMPLE_RATE)] = 30_000;
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE, '16', samples);
  const filePath = path.join(inputDirectory, fileName);
  writeFileSync(filePath, wav.toBuffer());
  return filePath;
}

function runReplay(...args) {
  const nodeArgs = ['-r', 'sucrase/register', require.resolve('../replay'), ...args];
  return spawnSync(process.execPath, nodeArgs, { encoding: 'utf8' });
}

afterAll(() => rmSync(inputDirectory, { recursive: true }));

describe('replay', () => {
  it('prints one line per file, with a change at the end of the buffer that holds the sound', () => {
    const files = [writeClickWav('b.wav', 0.72), writeClickWav('a.wav', 0.32)];

    const lines = runReplay(...files)
      .stdout.trim()
      .split('\n');

    expect(lines.map((line) => JSON.parse(line))).toEqual([
      { file: files[0], changeTimes: [0.75] },
      { file: files[1], changeTimes: [0.35] },
    ]);
  });

  it.each([
    ['is missing', 'missing.wav'],
    ['is not a WAV file', 'package.json'],
  ])('fails with one line when a file %s', (_, file) => {
    expect(runReplay(file)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(`^Cannot read ${file} as a WAV file: .*\n$`),
    });
  });
});
