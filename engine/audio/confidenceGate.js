/**
 * Decides whether the tempo is real. Some tempo always scores best, even in a conversation, and
 * the lights must not follow that one.
 */

/** Above what noise and speech reach by chance. */
const LOCK_THRESHOLDS = { confidence: 1.6, recentConfidence: 0.6 };
/** Lower, so that a sparse passage keeps the lock. */
const HOLD_THRESHOLDS = { confidence: 0.8, recentConfidence: 0.1 };

/** Returns whether the tracker is locked after a tempo estimate. */
export function shouldLock({ confidence, recentConfidence }, isLocked) {
  const thresholds = isLocked ? HOLD_THRESHOLDS : LOCK_THRESHOLDS;
  return confidence > thresholds.confidence && recentConfidence > thresholds.recentConfidence;
}
