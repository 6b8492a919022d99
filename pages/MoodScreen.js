/** The Mood tab: the colors to cycle through, how often they change, and when the lights go off. */
import { useDispatch, useSelector } from 'react-redux';
import Card from '../components/Card';
import ColorSourceControl from '../components/ColorSourceControl';
import Footnote from '../components/Footnote';
import HueRangeControl from '../components/HueRangeControl';
import LightPreview from '../components/LightPreview';
import ModeButton from '../components/ModeButton';
import MoodBadges from '../components/mood/MoodBadges';
import MoodOptions from '../components/mood/MoodOptions';
import TimerTiles from '../components/mood/TimerTiles';
import TabScreen from '../components/TabScreen';
import ThemePicker from '../components/ThemePicker';
import useModeSubtitle from '../hooks/useModeSubtitle';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { selectModeTheme } from '../store/selectors';
import { updateMoodSettings } from '../store/slices/settingsSlices';

/** Leaves room for the brightness slider above the pinned button. */
const PREVIEW_HEIGHT = 172;

export default function MoodScreen() {
  const dispatch = useDispatch();
  const { backgroundTask } = useServices();
  const settings = useSelector((state) => state.moodSettings);
  const theme = useSelector((state) => selectModeTheme(state, 'mood'));
  const subtitle = useModeSubtitle('mood', translate('colorSource.range'));
  const updateSettings = (changes) => dispatch(updateMoodSettings(changes));

  return (
    <TabScreen
      title={translate('tab.Mood')}
      subtitle={subtitle}
      mode="mood"
      footer={<ModeButton mode="mood" />}
    >
      <LightPreview mode="mood" height={PREVIEW_HEIGHT}>
        <MoodBadges />
      </LightPreview>
      <ColorSourceControl
        value={settings.source}
        onChange={(source) => updateSettings({ source })}
      />
      {theme ? (
        <ThemePicker themeId={theme.id} onChange={(themeId) => updateSettings({ themeId })} />
      ) : (
        <Card>
          <HueRangeControl
            hueStart={settings.hueStart}
            hueEnd={settings.hueEnd}
            onChange={updateSettings}
          />
        </Card>
      )}
      <TimerTiles settings={settings} onChange={updateSettings} />
      {!backgroundTask.canRunIndefinitely && (
        <Footnote
          text={translate(
            settings.sleepMin === null ? 'mood.pausesWhenLeft' : 'mood.fadesWhenLeft',
          )}
        />
      )}
      <MoodOptions settings={settings} onChange={updateSettings} />
    </TabScreen>
  );
}
