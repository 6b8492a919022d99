/** What the running Mood does next, shown over the light preview. */
import { useSelector } from 'react-redux';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import { translate } from '../../i18n';
import Badge from '../Badge';
import CountdownBadge from './CountdownBadge';

const SLEEP_ICON = 'moon-waning-crescent';

export default function MoodBadges() {
  const nextCycleAt = useSelector((state) => state.modeStatus.nextCycleAt);
  const isFadingOut = useSelector((state) => state.modeStatus.isFadingOut);
  const sleepEndsAt = useSelector((state) => state.moodSettings.sleepEndsAt);
  const isVisible = useIsScreenVisible();

  if (!isVisible) return null;
  if (isFadingOut) return <Badge icon={SLEEP_ICON} label={translate('mood.fadingOut')} />;

  return (
    <>
      {nextCycleAt ? <CountdownBadge labelKey="mood.nextColors" deadline={nextCycleAt} /> : null}
      {sleepEndsAt ? (
        <CountdownBadge icon={SLEEP_ICON} labelKey="mood.offIn" deadline={sleepEndsAt} />
      ) : null}
    </>
  );
}
