/** Shows each new `state.ui.toast` under the status bar. Mounted once, above the navigator. */
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import ToastManager, { Toast } from 'toastify-react-native';
import { spacing } from '../constants/tokens';
import ToastCard from './ToastCard';

const TOAST_DURATION_MS = 4000;

function renderToast({ type, text1, hide }) {
  return <ToastCard kind={type} message={text1} onDismiss={hide} />;
}

const TOAST_RENDERERS = { error: renderToast, success: renderToast, info: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useSelector((state) => state.ui.toast);

  useEffect(() => {
    if (toast) Toast.show({ type: toast.kind, text1: toast.message });
  }, [toast]);

  return (
    <ToastManager
      config={TOAST_RENDERERS}
      duration={TOAST_DURATION_MS}
      topOffset={insets.top + spacing.xs}
      showProgressBar={false}
      // A modal toast would block every control, Stop included.
      useModal={false}
    />
  );
}
