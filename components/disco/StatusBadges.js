/** The badges on the preview while Disco runs: what drives the lights, and how. */
import { useSelector } from 'react-redux';
import { translate } from '../../i18n';
import { selectIsPaused } from '../../store/selectors';
import Badge from '../Badge';
import { selectIsListening, selectIsSilent } from './discoSelectors';

const BADGES = {
  paused: { icon: 'pause', iconColor: 'warning', label: translate('mode.paused') },
  listening: { icon: 'microphone', label: translate('disco.badge.listening') },
  tappedTempo: { icon: 'metronome', label: translate('disco.badge.tappedTempo') },
  waitingForMusic: { icon: 'microphone', label: translate('disco.badge.waitingForMusic') },
  needsTempo: { icon: 'gesture-tap', label: translate('disco.badge.needsTempo') },
  burst: { icon: 'flash', iconColor: 'warning', label: translate('disco.badge.burst') },
  locked: { icon: 'circle', iconColor: 'accent', label: translate('disco.badge.locked') },
};

function selectInputBadge(state) {
  if (selectIsPaused(state)) return BADGES.paused;
  if (selectIsListening(state) && !selectIsSilent(state)) return BADGES.listening;
  if (state.discoSettings.tapBpm !== null) return BADGES.tappedTempo;
  return selectIsListening(state) ? BADGES.waitingForMusic : BADGES.needsTempo;
}

function selectEffectBadge({ modeStatus }) {
  if (modeStatus.isBurst) return BADGES.burst;
  return modeStatus.isLocked ? BADGES.locked : null;
}

export default function StatusBadges() {
  const inputBadge = useSelector(selectInputBadge);
  const effectBadge = useSelector(selectEffectBadge);
  return (
    <>
      <Badge {...inputBadge} />
      {effectBadge && <Badge {...effectBadge} />}
    </>
  );
}
