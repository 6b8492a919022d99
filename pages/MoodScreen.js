/** The Mood tab: the colors to cycle through, how often they change, and when the lights go off. */
import { useSelector } from 'react-redux';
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
import useModeSetting from '../hooks/useModeSetting';
import useModeSubtitle from '../hooks/useModeSubtitle';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { selectModeTheme } from '../store/selectors';

/** Leaves room for the brightness slider above the pinned button. */
const PREVIEW_HEIGHT = 172;

export default function MoodScreen() {
  const { backgroundTask } = useServices();
  const [source, setSource] = useModeSetting('mood', 'source');
  const [, setThemeId] = useModeSetting('mood', 'themeId');
  const [sleepMin] = useModeSetting('mood', 'sleepMin');
  const theme = useSelector((state) => selectModeTheme(state, 'mood'));
  const subtitle = useModeSubtitle('mood', translate('colorSource.range'));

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
      <ColorSourceControl value={source} onChange={setSource} />
      {theme ? (
        <ThemePicker themeId={theme.id} onChange={setThemeId} />
      ) : (
        <Card>
          <HueRangeControl mode="mood" />
        </Card>
      )}
      <TimerTiles />
      {!backgroundTask.canRunIndefinitely && (
        <Footnote
          text={translate(sleepMin === null ? 'mood.pausesInBackground' : 'mood.fadesInBackground')}
        />
      )}
      <MoodOptions />
    </TabScreen>
  );
}
