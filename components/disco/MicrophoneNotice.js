/** Explains a result of selectMicrophoneProblem and offers the action that resolves it. */
import { useDispatch } from 'react-redux';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { requestMicrophonePermission, retryMicrophone } from '../../store/thunks/deviceThunks';
import Notice from '../Notice';

export default function MicrophoneNotice({ problem, ...noticeProps }) {
  const dispatch = useDispatch();
  const { links } = useServices();

  const propsByProblem = {
    undetermined: {
      icon: 'microphone',
      tone: 'accent',
      actionLabel: translate('disco.microphone.undetermined.action'),
      onAction: () => dispatch(requestMicrophonePermission()),
    },
    denied: {
      icon: 'microphone-off',
      actionLabel: translate('common.openSettings'),
      onAction: () => links.openSystemSettings(),
    },
    failed: {
      icon: 'microphone-off',
      actionLabel: translate('common.retry'),
      onAction: () => dispatch(retryMicrophone()),
    },
  };

  return (
    <Notice
      title={translate(`disco.microphone.${problem}.title`)}
      message={translate(`disco.microphone.${problem}.message`)}
      {...propsByProblem[problem]}
      {...noticeProps}
    />
  );
}
