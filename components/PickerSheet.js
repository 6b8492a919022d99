/**
 * The native picker in a sheet: a wheel on iOS and a dropdown on Android. `options` are
 * `{ value, label }`. The picker works on strings, so that any value, null included, is selectable.
 */
import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fontFamilies, radii, sizes, spacing } from '../constants/tokens';
import { translate } from '../i18n';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

export default function PickerSheet({
  isVisible,
  title,
  description,
  options,
  value,
  onChange,
  onClose,
}) {
  function handleValueChange(itemValue) {
    onChange(options.find((option) => String(option.value) === itemValue).value);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <AppText color="textSecondary">{description}</AppText>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={title}
          mode="dropdown"
          selectedValue={String(value)}
          onValueChange={handleValueChange}
          dropdownIconColor={colors.accent}
          itemStyle={styles.wheelItem}
          style={Platform.OS !== 'ios' && styles.dropdown}
        >
          {options.map((option) => (
            <Picker.Item
              key={option.label}
              label={option.label}
              value={String(option.value)}
              color={colors.textPrimary}
              style={styles.dropdownItem}
            />
          ))}
        </Picker>
      </View>
      <Button label={translate('common.done')} onPress={() => onClose()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
  },
  wheelItem: { color: colors.textPrimary },
  dropdown: {
    minHeight: sizes.button,
    borderWidth: 0,
    backgroundColor: colors.raisedSurface,
    color: colors.textPrimary,
    fontFamily: fontFamilies.strong,
    fontSize: 16,
  },
  // Android draws the open list on the system theme's background unless each item has its own.
  dropdownItem: { backgroundColor: colors.raisedSurface, color: colors.textPrimary },
});
