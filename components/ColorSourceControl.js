/** Chooses whether a mode takes its colors from a theme or from a hue range. */
import { COLOR_SOURCES } from '../constants/options';
import { translate } from '../i18n';
import SegmentedControl from './SegmentedControl';

const SOURCE_OPTIONS = COLOR_SOURCES.map((source) => ({
  value: source,
  label: translate(`colorSource.${source}`),
}));

export default function ColorSourceControl({ value, onChange }) {
  return (
    <SegmentedControl
      label={translate('colorSource.label')}
      options={SOURCE_OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
