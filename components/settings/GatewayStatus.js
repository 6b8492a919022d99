/** The paired gateway's name, address, connection state and reply time. */
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, radii } from '../../constants/tokens';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { joinDetails } from '../../utils/format';
import ListRow from '../ListRow';

const REFRESH_INTERVAL_MS = 1000;
const DOT_DIAMETER = 10;

/** The reply time changes with every request, so it is polled and not kept in the store. */
function useReplyTimeMs() {
  const { gateway } = useServices();
  const [replyTimeMs, setReplyTimeMs] = useState(() => gateway.getTiming().replyTimeMs);

  useEffect(() => {
    const readReplyTime = () => setReplyTimeMs(gateway.getTiming().replyTimeMs);
    const timer = setInterval(readReplyTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [gateway]);

  return replyTimeMs;
}

export default function GatewayStatus({ record }) {
  const status = useSelector((state) => state.connection.status);
  const replyTimeMs = useReplyTimeMs();

  const isConnected = status === 'connected';
  const tone = isConnected ? 'accent' : 'warning';
  const statusText =
    isConnected && replyTimeMs !== null
      ? translate('settings.replyTime', { replyTimeMs: Math.round(replyTimeMs) })
      : translate(`settings.status.${status}`);
  const dotColors = { backgroundColor: colors[tone], boxShadow: `0 0 10px ${colors[tone]}` };

  return (
    <ListRow
      icon="router-wireless"
      tone={tone}
      title={record.name}
      subtitle={joinDetails([record.host, statusText])}
      trailing={<View style={[styles.dot, dotColors]} />}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: DOT_DIAMETER, height: DOT_DIAMETER, borderRadius: radii.full },
});
