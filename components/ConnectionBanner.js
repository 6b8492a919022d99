/** Shown on every tab while the gateway does not answer. */
import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import useAnnouncement from '../hooks/useAnnouncement';
import { translate } from '../i18n';
import { retryConnection } from '../store/thunks/gatewayThunks';
import Banner from './Banner';
import TextButton from './TextButton';

export default function ConnectionBanner() {
  const dispatch = useDispatch();
  const isLost = useSelector((state) => state.connection.status === 'lost');
  const isFocused = useIsFocused();
  const message = translate('connection.lost');
  // Every mounted tab has a banner, but the loss is announced once.
  useAnnouncement(isLost && isFocused ? message : null);
  if (!isLost) return null;

  return (
    <Banner icon="wifi-off" message={message}>
      <TextButton
        label={translate('connection.retryNow')}
        color="warning"
        onPress={() => dispatch(retryConnection())}
      />
    </Banner>
  );
}
