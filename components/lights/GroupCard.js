/** A group as a three-state checkbox. Its state is derived from its bulbs. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { joinDetails } from '../../utils/format';
import { getLightHex } from '../../utils/lightColor';
import Card from '../Card';
import Checkbox from '../Checkbox';
import RowText from '../RowText';
import Touchable from '../Touchable';
import { getCommonState } from './lightStates';

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 14;

function getCheckedState(lights) {
  if (lights.every((light) => light.isSelected)) return true;
  return lights.some((light) => light.isSelected) ? 'mixed' : false;
}

function formatGroupState(lights) {
  const commonState = getCommonState(lights);
  if (commonState) return translate(`lights.state.${commonState}`);
  return translate('lights.count.on', { count: lights.filter((light) => light.isLit).length });
}

export default function GroupCard({ name, lights, onSelect }) {
  const checkedState = getCheckedState(lights);
  const subtitle = joinDetails([
    translate('lights.bulbCount', { count: lights.length }),
    formatGroupState(lights),
  ]);

  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${subtitle}`}
      aria-checked={checkedState}
      onPress={() => onSelect(lights, checkedState !== true)}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <View style={styles.row}>
          <View style={styles.dots}>
            {lights.slice(0, MAX_DOT_COUNT).map((light) => (
              <View
                key={light.id}
                style={[styles.dot, light.isLit && { backgroundColor: getLightHex(light) }]}
              />
            ))}
          </View>
          <Checkbox state={checkedState} />
        </View>
        <View style={styles.row}>
          <RowText title={name} subtitle={subtitle} numberOfLines={2} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a row; the last one fills it if it has no partner.
  tile: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  dots: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
});
