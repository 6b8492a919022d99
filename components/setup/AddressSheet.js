/** Takes a gateway's IP address, for networks on which discovery finds nothing. */
import { useState } from 'react';
import { translate } from '../../i18n';
import { parseGatewayAddress } from '../../utils/pairingInput';
import Button from '../Button';
import Sheet from '../Sheet';
import TextField from '../TextField';

export default function AddressSheet({ isVisible, onSubmit, onClose }) {
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState(null);

  function changeText(newText) {
    setText(newText);
    setErrorCode(null);
  }

  function submitAddress() {
    const { error, host, port } = parseGatewayAddress(text);
    if (error) setErrorCode(error);
    else onSubmit({ host, port });
  }

  return (
    <Sheet isVisible={isVisible} title={translate('address.title')} onClose={onClose}>
      <TextField
        autoFocus
        autoCorrect={false}
        inputMode="decimal"
        label={translate('address.label')}
        placeholder={translate('address.placeholder')}
        hint={translate('address.hint')}
        error={errorCode && translate(`address.error.${errorCode}`)}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitAddress}
      />
      <Button label={translate('address.continue')} onPress={submitAddress} />
    </Sheet>
  );
}
