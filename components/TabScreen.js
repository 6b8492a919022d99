/**
 * The frame of every tab: header, connection banner, scrolling content and pinned footer. `mode`
 * names the mode that this tab controls; any other running mode appears in an ActiveModeBar.
 */
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { colors, contentColumn, spacing } from '../constants/tokens';
import { translate } from '../i18n';
import ActiveModeBar from './ActiveModeBar';
import AppText from './AppText';
import ConnectionBanner from './ConnectionBanner';
import IconButton from './IconButton';

export default function TabScreen({ title, subtitle, mode, footer, refreshControl, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  const runningMode = useSelector((state) => state.session.mode);
  const isOtherModeRunning = runningMode !== 'idle' && runningMode !== mode;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
          <IconButton
            icon="cog-outline"
            label={translate('common.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <ConnectionBanner />
      </View>
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {(isOtherModeRunning || footer) && (
        <View style={styles.footer}>
          {isOtherModeRunning && <ActiveModeBar mode={runningMode} />}
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { ...contentColumn, gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
