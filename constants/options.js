/** The values of each enumerated setting, in display order. */

export const TRANSITIONS = ['smooth', 'snap', 'mix'];
export const AUTO_STYLES = ['strobe', 'transition'];
export const STROBE_TYPES = ['newColor', 'rainbow', 'white', 'custom', 'theme'];
export const COLOR_SOURCES = ['theme', 'range'];
export const SAME_COLOR_POLICIES = ['always', 'never', 'sometimes', 'frequent'];
export const SLEEP_MINUTES = [15, 30, 60, 120];
export const RATE_LIMIT_PRESETS = ['standard', 'fast', 'maximum'];
