/** Explains that background listening has no effect until the microphone is allowed. */
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../constants/tokens';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { requestMicrophonePermission } from '../../store/thunks/deviceThunks';
import Notice from '../Notice';

export default function PermissionNotice() {
  const dispatch = useDispatch();
  const { links } = useServices();
  const permission = useSelector((state) => state.device.microphonePermission);

  const action = {
    denied: { labelKey: 'common.openSettings', onPress: () => links.openSystemSettings() },
    undetermined: {
      labelKey: 'settings.microphone.allow',
      onPress: () => dispatch(requestMicrophonePermission()),
    },
  }[permission];
  if (!action) return null;

  return (
    <View style={styles.notice}>
      <Notice
        icon="microphone-off"
        title={translate('settings.microphone.title')}
        message={translate('settings.microphone.message')}
        actionLabel={translate(action.labelKey)}
        onAction={action.onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.sm },
});
