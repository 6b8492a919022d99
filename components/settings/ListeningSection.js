/** Disco's preferences: background listening, and how far Beat sync runs ahead of the beat. */
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LATENCY_COMPENSATION_MS_RANGE } from '../../constants/limits';
import { spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { updatePrefs } from '../../store/slices/settingsSlices';
import { setBackgroundListening } from '../../store/thunks/deviceThunks';
import AppText from '../AppText';
import ListCard from '../ListCard';
import Section from '../Section';
import SliderRow from '../SliderRow';
import SwitchRow from '../SwitchRow';
import PermissionNotice from './PermissionNotice';

const LATENCY_STEP_MS = 10;

export default function ListeningSection() {
  const dispatch = useDispatch();
  const isBackgroundListeningOn = useSelector((state) => state.prefs.backgroundListening);
  const latencyMs = useSelector((state) => state.prefs.latencyCompensationMs);

  return (
    <Section title={translate('settings.listening')}>
      <ListCard>
        <View>
          <SwitchRow
            label={translate('settings.backgroundListening')}
            description={translate('settings.backgroundListening.description')}
            value={isBackgroundListeningOn}
            onChange={(isEnabled) => dispatch(setBackgroundListening(isEnabled))}
          />
          {isBackgroundListeningOn && <PermissionNotice />}
        </View>
        <View>
          <SliderRow
            label={translate('settings.lightTiming')}
            valueText={translate('settings.lightTiming.value', { latencyMs })}
            value={latencyMs}
            range={LATENCY_COMPENSATION_MS_RANGE}
            step={LATENCY_STEP_MS}
            onChange={(latencyCompensationMs) => dispatch(updatePrefs({ latencyCompensationMs }))}
          />
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {translate('settings.lightTiming.hint')}
          </AppText>
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  hint: { marginVertical: spacing.xs },
});
