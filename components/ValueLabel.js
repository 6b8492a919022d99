/** The line above a control: its name on the left and its current value on the right. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import AppText from './AppText';

export default function ValueLabel({ label, valueText, ...viewProps }) {
  return (
    <View style={styles.line} {...viewProps}>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText color="textSecondary">{valueText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
