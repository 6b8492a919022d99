/** The top of the feedback form: an invitation, or what to do after the last mail result. */
import useCopyText from '../../hooks/useCopyText';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import Notice from '../Notice';
import PageIntro from './PageIntro';

export default function FeedbackHeader({ mailResult, message, onSent }) {
  const { feedbackRecipient } = useServices();
  const copyText = useCopyText();

  if (mailResult === 'unavailable') {
    const messageKey = feedbackRecipient
      ? 'feedback.unavailable.messageWithRecipient'
      : 'feedback.unavailable.message';
    return (
      <Notice
        icon="email-off-outline"
        title={translate('feedback.unavailable.title')}
        message={translate(messageKey, { recipient: feedbackRecipient })}
        actionLabel={translate('feedback.copy')}
        onAction={() => copyText(message, translate('feedback.copied'))}
      />
    );
  }

  if (mailResult === 'opened') {
    return (
      <Notice
        icon="email-fast-outline"
        tone="accent"
        title={translate('feedback.opened.title')}
        message={translate('feedback.opened.message')}
        actionLabel={translate('feedback.opened.confirm')}
        onAction={onSent}
      />
    );
  }

  return (
    <PageIntro
      icon="email-outline"
      heading={translate('feedback.heading')}
      text={translate('feedback.introduction')}
    />
  );
}
