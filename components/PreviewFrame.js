/** The dark frame around a preview or an illustration. It clips the glow. */
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/tokens';

export default function PreviewFrame({ height, ...viewProps }) {
  return <View style={[styles.frame, { height }]} {...viewProps} />;
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
