import { useSelector } from 'react-redux';
import { translate } from '../i18n';
import { selectActiveLightIds, selectIsPaused, selectModeTheme } from '../store/selectors';
import { joinDetails } from '../utils/format';

/** Returns a mode tab's subtitle, "5 lights · Ocean". `sourceName` stands in without a theme. */
export default function useModeSubtitle(mode, sourceName) {
  const lightCount = useSelector((state) => selectActiveLightIds(state).length);
  const isPaused = useSelector((state) => state.session.mode === mode && selectIsPaused(state));
  const themeName = useSelector((state) => selectModeTheme(state, mode)?.name);
  return joinDetails([
    translate('common.lightCount', { count: lightCount }),
    isPaused ? translate('mode.paused') : (themeName ?? sourceName),
  ]);
}
