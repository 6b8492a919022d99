import { translate } from '../i18n';
import { showToast } from './slices/uiSlice';

export function showError(messageKey, values) {
  return showToast({ kind: 'error', message: translate(messageKey, values) });
}

export function showInfo(messageKey, values) {
  return showToast({ kind: 'info', message: translate(messageKey, values) });
}
