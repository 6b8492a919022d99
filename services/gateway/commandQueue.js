/**
 * Sends every request to the gateway, one at a time: the job list picks the job, and the rate
 * limiter the slot. A job stays in the list until its reply, so a new connection continues it.
 */
import { GatewayError } from './gatewayError';
import { createJobList } from './jobList';
import { JOB_PRIORITY } from './jobPriority';
import { TIMER_TOLERANCE_MS } from './rateLimiter';

/** Below LightJob's MAX_REFUSAL_COUNT, so a refusing gateway is lost before a bulb is marked. */
const REFUSALS_BEFORE_PROBE = 2;

export function createCommandQueue({ lightCache, rateLimiter, onLightFailure, onConnectionError }) {
  const jobList = createJobList({ lightCache, rateLimiter, onLightFailure });
  const idleListeners = [];
  let connection = null;
  let isRequestInFlight = false;
  let refusalCount = 0;
  let timer = null;
  let timerDueMs = Infinity;

  /** Waits for a microtask, so that the commands of one change are ordered and planned together. */
  function scheduleDispatch() {
    Promise.resolve().then(dispatchJobs);
  }

  function dispatchJobs() {
    const nowMs = performance.now();
    const nominalMs = Math.max(Math.min(timerDueMs, nowMs), nowMs - TIMER_TOLERANCE_MS);
    clearTimeout(timer);
    timerDueMs = Infinity;

    while (connection && !isRequestInFlight) {
      const nextSlotMs = rateLimiter.getNextSlotMs();
      const { job, startMs } = jobList.selectNextJob(Math.max(nowMs, nextSlotMs));
      if (!job) break;
      if (startMs > nowMs) {
        timerDueMs = startMs;
        timer = setTimeout(dispatchJobs, Math.ceil(startMs - nowMs));
        break;
      }
      startJob(job, Math.max(nominalMs, nextSlotMs, job.dueMs));
    }

    if (idleListeners.length > 0 && !jobList.hasPendingCommand()) {
      idleListeners.splice(0).forEach((listener) => listener());
    }
  }

  function startJob(job, slotMs) {
    const reply = job.sendRequest(connection, slotMs);
    if (reply) {
      rateLimiter.recordRequest(slotMs, { isUrgent: job.priority === JOB_PRIORITY.urgent });
      awaitReply(job, reply);
    } else {
      jobList.finishTurn(job);
    }
  }

  async function awaitReply(job, reply) {
    const requestConnection = connection;
    const sentMs = performance.now();
    isRequestInFlight = true;
    try {
      await reply;
      refusalCount = 0;
      rateLimiter.recordReply(performance.now() - sentMs);
    } catch (error) {
      if (connection === requestConnection) handleError(job, error);
    } finally {
      isRequestInFlight = false;
      jobList.finishTurn(job);
      dispatchJobs();
    }
  }

  function handleError(job, error) {
    if (error.code === 'refused') {
      refusalCount += 1;
      rateLimiter.recordRefusal();
    }
    const isErrorReply = error.code === 'refused' || error.code === 'notFound';
    if (isErrorReply && job.priority !== JOB_PRIORITY.probe) {
      job.handleErrorReply(error);
      probeAfterRefusals();
    } else {
      onConnectionError();
    }
  }

  /** Resolves with the result of `read(connection)`, which makes one request. */
  function enqueueRead(read, options) {
    scheduleDispatch();
    return jobList.addRead(read, options);
  }

  /** A gateway that also refuses to list its devices counts as lost, which handleError reports. */
  async function probeAfterRefusals() {
    if (refusalCount < REFUSALS_BEFORE_PROBE) return;
    const options = { priority: JOB_PRIORITY.probe };
    await enqueueRead(() => connection.listDeviceIds(), options).catch(() => {});
  }

  return {
    enqueueRead,
    probeAfterRefusals,
    /** Nothing is sent while `newConnection` is null. */
    setConnection(newConnection) {
      connection = newConnection;
      scheduleDispatch();
    },
    enqueueCommand(lightId, command) {
      jobList.addCommand(lightId, command);
      scheduleDispatch();
    },
    cancelCommands(lightIds) {
      jobList.cancelCommands(lightIds);
      scheduleDispatch();
    },
    cancelNonUrgentJobs() {
      jobList.cancelNonUrgentJobs(new GatewayError('closed', 'The gateway is not reachable'));
      scheduleDispatch();
    },
    clearJobs() {
      jobList.clearJobs(new GatewayError('closed', 'The client is disconnected'));
      dispatchJobs();
    },
    waitUntilIdle() {
      scheduleDispatch();
      return new Promise((resolve) => idleListeners.push(resolve));
    },
  };
}
