/**
 * The requests that the client makes on its own while connected, all in spare slots. The gateway
 * notices a bulb without power only when a command to it fails, so bulbs are read again after
 * commands; unreachable bulbs are read until they return; and an idle session is pinged.
 */

/** At most one check in this time: frequent polling is reported to hang the gateway. */
const CHECK_INTERVAL_MS = 2000;
const PING_INTERVAL_MS = 10_000;
/** The time that the gateway gets to find that a command was not delivered. */
const DELIVERY_TIMEOUT_MS = 3000;
const REACHABLE_READ_INTERVAL_MS = 30_000;
const UNREACHABLE_READ_INTERVAL_MS = 15_000;
/** A mode that uses every slot gives one up this often. */
const SPARE_SLOT_TIMEOUT_MS = 30_000;

/** Returns the light with the earliest due time before `nowMs`, or null. */
function findMostOverdueLight(lights, computeDueMs, nowMs) {
  let mostOverdue = { light: null, dueMs: nowMs };
  for (const light of lights) {
    const dueMs = computeDueMs(light);
    if (dueMs < mostOverdue.dueMs) mostOverdue = { light, dueMs };
  }
  return mostOverdue.light;
}

export function createHealthChecks({ enqueueRead, lightCache, rateLimiter }) {
  /** By light id: the time of the first write since the bulb was last read, and of that read. */
  const writeMsById = new Map();
  const readMsById = new Map();
  let isForeground = true;
  let isChecking = false;
  let startMs = 0;
  let timer = null;

  function findUnreachableLightToRead(nowMs) {
    const lights = lightCache.getLights().filter(({ reachable }) => !reachable);
    // However many they are, they take at most every second check.
    const intervalMs = Math.max(
      UNREACHABLE_READ_INTERVAL_MS,
      2 * CHECK_INTERVAL_MS * lights.length,
    );
    const computeDueMs = ({ id }) => (readMsById.get(id) ?? startMs) + intervalMs;
    return findMostOverdueLight(lights, computeDueMs, nowMs);
  }

  function findWrittenLightToRead(nowMs) {
    const computeDueMs = ({ id }) =>
      Math.max(
        (writeMsById.get(id) ?? Infinity) + DELIVERY_TIMEOUT_MS,
        (readMsById.get(id) ?? -Infinity) + REACHABLE_READ_INTERVAL_MS,
      );
    return findMostOverdueLight(lightCache.getLights(), computeDueMs, nowMs);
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
    await enqueueRead(read, { spareSlotTimeoutMs: SPARE_SLOT_TIMEOUT_MS }).catch(() => {});
    isChecking = false;
  }

  function runDueCheck() {
    const isIdleInBackground = !isForeground && writeMsById.size === 0;
    if (isChecking || isIdleInBackground) return;

    const nowMs = performance.now();
    const light = findUnreachableLightToRead(nowMs) ?? findWrittenLightToRead(nowMs);
    const idleMs = nowMs - Math.max(startMs, rateLimiter.getLastSlotMs());
    if (light) {
      sendCheck((connection) => refreshLight(connection, light.id));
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
