/** The Strobe tab: hold or toggle, the strobe type with its color choice, and the rate. */
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card';
import ColorWheel from '../components/ColorWheel';
import Footnote from '../components/Footnote';
import ModeButton from '../components/ModeButton';
import RateCard from '../components/strobe/RateCard';
import StrobeStage from '../components/strobe/StrobeStage';
import StrobeTypePicker from '../components/strobe/StrobeTypePicker';
import { listTypeColors } from '../components/strobe/typeColors';
import TabScreen from '../components/TabScreen';
import ThemePicker from '../components/ThemePicker';
import useModeSubtitle from '../hooks/useModeSubtitle';
import { translate } from '../i18n';
import { selectActiveLightIds, selectThemeById } from '../store/selectors';
import { updateStrobeSettings } from '../store/slices/settingsSlices';
import { showWarningIfNeeded } from '../store/thunks/sessionThunks';

export default function StrobeScreen() {
  const dispatch = useDispatch();
  const { type, customColor, themeId, rateHz } = useSelector((state) => state.strobeSettings);
  const theme = useSelector((state) => selectThemeById(state, themeId));
  const isRunning = useSelector((state) => state.session.mode === 'strobe');
  const hasLights = useSelector((state) => selectActiveLightIds(state).length > 0);
  const subtitle = useModeSubtitle('strobe', translate(`strobe.type.${type}`));
  const typeColors = listTypeColors(customColor, theme.colors);
  const updateSettings = (changes) => dispatch(updateStrobeSettings(changes));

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
      <StrobeStage ringColors={typeColors[type]} hasLights={hasLights} />
      <StrobeTypePicker
        value={type}
        typeColors={typeColors}
        onChange={(value) => updateSettings({ type: value })}
      />
      {type === 'custom' && (
        <Card>
          <ColorWheel
            color={customColor}
            onChange={(value) => updateSettings({ customColor: value })}
          />
        </Card>
      )}
      {type === 'theme' && (
        <ThemePicker themeId={theme.id} onChange={(value) => updateSettings({ themeId: value })} />
      )}
      <RateCard
        rateHz={rateHz}
        hasLights={hasLights}
        onRateChange={(value) => updateSettings({ rateHz: value })}
      />
      <Footnote text={translate('strobe.softBulbs')} />
    </TabScreen>
  );
}
