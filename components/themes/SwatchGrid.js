/** The draft's colors, six to a row, followed by the add button while there is room. */
import { StyleSheet, View } from 'react-native';
import { THEME_COLOR_COUNT_RANGE } from '../../constants/limits';
import { colors, radii } from '../../constants/tokens';
import { translate } from '../../i18n';
import { convertHsvToHex } from '../../utils/color';
import { getColorName } from '../../utils/colorName';
import Icon from '../Icon';
import RadioButton from '../RadioButton';
import Touchable from '../Touchable';

const RING_WIDTH = 2;
const RING_GAP = 3;

export default function SwatchGrid({ themeColors, selectedIndex, onSelect, onAdd }) {
  return (
    <View role="radiogroup" style={styles.grid}>
      {themeColors.map((color, index) => (
        <RadioButton
          key={index}
          aria-label={translate('editor.swatch', { number: index + 1, name: getColorName(color) })}
          isSelected={index === selectedIndex}
          onSelect={() => onSelect(index)}
          style={[styles.cell, index === selectedIndex && styles.selectedCell]}
        >
          <View style={[styles.swatch, { backgroundColor: convertHsvToHex(color) }]} />
        </RadioButton>
      ))}
      {themeColors.length < THEME_COLOR_COUNT_RANGE.max && (
        <Touchable aria-label={translate('editor.addColor')} onPress={onAdd} style={styles.cell}>
          <View style={[styles.swatch, styles.addButton]}>
            <Icon name="plus" size={22} color="accent" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    // Just under a sixth, so that rounding never wraps the last cell of a row.
    width: '16.6%',
    maxWidth: 68,
    padding: RING_GAP,
    borderRadius: radii.small + RING_GAP + RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
  },
  selectedCell: { borderColor: colors.white },
  swatch: { width: '100%', aspectRatio: 1, borderRadius: radii.small },
  addButton: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
});
