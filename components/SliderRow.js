/** A slider under its label and formatted value. `range` is `{ min, max }`. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import AppSlider from './AppSlider';
import ValueLabel from './ValueLabel';

export default function SliderRow({ label, valueText, onChange, ...sliderProps }) {
  return (
    <View style={styles.row}>
      {/* The slider announces both texts. */}
      <ValueLabel aria-hidden label={label} valueText={valueText} />
      <AppSlider label={label} valueText={valueText} onValueChange={onChange} {...sliderProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target already leaves space under its track.
  row: { paddingTop: spacing.xs, marginBottom: -spacing.sm },
});
