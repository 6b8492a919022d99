/** The paired gateway: its state, the global rate limit and unpairing. */
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RATE_LIMIT_PRESETS } from '../../constants/options';
import { spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { selectIsPaired } from '../../store/selectors';
import { updatePrefs } from '../../store/slices/settingsSlices';
import AppText from '../AppText';
import Card from '../Card';
import PickerRow from '../PickerRow';
import GatewayStatus from './GatewayStatus';
import UnpairButton from './UnpairButton';

export default function GatewayCard() {
  const dispatch = useDispatch();
  const isPaired = useSelector(selectIsPaired);
  const record = useSelector((state) => state.gateway);
  const preset = useSelector((state) => state.prefs.rateLimitPreset);
  // After unpairing, this card can render once more before the navigator removes the screen.
  if (!isPaired) return null;

  return (
    <Card style={styles.card}>
      <GatewayStatus record={record} />
      <PickerRow
        label={translate('settings.speed')}
        description={translate(`settings.speed.${preset}.detail`)}
        options={RATE_LIMIT_PRESETS.map((value) => ({
          value,
          label: translate(`settings.speed.${value}`),
        }))}
        value={preset}
        onChange={(rateLimitPreset) => dispatch(updatePrefs({ rateLimitPreset }))}
      />
      <AppText variant="caption" color="textMuted">
        {translate('settings.speed.tradeOff')}
      </AppText>
      <UnpairButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.md },
});
