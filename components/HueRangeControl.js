/** Selects the start and end of the hue range of `mode`, and previews the colors between them. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/tokens';
import { sampleHueRange } from '../engine/palette';
import useModeSetting from '../hooks/useModeSetting';
import { translate } from '../i18n';
import { formatHueRange } from '../utils/hueNames';
import GradientBar from './GradientBar';
import HueSlider from './HueSlider';
import ValueLabel from './ValueLabel';

export default function HueRangeControl({ mode }) {
  const [hueStart, setHueStart] = useModeSetting(mode, 'hueStart');
  const [hueEnd, setHueEnd] = useModeSetting(mode, 'hueEnd');

  return (
    <View style={styles.control}>
      <ValueLabel
        label={translate('colorSource.range')}
        valueText={formatHueRange(hueStart, hueEnd)}
      />
      <GradientBar colors={sampleHueRange(hueStart, hueEnd)} style={styles.preview} />
      <HueSlider
        caption={translate('hueRange.from')}
        label={translate('hueRange.fromLabel')}
        hue={hueStart}
        onChange={setHueStart}
      />
      <HueSlider
        caption={translate('hueRange.to')}
        label={translate('hueRange.toLabel')}
        hue={hueEnd}
        onChange={setHueEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingTop: spacing.xs, marginBottom: -spacing.sm },
  preview: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
