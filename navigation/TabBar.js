/** The bottom tab bar. Pass it to the navigator as `tabBar={(props) => <TabBar {...props} />}`. */
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { TAB_ICONS } from '../constants/tabs';
import { colors, contentColumn, radii, spacing } from '../constants/tokens';
import { translate } from '../i18n';

// iOS maps neither 'tablist' nor 'tab' to a trait, and Android rejects 'tabbar'.
const TAB_LIST_ROLE = Platform.select({ ios: 'tabbar', default: 'tablist' });

export default function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    // A tab that is already open scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon name={TAB_ICONS[route.name]} size={22} color={color} />
              </View>
              <AppText variant="badge" color={color} numberOfLines={1}>
                {translate(`tab.${route.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.tabBar },
  tabs: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.accentTint },
});
