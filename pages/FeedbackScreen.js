import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import FeedbackHeader from '../components/settings/FeedbackHeader';
import StackScreen from '../components/StackScreen';
import TextField from '../components/TextField';
import { MAX_FEEDBACK_LENGTH } from '../constants/limits';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { showToast } from '../store/slices/uiSlice';
import { countCharacters } from '../utils/text';

/** The field has no maxLength, which would silently truncate pasted text. */
function validateLength(length) {
  if (length === 0) return translate('feedback.error.empty');
  const excessCount = length - MAX_FEEDBACK_LENGTH;
  return excessCount > 0 ? translate('feedback.error.tooLong', { count: excessCount }) : null;
}

export default function FeedbackScreen() {
  const dispatch = useDispatch();
  const { appVersion, feedbackRecipient, mail } = useServices();
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // null, 'pending' or a result of mail.composeMessage.
  const [mailResult, setMailResult] = useState(null);

  const message = text.trim();
  const length = countCharacters(message);
  const error = validateLength(length);
  const { closeScreen, sheetProps } = useDiscardGuard(length > 0);

  function handleSent() {
    dispatch(showToast({ kind: 'success', message: translate('feedback.sent') }));
    closeScreen();
  }

  async function handleSubmit() {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (error) return;
    setMailResult('pending');
    const subject = translate('feedback.subject', { version: appVersion });
    const result = await mail.composeMessage({
      recipient: feedbackRecipient,
      subject,
      body: message,
    });
    setMailResult(result);
    if (result === 'sent') handleSent();
  }

  return (
    <StackScreen
      title={translate('feedback.title')}
      footer={
        <Button
          label={translate('feedback.send')}
          isLoading={mailResult === 'pending'}
          onPress={handleSubmit}
        />
      }
    >
      <FeedbackHeader mailResult={mailResult} message={message} onSent={handleSent} />
      <TextField
        multiline
        label={translate('feedback.label')}
        placeholder={translate('feedback.placeholder')}
        hint={translate('feedback.hint')}
        value={text}
        onChangeText={setText}
        counter={`${length} / ${MAX_FEEDBACK_LENGTH}`}
        error={(hasSubmitted || length > 0) && error}
      />
      <ConfirmSheet
        {...sheetProps}
        title={translate('feedback.discard.title')}
        message={translate('feedback.discard.message')}
      />
    </StackScreen>
  );
}
