/** The five strobe types as a row of tiles. `typeColors` has ColorDisc's props for each type. */
import { StyleSheet, View } from 'react-native';
import { STROBE_TYPES } from '../../constants/options';
import { colors, radii, sizes, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import AppText from '../AppText';
import RadioButton from '../RadioButton';
import ColorDisc from './ColorDisc';

const DISC_DIAMETER = 32;

export default function StrobeTypePicker({ value, typeColors, onChange }) {
  return (
    <View role="radiogroup" aria-label={translate('strobe.type.label')} style={styles.row}>
      {STROBE_TYPES.map((type) => (
        <RadioButton
          key={type}
          isSelected={type === value}
          onSelect={() => onChange(type)}
          style={[styles.tile, type === value && styles.selectedTile]}
        >
          <ColorDisc {...typeColors[type]} size={DISC_DIAMETER} />
          <AppText
            variant="badge"
            color={type === value ? 'accent' : 'textPrimary'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {translate(`strobe.type.${type}`)}
          </AppText>
        </RadioButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  // The widths follow the labels: five equal tiles would cut "New color" on a small phone.
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
