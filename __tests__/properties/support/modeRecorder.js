/** Observes the real modes from outside: how many run, and when each starts a flash. */

export const modeRecord = { runningCount: 0, maxRunningCount: 0, flashTimesMs: [] };

export function resetModeRecord() {
  Object.assign(modeRecord, { runningCount: 0, maxRunningCount: 0, flashTimesMs: [] });
}

/** Beat colors and flashes are the commands that expire. A multi-bulb change counts once. */
function recordFlashes(gateway) {
  function setLight(lightId, state, options) {
    const { flashTimesMs } = modeRecord;
    const nowMs = performance.now();
    if (options?.expires && flashTimesMs.at(-1) !== nowMs) flashTimesMs.push(nowMs);
    gateway.setLight(lightId, state, options);
  }
  return { ...gateway, setLight };
}

/** Returns the mode's module with its start function, `exportName`, reporting to modeRecord. */
export function recordMode(enginePath, exportName) {
  const modeModule = jest.requireActual(`../../../engine/${enginePath}`);
  function startRecordedMode(options) {
    modeRecord.runningCount += 1;
    modeRecord.maxRunningCount = Math.max(modeRecord.maxRunningCount, modeRecord.runningCount);
    const mode = modeModule[exportName]({ ...options, gateway: recordFlashes(options.gateway) });
    return {
      ...mode,
      stop() {
        modeRecord.runningCount -= 1;
        mode.stop();
      },
    };
  }
  return { ...modeModule, [exportName]: startRecordedMode };
}
