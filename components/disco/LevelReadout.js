/** The sound level as a number. A component of its own, because it renders once a second. */
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { translate } from '../../i18n';
import { formatDecibels } from '../../utils/format';
import AppText from '../AppText';

export default function LevelReadout() {
  const levelDb = useSelector((state) => state.modeStatus.levelDb ?? null);
  const valueText = levelDb === null ? translate('disco.meter.off') : formatDecibels(levelDb);

  return (
    <AppText
      aria-label={translate('disco.meter.label', { value: valueText })}
      variant="caption"
      color="textSecondary"
      style={styles.readout}
    >
      {valueText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  readout: { marginLeft: 'auto' },
});
