/**
 * Decides when the lights change. One source drives them at a time: the tracker's predicted beats
 * while it is locked, else the level rule's beats, else the tapped tempo.
 */
import { SENSITIVITY_RANGE } from '../../../constants/limits';
import { convertBpmToPeriodMs } from '../../audio/tapTempo';
import { computeBeatsPerChange } from './beatsPerChange';
import { createChangeLimiter } from './changeLimiter';
import { createMetronome } from './metronome';
import { computeChangeSpreadMs } from './requestBudget';

/** A longer gap between two beats is a pause in the music. */
export const MAX_BEAT_INTERVAL_MS = 2000;

const DEFAULT_BEAT_INTERVAL_MS = 500;
const TAP_TAKEOVER_DELAY_MS = 3000;
/** Level beats are timed to the 50 ms frame, so each of two can be a frame off. */
const MAX_LEVEL_BEAT_DELAY_MS = 100;
/** At 180 BPM a delay passes on to every later beat, and only a skipped beat removes it. */
const MAX_GRID_BEAT_DELAY_MS = 40;

/**
 * Calls `onChange({ periodMs, beatCount, isPredicted })`, where beatCount is the number of beats
 * until the next change, and `onTrackedBeat()` at the time of each predicted beat.
 */
export function createBeatScheduler({
  gateway,
  flashClock,
  getConfig,
  isBurstActive,
  onChange,
  onTrackedBeat,
}) {
  const startTimeMs = performance.now();
  const changeLimiter = createChangeLimiter(flashClock);
  const trackerMetronome = createMetronome(handleTrackerTick);
  const tapMetronome = createMetronome(handleTapTick);
  const indicatorMetronome = createMetronome(handleIndicatorTick);
  let trackerGrid = null;
  let isTrackerDriving = false;
  let lastSoundTimeMs = -Infinity;
  let lastBeatTimeMs = startTimeMs;
  let levelRuleResumeTimeMs = -Infinity;
  let lastChangeTimeMs = -Infinity;
  let beatIntervalMs = DEFAULT_BEAT_INTERVAL_MS;
  let gridBeatIndex = -1;

  /** The lock outlasts a short silence: quiet music dips below silenceDb between its beats. */
  function getLockedGrid() {
    const { settings, hasMicrophone } = getConfig();
    const isMusicPlaying = performance.now() - lastSoundTimeMs <= MAX_BEAT_INTERVAL_MS;
    return settings.beatSync && hasMicrophone && isMusicPlaying ? trackerGrid : null;
  }

  function getTapGrid() {
    const { settings, lastTapTimeMs } = getConfig();
    if (settings.tapBpm === null) return null;
    const periodMs = convertBpmToPeriodMs(settings.tapBpm);
    return { periodMs, beatTimeMs: lastTapTimeMs ?? startTimeMs };
  }

  function emitChange(change) {
    lastChangeTimeMs = performance.now();
    beatIntervalMs = change.periodMs;
    onChange(change);
  }

  function requestGridChange({ beatTimeMs, periodMs, dueTimeMs }, beatCount) {
    // The microphone has yet to hear this beat, which must not change the lights a second time.
    levelRuleResumeTimeMs = beatTimeMs + periodMs / 2;
    gridBeatIndex += 1;
    if (gridBeatIndex % beatCount !== 0) return;
    changeLimiter.requestChange(() => emitChange({ periodMs, beatCount, isPredicted: true }), {
      dueTimeMs,
      maxDelayMs: MAX_GRID_BEAT_DELAY_MS,
    });
  }

  function handleTrackerTick(tick) {
    if (!getLockedGrid()) return;
    // The level rule stays in charge until this tick: a new lock can be too late for the next beat.
    isTrackerDriving = true;
    lastBeatTimeMs = tick.beatTimeMs;
    const sensitivity = isBurstActive() ? SENSITIVITY_RANGE.max : getConfig().settings.sensitivity;
    requestGridChange(tick, computeBeatsPerChange(tick.periodMs, sensitivity));
  }

  function handleTapTick(tick) {
    const hasRecentBeat = performance.now() - lastBeatTimeMs < TAP_TAKEOVER_DELAY_MS;
    if (getLockedGrid() || (getConfig().hasMicrophone && hasRecentBeat)) return;
    requestGridChange(tick, computeBeatsPerChange(tick.periodMs, SENSITIVITY_RANGE.max));
  }

  function handleIndicatorTick() {
    if (getLockedGrid()) onTrackedBeat();
  }

  function emitLevelChange() {
    const elapsedMs = performance.now() - lastChangeTimeMs;
    const periodMs = elapsedMs <= MAX_BEAT_INTERVAL_MS ? elapsedMs : beatIntervalMs;
    emitChange({ periodMs, beatCount: 1, isPredicted: false });
  }

  function handleLevelBeat() {
    const nowMs = performance.now();
    lastBeatTimeMs = nowMs;
    if (isTrackerDriving || nowMs < levelRuleResumeTimeMs) return;
    changeLimiter.requestChange(emitLevelChange, {
      dueTimeMs: nowMs,
      maxDelayMs: MAX_LEVEL_BEAT_DELAY_MS,
    });
  }

  function updateSchedule() {
    const { latencyCompensationMs, lightIds } = getConfig();
    const spreadMs = computeChangeSpreadMs(lightIds.length, gateway.getTiming());
    const leadMs = latencyCompensationMs + spreadMs / 2;
    trackerMetronome.followGrid(getLockedGrid(), leadMs);
    tapMetronome.followGrid(getTapGrid(), leadMs);
    indicatorMetronome.followGrid(getLockedGrid(), 0);
  }

  function handleFrame({ levelDb, beatGrid, isBeat }) {
    trackerGrid = beatGrid;
    if (levelDb >= getConfig().settings.silenceDb) lastSoundTimeMs = performance.now();
    if (!getLockedGrid()) isTrackerDriving = false;
    if (isBeat) handleLevelBeat();
    updateSchedule();
  }

  function stop() {
    trackerMetronome.stop();
    tapMetronome.stop();
    indicatorMetronome.stop();
    changeLimiter.stop();
  }

  return { handleFrame, updateSchedule, getLockedGrid, stop };
}
