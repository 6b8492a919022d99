/** Asks before an action. The caller closes the sheet in `onConfirm`. `children` follow the message. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { translate } from '../i18n';
import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

export default function ConfirmSheet({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = translate('common.cancel'),
  isDestructive = false,
  tone = isDestructive ? 'error' : 'accent',
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Sheet isVisible={isVisible} icon={icon} tone={tone} title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onClose()} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
