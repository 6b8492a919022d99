import { useDispatch } from 'react-redux';
import { showToast } from '../store/slices/uiSlice';
import { showError } from '../store/toasts';
import useServices from './useServices';

/** Returns a function that copies text to the clipboard and reports the result in a toast. */
export default function useCopyText() {
  const dispatch = useDispatch();
  const { clipboard } = useServices();

  return async function copyText(text, successMessage) {
    try {
      await clipboard.copyText(text);
      dispatch(showToast({ kind: 'success', message: successMessage }));
    } catch {
      dispatch(showError('clipboard.failed'));
    }
  };
}
