/** A row of a ListCard. With `onPress` it is a button, and ends in a chevron unless `trailing` is set. */
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../constants/tokens';
import Icon from './Icon';
import IconTile from './IconTile';
import RowText from './RowText';
import Touchable from './Touchable';

export default function ListRow({ icon, tone, title, subtitle, onPress, trailing }) {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <RowText title={title} subtitle={subtitle} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});
