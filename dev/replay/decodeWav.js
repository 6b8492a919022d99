import { WaveFile } from 'wavefile';

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;

/** wavefile reads every extensible file as integers, so a float one gets the plain format code. */
function parseWav(bytes) {
  const wav = new WaveFile(bytes);
  if (wav.fmt.audioFormat !== FORMAT_EXTENSIBLE) return wav;
  wav.fmt.audioFormat = wav.fmt.subformat[0];
  return new WaveFile(wav.toBuffer());
}

/** Returns `{ samples, sampleRate }`: the mean of all channels, from -1 to 1. */
export function decodeWav(bytes) {
  const wav = parseWav(bytes);
  const { audioFormat, bitsPerSample, numChannels: channelCount, sampleRate } = wav.fmt;
  if (audioFormat !== FORMAT_PCM && audioFormat !== FORMAT_FLOAT) {
    throw new Error(`format code must be 1 (PCM) or 3 (float), got ${audioFormat}`);
  }
  if (sampleRate === 0) throw new Error('sampleRate must be positive, got 0');

  const fullScale = audioFormat === FORMAT_FLOAT ? 1 : 2 ** (bitsPerSample - 1);
  // 8-bit samples are unsigned.
  const zeroLevel = bitsPerSample === 8 ? fullScale : 0;
  const interleaved = wav.getSamples(true);
  const samples = new Float32Array(Math.floor(interleaved.length / channelCount));
  for (let index = 0; index < interleaved.length; index += 1) {
    samples[Math.floor(index / channelCount)] +=
      (interleaved[index] - zeroLevel) / fullScale / channelCount;
  }
  return { samples, sampleRate };
}
