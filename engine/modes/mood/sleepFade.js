/** The fades to off that end a Mood with a sleep timer. */
import { clampToRange } from '../../../utils/math';

export const SLEEP_FADE_MS = 30_000;

const UNATTENDED_FADE_MS_RANGE = { min: 0, max: 30 * 60_000 };

export function startSleepFade({ gateway, lightIds }) {
  lightIds.forEach((lightId) => gateway.setLight(lightId, { on: false, fadeMs: SLEEP_FADE_MS }));
}

/**
 * For when the system is about to suspend the app: each lit bulb gets one fade that it runs by
 * itself until sleepEndsAt (epoch ms), so that the lights do not stay on all night.
 */
export function startUnattendedFade({ gateway, lightIds, sleepEndsAt }) {
  const fadeMs = clampToRange(sleepEndsAt - Date.now(), UNATTENDED_FADE_MS_RANGE);
  lightIds.forEach((id) => gateway.setLight(id, { on: false, fadeMs }, { isUrgent: true }));
}
