import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { translate } from '../i18n';
import { setHasUnsavedInput } from '../store/slices/uiSlice';

/**
 * While hasUnsavedInput, holds back every action that would remove the screen: the header button,
 * Android's back button, the iOS swipe and links. `sheetProps` drive the ConfirmSheet that asks.
 * `closeScreen` leaves without asking.
 */
export default function useDiscardGuard(hasUnsavedInput) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedInput && !isClosing, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  useEffect(() => {
    dispatch(setHasUnsavedInput(hasUnsavedInput));
    return () => {
      dispatch(setHasUnsavedInput(false));
    };
  }, [dispatch, hasUnsavedInput]);

  // An effect, because the guard is released only by the render that follows closeScreen.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function discardInput() {
    // A second tap can arrive while the sheet fades out.
    if (!pendingAction) return;
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  return {
    isClosing,
    closeScreen: () => setIsClosing(true),
    sheetProps: {
      isVisible: pendingAction !== null,
      isDestructive: true,
      icon: 'pencil-off-outline',
      confirmLabel: translate('discard.confirm'),
      cancelLabel: translate('discard.cancel'),
      onConfirm: discardInput,
      onClose: () => setPendingAction(null),
    },
  };
}
