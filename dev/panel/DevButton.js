import { Pressable, StyleSheet, Text } from 'react-native';
import { colors, radii, spacing, textStyles } from '../../constants/tokens';

/** A toggle if `isActive` is given. */
export default function DevButton({ label, isActive, onPress }) {
  return (
    <Pressable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-checked={isActive}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton]}
    >
      <Text style={[styles.label, isActive && styles.activeLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
  activeButton: { backgroundColor: colors.warning },
  label: { ...textStyles.captionStrong, color: colors.textSecondary },
  activeLabel: { color: colors.black },
});
