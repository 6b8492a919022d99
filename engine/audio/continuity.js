/**
 * Tells whether a candidate continues the current beat grid. The estimators favor such candidates,
 * because two readings of a rhythm that score about the same would otherwise alternate.
 *
 * A grid is { periodHops, beatAgeHops } with the fields of one of the three origins below.
 */

/** The tracker's own estimate. */
export const ESTIMATED_ORIGIN = { isFromTap: false, maxTempoRatio: 1.02, maxShiftBeats: 0.12 };

/** Taps are imprecise, so the first estimate after them searches more widely. */
export const TAPPED_ORIGIN = { isFromTap: true, maxTempoRatio: 1.1, maxShiftBeats: 0.18 };

/** An estimate that continues a tapped grid. It holds until the beat stops or changes tempo. */
export const CORRECTED_ORIGIN = { ...ESTIMATED_ORIGIN, isFromTap: true };

export function continuesTempo(grid, periodHops) {
  if (!grid) return false;
  const ratio = periodHops / grid.periodHops;
  return Math.max(ratio, 1 / ratio) <= grid.maxTempoRatio;
}

export function continuesPhase(grid, { periodHops, beatAgeHops }) {
  if (!continuesTempo(grid, periodHops)) return false;
  const shiftBeats = (beatAgeHops - grid.beatAgeHops) / periodHops;
  return Math.abs(shiftBeats - Math.round(shiftBeats)) <= grid.maxShiftBeats;
}
