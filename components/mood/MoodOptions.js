/** The same-color policy, brightness, intensity and shake. */
import { BRIGHTNESS_RANGE, PERCENT_RANGE } from '../../constants/limits';
import { SAME_COLOR_POLICIES } from '../../constants/options';
import { translate } from '../../i18n';
import { formatBrightness, formatPercent } from '../../utils/format';
import AppText from '../AppText';
import ListCard from '../ListCard';
import PickerRow from '../PickerRow';
import SliderRow from '../SliderRow';
import SwitchRow from '../SwitchRow';

const POLICY_OPTIONS = SAME_COLOR_POLICIES.map((value) => ({
  value,
  label: translate(`mood.policy.${value}`),
}));

export default function MoodOptions({ settings, onChange }) {
  return (
    <ListCard>
      <PickerRow
        label={translate('mood.policy.label')}
        options={POLICY_OPTIONS}
        value={settings.samePolicy}
        onChange={(samePolicy) => onChange({ samePolicy })}
      >
        <AppText color="textSecondary">
          {translate(`mood.policy.${settings.samePolicy}.description`)}
        </AppText>
      </PickerRow>
      <SliderRow
        label={translate('mood.brightness')}
        valueText={formatBrightness(settings.brightness)}
        value={settings.brightness}
        range={BRIGHTNESS_RANGE}
        onChange={(brightness) => onChange({ brightness })}
      />
      <SliderRow
        label={translate('mood.intensity')}
        valueText={formatPercent(settings.intensity)}
        value={settings.intensity}
        range={PERCENT_RANGE}
        onChange={(intensity) => onChange({ intensity })}
      />
      <SwitchRow
        label={translate('mood.shake.label')}
        description={translate('mood.shake.description')}
        value={settings.shake}
        onChange={(shake) => onChange({ shake })}
      />
    </ListCard>
  );
}
