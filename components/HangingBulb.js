/**
 * One bulb of a PreviewFrame, drawn from two shared values: `color`, and `glow` from 0 (off) to 1.
 *
 * The glows are box shadows, because Reanimated can update those on the UI thread. An SVG gradient
 * stop is not a native view, so recoloring one would take a React render. The shadows are strings
 * and not arrays, so that Reanimated's shallow comparison skips a frame in which nothing changed.
 */
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../constants/tokens';

/** The center of each bulb, as a fraction of the frame's height. */
const CENTER_HEIGHTS = [0.4, 0.27, 0.46, 0.3, 0.42, 0.28, 0.47, 0.38];
const CORD_WIDTH = 1;
/** A wider blur costs more to draw, and shows seams between raster tiles in Chromium. */
const MAX_BLUR_RADIUS = 68;

export const MAX_BULB_COUNT = CENTER_HEIGHTS.length;

function computeDiameter(bulbCount) {
  return 48 - bulbCount * 3;
}

/** Returns the lengths of a box shadow: x offset, y offset, blur radius and spread distance. */
function formatOuterShadow(diameter, frameHeight) {
  const radius = diameter * 0.7 + frameHeight * 0.18;
  const blurRadius = Math.min(radius * 1.5, MAX_BLUR_RADIUS);
  return `0px ${frameHeight * 0.14}px ${blurRadius}px ${radius - diameter / 2}px`;
}

export default function HangingBulb({ index, bulbCount, frameHeight, color, glow }) {
  const gradientId = useId();
  const diameter = computeDiameter(bulbCount);
  const top = frameHeight * CENTER_HEIGHTS[index] - diameter / 2;
  const left = `${((index + 0.85) / (bulbCount + 0.7)) * 100}%`;
  const column = { left, width: diameter, marginLeft: -diameter / 2 };
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  const outerShadow = formatOuterShadow(diameter, frameHeight);
  const innerShadow = `0px 0px ${diameter * 0.8}px 2px`;

  const outerGlowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(glow.get(), [0, 1], [0.16, 0.62]),
    boxShadow: `${outerShadow} ${color.get()}`,
  }));
  const litGlassStyle = useAnimatedStyle(() => ({
    opacity: interpolate(glow.get(), [0, 0.3, 1], [0, 0.85, 1]),
    backgroundColor: color.get(),
    boxShadow: `${innerShadow} ${color.get()}`,
  }));

  return (
    <>
      <Animated.View style={[styles.outerGlow, column, circle, { top }, outerGlowStyle]} />
      <View style={[styles.bulb, column, { height: top + diameter }]}>
        <View style={styles.cord} />
        <View style={[styles.socket, { width: diameter * 0.36, height: diameter * 0.26 }]} />
        <View style={[styles.glass, circle]}>
          <Animated.View testID="lit-glass" style={[circle, litGlassStyle]}>
            <Svg width={diameter} height={diameter}>
              <Defs>
                <RadialGradient id={gradientId}>
                  <Stop offset={0.22} stopColor={colors.white} stopOpacity={1} />
                  <Stop offset={0.95} stopColor={colors.white} stopOpacity={0.08} />
                </RadialGradient>
              </Defs>
              <Circle cx="50%" cy="50%" r="50%" fill={`url(#${gradientId})`} />
            </Svg>
          </Animated.View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outerGlow: { position: 'absolute' },
  // Above the outer glow of every neighbor.
  bulb: { position: 'absolute', top: 0, zIndex: 1, alignItems: 'center' },
  cord: { flex: 1, width: CORD_WIDTH, backgroundColor: colors.bulbCord },
  socket: {
    marginBottom: -1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.bulbSocket,
  },
  glass: { backgroundColor: colors.track },
});
