/** Of the jobs that can start in a slot, the one with the highest priority gets it. */
export const JOB_PRIORITY = {
  /** Takes only a slot that no other job and no announced command needs. */
  spare: 0,
  regular: 1,
  /** A read that has waited too long for a spare slot. */
  overdue: 2,
  /** All off and restore. These also outlast a lost connection. */
  urgent: 3,
  /** The read that tells a refusing gateway from a faulty bulb. */
  probe: 4,
};
