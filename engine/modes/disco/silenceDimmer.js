/**
 * Brings every bulb to minBri during silence. It queues only what the gateway takes in the next
 * moment: dimming 50 bulbs at once would hold up the beats for 5 s after a short break.
 */
import { FRAME_DURATION_MS } from '../../audio/captureFormat';
import { createRoundRobin } from '../roundRobin';
import { computeRequestSpacingMs, countRequestsWithin } from './requestBudget';

export function createSilenceDimmer(gateway) {
  const roundRobin = createRoundRobin();
  let queueEmptyTimeMs = -Infinity;

  function isAtBrightness(lightId, brightness) {
    const light = gateway.getLight(lightId);
    return light?.on && light.brightness === brightness;
  }

  /** Call it for every silent frame. */
  function dimNextLights({ lightIds, settings: { minBri } }) {
    const nowMs = performance.now();
    const timing = gateway.getTiming();
    if (queueEmptyTimeMs - nowMs > FRAME_DURATION_MS) return;

    const undimmedIds = lightIds.filter((lightId) => !isAtBrightness(lightId, minBri));
    const batchSize = countRequestsWithin(timing.lightIntervalMs, timing);
    const batchIds = roundRobin.takeNext(undimmedIds, batchSize);
    batchIds.forEach((lightId) => gateway.setLight(lightId, { on: true, bri: minBri, fadeMs: 0 }));
    queueEmptyTimeMs =
      Math.max(queueEmptyTimeMs, nowMs) + batchIds.length * computeRequestSpacingMs(timing);
  }

  return { dimNextLights };
}
