/** A theme in the grid: its gradient, one swatch per color, and its name. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { convertHsvToHex } from '../../utils/color';
import { getColorName } from '../../utils/colorName';
import Card from '../Card';
import GradientBar from '../GradientBar';
import Icon from '../Icon';
import RowText from '../RowText';
import Touchable from '../Touchable';

const SWATCH_DIAMETER = 20;
const SWATCH_SPACING = 16;

export default function ThemeCard({ theme, onPress }) {
  const count = theme.colors.length;
  const subtitle = translate(theme.sourceImage ? 'themes.fromPhoto' : 'themes.colorCount', {
    count,
  });

  return (
    <Touchable
      aria-label={translate('themes.cardLabel', { name: theme.name, count })}
      onPress={onPress}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <GradientBar colors={theme.colors} style={styles.gradient}>
          {theme.colors.map((color, index) => (
            <View key={index} style={styles.swatchSlot}>
              <View
                aria-label={translate('themes.swatch', { name: getColorName(color) })}
                style={[styles.swatch, { backgroundColor: convertHsvToHex(color) }]}
              />
            </View>
          ))}
        </GradientBar>
        <View style={styles.caption}>
          <RowText title={theme.name} subtitle={subtitle} numberOfLines={2} />
          <Icon name="dots-vertical" color="textSecondary" />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.sm },
  gradient: {
    height: 72,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.sm,
    paddingRight: SWATCH_DIAMETER,
    borderRadius: radii.control,
  },
  // The slots shrink and the swatches do not, so twelve of them overlap more and still fit.
  swatchSlot: { width: SWATCH_SPACING, flexShrink: 1 },
  swatch: {
    width: SWATCH_DIAMETER,
    height: SWATCH_DIAMETER,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
