/** Two lines on what the strobe is really doing. They are always there, so nothing below moves. */
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { MODE_TABS } from '../../constants/tabs';
import { spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { selectActiveLightIds, selectIsPaused } from '../../store/selectors';
import AppText from '../AppText';

function describeIdleStrobe(mode) {
  const detail =
    mode === 'idle'
      ? translate('strobe.status.holdToFlash')
      : translate('strobe.status.modeContinues', { mode: translate(`tab.${MODE_TABS[mode]}`) });
  return { title: translate('strobe.status.ready'), detail };
}

function describeRunningStrobe({ effectiveRateHz, isRoundRobin, isRateLowered }) {
  const titleKey = isRateLowered ? 'strobe.status.lowered' : 'strobe.status.flashing';
  const allBulbsKey = isRateLowered ? 'strobe.status.atLimit' : 'strobe.status.together';
  return {
    title: translate(titleKey, { count: effectiveRateHz }),
    detail: translate(isRoundRobin ? 'strobe.status.roundRobin' : allBulbsKey),
    titleColor: isRateLowered ? 'warning' : 'accent',
  };
}

function selectDescription(state) {
  if (selectActiveLightIds(state).length === 0) {
    const hasSelection = state.selection.lightIds.length > 0;
    const title = translate(hasSelection ? 'preview.noReachableLights' : 'preview.noLights');
    return { title, detail: translate('strobe.status.chooseLights') };
  }
  if (state.session.mode !== 'strobe') return describeIdleStrobe(state.session.mode);
  if (selectIsPaused(state)) {
    return { title: translate('mode.strobe.paused'), detail: translate('strobe.status.waiting') };
  }
  return describeRunningStrobe(state.modeStatus);
}

export default function StrobeStatus() {
  const { title, detail, titleColor } = useSelector(selectDescription, shallowEqual);
  return (
    <View accessible style={styles.status}>
      <AppText variant="bodyStrong" color={titleColor} style={styles.line}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.line}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  line: { textAlign: 'center' },
});
