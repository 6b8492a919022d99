/**
 * Flashes the selected bulbs. The plan is computed again for every flash, so the rate follows the
 * settings, the selection and the gateway's reply time in both directions.
 */
import { BRIGHTNESS_RANGE, MIN_SAFE_FLASH_PERIOD_MS } from '../../constants/limits';
import { convertHsvToLightColor } from '../../utils/color';
import { estimateDeliveryMs } from './deliveryTime';
import { createRoundRobin } from './roundRobin';
import { createStatusReporter } from './statusReporter';
import { createFlashColorSelector } from './strobe/flashColors';
import { planFlashes, REQUESTS_PER_FLASH } from './strobe/flashPlan';

/** `flashClock` outlives the instance, so that a quick restart cannot exceed the rate. */
export function startStrobeMode({ gateway, random, flashClock, config: initialConfig, onStatus }) {
  const roundRobin = createRoundRobin();
  const selectNextColor = createFlashColorSelector(random);
  const statusReporter = createStatusReporter(onStatus);
  let config = initialConfig;
  /** 'starting', then 'dark' and 'lit' in turn. */
  let phase = 'starting';
  let gatewayIdleTimeMs = -Infinity;
  let stepTimer = null;

  function getPlan() {
    const { settings, lightIds } = config;
    const timing = gateway.getTiming();
    return planFlashes({ rateHz: settings.rateHz, lightCount: lightIds.length, timing });
  }

  function getFlashDelayMs() {
    const flashTimeMs = Math.max(
      flashClock.lastFlashTimeMs + getPlan().periodMs,
      gatewayIdleTimeMs,
    );
    return Math.ceil(flashTimeMs - performance.now());
  }

  /** A flash queued behind earlier requests would expire, so the next one waits for them. */
  function reserveGateway(requestCount) {
    const deliveryMs = estimateDeliveryMs(requestCount, gateway.getTiming());
    gatewayIdleTimeMs = Math.max(gatewayIdleTimeMs, performance.now()) + deliveryMs;
  }

  /** nextCommandInMs keeps the client's own reads from delaying the next flash. */
  function switchLightsOff(lightIds) {
    const options = { nextCommandInMs: getFlashDelayMs() };
    lightIds.forEach((lightId) => gateway.setLight(lightId, { on: false, fadeMs: 0 }, options));
  }

  function startFlash() {
    const { lightsPerFlash, onDurationMs } = getPlan();
    const lightIds = roundRobin.takeNext(config.lightIds, lightsPerFlash);
    const lightColor = convertHsvToLightColor(selectNextColor(config));
    const command = { on: true, bri: BRIGHTNESS_RANGE.max, ...lightColor, fadeMs: 0 };
    const options = { expires: true, nextCommandInMs: onDurationMs };
    lightIds.forEach((lightId) => gateway.setLight(lightId, command, options));
    reserveGateway(lightIds.length * REQUESTS_PER_FLASH);
    flashClock.lastFlashTimeMs = performance.now();
    phase = 'lit';
    scheduleStep(() => endFlash(lightIds), onDurationMs);
  }

  function endFlash(lightIds) {
    phase = 'dark';
    // A bulb that was deselected during the flash has been restored and must stay that way.
    switchLightsOff(lightIds.filter((lightId) => config.lightIds.includes(lightId)));
    scheduleStep(startFlash, getFlashDelayMs());
  }

  function reportPlan() {
    const { lightsPerFlash, effectiveRateHz } = getPlan();
    statusReporter.reportStatus({
      effectiveRateHz,
      isRoundRobin: lightsPerFlash < config.lightIds.length,
      isRateLowered: effectiveRateHz < config.settings.rateHz,
    });
  }

  function scheduleStep(runStep, delayMs) {
    clearTimeout(stepTimer);
    if (delayMs > 0) stepTimer = setTimeout(runStep, delayMs);
    else runStep();
    reportPlan();
  }

  /** Each bulb starts dark, so that the flashes stand out. */
  function darkenLights(lightIds) {
    reserveGateway(lightIds.length);
    switchLightsOff(lightIds);
  }

  /** The blackout counts as the end of a flash: with the restore at Stop, it makes one. */
  function startBlackout() {
    phase = 'dark';
    flashClock.lastFlashTimeMs = performance.now() - getPlan().onDurationMs;
    darkenLights(config.lightIds);
    scheduleStep(startFlash, getFlashDelayMs());
  }

  function getBlackoutDelayMs() {
    const lastOffTimeMs = flashClock.lastFlashTimeMs + getPlan().onDurationMs;
    return Math.ceil(lastOffTimeMs + MIN_SAFE_FLASH_PERIOD_MS - performance.now());
  }

  function update(nextConfig) {
    const addedIds = nextConfig.lightIds.filter((lightId) => !config.lightIds.includes(lightId));
    config = nextConfig;
    if (phase !== 'starting') darkenLights(addedIds);
    // A lit phase is never rescheduled, so every on is followed by its off.
    if (phase === 'dark') scheduleStep(startFlash, getFlashDelayMs());
  }

  function stop() {
    clearTimeout(stepTimer);
    statusReporter.stop();
  }

  scheduleStep(startBlackout, getBlackoutDelayMs());
  return { update, stop };
}
