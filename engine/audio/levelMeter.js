/** Measures the RMS level of the samples added since the last reading. */

/** Digital silence would otherwise measure -Infinity. */
const MIN_LEVEL_DB = -100;

export function createLevelMeter() {
  let sumOfSquares = 0;
  let sampleCount = 0;

  function addSamples(samples) {
    let sum = 0;
    for (let index = 0; index < samples.length; index += 1) {
      const sample = samples[index];
      sum += sample * sample;
    }
    sumOfSquares += sum;
    sampleCount += samples.length;
  }

  /** Returns the level in dBFS and starts the next measurement. */
  function takeLevelDb() {
    const levelDb = 10 * Math.log10(sumOfSquares / sampleCount);
    sumOfSquares = 0;
    sampleCount = 0;
    return Number.isFinite(levelDb) ? Math.max(MIN_LEVEL_DB, levelDb) : MIN_LEVEL_DB;
  }

  return { addSamples, takeLevelDb };
}
