/** Blinks on each detected beat while beat sync is locked, and otherwise at the tapped tempo. */
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { convertBpmToPeriodMs } from '../../engine/audio/tapTempo';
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
    const periodMs = convertBpmToPeriodMs(tapBpm);
    let timer;

    // Each delay is measured from the last tap, so timer errors do not add up.
    function handleBeat() {
      triggerBlink();
      const elapsedMs = performance.now() - lastTapTimeMs;
      const nextBeatIndex = Math.round(elapsedMs / periodMs) + 1;
      timer = setTimeout(handleBeat, nextBeatIndex * periodMs - elapsedMs);
    }

    handleBeat();
    return () => clearTimeout(timer);
  }, [isVisible, lastTapTimeMs, tapBpm, tempoSource, triggerBlink]);

  return <Led intensity={intensity} size={12} />;
}
