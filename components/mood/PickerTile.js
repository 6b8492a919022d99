/** A tile that shows the selected option and opens a PickerSheet. */
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import PickerSheet from '../PickerSheet';
import Touchable from '../Touchable';

/** Fits the icon and the label. Tiles that would be narrower wrap to a line each. */
const MIN_WIDTH = 156;

export default function PickerTile({ icon, label, description, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { fontScale } = useWindowDimensions();
  const valueText = options.find((option) => option.value === value)?.label;

  return (
    <View style={[styles.container, { flexBasis: MIN_WIDTH * fontScale }]}>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={() => setIsOpen(true)}>
        <Card style={styles.card}>
          <IconTile name={icon} />
          <View style={styles.text}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="heading">{valueText}</AppText>
          </View>
        </Card>
      </Touchable>
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      >
        <AppText color="textSecondary">{description}</AppText>
      </PickerSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, marginRight: -spacing.sm },
});
