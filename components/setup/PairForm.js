/** Takes the security code and pairs with `target`. On success the navigator shows the tabs. */
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { SECURITY_CODE_LENGTH } from '../../constants/limits';
import useServices from '../../hooks/useServices';
import { translate } from '../../i18n';
import { pairGateway } from '../../store/thunks/gatewayThunks';
import { findSecurityCodeError, normalizeSecurityCode } from '../../utils/pairingInput';
import AppText from '../AppText';
import Button from '../Button';
import StackScreen from '../StackScreen';
import TextField from '../TextField';

export default function PairForm({ target, header, children }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const scrollRef = useRef(null);
  const [text, setText] = useState('');
  const [errorCode, setErrorCode] = useState(null);
  const [isPairing, setIsPairing] = useState(false);
  const code = normalizeSecurityCode(text);
  const lengths = { length: code.length, max: SECURITY_CODE_LENGTH };

  useEffect(() => {
    // The field is at the end of the page, where the keyboard would cover it.
    const scrollToField = () => scrollRef.current?.scrollToEnd();
    if (errorCode) requestAnimationFrame(scrollToField);
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);
    return () => subscription.remove();
  }, [errorCode]);

  function changeText(newText) {
    setText(newText);
    setErrorCode(null);
  }

  async function submitCode() {
    const inputError = findSecurityCodeError(code);
    setErrorCode(inputError);
    if (inputError) return;

    setIsPairing(true);
    const status = await dispatch(pairGateway(target, code));
    setIsPairing(false);
    if (status === 'paired') {
      haptics.playSuccess();
    } else {
      haptics.playError();
      setErrorCode(status);
    }
  }

  return (
    <StackScreen
      title={translate('pair.title')}
      scrollRef={scrollRef}
      footer={
        <Button
          label={translate(isPairing ? 'pair.submitting' : 'pair.submit')}
          isLoading={isPairing}
          onPress={submitCode}
        />
      }
    >
      {header}
      <View>
        <AppText role="heading" variant="heading">
          {translate('pair.heading')}
        </AppText>
        <AppText color="textSecondary">{translate('pair.instructions')}</AppText>
      </View>
      <TextField
        isMonospace
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="go"
        readOnly={isPairing}
        label={translate('pair.codeLabel')}
        counter={translate('pair.counter', lengths)}
        hint={translate(errorCode === 'timeout' ? 'pair.timeoutHint' : 'pair.hint')}
        error={errorCode && translate(`pair.error.${errorCode}`, lengths)}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      {children}
    </StackScreen>
  );
}
