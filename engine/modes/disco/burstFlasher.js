/**
 * The flashes of a strobe burst. A flash is two requests per bulb, so the burst keeps to the few
 * bulbs whose requests fit into a beat, and the next change can light all of them again.
 */
import {
  computeRequestSpacingMs,
  countLightsPerChange,
  countRequestsWithin,
} from './requestBudget';

const SHARP_OFF = { on: false, fadeMs: 0 };

export function createBurstFlasher({ gateway, getConfig, takeLights, sendNextColor }) {
  let flashingIds = [];
  let offTimer;

  function getFlashingIds() {
    return flashingIds.filter((lightId) => getConfig().lightIds.includes(lightId));
  }

  function sendFlash({ bri, periodMs }) {
    const timing = gateway.getTiming();
    flashingIds = getFlashingIds();
    if (flashingIds.length === 0) {
      flashingIds = takeLights(
        Math.min(countLightsPerChange(timing), countRequestsWithin(periodMs / 2, timing)),
      );
    }

    // An earlier off command would replace an on command that is still queued.
    const litDurationMs = Math.max(
      flashingIds.length * computeRequestSpacingMs(timing),
      timing.lightIntervalMs,
    );
    const onOptions = { expires: true, nextCommandInMs: litDurationMs };
    const offOptions = { nextCommandInMs: periodMs - litDurationMs };

    flashingIds.forEach((lightId) => sendNextColor(lightId, { bri, fadeMs: 0 }, onOptions));
    clearTimeout(offTimer);
    offTimer = setTimeout(() => {
      getFlashingIds().forEach((lightId) => gateway.setLight(lightId, SHARP_OFF, offOptions));
    }, litDurationMs);
  }

  /** Ends the flashes. Returns the selected bulbs that may be dark. */
  function releaseLights() {
    clearTimeout(offTimer);
    const darkIds = getFlashingIds();
    flashingIds = [];
    return darkIds;
  }

  return { sendFlash, releaseLights, stop: () => clearTimeout(offTimer) };
}
