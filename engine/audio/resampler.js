/**
 * Converts any sample rate to ANALYSIS_SAMPLE_RATE, so that the later stages give the same result,
 * at the same cost, on every phone.
 *
 * Each output sample is the mean of the input that it spans. That is a weak low-pass filter, but
 * an aliased cymbal still starts at the right time.
 */
import { ANALYSIS_SAMPLE_RATE } from './analysisFormat';

export function createResampler() {
  let partialOutput = { sum: 0, filledFraction: 0 };

  function resampleBuffer(samples, sampleRate) {
    const { length } = samples;
    const weight = ANALYSIS_SAMPLE_RATE / sampleRate;
    const output = new Float32Array(Math.ceil(length * weight) + 1);
    let outputLength = 0;
    let { sum, filledFraction } = partialOutput;

    for (let index = 0; index < length; index += 1) {
      const sample = samples[index];
      sum += sample * weight;
      filledFraction += weight;
      while (filledFraction >= 1) {
        filledFraction -= 1;
        const remainder = sample * filledFraction;
        output[outputLength] = sum - remainder;
        outputLength += 1;
        sum = remainder;
      }
    }

    partialOutput = { sum, filledFraction };
    return output.subarray(0, outputLength);
  }

  return { resampleBuffer };
}
