/** The brightness range. The store pushes one end along when the other passes it. */
import { BRIGHTNESS_RANGE } from '../../constants/limits';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import { formatBrightness } from '../../utils/format';
import Card from '../Card';
import Section from '../Section';
import SliderRow from '../SliderRow';

export default function BrightnessSection() {
  const [minBri, setMinBri] = useModeSetting('disco', 'minBri');
  const [maxBri, setMaxBri] = useModeSetting('disco', 'maxBri');

  return (
    <Section title={translate('disco.brightness')}>
      <Card>
        <SliderRow
          label={translate('disco.minBrightness')}
          valueText={formatBrightness(minBri)}
          value={minBri}
          range={BRIGHTNESS_RANGE}
          onChange={setMinBri}
        />
        <SliderRow
          label={translate('disco.maxBrightness')}
          valueText={formatBrightness(maxBri)}
          value={maxBri}
          range={BRIGHTNESS_RANGE}
          onChange={setMaxBri}
        />
      </Card>
    </Section>
  );
}
