/** Formats values for display. */
import { BRIGHTNESS_RANGE } from '../constants/limits';
import { translate } from '../i18n';

const MINUS_SIGN = '−';

export function formatPercent(percent) {
  return translate('common.percent', { value: Math.round(percent) });
}

/** The lowest brightness still gives light, so it reads 1%, not 0%. */
export function formatBrightness(brightness) {
  return formatPercent(Math.max(1, (brightness / BRIGHTNESS_RANGE.max) * 100));
}

export function formatDecibels(levelDb) {
  return translate('common.decibels', { value: String(levelDb).replace('-', MINUS_SIGN) });
}

/** Returns m:ss, or h:mm:ss from one hour. Rounds up, so 0:00 shows only when no time remains. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Joins the parts of a subtitle, such as "5 lights · Party". Skips falsy parts. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}
