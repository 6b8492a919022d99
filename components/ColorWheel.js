/** Picks a hue and a saturation. There is no value axis, because each mode sets the brightness. */
import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { colorKit, Panel3 } from 'reanimated-color-picker';
import { HUE_RANGE, PERCENT_RANGE } from '../constants/limits';
import { colors } from '../constants/tokens';
import { translate } from '../i18n';
import { getColorName } from '../utils/colorName';
import { clampToRange } from '../utils/math';

const MAX_DIAMETER = 232;
const THUMB_DIAMETER = 36;
const HUE_STEP = 15;
const SATURATION_STEP = 10;

// The library's own screen reader actions move by one degree, so these replace them.
const ACCESSIBILITY_STEPS = {
  increment: { h: HUE_STEP, s: 0 },
  decrement: { h: HUE_RANGE.max - HUE_STEP, s: 0 },
  saturate: { h: 0, s: SATURATION_STEP },
  desaturate: { h: 0, s: -SATURATION_STEP },
};

function formatPickerValue({ h, s }) {
  return `hsv(${Math.round(h)}, ${Math.round(s)}%, 100%)`;
}

export default function ColorWheel({ color, onChange }) {
  const value = formatPickerValue(color);
  const [initialValue] = useState(value);
  const pickerRef = useRef(null);
  const thumbValueRef = useRef(value);

  // Only a change from outside moves the thumb: the echo of a drag would pull it behind the finger.
  useLayoutEffect(() => {
    if (value === thumbValueRef.current) return;
    thumbValueRef.current = value;
    pickerRef.current.setColor(value);
  }, [value]);

  function handleDrag({ hsv }) {
    const { h, s } = colorKit.HSV(hsv).object();
    thumbValueRef.current = formatPickerValue({ h, s });
    onChange({ h, s, v: 100 });
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const step = ACCESSIBILITY_STEPS[nativeEvent.actionName];
    const h = (color.h + step.h) % HUE_RANGE.max;
    onChange({ h, s: clampToRange(color.s + step.s, PERCENT_RANGE), v: 100 });
  }

  return (
    <View
      accessible
      // On iOS, role="slider" does not set the trait that enables increment and decrement.
      accessibilityRole="adjustable"
      aria-label={translate('colorWheel.label')}
      aria-valuetext={translate('colorWheel.value', {
        name: getColorName(color),
        hue: color.h,
        saturation: color.s,
      })}
      accessibilityActions={[
        { name: 'increment' },
        { name: 'decrement' },
        { name: 'saturate', label: translate('colorWheel.saturate') },
        { name: 'desaturate', label: translate('colorWheel.desaturate') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.wheel}
    >
      <View aria-hidden>
        {/* onChange would run as a worklet; onChangeJS runs on the JavaScript thread. */}
        <ColorPicker
          ref={pickerRef}
          value={initialValue}
          onChangeJS={handleDrag}
          enableColorAnnouncements={false}
        >
          <Panel3 rotate={180} thumbSize={THUMB_DIAMETER} thumbStyle={styles.thumb} />
        </ColorPicker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', width: '100%', maxWidth: MAX_DIAMETER },
  thumb: {
    backgroundColor: colors.white,
    borderColor: colors.white,
    boxShadow: `0 2px 8px ${colors.scrim}`,
  },
});
