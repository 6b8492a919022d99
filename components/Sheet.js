/** A bottom sheet. The scrim, a downward swipe and the Android back button all call `onClose`. */
import { useId, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../constants/tokens';
import { translate } from '../i18n';
import AppText from './AppText';
import IconTile from './IconTile';
import SheetPanel from './SheetPanel';
import { canPresentSheet, subscribeToSheets } from './sheetRegistry';

export default function Sheet({ isVisible, icon, tone, title, onClose, children }) {
  const sheetId = useId();
  const canPresent = useSyncExternalStore(subscribeToSheets, () => canPresentSheet(sheetId));
  const header = (
    <>
      {icon && <IconTile name={icon} tone={tone} size={56} />}
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </>
  );

  return (
    <Modal
      visible={isVisible && canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose()}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          role="button"
          aria-label={translate('common.close')}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.panelArea}>
          <SheetPanel sheetId={sheetId} header={header} onClose={onClose}>
            {children}
          </SheetPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panelArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
