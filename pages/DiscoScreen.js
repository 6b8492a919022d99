/** The Disco tab: the live show at the top, and its settings below. */
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import BrightnessSection from '../components/disco/BrightnessSection';
import ColorsSection from '../components/disco/ColorsSection';
import { selectMicrophoneProblem } from '../components/disco/discoSelectors';
import LevelCard from '../components/disco/LevelCard';
import MicrophoneNotice from '../components/disco/MicrophoneNotice';
import StatusBadges from '../components/disco/StatusBadges';
import StyleSection from '../components/disco/StyleSection';
import TempoCard from '../components/disco/TempoCard';
import LightPreview from '../components/LightPreview';
import ModeButton from '../components/ModeButton';
import TabScreen from '../components/TabScreen';
import useModeSubtitle from '../hooks/useModeSubtitle';
import { translate } from '../i18n';
import { showWarningIfNeeded } from '../store/thunks/sessionThunks';

/** Leaves room for the tap button under a microphone notice. */
const COMPACT_PREVIEW_HEIGHT = 132;

export default function DiscoScreen() {
  const dispatch = useDispatch();
  const subtitle = useModeSubtitle('disco', translate('colorSource.range'));
  const isRunning = useSelector((state) => state.session.mode === 'disco');
  const microphoneProblem = useSelector(selectMicrophoneProblem);
  const canListen = microphoneProblem === null || microphoneProblem === 'undetermined';

  useEffect(() => {
    dispatch(showWarningIfNeeded());
  }, [dispatch]);

  return (
    <TabScreen
      title={translate('tab.Disco')}
      subtitle={subtitle}
      mode="disco"
      footer={<ModeButton mode="disco" />}
    >
      <LightPreview mode="disco" height={microphoneProblem ? COMPACT_PREVIEW_HEIGHT : undefined}>
        {isRunning && <StatusBadges />}
      </LightPreview>
      {microphoneProblem && <MicrophoneNotice problem={microphoneProblem} />}
      {canListen && <LevelCard />}
      <TempoCard />
      <ColorsSection />
      <BrightnessSection />
      <StyleSection />
    </TabScreen>
  );
}
