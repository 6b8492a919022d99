/** A choice among a few `{ value, label }` options. No segment is highlighted if none has `value`. */
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import RadioButton from './RadioButton';

const INSET = 3;

export default function SegmentedControl({ label, options, value, onChange }) {
  const hasSelection = options.some((option) => option.value === value);
  const unselectedColor = hasSelection ? 'textSecondary' : 'textPrimary';

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioButton
            key={option.label}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && styles.selectedSegment,
              !hasSelection && styles.raisedSegment,
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'accent' : unselectedColor}
              maxFontSizeMultiplier={maxFontScales.compact}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </RadioButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    gap: INSET,
    padding: INSET,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedSegment: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  // Without a highlighted neighbor, a flat segment would not look pressable.
  raisedSegment: { backgroundColor: colors.raisedSurface },
  label: { textAlign: 'center' },
});
