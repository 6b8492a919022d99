/** The two hit indicators: Change blinks with each light change, and Silence is lit in silence. */
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import useBlink from '../../hooks/useBlink';
import useLiveEvent from '../../hooks/useLiveEvent';
import { translate } from '../../i18n';
import { selectIsListening, selectIsSilent } from './discoSelectors';
import Indicator from './Indicator';

export default function Indicators() {
  const isListening = useSelector(selectIsListening);
  const isSilent = useSelector(selectIsSilent);
  const { intensity: changeIntensity, triggerBlink } = useBlink();
  const silenceIntensity = useSharedValue(0);

  useLiveEvent('change', triggerBlink);
  useLiveEvent('level', (frame) => silenceIntensity.set(frame.isSilent ? 1 : 0));
  useEffect(() => {
    if (!isListening) silenceIntensity.set(0);
  }, [isListening, silenceIntensity]);

  return (
    <>
      <Indicator
        name={translate('disco.meter.change')}
        stateText={translate(
          isListening && !isSilent ? 'disco.indicator.blinking' : 'disco.indicator.off',
        )}
        color="accent"
        intensity={changeIntensity}
      />
      <Indicator
        name={translate('disco.meter.silence')}
        stateText={translate(isSilent ? 'disco.indicator.lit' : 'disco.indicator.off')}
        color="warning"
        intensity={silenceIntensity}
      />
    </>
  );
}
