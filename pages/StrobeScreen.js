/** The Strobe tab: hold or toggle, the strobe type with its color choice, and the rate. */
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card';
import ColorWheel from '../components/ColorWheel';
import Footnote from '../components/Footnote';
import ModeButton from '../components/ModeButton';
import HoldCard from '../components/strobe/HoldCard';
import RateCard from '../components/strobe/RateCard';
import StrobeTypePicker from '../components/strobe/StrobeTypePicker';
import { listTypeColors } from '../components/strobe/typeColors';
import TabScreen from '../components/TabScreen';
import ThemePicker from '../components/ThemePicker';
import useModeSetting from '../hooks/useModeSetting';
import useModeSubtitle from '../hooks/useModeSubtitle';
import { translate } from '../i18n';
import { selectActiveLightIds, selectThemeById } from '../store/selectors';
import { showWarningIfNeeded } from '../store/thunks/sessionThunks';

export default function StrobeScreen() {
  const dispatch = useDispatch();
  const [type, setType] = useModeSetting('strobe', 'type');
  const [customColor, setCustomColor] = useModeSetting('strobe', 'customColor');
  const [themeId, setThemeId] = useModeSetting('strobe', 'themeId');
  const theme = useSelector((state) => selectThemeById(state, themeId));
  const isRunning = useSelector((state) => state.session.mode === 'strobe');
  const hasLights = useSelector((state) => selectActiveLightIds(state).length > 0);
  const subtitle = useModeSubtitle('strobe', translate(`strobe.type.${type}`));
  const typeColors = listTypeColors(customColor, theme.colors);

  useEffect(() => {
    dispatch(showWarningIfNeeded());
  }, [dispatch]);

  return (
    <TabScreen
      title={translate('tab.Strobe')}
      subtitle={subtitle}
      mode="strobe"
      footer={(isRunning || !hasLights) && <ModeButton mode="strobe" />}
    >
      <HoldCard ringColors={typeColors[type]} hasLights={hasLights} />
      <StrobeTypePicker value={type} typeColors={typeColors} onChange={setType} />
      {type === 'custom' && (
        <Card>
          <ColorWheel color={customColor} onChange={setCustomColor} />
        </Card>
      )}
      {type === 'theme' && <ThemePicker themeId={theme.id} onChange={setThemeId} />}
      <RateCard hasLights={hasLights} />
      <Footnote text={translate('strobe.softBulbs')} />
    </TabScreen>
  );
}
