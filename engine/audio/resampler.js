/**
 * Lowers the microphone's sample rate to ANALYSIS_SAMPLE_RATE, so that the later stages give the same result,
 * at the same cost, on every phone.
 *
 * Each output sample is the mean of the input that it spans. The variance of that input is the
 * treble that the mean removes: it tracks cymbals and snares without a larger FFT.
 */
import { ANALYSIS_SAMPLE_RATE } from './analysisFormat';

export function createResampler() {
  let partialOutput = { mean: 0, meanSquare: 0, filledFraction: 0 };

  /** Returns { samples, treblePowers }, both at ANALYSIS_SAMPLE_RATE. */
  function resampleBuffer(input, sampleRate) {
    const inputLength = input.length;
    const weight = ANALYSIS_SAMPLE_RATE / sampleRate;
    const samples = new Float32Array(Math.ceil(inputLength * weight) + 1);
    const treblePowers = new Float32Array(samples.length);
    let outputLength = 0;
    let { mean, meanSquare, filledFraction } = partialOutput;

    for (let index = 0; index < inputLength; index += 1) {
      const sample = input[index];
      const share = sample * weight;
      mean += share;
      meanSquare += share * sample;
      filledFraction += weight;
      if (filledFraction >= 1) {
        // The excess of this input sample belongs to the next output sample.
        filledFraction -= 1;
        const excess = sample * filledFraction;
        mean -= excess;
        samples[outputLength] = mean;
        treblePowers[outputLength] = meanSquare - excess * sample - mean * mean;
        outputLength += 1;
        mean = excess;
        meanSquare = excess * sample;
      }
    }

    partialOutput = { mean, meanSquare, filledFraction };
    return {
      samples: samples.subarray(0, outputLength),
      treblePowers: treblePowers.subarray(0, outputLength),
    };
  }

  return { resampleBuffer };
}
