/** A slider on a rainbow track, whose thumb shows the selected hue. */
import { StyleSheet, View } from 'react-native';
import { HUE_RANGE } from '../constants/limits';
import { colors, maxFontScales } from '../constants/tokens';
import { translate } from '../i18n';
import { convertHsvToHex } from '../utils/color';
import { getHueName } from '../utils/hueNames';
import AppSlider from './AppSlider';
import AppText from './AppText';
import GradientBar from './GradientBar';

const CAPTION_WIDTH = 52;

function createHueColor(hue) {
  return { h: hue, s: 80, v: 100 };
}

const TRACK_COLORS = [0, 60, 120, 180, 240, 300, 360].map(createHueColor);

export default function HueSlider({ caption, label, hue, onChange }) {
  return (
    <View style={styles.row}>
      <AppText
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.caption}
      >
        {caption}
      </AppText>
      <View style={styles.slider}>
        <GradientBar colors={TRACK_COLORS} style={styles.track} />
        <AppSlider
          label={label}
          valueText={translate('hueRange.value', { name: getHueName(hue), hue })}
          value={hue}
          range={HUE_RANGE}
          thumbTintColor={convertHsvToHex(createHueColor(hue))}
          minimumTrackTintColor={colors.transparent}
          maximumTrackTintColor={colors.transparent}
          onValueChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { width: CAPTION_WIDTH },
  slider: { flex: 1, justifyContent: 'center' },
  track: { position: 'absolute', left: 0, right: 0, height: 6 },
});
