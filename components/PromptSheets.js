/** Shows `state.ui.prompt`: the photosensitivity warning, or the offer of background listening. */
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing, tones } from '../constants/tokens';
import { translate } from '../i18n';
import { closePrompt } from '../store/slices/uiSlice';
import { setBackgroundListening } from '../store/thunks/deviceThunks';
import { acceptWarning } from '../store/thunks/sessionThunks';
import AppText from './AppText';
import ConfirmSheet from './ConfirmSheet';
import Icon from './Icon';

const PROMPTS = {
  photosensitivity: {
    icon: 'flash-alert',
    tone: 'warning',
    points: [
      { icon: 'account-group', key: 'prompt.photosensitivity.tellEveryone' },
      { icon: 'stop-circle-outline', key: 'prompt.photosensitivity.stopAtOnce' },
    ],
    onConfirm: (dispatch) => dispatch(acceptWarning()),
  },
  backgroundListening: {
    icon: 'music',
    tone: 'accent',
    points: [
      { icon: 'microphone', key: 'prompt.backgroundListening.onlyDisco' },
      { icon: 'shield-check', key: 'prompt.backgroundListening.private' },
    ],
    onConfirm: (dispatch) => {
      dispatch(setBackgroundListening(true));
      dispatch(closePrompt());
    },
  },
};

export default function PromptSheets() {
  const dispatch = useDispatch();
  const type = useSelector((state) => state.ui.prompt?.type);
  if (!type) return null;

  const { icon, tone, points, onConfirm } = PROMPTS[type];
  return (
    <ConfirmSheet
      isVisible
      icon={icon}
      tone={tone}
      title={translate(`prompt.${type}.title`)}
      message={translate(`prompt.${type}.message`)}
      confirmLabel={translate(`prompt.${type}.confirm`)}
      cancelLabel={translate('common.notNow')}
      onConfirm={() => onConfirm(dispatch)}
      onClose={() => dispatch(closePrompt())}
    >
      {points.map((point) => (
        <View key={point.key} style={styles.point}>
          <Icon name={point.icon} size={22} color={tones[tone].foreground} />
          <AppText variant="bodyStrong" style={styles.pointText}>
            {translate(point.key)}
          </AppText>
        </View>
      ))}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.md },
  pointText: { flex: 1 },
});
