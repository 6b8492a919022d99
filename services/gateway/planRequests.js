/**
 * Turns a setLight command into the requests that a bulb obeys. The defects handled here:
 * - A brightness in the same request as a fading color is lost.
 * - A bulb ignores every request, off included, until its color fade ends.
 * - A bulb that is off ignores a color.
 * - Only brightness 0 can fade a bulb off, and the next plain "on" then gives brightness 1.
 * - An off with a transition lights some bulbs that are already off.
 */
import { BRIGHTNESS_RANGE } from '../../constants/limits';
import { interpolateLinear } from '../../utils/math';
import { isInstantOff, isSwitchingOn } from './lightCommand';
import { LIGHT_INTERVAL_MS } from './rateLimiter';

/** The time between the end of a color fade and the bulb's next request. */
export const FADE_MARGIN_MS = 200;

const FADE_RESOLUTION_MS = 100;
/** After this many beats without a spare slot, one beat gives up its fade for the brightness. */
const MAX_BRIGHTNESS_DEFERRALS = 4;

/** Returns the one color field that the bulb's type understands, or null. */
function selectColor({ xy, mired }, { type }) {
  if (type === 'color' && xy) return { xy };
  if (type === 'spectrum' && mired) return { mired };
  return null;
}

function interpolateColor(light, { xy, mired }, fraction) {
  if (!xy) return { mired: Math.round(interpolateLinear(light.mired ?? mired, mired, fraction)) };
  const start = light.colorXY ?? xy;
  return { xy: xy.map((end, axis) => interpolateLinear(start[axis], end, fraction)) };
}

/** Splits a fade into steps that end, with their margin, within `availableMs`. */
function planColorFade(color, fadeMs, availableMs, light) {
  const stepCount = Math.max(1, Math.floor(Math.min(fadeMs, availableMs) / light.fadeStepMs));
  const totalMs = Math.min(fadeMs + FADE_MARGIN_MS, availableMs);
  const stepMs = Math.min(totalMs / stepCount, light.fadeStepMs);
  const unitCount = Math.max(1, Math.floor((stepMs - FADE_MARGIN_MS) / FADE_RESOLUTION_MS));
  return Array.from({ length: stepCount }, (_, index) => ({
    ...(index === stepCount - 1 ? color : interpolateColor(light, color, (index + 1) / stepCount)),
    fadeMs: unitCount * FADE_RESOLUTION_MS,
  }));
}

function planColorFadeAndBrightness(command, color, light) {
  const { bri, fadeMs, expires, nextCommandInMs = Infinity } = command;
  const brightnessRequest = { bri, fadeMs: 0 };
  if (!expires) return [brightnessRequest, ...planColorFade(color, fadeMs, nextCommandInMs, light)];

  if (light.deferralCount >= MAX_BRIGHTNESS_DEFERRALS) return [{ ...brightnessRequest, ...color }];
  // On a beat the color goes first, and its fade leaves room for the brightness before the next beat.
  const availableMs = nextCommandInMs - LIGHT_INTERVAL_MS;
  return [...planColorFade(color, fadeMs, availableMs, light), brightnessRequest];
}

function planChange(command, light) {
  const { bri, fadeMs = 0, nextCommandInMs = Infinity } = command;
  const color = selectColor(command, light);
  const hasBrightness = bri !== undefined && (bri !== light.brightness || light.isUncertain);

  if (!color) return hasBrightness ? [{ bri, fadeMs }] : [];
  if (fadeMs < FADE_RESOLUTION_MS) return [{ ...(hasBrightness && { bri }), ...color, fadeMs: 0 }];
  if (hasBrightness) return planColorFadeAndBrightness(command, color, light);
  return planColorFade(color, fadeMs, nextCommandInMs, light);
}

function createOnRequest(command, light) {
  const { min, max } = BRIGHTNESS_RANGE;
  const usableBrightness = [light.brightness, light.lastLitBrightness].find((value) => value > min);
  const bri = command.bri ?? usableBrightness ?? max;
  return { on: true, bri: Math.max(bri, min), ...selectColor(command, light), fadeMs: 0 };
}

function planFadeToOff({ fadeMs }, light) {
  if (light.isSwitchUnconfirmed) return [{ on: false }];
  return light.on ? [{ bri: 0, fadeMs }] : [];
}

function planInstantOff({ fadeMs }, light) {
  const isSharp = fadeMs === 0 && light.on && !light.isUncertain;
  const request = isSharp ? { bri: 0, fadeMs } : { on: false };
  return light.isColorFading ? [request, { on: false }] : [request];
}

/** A bulb accepts a brightness and a color only while lit, so one that ends off is lit first. */
function planRestore(command, light) {
  const isUnchanged =
    command.on === light.on &&
    command.bri === light.brightness &&
    command.mired === light.mired &&
    String(command.xy) === String(light.colorXY);
  if (isUnchanged && !light.isUncertain && !light.isSwitchUnconfirmed) return [];

  const onRequest = createOnRequest(command, light);
  return command.on ? [onRequest] : [onRequest, { on: false }];
}

/**
 * Returns the requests for `command`, in order. `lightState` is the cached Light and:
 * - `isColorFading`: a color fade may still be running.
 * - `isUncertain`: the bulb may not be in the cached state.
 * - `isSwitchUnconfirmed`: the last on or off got no reply, or was sent during a color fade.
 * - `lastLitBrightness`: the brightness before the last fade or sharp off, if any.
 * - `deferralCount`: the consecutive beats whose brightness request was never sent.
 * - `fadeStepMs`: the shortest step of a long fade.
 */
export function planRequests(command, lightState) {
  if (command.isRestore) return planRestore(command, lightState);
  if (isInstantOff(command)) return planInstantOff(command, lightState);
  if (command.on === false) return planFadeToOff(command, lightState);
  if (!lightState.on) return isSwitchingOn(command) ? [createOnRequest(command, lightState)] : [];

  const requests = planChange(command, lightState);
  // A remote control may have switched the bulb off since it was read, so "on" is never omitted.
  if (command.on) requests[0] = { on: true, ...requests[0] };
  return requests;
}
