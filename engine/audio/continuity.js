/**
 * How firmly the next estimate is tied to the current beat grid, by the grid's origin. Without this,
 * two readings of a rhythm that score about the same would alternate.
 *
 * A candidate continues the grid if its tempo is within maxTempoRatio, and its phase within
 * maxShiftBeats. Its tempo and phase scores are then multiplied by tempoBonus and phaseBonus.
 */

/** The tracker's own estimate yields to any clearly better one. */
export const ESTIMATED_CONTINUITY = {
  isFromTap: false,
  maxTempoRatio: 1.02,
  tempoBonus: 1.1,
  maxShiftBeats: 0.12,
  phaseBonus: 1.07,
};

/** A tap that was fitted to the music holds until the music stops supporting it: the next song. */
export const CORRECTED_CONTINUITY = {
  ...ESTIMATED_CONTINUITY,
  isFromTap: true,
  tempoBonus: 3,
  phaseBonus: 20,
};

/** Taps are imprecise, so the first estimate after them searches more widely. */
export const TAPPED_CONTINUITY = {
  ...CORRECTED_CONTINUITY,
  maxTempoRatio: 1.1,
  maxShiftBeats: 0.25,
};
