/** A short status on a dark pill, legible over the glow of the light preview. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ icon, iconColor, label, style }) {
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={13} color={iconColor} />}
      <AppText variant="badge" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  // Digits of equal width keep a countdown from resizing the pill.
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
