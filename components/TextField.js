/** A labelled text input with its error, hint and counter text. Other props go to the TextInput. */
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { colors, fontFamilies, maxFontScales, radii, sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import FieldError from './FieldError';

const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
const MULTILINE_HEIGHT = 180;

export default function TextField({ label, error, hint, counter, isMonospace, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {counter}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={isMonospace ? maxFontScales.compact : maxFontScales.regular}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentDim}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: fontFamilies.body,
    fontSize: 16,
  },
  monospace: { fontFamily: MONOSPACE_FAMILY, fontSize: 18, letterSpacing: 2 },
  multiline: { height: MULTILINE_HEIGHT, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
});
