import { useReducer, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import ConfirmSheet from '../components/ConfirmSheet';
import GradientBar from '../components/GradientBar';
import StackScreen from '../components/StackScreen';
import TextField from '../components/TextField';
import ColorsSection from '../components/themes/ColorsSection';
import { MAX_THEME_NAME_LENGTH } from '../constants/limits';
import { radii, sizes } from '../constants/tokens';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useServices from '../hooks/useServices';
import { translate } from '../i18n';
import { themeDraftSchema } from '../store/schemas';
import { saveTheme } from '../store/thunks/themeThunks';
import { countCharacters } from '../utils/text';
import {
  createThemeDraft,
  hasUnsavedEdits,
  themeDraftActions,
  themeDraftReducer,
} from '../utils/themeDraft';

/** Returns the error message of each invalid field, by field name. */
function validateDraft(draft) {
  const issues = themeDraftSchema.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], translate(message)]));
}

export default function ThemeEditorScreen({ route }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const scrollRef = useRef(null);
  const theme = useSelector((state) => state.themes.find(({ id }) => id === route.params?.themeId));
  const [draft, dispatchDraft] = useReducer(themeDraftReducer, theme, createThemeDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { isClosing, closeScreen, sheetProps } = useDiscardGuard(hasUnsavedEdits(draft, theme));

  const errors = validateDraft(draft);
  const nameLength = countCharacters(draft.name.trim());

  function handleSave() {
    if (errors.name || errors.colors) {
      haptics.playError();
      setHasSubmitted(true);
      scrollRef.current.scrollTo({ y: 0 });
      return;
    }
    haptics.playSuccess();
    dispatch(saveTheme({ ...draft, id: theme?.id }));
    closeScreen();
  }

  return (
    <StackScreen
      title={translate(theme ? 'editor.editTitle' : 'themes.new')}
      scrollRef={scrollRef}
      footer={<Button label={translate('editor.save')} disabled={isClosing} onPress={handleSave} />}
    >
      <GradientBar colors={draft.colors} style={styles.preview} />
      <TextField
        label={translate('editor.name')}
        placeholder={translate('editor.namePlaceholder')}
        value={draft.name}
        onChangeText={(name) => dispatchDraft(themeDraftActions.setName(name))}
        counter={`${nameLength} / ${MAX_THEME_NAME_LENGTH}`}
        error={(hasSubmitted || nameLength > 0) && errors.name}
        returnKeyType="done"
      />
      <ColorsSection
        draft={draft}
        dispatchDraft={dispatchDraft}
        error={hasSubmitted && errors.colors}
      />
      <ConfirmSheet
        {...sheetProps}
        title={translate('editor.discard.title')}
        message={translate('editor.discard.message')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  preview: { height: sizes.button, borderRadius: radii.control },
});
