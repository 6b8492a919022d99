/** A PickerButton as a row of a card. */
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import PickerButton from './PickerButton';

export default function PickerRow({ label, ...pickerProps }) {
  const renderContent = (valueText) => (
    <>
      <AppText variant="bodyStrong">{label}</AppText>
      <View style={styles.value}>
        <AppText variant="bodyStrong" color="accent">
          {valueText}
        </AppText>
        <Icon name="chevron-down" size={18} color="accent" />
      </View>
    </>
  );
  return (
    <PickerButton label={label} renderContent={renderContent} style={styles.row} {...pickerProps} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
