/** The All off and All on switch. Neither position is highlighted while the bulbs differ. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colors, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { switchAllLights } from '../../store/thunks/lightThunks';
import { joinDetails } from '../../utils/format';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import SegmentedControl from '../SegmentedControl';
import { formatStateCounts, getCommonState } from './lightStates';

const OPTIONS = ['off', 'on'].map((value) => ({ value, label: translate(`lights.all.${value}`) }));

export default function AllLightsCard({ lights }) {
  const dispatch = useDispatch();
  const isAnyLit = lights.some((light) => light.isLit);

  return (
    <Card style={styles.card}>
      {isAnyLit && (
        <LinearGradient
          colors={[colors.warning, colors.surface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.6, y: 0.5 }}
          style={[StyleSheet.absoluteFill, styles.glow]}
        />
      )}
      <View style={styles.header}>
        <IconTile name="power" tone={isAnyLit ? 'warning' : 'neutral'} />
        <View style={styles.text}>
          <AppText variant="heading">{translate('lights.all.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(formatStateCounts(lights))}
          </AppText>
        </View>
      </View>
      <SegmentedControl
        label={translate('lights.all.title')}
        options={OPTIONS}
        value={getCommonState(lights)}
        onChange={(value) => dispatch(switchAllLights(value === 'on'))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, overflow: 'hidden' },
  glow: { opacity: 0.16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
