/** HSV colors as a left-to-right gradient. `style` sets the size and the radius. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/tokens';
import { convertHsvToHex } from '../utils/color';

const START_POINT = { x: 0, y: 0.5 };
const END_POINT = { x: 1, y: 0.5 };

export default function GradientBar({ colors, style, children }) {
  const hexColors = colors.map(convertHsvToHex);
  // The native gradient requires at least two stops.
  const stops = hexColors.length === 1 ? [hexColors[0], hexColors[0]] : hexColors;
  return (
    <LinearGradient colors={stops} start={START_POINT} end={END_POINT} style={[styles.bar, style]}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.xl, borderRadius: radii.small },
});
