/** The picture of a checkbox. `state` is true, false or 'mixed'; the row around it is the control. */
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/tokens';
import Icon from './Icon';

const BOX_SIZE = 26;

export default function Checkbox({ state }) {
  if (!state) return <View style={[styles.box, styles.unchecked]} />;

  return (
    <View style={[styles.box, styles.checked]}>
      <Icon name={state === 'mixed' ? 'minus-thick' : 'check-bold'} size={18} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BOX_SIZE / 3,
  },
  checked: { backgroundColor: colors.accent },
  unchecked: { borderWidth: 2, borderColor: colors.textMuted },
});
