/** A labelled group of cards. `action` is an element at the end of the label's line. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import AppText from './AppText';

export default function Section({ title, action, children }) {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="sectionLabel" color="accent" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  content: { gap: spacing.md },
});
