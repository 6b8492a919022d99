/**
 * Turns each light change into commands for as many bulbs as the gateway can take. Each command
 * announces the next change (`nextCommandInMs`), so that the queue keeps that slot free.
 */
import { MIN_SAFE_FLASH_PERIOD_MS } from '../../../constants/limits';
import { selectRandomItem } from '../../../utils/random';
import { createRoundRobin } from '../roundRobin';
import { createBurstFlasher } from './burstFlasher';
import { createColorSequence } from './colorSequence';
import { countLightsPerChange } from './requestBudget';
import { planSmoothTransition } from './smoothTransition';

const MIX_TRANSITIONS = ['smooth', 'snap'];

export function createLightOutput({ gateway, random, getConfig }) {
  const roundRobin = createRoundRobin();
  const colorSequence = createColorSequence();
  const burstFlasher = createBurstFlasher({ gateway, getConfig, takeLights, sendNextColor });

  function takeLights(lightCount) {
    return roundRobin.takeNext(getConfig().lightIds, lightCount);
  }

  function sendNextColor(lightId, fields, options) {
    const color = colorSequence.selectNextColor(lightId, getConfig());
    gateway.setLight(lightId, { on: true, ...color, ...fields }, options);
  }

  function selectTransition() {
    const { transition } = getConfig().settings;
    return transition === 'mix' ? selectRandomItem(MIX_TRANSITIONS, random) : transition;
  }

  /** Lights the bulbs of a strobe burst again, in commands that never expire. Returns the count. */
  function relightFlashedLights(bri, nextCommandInMs) {
    const darkIds = burstFlasher.releaseLights();
    darkIds.forEach((lightId) => sendNextColor(lightId, { bri, fadeMs: 0 }, { nextCommandInMs }));
    return darkIds.length;
  }

  function sendChange({ bri, periodMs, beatCount, isPredicted, isBurst }) {
    const { settings } = getConfig();
    if (isBurst && settings.autoStyle === 'strobe') {
      // Without a beat grid, the next flash can come as early as the change limiter allows.
      burstFlasher.sendFlash({ bri, periodMs: isPredicted ? periodMs : MIN_SAFE_FLASH_PERIOD_MS });
      return;
    }

    const nextCommandInMs = periodMs * beatCount;
    const relitCount = relightFlashedLights(bri, nextCommandInMs);
    if (relitCount > 0) return;

    const isSmooth = !isBurst && selectTransition() === 'smooth';
    takeLights(countLightsPerChange(gateway.getTiming())).forEach((lightId) => {
      const fields = isSmooth
        ? planSmoothTransition(gateway.getLight(lightId), { bri, periodMs }, settings)
        : { bri, fadeMs: 0 };
      sendNextColor(lightId, fields, { expires: true, nextCommandInMs });
    });
  }

  return { sendChange, relightFlashedLights, stop: burstFlasher.stop };
}
