import { WaveFile } from 'wavefile';
import { decodeWav } from '../decodeWav';

function createWav(bitDepth, interleavedSamples, channelCount = 1) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, 48_000, bitDepth, interleavedSamples);
  return wav;
}

function decodeSamples(wav) {
  return [...decodeWav(wav.toBuffer()).samples];
}

describe('decodeWav', () => {
  it.each([
    ['8', [192, 0]],
    ['16', [16_384, -32_768]],
    ['24', [2 ** 22, -(2 ** 23)]],
    ['32', [2 ** 30, -(2 ** 31)]],
    ['32f', [0.5, -1]],
    ['64', [0.5, -1]],
  ])('scales bit depth %s to the range from -1 to 1', (bitDepth, samples) => {
    expect(decodeSamples(createWav(bitDepth, samples))).toEqual([0.5, -1]);
  });

  it('averages the channels', () => {
    expect(decodeSamples(createWav('32f', [1, 0, -0.5, 0], 2))).toEqual([0.5, -0.25]);
  });

  it('reads float samples behind an extensible header', () => {
    const wav = createWav('32f', [1, 0.5, 0.5, 0], 4);
    wav.fmt.subformat[0] = 3;

    expect(decodeSamples(wav)).toEqual([0.5]);
  });

  it('keeps the sample rate', () => {
    expect(decodeWav(createWav('16', [0, 0]).toBuffer()).sampleRate).toBe(48_000);
  });

  it('rejects a compressed format', () => {
    expect(() => decodeSamples(createWav('8m', [0, 0]))).toThrow(
      'must be 1 (PCM) or 3 (float), got 7',
    );
  });
});
