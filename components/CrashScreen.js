/** Replaces the app after a render error, so it uses no store, navigation or other context. */
import { ScrollView, StyleSheet } from 'react-native';
import { colors, contentColumn, spacing } from '../constants/tokens';
import { translate } from '../i18n';
import EmptyState from './EmptyState';

export default function CrashScreen({ onRestart }) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="lightbulb-alert-outline"
        tone="error"
        title={translate('crash.title')}
        message={translate('crash.message')}
        actionLabel={translate('crash.restart')}
        onAction={() => onRestart()}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...contentColumn, flexGrow: 1, paddingVertical: spacing.xxl },
});
