/** The tempo tap button. A tap counts at press-in, because the time of the release varies. */
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { spacing } from '../../constants/tokens';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { tapTempo } from '../../store/thunks/sessionThunks';
import Button from '../Button';

// TalkBack activates a button without a press-in event.
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export default function TapButton() {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  function handleTap() {
    dispatch(tapTempo());
    haptics.playImpact();
  }

  return (
    <Button
      label={translate('disco.tempo.tap')}
      icon="gesture-tap"
      variant="secondary"
      onPressIn={handleTap}
      // The default on phones. The browser preview would drop a tap shorter than 50 ms.
      delayPressIn={0}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleTap}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '38%', minHeight: 72, paddingHorizontal: spacing.sm },
});
