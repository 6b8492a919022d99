/** The beat tracker's time base. Its stages count time in hops: one hop is one spectrum. */

/** In Hz. Low, to keep the FFT small: everything above half this rate counts as one treble band. */
export const ANALYSIS_SAMPLE_RATE = 5512.5;

/** In samples at ANALYSIS_SAMPLE_RATE: 20 ms. */
export const HOP_LENGTH = 110;

export const HOP_DURATION_MS = (1000 * HOP_LENGTH) / ANALYSIS_SAMPLE_RATE;

/** Returns the nearest whole number of hops. */
export function countHops(durationMs) {
  return Math.round(durationMs / HOP_DURATION_MS);
}
