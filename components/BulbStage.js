/** The dark frame that HangingBulbs hang in. It clips their glow. */
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/tokens';

export default function BulbStage({ height, ...viewProps }) {
  return <View style={[styles.stage, { height }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  stage: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
