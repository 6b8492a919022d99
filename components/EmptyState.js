/** Takes the place of missing content, and says what to do next. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

export default function EmptyState({ icon, tone, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {actionLabel ? (
        <Button label={actionLabel} variant="secondary" onPress={onAction} style={styles.action} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { alignSelf: 'stretch', gap: spacing.sm },
  centered: { textAlign: 'center' },
  action: { paddingHorizontal: spacing.xxl },
});
