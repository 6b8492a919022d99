/** A card that pads each child as a row and draws a divider between the rows. */
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/tokens';
import Card from './Card';

export default function ListCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={[styles.row, index > 0 && styles.divider]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
