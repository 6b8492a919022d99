/** The level meter, the hit indicators and the two sliders that move the thresholds. */
import { StyleSheet, View } from 'react-native';
import { SENSITIVITY_RANGE, SILENCE_DB_RANGE } from '../../constants/limits';
import { spacing } from '../../constants/tokens';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import { formatDecibels } from '../../utils/format';
import Card from '../Card';
import SliderRow from '../SliderRow';
import Indicators from './Indicators';
import LevelMeter from './LevelMeter';
import LevelReadout from './LevelReadout';

export default function LevelCard() {
  const [sensitivity, setSensitivity] = useModeSetting('disco', 'sensitivity');
  const [silenceDb, setSilenceDb] = useModeSetting('disco', 'silenceDb');

  return (
    <Card style={styles.card}>
      <LevelMeter sensitivity={sensitivity} silenceDb={silenceDb} />
      <View style={styles.status}>
        <Indicators />
        <LevelReadout />
      </View>
      <SliderRow
        label={translate('disco.sensitivity')}
        valueText={String(sensitivity)}
        value={sensitivity}
        range={SENSITIVITY_RANGE}
        onChange={setSensitivity}
      />
      <SliderRow
        label={translate('disco.silenceThreshold')}
        valueText={formatDecibels(silenceDb)}
        value={silenceDb}
        range={SILENCE_DB_RANGE}
        onChange={setSilenceDb}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
});
