/** The rate with its seizure warning, and the switch that keeps the strobe running. */
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_SAFE_FLASH_RATE_HZ, STROBE_RATE_HZ_RANGE } from '../../constants/limits';
import { spacing } from '../../constants/tokens';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import { selectBaseMode } from '../../store/selectors';
import { startMode, stopMode } from '../../store/thunks/sessionThunks';
import Footnote from '../Footnote';
import ListCard from '../ListCard';
import SliderRow from '../SliderRow';
import SwitchRow from '../SwitchRow';

export default function RateCard({ hasLights }) {
  const dispatch = useDispatch();
  const [rateHz, setRateHz] = useModeSetting('strobe', 'rateHz');
  const isToggled = useSelector((state) => selectBaseMode(state) === 'strobe');

  return (
    <ListCard>
      <View>
        <SliderRow
          label={translate('strobe.rate.label')}
          valueText={translate('strobe.rate.value', { count: rateHz })}
          value={rateHz}
          range={STROBE_RATE_HZ_RANGE}
          onChange={setRateHz}
        />
        <Footnote
          icon="alert"
          iconColor="warning"
          color={rateHz > MAX_SAFE_FLASH_RATE_HZ ? 'warning' : 'textSecondary'}
          text={translate('strobe.rate.warning')}
          style={styles.warning}
        />
      </View>
      <SwitchRow
        label={translate('strobe.toggle.label')}
        description={translate('strobe.toggle.description')}
        value={isToggled}
        disabled={!hasLights && !isToggled}
        onChange={(shouldRun) => dispatch(shouldRun ? startMode('strobe') : stopMode())}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  warning: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
