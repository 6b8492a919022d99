/** Shown on every tab while the gateway does not answer. */
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { colors, maxFontScales, radii, spacing } from '../constants/tokens';
import useAnnouncement from '../hooks/useAnnouncement';
import { translate } from '../i18n';
import { retryConnection } from '../store/thunks/gatewayThunks';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

export default function ConnectionBanner() {
  const dispatch = useDispatch();
  const isLost = useSelector((state) => state.connection.status === 'lost');
  const isFocused = useIsFocused();
  const message = translate('connection.lost');
  // Every mounted tab has a banner, but the loss is announced once.
  useAnnouncement(isLost && isFocused ? message : null);
  if (!isLost) return null;

  return (
    <View style={styles.banner}>
      <Icon name="wifi-off" color="warning" />
      <AppText
        role="alert"
        variant="bodyStrong"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.message}
      >
        {message}
      </AppText>
      <TextButton
        label={translate('connection.retryNow')}
        color="warning"
        onPress={() => dispatch(retryConnection())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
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
