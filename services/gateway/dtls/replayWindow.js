/** Detects duplicated and replayed records by their sequence number (RFC 6347, section 4.1.2.6). */

/** The RFC's default. */
export const REPLAY_WINDOW_SIZE = 64;

export function createReplayWindow() {
  // Each slot holds the last accepted sequence number that maps to it.
  const slots = new Array(REPLAY_WINDOW_SIZE).fill(null);
  let highestSequenceNumber = 0;

  return {
    /** Call only for an authentic record. Returns false if it is a duplicate or too old to tell. */
    acceptSequenceNumber(sequenceNumber) {
      const slotIndex = sequenceNumber % REPLAY_WINDOW_SIZE;
      const isTooOld = sequenceNumber <= highestSequenceNumber - REPLAY_WINDOW_SIZE;
      if (isTooOld || slots[slotIndex] === sequenceNumber) return false;
      slots[slotIndex] = sequenceNumber;
      highestSequenceNumber = Math.max(highestSequenceNumber, sequenceNumber);
      return true;
    },
  };
}
