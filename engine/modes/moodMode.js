/** Cycles the bulbs through a palette until the sleep deadline, then fades them to off. */
import { startColorCycle } from './mood/colorCycle';
import { SLEEP_FADE_MS, startSleepFade } from './mood/sleepFade';
import { createStatusReporter } from './statusReporter';

/** Timers stand still while the phone sleeps, so the wall-clock deadline is polled. */
const DEADLINE_POLL_INTERVAL_MS = 1000;
/** This long after the deadline, someone may have switched the bulbs on for another purpose. */
export const MAX_OVERDUE_MS = 10 * 60_000;

/** `onFinish({ hasFaded })` is called at the end of the sleep timer, and never synchronously. */
export function startMoodMode({ gateway, random, config: initialConfig, onStatus, onFinish }) {
  const statusReporter = createStatusReporter(onStatus);
  const deadlineTimer = setInterval(() => update(config), DEADLINE_POLL_INTERVAL_MS);
  let config = initialConfig;
  let isPastDeadline = getOverdueMs() >= 0;
  let phase = startPhase();

  function getOverdueMs() {
    return Date.now() - (config.settings.sleepEndsAt ?? Infinity);
  }

  function startCycling() {
    const onSchedule = (nextCycleAt) =>
      statusReporter.reportStatus({ nextCycleAt, isFadingOut: false });
    return startColorCycle({ gateway, random, config, onSchedule });
  }

  function startFadingOut() {
    const shouldFade = getOverdueMs() <= MAX_OVERDUE_MS;
    const durationMs = shouldFade ? SLEEP_FADE_MS : 0;
    const finishTimer = setTimeout(() => onFinish({ hasFaded: shouldFade }), durationMs);
    if (shouldFade) {
      startSleepFade({ gateway, lightIds: config.lightIds });
      statusReporter.reportStatus({ nextCycleAt: null, isFadingOut: true });
    }
    return { stop: () => clearTimeout(finishTimer) };
  }

  function startPhase() {
    return isPastDeadline ? startFadingOut() : startCycling();
  }

  /** A new sleep timer during the fade brings the colors back. */
  function update(nextConfig) {
    const wasPastDeadline = isPastDeadline;
    config = nextConfig;
    isPastDeadline = getOverdueMs() >= 0;
    if (isPastDeadline !== wasPastDeadline) {
      phase.stop();
      phase = startPhase();
    } else if (!isPastDeadline) {
      phase.update(config);
    }
  }

  function stop() {
    clearInterval(deadlineTimer);
    phase.stop();
    statusReporter.stop();
  }

  return { update, stop };
}
