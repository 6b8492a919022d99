/**
 * A command is the target state of one bulb, `{ on, bri, xy, mired, fadeMs }`, with the options of
 * setLight, `{ expires, isUrgent, nextCommandInMs }`. Every field is optional.
 */

export function hasColor({ xy, mired }) {
  return Boolean(xy || mired);
}

/** Any brightness lights a bulb, with or without `on`. */
export function isSwitchingOn({ on, bri }) {
  return on ?? bri !== undefined;
}

/** Returns whether a request switches the bulb on or off, or undefined if it does neither. */
export function getRequestedOn({ on, bri }) {
  return bri === undefined ? on : bri > 0;
}

export function isInstantOff({ on, fadeMs, isRestore }) {
  return on === false && !fadeMs && !isRestore;
}

export function createRestoreCommand({ on, brightness, colorXY, mired }) {
  return { on, bri: brightness, xy: colorXY, mired, isRestore: true, isUrgent: true };
}

/**
 * Returns `next` with the fields that it leaves open taken from the command that it replaces. An
 * off shares nothing with another command, and a beat's color is of no use after its beat.
 */
export function mergeCommands(previous, next) {
  if (!previous || previous.on === false || next.on === false) return next;
  const { xy, mired } = hasColor(next) || previous.expires ? next : previous;
  return { ...next, on: next.on ?? previous.on, bri: next.bri ?? previous.bri, xy, mired };
}
