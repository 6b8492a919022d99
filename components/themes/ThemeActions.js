/** A theme on the hanging bulbs, and what can be done with it. Built-in themes are read only. */
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { translate } from '../../i18n';
import { showToast } from '../../store/slices/uiSlice';
import { duplicateTheme } from '../../store/thunks/themeThunks';
import BulbScene from '../BulbScene';
import ListRow from '../ListRow';

const SCENE_HEIGHT = 148;

export default function ThemeActions({ theme, onDelete, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function handleEdit() {
    onClose();
    navigation.navigate('ThemeEditor', { themeId: theme.id });
  }

  function handleDuplicate() {
    onClose();
    dispatch(duplicateTheme(theme.id));
    const message = translate('themes.duplicated', { name: theme.name });
    dispatch(showToast({ kind: 'success', message }));
  }

  return (
    <>
      <BulbScene colors={theme.colors} height={SCENE_HEIGHT} />
      <View>
        {!theme.builtIn && (
          <ListRow
            icon="pencil"
            title={translate('themes.edit')}
            trailing={null}
            onPress={handleEdit}
          />
        )}
        <ListRow
          icon="content-copy"
          title={translate('themes.duplicate')}
          subtitle={theme.builtIn && translate('themes.duplicateBuiltIn')}
          trailing={null}
          onPress={handleDuplicate}
        />
        {!theme.builtIn && (
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title={translate('themes.delete')}
            trailing={null}
            onPress={onDelete}
          />
        )}
      </View>
    </>
  );
}
