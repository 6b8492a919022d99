/** Explains that background listening has no effect until the microphone is allowed. */
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import MicrophoneNotice from '../disco/MicrophoneNotice';

export default function PermissionNotice() {
  const permission = useSelector((state) => state.device.microphonePermission);
  if (permission !== 'denied' && permission !== 'undetermined') return null;

  return (
    <View style={styles.notice}>
      <MicrophoneNotice
        problem={permission}
        tone="warning"
        icon="microphone-off"
        title={translate('settings.microphone.title')}
        message={translate('settings.microphone.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.sm },
});
