/** Value ranges, shared by the controls, the stored-data schemas and the engine. */

export const BRIGHTNESS_RANGE = { min: 1, max: 254 };
export const PERCENT_RANGE = { min: 0, max: 100 };
export const HUE_RANGE = { min: 0, max: 360 };
export const SENSITIVITY_RANGE = { min: 1, max: 100 };
export const SILENCE_DB_RANGE = { min: -70, max: -10 };
export const TAP_BPM_RANGE = { min: 40, max: 220 };
export const STROBE_RATE_HZ_RANGE = { min: 1, max: 10 };
export const CYCLE_SEC_RANGE = { min: 1, max: 600 };
export const LATENCY_COMPENSATION_MS_RANGE = { min: 0, max: 400 };
export const THEME_COLOR_COUNT_RANGE = { min: 2, max: 12 };

export const MAX_THEME_NAME_LENGTH = 30;
export const MAX_FEEDBACK_LENGTH = 2000;
export const SECURITY_CODE_LENGTH = 16;

/** WCAG 2.3.1: the seizure risk rises above three flashes a second. */
export const MAX_SAFE_FLASH_RATE_HZ = 3;
export const MIN_SAFE_FLASH_PERIOD_MS = 1000 / MAX_SAFE_FLASH_RATE_HZ;
