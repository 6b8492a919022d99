/**
 * The order of the command queue: urgent jobs first, then round robin, and last the jobs that only
 * use a spare slot, which is one that no other job and no announced command needs.
 */
import { LightJob } from './lightJob';
import { LIGHT_INTERVAL_MS } from './rateLimiter';
import { ReadJob } from './readJob';

/** How long a slot stays reserved for an announced command that has not arrived. */
const RESERVATION_TIMEOUT_MS = 100;
/** A mode that leaves no spare slot gives one up to a read this often. */
const SPARE_SLOT_TIMEOUT_MS = 30_000;

export function createJobList({ lightCache, rateLimiter, onLightFailure }) {
  /** By light id. A job outlives its command, because it knows when the bulb is ready again. */
  const lightJobs = new Map();
  /** In order of arrival. A command that replaces another keeps its position. */
  const pendingJobs = new Set();

  function getFadeStepMs() {
    const nowMs = performance.now();
    let busyCount = 0;
    for (const job of lightJobs.values()) {
      if (job.isPending || job.colorFadeEndMs > nowMs) busyCount += 1;
    }
    return rateLimiter.computeFadeStepMs(busyCount);
  }

  function addCommand(lightId, command) {
    if (!lightJobs.has(lightId)) {
      const options = { lightCache, getFadeStepMs, onFailure: onLightFailure };
      lightJobs.set(lightId, new LightJob(lightId, options));
    }
    const job = lightJobs.get(lightId);
    job.setCommand(command);
    if (job.isPending) pendingJobs.add(job);
  }

  function addRead(read, needsSpareSlot) {
    const job = new ReadJob(read, needsSpareSlot);
    pendingJobs.add(job);
    return job.result;
  }

  function findEarliestJob(earliestMs, needsSpareSlot) {
    let next = { job: null, startMs: Infinity };
    for (const job of pendingJobs) {
      if (job.needsSpareSlot !== needsSpareSlot) continue;
      const startMs = Math.max(earliestMs, job.dueMs);
      const winsTie = startMs === next.startMs && job.isUrgent && !next.job.isUrgent;
      if (startMs < next.startMs || winsTie) next = { job, startMs };
    }
    return next;
  }

  /** Returns `{ job, startMs }`, with a null job if none is pending. */
  function selectNextJob(earliestMs) {
    const regular = findEarliestJob(earliestMs, false);
    const spare = findEarliestJob(earliestMs, true);
    if (!spare.job) return regular;

    const durationMs = Math.max(LIGHT_INTERVAL_MS, rateLimiter.getTiming().replyTimeMs ?? 0);
    for (const { nextCommandMs } of lightJobs.values()) {
      if (spare.startMs + durationMs > nextCommandMs) {
        spare.startMs = Math.max(spare.startMs, nextCommandMs + RESERVATION_TIMEOUT_MS);
      }
    }
    return spare.startMs + durationMs <= regular.startMs ? spare : regular;
  }

  /** Moves the job to the end, or removes it if it is done. An urgent job keeps its position. */
  function finishTurn(job) {
    if (!job.isUrgent) pendingJobs.delete(job);
    if (job.isPending) pendingJobs.add(job);
  }

  function promoteOverdueRead() {
    const overdueMs = performance.now() - SPARE_SLOT_TIMEOUT_MS;
    for (const job of pendingJobs) {
      if (job instanceof ReadJob && job.needsSpareSlot && job.dueMs < overdueMs) {
        job.needsSpareSlot = false;
        finishTurn(job);
      }
    }
  }

  /** Cancels the jobs that match `predicate`. A cancelled read rejects with `error`. */
  function cancelJobs(predicate, error) {
    for (const job of new Set([...lightJobs.values(), ...pendingJobs])) {
      if (!predicate(job)) continue;
      job.cancel(error);
      pendingJobs.delete(job);
    }
  }

  return {
    addCommand,
    addRead,
    selectNextJob,
    finishTurn,
    promoteOverdueRead,
    hasPendingCommand: () => [...lightJobs.values()].some((job) => job.isPending),
    cancelCommands: () => cancelJobs((job) => job instanceof LightJob),
    cancelNonUrgentJobs: (error) => cancelJobs((job) => !job.isUrgent, error),
    clearJobs(error) {
      cancelJobs(() => true, error);
      lightJobs.clear();
    },
  };
}
