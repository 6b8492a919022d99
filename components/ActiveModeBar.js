/** Shows the running mode on the other tabs. It opens that mode's tab, or stops it with one tap. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MODE_TABS, TAB_ICONS } from '../constants/tabs';
import { colors, maxFontScales, radii, sizes, spacing } from '../constants/tokens';
import useModePalette from '../hooks/useModePalette';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { selectActiveLightIds, selectIsPaused, selectModeTheme } from '../store/selectors';
import { stopMode } from '../store/thunks/sessionThunks';
import { joinDetails } from '../utils/format';
import { selectBpm } from './disco/discoSelectors';
import GradientBar from './GradientBar';
import Icon from './Icon';
import IconButton from './IconButton';
import RowText from './RowText';
import Touchable from './Touchable';

function selectSubtitle(state, mode) {
  const bpm = mode === 'disco' && selectBpm(state);
  const detail = bpm
    ? translate('common.bpm', { value: bpm })
    : translate('common.lightCount', { count: selectActiveLightIds(state).length });
  return joinDetails([selectModeTheme(state, mode)?.name, detail]);
}

export default function ActiveModeBar({ mode }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const palette = useModePalette(mode);
  const isPaused = useSelector(selectIsPaused);
  const subtitle = useSelector((state) => selectSubtitle(state, mode));

  function handleStop() {
    haptics.playImpact();
    dispatch(stopMode());
  }

  return (
    <View style={styles.bar}>
      <Touchable onPress={() => navigation.navigate(MODE_TABS[mode])} style={styles.summary}>
        <GradientBar colors={palette} style={styles.artwork}>
          <Icon name={TAB_ICONS[MODE_TABS[mode]]} size={24} color="background" />
        </GradientBar>
        <RowText
          title={translate(`mode.${mode}.${isPaused ? 'paused' : 'running'}`)}
          subtitle={subtitle}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        />
      </Touchable>
      <IconButton
        icon="stop"
        label={translate(`mode.${mode}.stop`)}
        color="background"
        onPress={handleStop}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  artwork: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  stopButton: { borderWidth: 0, backgroundColor: colors.textPrimary },
});
