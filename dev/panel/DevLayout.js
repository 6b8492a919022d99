/** Puts the panel beside a phone-sized app, or above the app in a narrow window. Never over it. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import DevPanel from './DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
const PANEL_WIDTH = 280;
const MIN_SIDE_BY_SIDE_WIDTH = PHONE_SIZE.width + 2 * (PANEL_WIDTH + spacing.xl);

/** react-native-web attaches each Modal to the body. This confines it to the phone's frame. */
const MODAL_FRAME_CSS = `
  body > div:has([aria-modal]) {
    position: fixed;
    inset: ${spacing.md}px;
    width: ${PHONE_SIZE.width}px;
    max-height: ${PHONE_SIZE.height}px;
    margin: auto;
    border-radius: ${radii.card}px;
    contain: paint;
  }
`;

export default function DevLayout({ scenario, children }) {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      {isWide && <style>{MODAL_FRAME_CSS}</style>}
      <View style={isWide ? styles.sidePanel : styles.topPanel}>
        <DevPanel scenario={scenario} isCollapsible={!isWide} />
      </View>
      <View style={isWide ? styles.phone : styles.fullWidthApp}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  widePage: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
    // Balances the panel, so that the phone is centered as its modals are.
    paddingLeft: PANEL_WIDTH + spacing.xl,
  },
  sidePanel: { width: PANEL_WIDTH, maxHeight: '100%' },
  topPanel: { maxHeight: '40%' },
  phone: {
    width: PHONE_SIZE.width,
    height: '100%',
    maxHeight: PHONE_SIZE.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  fullWidthApp: { flex: 1 },
});
