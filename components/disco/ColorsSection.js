/** Where Disco takes its colors from: a theme, or the hue range when `themeId` is null. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PERCENT_RANGE } from '../../constants/limits';
import { spacing } from '../../constants/tokens';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import { selectThemeById } from '../../store/selectors';
import { formatPercent } from '../../utils/format';
import Card from '../Card';
import ColorSourceControl from '../ColorSourceControl';
import HueRangeControl from '../HueRangeControl';
import Section from '../Section';
import SliderRow from '../SliderRow';
import ThemePicker from '../ThemePicker';

export default function ColorsSection() {
  const [themeId, setThemeId] = useModeSetting('disco', 'themeId');
  const [saturation, setSaturation] = useModeSetting('disco', 'saturation');
  // Selecting the range clears themeId, so the theme to return to is kept here.
  const [previousThemeId, setPreviousThemeId] = useState(null);
  const theme = useSelector((state) => selectThemeById(state, themeId ?? previousThemeId));

  function selectSource(source) {
    setPreviousThemeId(theme.id);
    setThemeId(source === 'theme' ? theme.id : null);
  }

  return (
    <Section title={translate('disco.colors')}>
      <Card style={styles.card}>
        <ColorSourceControl value={themeId === null ? 'range' : 'theme'} onChange={selectSource} />
        {themeId === null ? (
          <HueRangeControl mode="disco" />
        ) : (
          <ThemePicker themeId={theme.id} onChange={setThemeId} />
        )}
        <SliderRow
          label={translate('disco.saturation')}
          valueText={formatPercent(saturation)}
          value={saturation}
          range={PERCENT_RANGE}
          onChange={setSaturation}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
