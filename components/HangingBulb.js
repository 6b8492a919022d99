/**
 * One bulb of a BulbStage, drawn from two shared values: `color`, and `glow` from 0 (off) to 1.
 *
 * The glows are box shadows, because Reanimated can update those on the UI thread. An SVG gradient
 * stop is not a native view, so recoloring one would take a React render.
 */
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../constants/tokens';

/** The center of each bulb, as a fraction of the stage's height. */
const CENTER_HEIGHTS = [0.4, 0.27, 0.46, 0.3, 0.42, 0.28, 0.47, 0.38];
const CORD_WIDTH = 1.5;

export const MAX_BULB_COUNT = CENTER_HEIGHTS.length;

function computeDiameter(bulbCount) {
  return 48 - bulbCount * 3;
}

export default function HangingBulb({ index, bulbCount, stageHeight, color, glow }) {
  const gradientId = useId();
  const diameter = computeDiameter(bulbCount);
  const wallGlowRadius = diameter * 0.7 + stageHeight * 0.18;
  const top = stageHeight * CENTER_HEIGHTS[index] - diameter / 2;
  const left = `${((index + 0.85) / (bulbCount + 0.7)) * 100}%`;
  const column = { left, width: diameter, marginLeft: -diameter / 2 };
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };

  const wallGlowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(glow.get(), [0, 1], [0.16, 0.62]),
    boxShadow: [
      {
        offsetX: 0,
        offsetY: stageHeight * 0.14,
        blurRadius: wallGlowRadius * 1.5,
        spreadDistance: wallGlowRadius - diameter / 2,
        color: color.get(),
      },
    ],
  }));
  const litGlassStyle = useAnimatedStyle(() => ({
    opacity: interpolate(glow.get(), [0, 0.3, 1], [0, 0.85, 1]),
    backgroundColor: color.get(),
    boxShadow: [
      { offsetX: 0, offsetY: 0, blurRadius: diameter * 0.8, spreadDistance: 2, color: color.get() },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.wallGlow, column, circle, { top }, wallGlowStyle]} />
      <View style={[styles.fixture, column, { height: top + diameter }]}>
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
  wallGlow: { position: 'absolute' },
  // Above the wall glow of every neighbor.
  fixture: { position: 'absolute', top: 0, zIndex: 1, alignItems: 'center' },
  cord: { flex: 1, width: CORD_WIDTH, backgroundColor: colors.bulbCord },
  socket: {
    marginBottom: -1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.bulbSocket,
  },
  glass: { backgroundColor: colors.track },
});
