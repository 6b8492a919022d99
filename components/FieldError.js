/** The validation message under a field. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

export default function FieldError({ message }) {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="bodyStrong" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
