/** Unpairs the gateway after a confirmation. It shows a spinner while the lights are restored. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { sizes, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { unpairGateway } from '../../store/thunks/gatewayThunks';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';

export default function UnpairButton() {
  const dispatch = useDispatch();
  const [step, setStep] = useState('idle');

  function handleConfirm() {
    setStep('unpairing');
    dispatch(unpairGateway());
  }

  return (
    <>
      <Button
        label={translate('settings.unpair')}
        variant="danger"
        isLoading={step === 'unpairing'}
        onPress={() => setStep('confirming')}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={step === 'confirming'}
        isDestructive
        icon="link-variant-off"
        title={translate('settings.unpair.title')}
        message={translate('settings.unpair.message')}
        confirmLabel={translate('settings.unpair.confirm')}
        onConfirm={handleConfirm}
        onClose={() => setStep('idle')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, marginTop: spacing.md },
});
