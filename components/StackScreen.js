/**
 * The frame of every stacked screen: back header, scrolling content and a footer that stays above
 * the keyboard. Edge-to-edge Android does not resize the window for the keyboard, so both
 * platforms use padding. Without `title` there is no header.
 */
import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, contentColumn, sizes, spacing } from '../constants/tokens';
import { translate } from '../i18n';
import AppText from './AppText';
import IconButton from './IconButton';

export default function StackScreen({ title, footer, scrollRef, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that part of the padding may slide under it.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top + spacing.md }]}
    >
      {title ? (
        <View style={styles.header}>
          <View style={styles.headerSide}>
            {navigation.canGoBack() && (
              <IconButton
                icon="chevron-left"
                label={translate('common.back')}
                onPress={() => navigation.goBack()}
              />
            )}
          </View>
          <AppText role="heading" variant="button" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.headerSide} />
        </View>
      ) : null}
      <ScrollView
        ref={scrollRef}
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  headerSide: { width: sizes.touchTarget, height: sizes.touchTarget },
  title: { flex: 1, textAlign: 'center' },
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  footer: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.sm },
});
