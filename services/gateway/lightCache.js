/** The last known state of each bulb, from reads and acknowledged writes. Lights are immutable. */
import { getRequestedOn } from './lightCommand';

/** The gateway acknowledges a write before it transmits it, so it may report the old state. */
const SETTLE_TIME_MS = 1000;

/** `onChange(light)` follows every change of a listed bulb, and `onWrite(lightId)` every write. */
export function createLightCache({ onChange, onWrite }) {
  let lights = new Map();
  const settledMsById = new Map();

  function storeLight(light) {
    lights.set(light.id, light);
    onChange(light);
  }

  function applyWrite(lightId, request) {
    const { bri, xy, mired, fadeMs = 0 } = request;
    const light = lights.get(lightId);
    if (!light) return;
    settledMsById.set(lightId, performance.now() + fadeMs + SETTLE_TIME_MS);
    onWrite(lightId);
    storeLight({
      ...light,
      on: getRequestedOn(request) ?? light.on,
      brightness: bri ?? light.brightness,
      colorXY: xy ?? light.colorXY,
      mired: mired ?? light.mired,
    });
  }

  function applyRead(reading) {
    const light = lights.get(reading.id);
    if (!light) return;
    const { name, type, reachable } = reading;
    const isSettling = light.reachable && performance.now() < settledMsById.get(light.id);
    const newLight = { ...light, ...(isSettling ? { name, type, reachable } : reading) };
    if (JSON.stringify(newLight) !== JSON.stringify(light)) storeLight(newLight);
  }

  return {
    applyWrite,
    applyRead,
    getLight: (lightId) => lights.get(lightId),
    getLights: () => [...lights.values()],
    markUnreachable(lightId) {
      const light = lights.get(lightId);
      if (light?.reachable) storeLight({ ...light, reachable: false });
    },
    replaceLights(newLights) {
      lights = new Map(newLights.map((light) => [light.id, light]));
    },
    clear() {
      lights.clear();
      settledMsById.clear();
    },
  };
}
