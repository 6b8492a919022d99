/** Turns accelerometer samples into shakes. One shake spans many samples, hence the debounce. */

const SHAKE_THRESHOLD_G = 2.5;
const SHAKE_DEBOUNCE_MS = 2000;

/** Returns a listener for samples `{ x, y, z }` in g. */
export function createShakeDetector(onShake) {
  let lastShakeTimeMs = -Infinity;

  return function handleSample({ x, y, z }) {
    const timeMs = performance.now();
    if (Math.hypot(x, y, z) <= SHAKE_THRESHOLD_G) return;
    if (timeMs - lastShakeTimeMs < SHAKE_DEBOUNCE_MS) return;
    lastShakeTimeMs = timeMs;
    onShake();
  };
}
