/** A row that shows the selected option and opens a PickerSheet. `children` appear in the sheet. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/tokens';
import AppText from './AppText';
import Icon from './Icon';
import PickerSheet from './PickerSheet';
import Touchable from './Touchable';

export default function PickerRow({ label, options, value, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <AppText variant="bodyStrong">{label}</AppText>
        <View style={styles.value}>
          <AppText variant="bodyStrong" color="accent">
            {valueText}
          </AppText>
          <Icon name="chevron-down" size={18} color="accent" />
        </View>
      </Touchable>
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        {children}
      </PickerSheet>
    </>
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
