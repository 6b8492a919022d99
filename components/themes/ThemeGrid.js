/** Lays its children out in two columns, or in one when large text would not fit half the width. */
import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/tokens';

const MIN_TWO_COLUMN_WIDTH = 320;
const CELL_PADDING = spacing.md / 2;

export default function ThemeGrid({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const cells = Children.toArray(children);
  const hasTwoColumns = cells.length > 1 && width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  halfCell: { width: '50%' },
});
