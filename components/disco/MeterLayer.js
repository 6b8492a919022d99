/** A layer as wide as the level meter, whose left edge follows the shared value `levelDb`. */
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { computeMeterOffset } from './meterScale';

export default function MeterLayer({ levelDb, style, children }) {
  // The offset moves in whole bars, so most animation frames leave the view untouched.
  const offset = useDerivedValue(() => computeMeterOffset(levelDb.get()));
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style, offsetStyle]}>{children}</Animated.View>
  );
}
