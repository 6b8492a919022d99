/** Turns each light change into commands for as many bulbs as the gateway can take. */
import { selectRandomItem } from '../../../utils/random';
import { createRoundRobin } from '../roundRobin';
import { createBurstFlasher } from './burstFlasher';
import { createColorSequence } from './colorSequence';
import { countLightsPerChange } from './requestBudget';
import { createSilenceDimmer } from './silenceDimmer';
import { createSmoothTransition } from './smoothTransition';

const MIX_TRANSITIONS = ['smooth', 'snap'];

export function createLightOutput({ gateway, random, getConfig }) {
  const roundRobin = createRoundRobin();
  const colorSequence = createColorSequence();
  const silenceDimmer = createSilenceDimmer(gateway);
  const burstFlasher = createBurstFlasher({ gateway, getConfig, takeLights, sendSnap });
  const smoothTransition = createSmoothTransition({
    gateway,
    getConfig,
    takeLights,
    selectNextColor,
  });

  function takeLights(lightCount) {
    return roundRobin.takeNext(getConfig().lightIds, lightCount);
  }

  function selectNextColor(lightId) {
    return colorSequence.selectNextColor(lightId, getConfig());
  }

  function sendSnap(lightId, bri, options) {
    gateway.setLight(lightId, { on: true, bri, ...selectNextColor(lightId), fadeMs: 0 }, options);
  }

  function selectTransition() {
    const { transition } = getConfig().settings;
    return transition === 'mix' ? selectRandomItem(MIX_TRANSITIONS, random) : transition;
  }

  /** Lights the bulbs of a strobe burst again, with commands that never expire. Returns their count. */
  function relightFlashedLights(bri) {
    const darkIds = burstFlasher.releaseLights();
    darkIds.forEach((lightId) => sendSnap(lightId, bri, { expires: false }));
    return darkIds.length;
  }

  /** `change` is `{ bri, periodMs, beatCount, isBurst }`. */
  function sendChange(change) {
    smoothTransition.cancelBrightness();
    if (change.isBurst && getConfig().settings.autoStyle === 'strobe') {
      burstFlasher.sendFlash(change);
      return;
    }

    const relitCount = relightFlashedLights(change.bri);
    if (relitCount > 0) return;

    if (change.isBurst || selectTransition() === 'snap') {
      const lightIds = takeLights(countLightsPerChange(gateway.getTiming()));
      lightIds.forEach((lightId) => sendSnap(lightId, change.bri, { expires: true }));
    } else {
      smoothTransition.sendChange(change);
    }
  }

  function dimLights() {
    smoothTransition.cancelBrightness();
    silenceDimmer.dimNextLights(getConfig());
  }

  function stop() {
    smoothTransition.cancelBrightness();
    burstFlasher.releaseLights();
  }

  return { sendChange, relightFlashedLights, dimLights, stop };
}
