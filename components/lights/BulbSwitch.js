/** A bulb's icon in the bulb's color. Pressing it switches the bulb. */
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { colors, radii, sizes } from '../../constants/tokens';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { switchLight } from '../../store/thunks/lightThunks';
import { getLightHex } from '../../utils/lightColor';
import Icon from '../Icon';
import Touchable from '../Touchable';

const ICON_NAMES = {
  inSession: 'lightbulb-on',
  on: 'lightbulb',
  off: 'lightbulb-outline',
  unreachable: 'lightbulb-alert-outline',
};

export default function BulbSwitch({ light }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const color = light.isLit ? getLightHex(light) : colors.textMuted;

  function toggleLight() {
    haptics.playImpact();
    dispatch(switchLight(light.id, !light.isLit));
  }

  return (
    <Touchable
      role="switch"
      aria-label={translate('lights.switchLabel', { name: light.name })}
      aria-checked={light.isLit}
      disabled={!light.reachable}
      onPress={toggleLight}
      style={styles.button}
    >
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: color }]} />
      <Icon name={ICON_NAMES[light.displayState]} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: radii.full, opacity: 0.2 },
});
