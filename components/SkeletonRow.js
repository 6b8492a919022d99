/** The shape of a list row that is still loading. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import Skeleton from './Skeleton';

export default function SkeletonRow() {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="35%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});
