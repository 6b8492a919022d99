/** The beat tracker's time base. Its stages count time in hops: one hop is one spectrum. */

/** In Hz. Drums are told apart below 5.5 kHz, and the FFT's cost grows with the rate. */
export const ANALYSIS_SAMPLE_RATE = 11025;

/** In samples at ANALYSIS_SAMPLE_RATE: 20 ms. */
export const HOP_LENGTH = 220;

export const HOP_DURATION_MS = (1000 * HOP_LENGTH) / ANALYSIS_SAMPLE_RATE;

/** Returns the nearest whole number of hops. */
export function countHops(durationMs) {
  return Math.round(durationMs / HOP_DURATION_MS);
}
