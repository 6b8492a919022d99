/** The ThemeSheet's question before a delete. It names the fallback if a mode uses the theme. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { FALLBACK_THEME } from '../../constants/builtInThemes';
import { spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { selectIsThemeInUse } from '../../store/selectors';
import { deleteTheme } from '../../store/thunks/themeThunks';
import AppText from '../AppText';
import Button from '../Button';

export default function DeleteConfirmation({ themeId, onClose }) {
  const dispatch = useDispatch();
  // Only the initial value: the delete would change the message while the sheet fades out.
  const [isInUse] = useState(useSelector((state) => selectIsThemeInUse(state, themeId)));

  function handleConfirm() {
    onClose();
    dispatch(deleteTheme(themeId));
  }

  return (
    <>
      <AppText color="textSecondary" style={styles.message}>
        {isInUse
          ? translate('themes.delete.inUse', { fallbackName: FALLBACK_THEME.name })
          : translate('themes.delete.message')}
      </AppText>
      <Button label={translate('themes.delete.confirm')} variant="danger" onPress={handleConfirm} />
      <Button label={translate('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.sm },
});
