/**
 * The requests that the client makes on its own while connected, all in spare slots. The gateway
 * notices a bulb without power only when a command to it fails, so bulbs are read again after
 * commands; unreachable bulbs are read until they return; and an idle session is pinged.
 */

const CHECK_INTERVAL_MS = 1000;
const PING_INTERVAL_MS = 10_000;
/** The time that the gateway gets to find that a command was not delivered. */
const DELIVERY_TIMEOUT_MS = 3000;
/** Per bulb. Frequent polling is reported to hang the gateway. */
const REACHABLE_READ_INTERVAL_MS = 30_000;
const UNREACHABLE_READ_INTERVAL_MS = 15_000;

export function createHealthChecks({ enqueueRead, lightCache, rateLimiter }) {
  /** By light id: the time of the first write since the bulb was last read, and of that read. */
  const writeMsById = new Map();
  const readMsById = new Map();
  let isForeground = true;
  let isChecking = false;
  let startMs = 0;
  let timer = null;

  function computeReadDueMs({ id, reachable }) {
    if (!reachable) return (readMsById.get(id) ?? startMs) + UNREACHABLE_READ_INTERVAL_MS;
    return Math.max(
      (writeMsById.get(id) ?? Infinity) + DELIVERY_TIMEOUT_MS,
      (readMsById.get(id) ?? -Infinity) + REACHABLE_READ_INTERVAL_MS,
    );
  }

  function findMostOverdueLightId(nowMs) {
    let mostOverdue = { lightId: null, dueMs: nowMs };
    for (const light of lightCache.getLights()) {
      const dueMs = computeReadDueMs(light);
      if (dueMs < mostOverdue.dueMs) mostOverdue = { lightId: light.id, dueMs };
    }
    return mostOverdue.lightId;
  }

  async function refreshLight(connection, lightId) {
    writeMsById.delete(lightId);
    readMsById.set(lightId, performance.now());
    const reading = await connection.readLight(lightId);
    if (reading) lightCache.applyRead(reading);
  }

  async function sendCheck(read) {
    isChecking = true;
    // The queue itself reports a lost connection, and a later check repeats a refused one.
    await enqueueRead(read, { needsSpareSlot: true }).catch(() => {});
    isChecking = false;
  }

  function runDueCheck() {
    const isIdleInBackground = !isForeground && writeMsById.size === 0;
    if (isChecking || isIdleInBackground) return;

    const nowMs = performance.now();
    const lightId = findMostOverdueLightId(nowMs);
    const idleMs = nowMs - Math.max(startMs, rateLimiter.getLastSlotMs());
    if (lightId !== null) {
      sendCheck((connection) => refreshLight(connection, lightId));
    } else if (isForeground && idleMs > PING_INTERVAL_MS - CHECK_INTERVAL_MS) {
      sendCheck((connection) => connection.ping());
    }
  }

  return {
    start() {
      startMs = performance.now();
      timer = setInterval(runDueCheck, CHECK_INTERVAL_MS);
    },
    stop() {
      clearInterval(timer);
      writeMsById.clear();
    },
    recordWrite(lightId) {
      if (!writeMsById.has(lightId)) writeMsById.set(lightId, performance.now());
    },
    setForeground(newIsForeground) {
      isForeground = newIsForeground;
    },
  };
}
