/** A warning outside the scrolling content. Its text scale is limited, so that it stays short. */
import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';

export default function Banner({ icon, message, children }) {
  return (
    <View style={styles.banner}>
      <Icon name={icon} color="warning" />
      <AppText
        role="alert"
        variant="bodyStrong"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1, paddingVertical: spacing.xs },
});
