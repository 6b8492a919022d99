/** Shares a limited request budget among more bulbs than fit in it. */

export function createRoundRobin() {
  let nextIndex = 0;

  /** Returns up to `count` distinct items, continuing after the last call. `items` may change. */
  function takeNext(items, count) {
    if (items.length === 0) return [];
    const startIndex = nextIndex % items.length;
    const takenItems = [...items.slice(startIndex), ...items.slice(0, startIndex)].slice(0, count);
    nextIndex = (startIndex + takenItems.length) % items.length;
    return takenItems;
  }

  return { takeNext };
}
