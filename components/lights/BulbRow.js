/** A bulb: its icon is the power switch, and the rest of the row is the selection checkbox. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { PARTY_THEME } from '../../constants/builtInThemes';
import { colors, radii, sizes, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { formatBrightness, joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Checkbox from '../Checkbox';
import GradientBar from '../GradientBar';
import Touchable from '../Touchable';
import BulbSwitch from './BulbSwitch';

function BulbRow({ light, onSelect }) {
  const hasColor = light.type === 'color';
  const typeText = translate(`lights.type.${light.type}`);
  const stateText = joinDetails([
    translate(`lights.state.${light.displayState}`),
    light.displayState === 'on' && formatBrightness(light.brightness),
  ]);

  return (
    <View style={styles.row}>
      <BulbSwitch light={light} />
      <Touchable
        role="checkbox"
        aria-label={`${light.name}, ${stateText}, ${typeText}`}
        aria-checked={light.isSelected}
        onPress={() => onSelect([light], !light.isSelected)}
        style={[styles.row, styles.checkbox]}
      >
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={light.reachable ? 'textPrimary' : 'textMuted'}
            numberOfLines={2}
          >
            {light.name}
          </AppText>
          <AppText variant="caption" color={light.reachable ? 'textMuted' : 'warning'}>
            {joinDetails([stateText, !hasColor && typeText])}
          </AppText>
        </View>
        {hasColor && (
          <View style={styles.badge}>
            <GradientBar colors={PARTY_THEME.colors} style={styles.badgeDot} />
            <AppText variant="badge" color="textSecondary">
              {typeText}
            </AppText>
          </View>
        )}
        <Checkbox state={light.isSelected} />
      </Touchable>
    </View>
  );
}

/** A change to one light recreates every listed light, so rows compare it by value. */
function arePropsEqual(previousProps, nextProps) {
  return (
    previousProps.onSelect === nextProps.onSelect &&
    shallowEqual(previousProps.light, nextProps.light)
  );
}

export default memo(BulbRow, arePropsEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkbox: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  text: { flex: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raisedSurface,
  },
  badgeDot: { width: 10, height: 10, borderRadius: 5 },
});
