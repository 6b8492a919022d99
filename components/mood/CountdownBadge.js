/** Counts down to `deadline` (epoch ms). The string at `labelKey` takes a `time` value. */
import useCountdown from '../../hooks/useCountdown';
import { translate } from '../../i18n';
import Badge from '../Badge';

export default function CountdownBadge({ icon, labelKey, deadline }) {
  const time = useCountdown(deadline);
  return <Badge icon={icon} label={translate(labelKey, { time })} />;
}
