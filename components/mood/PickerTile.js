/** A PickerButton as a card of its own. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/tokens';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import PickerButton from '../PickerButton';

/** Fits the icon and the label. Tiles that would be narrower wrap to a line each. */
const MIN_WIDTH = 156;

export default function PickerTile({ icon, label, ...pickerProps }) {
  const { fontScale } = useWindowDimensions();
  const renderContent = (valueText) => (
    <Card style={styles.card}>
      <IconTile name={icon} />
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="heading">{valueText}</AppText>
      </View>
    </Card>
  );
  return (
    <PickerButton
      label={label}
      renderContent={renderContent}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, marginRight: -spacing.sm },
});
