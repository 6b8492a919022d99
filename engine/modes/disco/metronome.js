/** A timer that follows a beat grid while the grid is being corrected, one tick for each beat. */

/** A correction can move a tick into the past. Within this time it still looks on the beat. */
const MAX_LATENESS_MS = 60;

/** Calls `onTick({ beatTimeMs, periodMs, dueTimeMs })`; dueTimeMs is when the tick was to fire. */
export function createMetronome(onTick) {
  let timer;
  let lastBeatTimeMs = -Infinity;

  function stop() {
    clearTimeout(timer);
  }

  /** Ticks `leadMs` before each beat of `grid`, until the next call. A null grid stops it. */
  function followGrid(grid, leadMs) {
    stop();
    if (!grid) return;

    const { periodMs } = grid;
    const nowMs = performance.now();
    // A beat within half a period of the last one is the same beat on a corrected grid.
    const earliestMs = Math.max(nowMs + leadMs - MAX_LATENESS_MS, lastBeatTimeMs + periodMs / 2);
    const beatIndex = Math.ceil((earliestMs - grid.beatTimeMs) / periodMs);
    const beatTimeMs = grid.beatTimeMs + beatIndex * periodMs;
    const dueTimeMs = Math.max(beatTimeMs - leadMs, nowMs);

    timer = setTimeout(
      () => {
        lastBeatTimeMs = beatTimeMs;
        followGrid(grid, leadMs);
        onTick({ beatTimeMs, periodMs, dueTimeMs });
      },
      Math.ceil(dueTimeMs - nowMs),
    );
  }

  return { followGrid, stop };
}
