/**
 * Hands a plain-text message to the user's mail app. The iOS composer needs an Apple Mail account,
 * so a mailto: URL covers the other mail apps.
 */
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

async function openComposer({ recipient, subject, body }) {
  const recipients = recipient ? [recipient] : [];
  const { status } = await composeAsync({ recipients, subject, body, isHtml: false });
  if (status === 'cancelled') return 'cancelled';
  // Android reports 'sent' whatever the user did.
  return status === 'sent' && Platform.OS === 'ios' ? 'sent' : 'opened';
}

/** RFC 6068, section 5: values are percent-encoded, and line breaks are CRLF. */
function encodeMailtoValue(text) {
  return encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));
}

async function openMailtoUrl({ recipient, subject, body }) {
  const query = `subject=${encodeMailtoValue(subject)}&body=${encodeMailtoValue(body)}`;
  await openURL(`mailto:${recipient}?${query}`);
  return 'opened';
}

/** Resolves with 'sent', 'opened' (the outcome is unknown), 'cancelled' or 'unavailable'. */
async function composeMessage({ recipient = '', subject, body }) {
  try {
    const openMailApp = (await isAvailableAsync()) ? openComposer : openMailtoUrl;
    return await openMailApp({ recipient, subject, body });
  } catch {
    return 'unavailable';
  }
}

export const mail = { composeMessage };
