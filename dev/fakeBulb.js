/**
 * One bulb of the fake gateway, with the firmware defects that owners have reported. A color fade
 * shows its target at once; a brightness fade is computed from the clock, so a bulb needs no timer.
 */
import { interpolateLinear } from '../utils/math';

export function createFakeBulb(initialLight) {
  const light = { ...initialLight };
  let hasPower = light.reachable;
  let colorFadeEndMs = -Infinity;
  let brightnessFade = null;
  /** The color last sent while the bulb was off, as text. The gateway believes that it is shown. */
  let unappliedColor = null;

  /** Brightness 0 switches the bulb off, and the next plain "on" then gives brightness 1. */
  function setBrightness(brightness) {
    light.on = brightness > 0;
    light.brightness = Math.max(brightness, 1);
  }

  function advanceBrightnessFade() {
    if (!brightnessFade) return;
    const { start, end, startMs, fadeMs } = brightnessFade;
    const fraction = Math.min(1, (performance.now() - startMs) / fadeMs);
    setBrightness(Math.ceil(interpolateLinear(start, end, fraction)));
    if (fraction === 1) brightnessFade = null;
  }

  function applyBrightness({ on, bri, fadeMs }) {
    const isOffRequest = bri === undefined ? on === false : bri === 0;
    if (isOffRequest && fadeMs !== undefined && !light.on) {
      // An off with a transition lights a bulb that is already off.
      light.on = true;
    } else if (bri === undefined) {
      light.on = on ?? light.on;
    } else if (fadeMs > 0) {
      const start = light.on ? light.brightness : 1;
      brightnessFade = { start, end: bri, startMs: performance.now(), fadeMs };
    } else {
      setBrightness(bri);
    }
  }

  function applyColor(color, fadeMs) {
    if (String(color) === unappliedColor) return;
    unappliedColor = light.on ? null : String(color);
    if (!light.on) return;
    light[light.type === 'color' ? 'colorXY' : 'mired'] = color;
    colorFadeEndMs = performance.now() + fadeMs;
  }

  function applyRequest({ on, bri, xy, mired, fadeMs }) {
    // The gateway learns that a bulb has no power only when a command to it fails.
    light.reachable = hasPower;
    if (!hasPower || performance.now() < colorFadeEndMs) return;

    advanceBrightnessFade();
    brightnessFade = null;
    const color = { color: xy, spectrum: mired }[light.type];
    const isBrightnessLost = color !== undefined && fadeMs > 0;
    applyBrightness({ on, bri: isBrightnessLost ? undefined : bri, fadeMs });
    if (color !== undefined) applyColor(color, fadeMs ?? 0);
  }

  /** The state in the gateway's records, which is stale for a bulb without power. */
  function getReportedLight() {
    advanceBrightnessFade();
    return { ...light };
  }

  function getVisibleLight() {
    const reportedLight = getReportedLight();
    return { ...reportedLight, on: reportedLight.on && hasPower };
  }

  /** A bulb that gets power back lights up and announces itself to the gateway. */
  function setPower(isPowered) {
    if (isPowered && !hasPower) Object.assign(light, { on: true, reachable: true });
    hasPower = isPowered;
  }

  return { applyRequest, getReportedLight, getVisibleLight, setPower };
}
