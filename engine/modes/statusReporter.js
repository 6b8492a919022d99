/** Limits a mode's status reports, because each one renders the screen. */

const MIN_REPORT_INTERVAL_MS = 1000;

/** Calls onStatus with the newest status, only when it has changed and at most once a second. */
export function createStatusReporter(onStatus) {
  let newestStatus = null;
  let reportedStatus = {};
  let cooldownTimer = null;

  function flushStatus() {
    cooldownTimer = null;
    const fieldNames = Object.keys(newestStatus);
    if (fieldNames.every((name) => newestStatus[name] === reportedStatus[name])) return;
    reportedStatus = newestStatus;
    cooldownTimer = setTimeout(flushStatus, MIN_REPORT_INTERVAL_MS);
    onStatus(reportedStatus);
  }

  function reportStatus(status) {
    newestStatus = status;
    if (cooldownTimer === null) flushStatus();
  }

  return { reportStatus, stop: () => clearTimeout(cooldownTimer) };
}
