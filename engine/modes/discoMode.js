/** Disco: turns analysis frames and a tapped tempo into light changes. */
import { MIN_SAFE_FLASH_PERIOD_MS } from '../../constants/limits';
import { createBeatDetector } from '../audio/beatDetector';
import { FRAME_DURATION_MS } from '../audio/captureFormat';
import { createSilenceDetector } from '../audio/silenceDetector';
import { convertPeriodMsToBpm } from '../audio/tapTempo';
import { createBeatScheduler, MAX_BEAT_INTERVAL_MS } from './disco/beatScheduler';
import { createBrightnessMapper } from './disco/brightnessMapper';
import { createBurstTrigger } from './disco/burstTrigger';
import { createLightOutput } from './disco/lightOutput';
import { createSilenceDimmer } from './disco/silenceDimmer';
import { createStatusReporter } from './statusReporter';

/**
 * `config` has settings, palette, lightIds, latencyCompensationMs, hasMicrophone and lastTapTimeMs.
 * `liveEvents` gets 'level' for each frame, 'change' for each light change and 'beat' for each
 * tracked beat. stop() sends nothing, so a bulb in a strobe burst can be left off.
 */
export function startDiscoMode({
  gateway,
  random,
  config: initialConfig,
  onStatus,
  liveEvents,
  flashClock,
}) {
  let config = initialConfig;
  let lastFrame = null;
  let isBurst = false;
  let burstTimer;
  let lastAudibleChangeTimeMs = -Infinity;

  const getConfig = () => config;
  const beatDetector = createBeatDetector();
  const silenceDetector = createSilenceDetector();
  const brightnessMapper = createBrightnessMapper();
  const burstTrigger = createBurstTrigger();
  const silenceDimmer = createSilenceDimmer(gateway);
  const lightOutput = createLightOutput({ gateway, random, getConfig });
  const statusReporter = createStatusReporter(onStatus);
  const scheduler = createBeatScheduler({
    gateway,
    flashClock,
    getConfig,
    isBurstActive: () => isBurst,
    onChange: changeLights,
    onTrackedBeat: () => liveEvents.emit('beat'),
  });

  function reportStatus() {
    const grid = scheduler.getLockedGrid();
    statusReporter.reportStatus({
      levelDb: lastFrame && Math.round(lastFrame.levelDb),
      isSilent: lastFrame?.isSilent ?? false,
      isLocked: grid !== null,
      detectedBpm: grid && Math.round(convertPeriodMsToBpm(grid.periodMs)),
      isBurst,
    });
  }

  function computeBrightness(levelWindowMs) {
    if (isBurst || !config.hasMicrophone) return config.settings.maxBri;
    if (lastFrame?.isSilent) return config.settings.minBri;
    return brightnessMapper.computeBrightness(levelWindowMs, config.settings);
  }

  function cancelBurst() {
    isBurst = false;
    clearTimeout(burstTimer);
    burstTrigger.cancelBurst();
    lightOutput.relightFlashedLights(computeBrightness(MAX_BEAT_INTERVAL_MS));
  }

  function changeLights({ periodMs, beatCount, isPredicted }) {
    const isAudible = lastFrame !== null && !lastFrame.isSilent;
    isBurst = config.settings.autoDisco && isAudible && burstTrigger.countChange(beatCount);
    // A predicted beat has not sounded yet, so the previous beat stands for its level.
    const bri = computeBrightness(isPredicted ? periodMs : FRAME_DURATION_MS);
    lightOutput.sendChange({ bri, periodMs, beatCount, isPredicted, isBurst });

    clearTimeout(burstTimer);
    if (isBurst) burstTimer = setTimeout(cancelBurst, MAX_BEAT_INTERVAL_MS);
    if (isAudible) lastAudibleChangeTimeMs = performance.now();
    liveEvents.emit('change');
  }

  function handleSilence() {
    // The last change may be ahead of a beat that is about to end the silence.
    if (performance.now() - lastAudibleChangeTimeMs < MIN_SAFE_FLASH_PERIOD_MS) return;
    if (isBurst) cancelBurst();
    silenceDimmer.dimNextLights(config);
  }

  function handleFrame({ levelDb, beatGrid }) {
    if (!config.hasMicrophone) return;
    const { isBeat, meanLevelDb, changeThresholdDb } = beatDetector.detectBeat(
      levelDb,
      config.settings,
    );
    const isSilent = silenceDetector.detectSilence(levelDb, config.settings);
    lastFrame = { levelDb, changeThresholdDb, isSilent };
    brightnessMapper.addLevel(levelDb);
    burstTrigger.addLoudness(meanLevelDb);

    scheduler.handleFrame({ levelDb, beatGrid, isBeat });
    if (isSilent) handleSilence();
    liveEvents.emit('level', lastFrame);
    reportStatus();
  }

  function update(nextConfig) {
    config = nextConfig;
    if (!config.hasMicrophone) lastFrame = null;
    if (!config.settings.autoDisco) burstTrigger.cancelBurst();
    scheduler.updateSchedule();
    reportStatus();
  }

  function stop() {
    clearTimeout(burstTimer);
    scheduler.stop();
    lightOutput.stop();
    statusReporter.stop();
  }

  update(initialConfig);
  return { handleFrame, update, stop };
}
