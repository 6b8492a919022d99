/** An icon on a tinted, rounded square. `tone` is a key of `tones`. */
import { StyleSheet, View } from 'react-native';
import { tones } from '../constants/tokens';
import Icon from './Icon';

export default function IconTile({ name, tone = 'accent', size = 40 }) {
  const { foreground, tint } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint }]}>
      <Icon name={name} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
