/** A pulsing placeholder for content that is loading. Reanimated holds it still under reduced motion. */
import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../constants/tokens';

const PULSE_DURATION_MS = 900;
const MIN_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

export default function Skeleton({ width, height = 14 }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fade, REPEAT_FOREVER, true));
  }, [opacity]);

  const shape = { width, height, borderRadius: radii.small, backgroundColor: colors.border };
  return <Animated.View style={[shape, pulseStyle]} />;
}
