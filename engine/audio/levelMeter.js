/** Measures the RMS level of the audio added since the last reading. */

/** Digital silence would otherwise measure -Infinity. */
const MIN_LEVEL_DB = -100;

export function createLevelMeter() {
  let totalEnergy = 0;
  let totalSampleCount = 0;

  /** energy is the sum of the squares of sampleCount samples. */
  function addEnergy(energy, sampleCount) {
    totalEnergy += energy;
    totalSampleCount += sampleCount;
  }

  /** Returns the level in dBFS and starts the next measurement. */
  function takeLevelDb() {
    const levelDb = 10 * Math.log10(totalEnergy / totalSampleCount);
    totalEnergy = 0;
    totalSampleCount = 0;
    return Number.isFinite(levelDb) ? Math.max(MIN_LEVEL_DB, levelDb) : MIN_LEVEL_DB;
  }

  return { addEnergy, takeLevelDb };
}
