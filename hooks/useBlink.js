import { useCallback } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

// Ends before the next beat at 220 BPM. The blink is information, so reduced motion keeps it.
const FADE_OUT_TIMING = { duration: 240, easing: Easing.quad, reduceMotion: ReduceMotion.Never };

/** Returns the `intensity` of a Led, and a function that lights it for a moment. */
export default function useBlink() {
  const intensity = useSharedValue(0);
  const triggerBlink = useCallback(() => {
    intensity.set(1);
    intensity.set(withTiming(0, FADE_OUT_TIMING));
  }, [intensity]);
  return { intensity, triggerBlink };
}
