/** The look of a toast. A tap dismisses it. */
import { StyleSheet, View } from 'react-native';
import { colors, contentColumn, radii, spacing, tones } from '../constants/tokens';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Covers the title and subtitle of a tab. */
const MIN_HEIGHT = 62;

const APPEARANCES = {
  error: { icon: 'alert-circle', tone: tones.error },
  success: { icon: 'check-circle', tone: tones.accent },
  info: { icon: 'information', tone: tones.neutral },
};

export default function ToastCard({ kind, message, onDismiss }) {
  const { icon, tone } = APPEARANCES[kind];
  useAnnouncement(message);

  return (
    <View style={contentColumn}>
      <Touchable
        role="alert"
        onPress={onDismiss}
        style={[styles.card, { borderColor: tone.border }]}
      >
        <Icon name={icon} size={22} color={tone.foreground} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1 },
});
