/** A small indicator light. `intensity` is a shared value from 0 (off) to 1. */
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../../constants/tokens';

export default function Led({ intensity, color = 'accent', size = 10 }) {
  const litStyle = useAnimatedStyle(() => ({ opacity: intensity.get() }));
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const glow = { backgroundColor: colors[color], boxShadow: `0 0 ${size}px ${colors[color]}` };

  return (
    <View style={[styles.unlit, circle]}>
      {/* iOS rebuilds the box shadow of a view whose own opacity changes. */}
      <Animated.View testID="led" style={litStyle}>
        <View style={[circle, glow]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  unlit: { backgroundColor: colors.track },
});
