/** A named Led. `stateText` tells a screen reader what the light is doing. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import AppText from '../AppText';
import Led from './Led';

export default function Indicator({ name, stateText, color, intensity }) {
  return (
    <View
      accessible
      role="img"
      aria-label={translate('disco.indicator.label', { name })}
      aria-valuetext={stateText}
      style={styles.pill}
    >
      <Led intensity={intensity} color={color} />
      <AppText variant="badge" color="textSecondary">
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
});
