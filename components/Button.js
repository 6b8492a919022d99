/** A full-width button. While `isLoading`, it shows a spinner and ignores presses. */
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  stop: 'background',
  danger: 'error',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      isBusy={isLoading}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={labelColor} />}
      <AppText variant="button" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderColor: colors.border,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raisedSurface, borderWidth: 1 },
  stop: { backgroundColor: colors.textPrimary },
  danger: { backgroundColor: colors.raisedSurface, borderWidth: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
});
