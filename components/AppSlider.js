/**
 * The native slider in the token colors. It ignores `value` during a drag, so the store can feed
 * every change back without jitter. The wrapper is the accessibility element, because the native
 * control cannot announce a formatted value such as "−55 dB".
 */
import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../constants/tokens';
import { clampToRange } from '../utils/math';

const THUMB_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** About this many screen reader swipes cross the whole range. */
const ACCESSIBILITY_STEP_COUNT = 20;

export default function AppSlider({
  label,
  valueText,
  value,
  range,
  step = 1,
  onValueChange,
  ...sliderProps
}) {
  function handleAccessibilityAction({ nativeEvent }) {
    const stepsPerSwipe = Math.ceil((range.max - range.min) / step / ACCESSIBILITY_STEP_COUNT);
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onValueChange(clampToRange(value + direction * stepsPerSwipe * step, range));
  }

  return (
    <View
      accessible
      // role="slider" does not set the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={range.min}
      aria-valuemax={range.max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.white}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          onValueChange={onValueChange}
          style={styles.slider}
          {...sliderProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
