/** The same-color policy, brightness, intensity and shake. */
import { BRIGHTNESS_RANGE, PERCENT_RANGE } from '../../constants/limits';
import { SAME_COLOR_POLICIES } from '../../constants/options';
import useModeSetting from '../../hooks/useModeSetting';
import { translate } from '../../i18n';
import { formatBrightness, formatPercent } from '../../utils/format';
import ListCard from '../ListCard';
import PickerRow from '../PickerRow';
import SliderRow from '../SliderRow';
import SwitchRow from '../SwitchRow';

const POLICY_OPTIONS = SAME_COLOR_POLICIES.map((value) => ({
  value,
  label: translate(`mood.policy.${value}`),
}));

export default function MoodOptions() {
  const [samePolicy, setSamePolicy] = useModeSetting('mood', 'samePolicy');
  const [brightness, setBrightness] = useModeSetting('mood', 'brightness');
  const [intensity, setIntensity] = useModeSetting('mood', 'intensity');
  const [shake, setShake] = useModeSetting('mood', 'shake');

  return (
    <ListCard>
      <PickerRow
        label={translate('mood.policy.label')}
        description={translate(`mood.policy.${samePolicy}.description`)}
        options={POLICY_OPTIONS}
        value={samePolicy}
        onChange={setSamePolicy}
      />
      <SliderRow
        label={translate('mood.brightness')}
        valueText={formatBrightness(brightness)}
        value={brightness}
        range={BRIGHTNESS_RANGE}
        onChange={setBrightness}
      />
      <SliderRow
        label={translate('mood.intensity')}
        valueText={formatPercent(intensity)}
        value={intensity}
        range={PERCENT_RANGE}
        onChange={setIntensity}
      />
      <SwitchRow
        label={translate('mood.shake.label')}
        description={translate('mood.shake.description')}
        value={shake}
        onChange={setShake}
      />
    </ListCard>
  );
}
