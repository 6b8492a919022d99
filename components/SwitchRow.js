/** A native switch with a label. Pressing the label also toggles it, for a larger touch target. */
import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, spacing } from '../constants/tokens';
import RowText from './RowText';
import Touchable from './Touchable';

const TRACK_COLORS = { false: colors.track, true: colors.accent };

export default function SwitchRow({ label, description, value, disabled, onChange }) {
  return (
    <View style={styles.row}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <RowText title={label} subtitle={description} />
      </Touchable>
      <View>
        <Switch
          accessibilityLabel={label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          ios_backgroundColor={colors.track}
          thumbColor={colors.white}
          // Read only by the browser preview, which otherwise uses its own green.
          activeThumbColor={colors.white}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
});
