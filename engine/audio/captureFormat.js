/** The format requested from the microphone. The analyzer also accepts any other. */

/** In Hz. Rhythm needs no high frequencies, and fewer samples cost less to analyze. */
export const CAPTURE_SAMPLE_RATE = 22050;

/** In samples: 46 ms at CAPTURE_SAMPLE_RATE, so each 50 ms level frame is reported promptly. */
export const CAPTURE_BUFFER_LENGTH = 1024;

/** The analyzer reports one frame, with the level and the beat grid, per this much audio. */
export const FRAME_DURATION_MS = 50;
