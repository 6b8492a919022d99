import { useSyncExternalStore } from 'react';
import { formatCountdown } from '../utils/format';

/** Well under a second, so that timer jitter never makes the countdown skip a number. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the time until `deadline` (epoch ms) as text, and renders only when that changes. */
export default function useCountdown(deadline) {
  return useSyncExternalStore(subscribeToClock, () => formatCountdown(deadline - Date.now()));
}
