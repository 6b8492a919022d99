/** Blinks on each detected beat while beat sync is locked, and otherwise at the tapped tempo. */
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { convertBpmToPeriodMs } from '../../engine/audio/tapTempo';
import { createMetronome } from '../../engine/modes/disco/metronome';
import useBlink from '../../hooks/useBlink';
import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import useLiveEvent from '../../hooks/useLiveEvent';
import { selectTempoSource } from './discoSelectors';
import Led from './Led';

export default function TempoLed() {
  const { intensity, triggerBlink } = useBlink();
  const isVisible = useIsScreenVisible();
  const tempoSource = useSelector(selectTempoSource);
  const tapBpm = useSelector((state) => state.discoSettings.tapBpm);
  // A tempo from an earlier launch has no tap, and so an arbitrary phase.
  const lastTapTimeMs = useSelector((state) => state.gestures.tapTimesMs.at(-1) ?? 0);

  useLiveEvent('beat', triggerBlink);

  useEffect(() => {
    if (!isVisible || tempoSource !== 'tapped') return undefined;
    const metronome = createMetronome(triggerBlink);
    metronome.followGrid({ periodMs: convertBpmToPeriodMs(tapBpm), beatTimeMs: lastTapTimeMs }, 0);
    return metronome.stop;
  }, [isVisible, lastTapTimeMs, tapBpm, tempoSource, triggerBlink]);

  return <Led intensity={intensity} size={12} />;
}
