/**
 * Runs fake timers beside real sockets. The clock advances in small steps, with turns of the real
 * event loop between them for the datagrams. It stands still while the process is not scheduled, so
 * a loaded machine makes a test slower but causes no protocol timeout.
 */
import { setImmediate, setTimeout } from 'node:timers/promises';

const STEP_MS = 20;
/** A request and its response take four hops through the relay. */
const EVENT_LOOP_TURNS_PER_STEP = 4;
const WAIT_TIMEOUT_MS = 120_000;

async function advanceOneStep() {
  // On macOS a kernel thread delivers loopback datagrams, and it needs real time to run.
  await setTimeout(1);
  for (let turn = 0; turn < EVENT_LOOP_TURNS_PER_STEP; turn += 1) await setImmediate();
  await jest.advanceTimersByTimeAsync(STEP_MS);
}

export async function waitUntil(condition) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!condition()) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Still false after ${WAIT_TIMEOUT_MS} ms of fake time: ${condition}`);
    }
    await advanceOneStep();
  }
}

export function advanceTime(durationMs) {
  const endMs = performance.now() + durationMs;
  return waitUntil(() => performance.now() >= endMs);
}

export async function waitForResult(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await waitUntil(() => isSettled);
  return promise;
}
