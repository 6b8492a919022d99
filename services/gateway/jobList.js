/** The order of the command queue: by priority, and round robin within a priority. */
import { createFlashGuard } from './flashGuard';
import { JOB_PRIORITY } from './jobPriority';
import { LightJob } from './lightJob';
import { LIGHT_INTERVAL_MS } from './rateLimiter';
import { ReadJob } from './readJob';

/** How long a slot stays reserved for an announced command that has not arrived. */
const RESERVATION_TIMEOUT_MS = 100;

export function createJobList({ lightCache, rateLimiter, onLightFailure }) {
  /** By light id. A job outlives its command, because it knows when the bulb is ready again. */
  const lightJobs = new Map();
  /** In order of arrival. A command that replaces another keeps its position. */
  const pendingJobs = new Set();
  const admitFlash = createFlashGuard();

  function getFadeStepMs() {
    const nowMs = performance.now();
    let busyCount = 0;
    for (const job of lightJobs.values()) {
      if (job.isPending || job.history.colorFadeEndMs > nowMs) busyCount += 1;
    }
    return rateLimiter.computeFadeStepMs(busyCount);
  }

  function addCommand(lightId, command) {
    if (!lightJobs.has(lightId)) {
      const options = {
        lightCache,
        rateLimiter,
        admitFlash,
        getFadeStepMs,
        onFailure: onLightFailure,
      };
      lightJobs.set(lightId, new LightJob(lightId, options));
    }
    const job = lightJobs.get(lightId);
    job.setCommand(command);
    if (job.isPending) pendingJobs.add(job);
  }

  function addRead(read, options) {
    const job = new ReadJob(read, options);
    pendingJobs.add(job);
    return job.result;
  }

  function findEarliestJob(earliestMs, { isSpare }) {
    let next = { job: null, startMs: Infinity };
    for (const job of pendingJobs) {
      if ((job.priority === JOB_PRIORITY.spare) !== isSpare) continue;
      const startMs = Math.max(earliestMs, job.dueMs);
      const winsTie = startMs === next.startMs && job.priority > next.job.priority;
      if (startMs < next.startMs || winsTie) next = { job, startMs };
    }
    return next;
  }

  /** Returns `{ job, startMs }`, with a null job if none is pending. */
  function selectNextJob(earliestMs) {
    const regular = findEarliestJob(earliestMs, { isSpare: false });
    const spare = findEarliestJob(earliestMs, { isSpare: true });
    if (!spare.job) return regular;

    const durationMs = Math.max(LIGHT_INTERVAL_MS, rateLimiter.getTiming().replyTimeMs ?? 0);
    for (const { nextCommandMs } of lightJobs.values()) {
      if (spare.startMs + durationMs > nextCommandMs) {
        spare.startMs = Math.max(spare.startMs, nextCommandMs + RESERVATION_TIMEOUT_MS);
      }
    }
    return spare.startMs + durationMs <= regular.startMs ? spare : regular;
  }

  /** Moves the job to the end, or removes it if it is done. */
  function finishTurn(job) {
    const keepsPosition = job.priority === JOB_PRIORITY.urgent && job.refusalCount === 0;
    if (!keepsPosition) pendingJobs.delete(job);
    if (job.isPending) pendingJobs.add(job);
    promoteOverdueRead();
  }

  /** Lets a read that found no spare slot go next, though never in the middle of a beat. */
  function promoteOverdueRead() {
    const jobs = [...pendingJobs];
    if (jobs.some((job) => job.canExpire)) return;
    const nowMs = performance.now();
    const overdueRead = jobs.find((job) => job instanceof ReadJob && job.overdueMs <= nowMs);
    if (overdueRead) overdueRead.priority = JOB_PRIORITY.overdue;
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
    hasPendingCommand: () => [...lightJobs.values()].some((job) => job.isPending),
    cancelCommands(lightIds) {
      cancelJobs((job) => lightIds.includes(job.lightId));
    },
    cancelNonUrgentJobs(error) {
      cancelJobs((job) => job.priority !== JOB_PRIORITY.urgent, error);
    },
    clearJobs(error) {
      cancelJobs(() => true, error);
      lightJobs.clear();
    },
  };
}
