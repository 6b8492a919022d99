/** The current tempo with its LED and source, beside the tap button. */
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { sizes, spacing, textStyles } from '../../constants/tokens';
import { translate } from '../../i18n';
import { clearTapTempo } from '../../store/thunks/sessionThunks';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { selectBpm, selectTempoSource } from './discoSelectors';
import TapButton from './TapButton';
import TempoLed from './TempoLed';

const CLEAR_BUTTON_PADDING = (sizes.touchTarget - textStyles.caption.lineHeight) / 2;

export default function TempoRow() {
  const dispatch = useDispatch();
  const bpm = useSelector(selectBpm);
  const tempoSource = useSelector(selectTempoSource);
  const hasTappedTempo = useSelector((state) => state.discoSettings.tapBpm !== null);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <View
          accessible
          aria-label={translate('disco.tempo.label')}
          aria-valuetext={translate(bpm ? 'common.bpm' : 'disco.tempo.notSet', { value: bpm })}
          style={styles.reading}
        >
          <AppText variant="display" color={bpm ? 'textPrimary' : 'textMuted'}>
            {bpm ?? translate('disco.tempo.placeholder')}
          </AppText>
          <View style={styles.unit}>
            <AppText variant="bodyStrong" color="textSecondary">
              {translate('disco.tempo.unit')}
            </AppText>
            <TempoLed />
          </View>
        </View>
        <View style={styles.source}>
          <AppText variant="caption" color="textMuted">
            {translate(`disco.tempo.source.${tempoSource}`)}
          </AppText>
          {hasTappedTempo && (
            <Touchable onPress={() => dispatch(clearTapTempo())} style={styles.clearButton}>
              <AppText variant="captionStrong" color="accent">
                {translate('disco.tempo.clear')}
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      <TapButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginRight: -spacing.xs,
    paddingVertical: spacing.xs,
  },
  summary: { flex: 1, justifyContent: 'center' },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  unit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // The negative margin gives a full touch target without making the line taller.
  clearButton: {
    minWidth: sizes.touchTarget,
    paddingVertical: CLEAR_BUTTON_PADDING,
    marginVertical: -CLEAR_BUTTON_PADDING,
  },
});
