/** The fades to off that end a Mood with a sleep timer. */
import { clampToRange } from '../../../utils/math';

export const SLEEP_FADE_MS = 30_000;

const UNATTENDED_FADE_MS_RANGE = { min: 0, max: 30 * 60_000 };

function fadeLightsOff(gateway, lightIds, fadeMs) {
  lightIds.forEach((lightId) => gateway.setLight(lightId, { on: false, fadeMs }));
}

export function startSleepFade({ gateway, lightIds }) {
  fadeLightsOff(gateway, lightIds, SLEEP_FADE_MS);
}

/**
 * For when the system is about to suspend the app: each lit bulb gets one fade that it runs by
 * itself until sleepEndsAt (epoch ms), so that the lights do not stay on all night.
 */
export function startUnattendedFade({ gateway, lightIds, sleepEndsAt }) {
  const litLightIds = lightIds.filter((lightId) => gateway.getLight(lightId)?.on);
  const fadeMs = clampToRange(sleepEndsAt - Date.now(), UNATTENDED_FADE_MS_RANGE);
  fadeLightsOff(gateway, litLightIds, fadeMs);
}
