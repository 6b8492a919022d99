/** A card that explains a condition and offers the action that resolves it. */
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, tones } from '../constants/tokens';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import IconTile from './IconTile';

export default function Notice({ icon, tone = 'warning', title, message, actionLabel, onAction }) {
  return (
    <Card style={[styles.card, { borderColor: tones[tone].border }]}>
      <View style={styles.row}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
        </View>
      </View>
      {actionLabel ? (
        <Button label={actionLabel} variant="secondary" onPress={onAction} style={styles.action} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  action: { minHeight: sizes.touchTarget },
});
