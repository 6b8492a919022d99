/** The scale of the level meter. It leaves room for a marker's label beyond each threshold. */
const MIN_LEVEL_DB = -85;
const DB_PER_BAR = 2.5;

export const BAR_COUNT = 36;

/** Returns the bar boundary nearest to `levelDb`, as a percentage of the meter's width. */
export function computeMeterOffset(levelDb) {
  'worklet';
  const barCount = Math.round((levelDb - MIN_LEVEL_DB) / DB_PER_BAR);
  return `${(Math.min(Math.max(barCount, 0), BAR_COUNT) / BAR_COUNT) * 100}%`;
}
