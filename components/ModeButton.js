/** The main action of a mode's tab: Stop while it runs, else Start, or Choose lights without any. */
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { TAB_ICONS } from '../constants/tabs';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { selectActiveLightIds } from '../store/selectors';
import { startMode, stopMode } from '../store/thunks/sessionThunks';
import Button from './Button';

export default function ModeButton({ mode }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isRunning = useSelector((state) => state.session.mode === mode);
  const hasLights = useSelector((state) => selectActiveLightIds(state).length > 0);

  function toggleMode() {
    haptics.playImpact();
    dispatch(isRunning ? stopMode() : startMode(mode));
  }

  if (!isRunning && !hasLights) {
    return (
      <Button
        label={translate('mode.chooseLights')}
        icon={TAB_ICONS.Lights}
        onPress={() => navigation.navigate('Lights')}
      />
    );
  }

  return isRunning ? (
    <Button
      label={translate(`mode.${mode}.stop`)}
      icon="stop"
      variant="stop"
      onPress={toggleMode}
    />
  ) : (
    <Button label={translate(`mode.${mode}.start`)} icon="play" onPress={toggleMode} />
  );
}
