/** The cycle time and the sleep timer, side by side. */
import { StyleSheet, View } from 'react-native';
import { SLEEP_MINUTES } from '../../constants/options';
import { spacing } from '../../constants/tokens';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import PickerTile from './PickerTile';

const SECONDS_PER_MINUTE = 60;
const CYCLE_SECONDS = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60, 120, 180, 300, 600];

function formatDuration(seconds) {
  return seconds % SECONDS_PER_MINUTE === 0
    ? translate('mood.minutes', { count: seconds / SECONDS_PER_MINUTE })
    : translate('mood.seconds', { count: seconds });
}

/** Any whole number of seconds is a valid setting, so the current one is always listed. */
function listCycleOptions(cycleSec) {
  return [...new Set([...CYCLE_SECONDS, cycleSec])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));
}

const SLEEP_OPTIONS = [
  { value: null, label: translate('mood.sleep.off') },
  ...SLEEP_MINUTES.map((value) => ({ value, label: formatDuration(value * SECONDS_PER_MINUTE) })),
];

export default function TimerTiles() {
  const [cycleSec, setCycleSec] = useModeSetting('mood', 'cycleSec');
  const [sleepMin, setSleepMin] = useModeSetting('mood', 'sleepMin');

  return (
    <View style={styles.tiles}>
      <PickerTile
        icon="autorenew"
        label={translate('mood.cycle.label')}
        description={translate('mood.cycle.description')}
        options={listCycleOptions(cycleSec)}
        value={cycleSec}
        onChange={setCycleSec}
      />
      <PickerTile
        icon="moon-waning-crescent"
        label={translate('mood.sleep.label')}
        description={translate('mood.sleep.description')}
        options={SLEEP_OPTIONS}
        value={sleepMin}
        onChange={setSleepMin}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
