/**
 * Lowers the microphone's sample rate to ANALYSIS_SAMPLE_RATE, so that the later stages give the
 * same result, at the same cost, on every phone.
 *
 * Each output sample is the mean of a block of input. The block's variance is the treble that the
 * mean removes: it tracks cymbals and snares without a larger FFT.
 */
import { ANALYSIS_SAMPLE_RATE } from './analysisFormat';

export function createResampler() {
  /** The unfinished block. Its bounds are relative to the next buffer; endIndex can be fractional. */
  let openBlock = { sum: 0, sumOfSquares: 0, startIndex: 0, endIndex: null };

  /**
   * Returns samples and treblePowers at ANALYSIS_SAMPLE_RATE, and inputEnergy, the input's sum of
   * squares, which saves the level meter a second pass over every sample.
   */
  function resampleBuffer(input, sampleRate) {
    const inputLength = input.length;
    const blockLength = sampleRate / ANALYSIS_SAMPLE_RATE;
    const samples = new Float32Array(Math.ceil(inputLength / blockLength) + 1);
    const treblePowers = new Float32Array(samples.length);
    let { sum, sumOfSquares, startIndex } = openBlock;
    let endIndex = openBlock.endIndex ?? blockLength;
    let outputLength = 0;
    let closedBlockEnergy = 0;

    for (let readCount = 1; readCount <= inputLength; readCount += 1) {
      const sample = input[readCount - 1];
      sum += sample;
      sumOfSquares += sample * sample;
      if (readCount < endIndex) continue;

      const count = readCount - startIndex;
      const mean = sum / count;
      samples[outputLength] = mean;
      treblePowers[outputLength] = sumOfSquares / count - mean * mean;
      outputLength += 1;
      closedBlockEnergy += sumOfSquares;
      sum = 0;
      sumOfSquares = 0;
      startIndex = readCount;
      endIndex += blockLength;
    }

    const inputEnergy = closedBlockEnergy + sumOfSquares - openBlock.sumOfSquares;
    openBlock = {
      sum,
      sumOfSquares,
      startIndex: startIndex - inputLength,
      endIndex: endIndex - inputLength,
    };
    return {
      samples: samples.subarray(0, outputLength),
      treblePowers: treblePowers.subarray(0, outputLength),
      inputEnergy,
    };
  }

  return { resampleBuffer };
}
