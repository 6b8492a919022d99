/** The last cell of the user's themes. With `hasHint` it doubles as their empty state. */
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import AppText from '../AppText';
import IconTile from '../IconTile';
import Touchable from '../Touchable';

export default function NewThemeCard({ hasHint, onPress }) {
  return (
    <Touchable aria-label={translate('themes.new')} onPress={onPress} style={styles.card}>
      <IconTile name="plus" />
      <AppText variant="bodyStrong">{translate('themes.new')}</AppText>
      {hasHint && (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {translate('themes.newHint')}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentBorder,
  },
  hint: { marginTop: -spacing.xs, textAlign: 'center' },
});
