/**
 * Flashes the selected bulbs. The plan is computed again for every flash, so the rate follows the
 * settings, the selection and the gateway's reply time in both directions.
 */
import { BRIGHTNESS_RANGE } from '../../constants/limits';
import { convertHsvToLightColor } from '../../utils/color';
import { estimateDeliveryMs } from './deliveryTime';
import { createRoundRobin } from './roundRobin';
import { createStatusReporter } from './statusReporter';
import { createFlashColorSelector } from './strobe/flashColors';
import { planFlashes } from './strobe/flashPlan';

/** `flashClock` outlives the instance, so that a quick restart cannot exceed the rate. */
export function startStrobeMode({ gateway, random, flashClock, config: initialConfig, onStatus }) {
  const roundRobin = createRoundRobin();
  const selectNextColor = createFlashColorSelector(random);
  const statusReporter = createStatusReporter(onStatus);
  let config = { lightIds: [] };
  let blackoutEndTimeMs = -Infinity;
  let onTimer = null;
  let offTimer = null;

  function getPlan() {
    const { settings, lightIds } = config;
    const timing = gateway.getTiming();
    return planFlashes({ rateHz: settings.rateHz, lightCount: lightIds.length, timing });
  }

  function switchLightsOff(lightIds) {
    lightIds.forEach((lightId) => gateway.setLight(lightId, { on: false, fadeMs: 0 }));
  }

  /** A flash queued behind these off commands would expire, so the next one waits for them. */
  function startBlackout(lightIds) {
    switchLightsOff(lightIds);
    const deliveryMs = estimateDeliveryMs(lightIds.length, gateway.getTiming());
    blackoutEndTimeMs = Math.max(blackoutEndTimeMs, performance.now()) + deliveryMs;
  }

  function startFlash() {
    const { lightsPerFlash, onDurationMs } = getPlan();
    const lightIds = roundRobin.takeNext(config.lightIds, lightsPerFlash);
    const lightColor = convertHsvToLightColor(selectNextColor(config));
    const command = { on: true, bri: BRIGHTNESS_RANGE.max, ...lightColor, fadeMs: 0 };
    flashClock.lastFlashTimeMs = performance.now();
    offTimer = setTimeout(() => endFlash(lightIds), onDurationMs);
    lightIds.forEach((lightId) => gateway.setLight(lightId, command, { expires: true }));
  }

  function endFlash(lightIds) {
    offTimer = null;
    // A bulb that was deselected during the flash has been restored and must stay that way.
    switchLightsOff(lightIds.filter((lightId) => config.lightIds.includes(lightId)));
    scheduleFlash();
  }

  function scheduleFlash() {
    const { periodMs, lightsPerFlash, effectiveRateHz } = getPlan();
    const flashTimeMs = Math.max(flashClock.lastFlashTimeMs + periodMs, blackoutEndTimeMs);
    clearTimeout(onTimer);
    onTimer = setTimeout(startFlash, Math.max(0, Math.ceil(flashTimeMs - performance.now())));
    statusReporter.reportStatus({
      effectiveRateHz,
      isRoundRobin: lightsPerFlash < config.lightIds.length,
      isRateLowered: effectiveRateHz < config.settings.rateHz,
    });
  }

  function update(nextConfig) {
    startBlackout(nextConfig.lightIds.filter((lightId) => !config.lightIds.includes(lightId)));
    config = nextConfig;
    // During a flash, endFlash schedules the next one: every on is followed by its off.
    if (offTimer === null) scheduleFlash();
  }

  function stop() {
    clearTimeout(onTimer);
    clearTimeout(offTimer);
    statusReporter.stop();
  }

  update(initialConfig);
  return { update, stop };
}
