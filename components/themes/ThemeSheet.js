/** A theme's actions, which its delete confirmation replaces in the same sheet. */
import { translate } from '../../i18n';
import Sheet from '../Sheet';
import DeleteConfirmation from './DeleteConfirmation';
import ThemeActions from './ThemeActions';

export default function ThemeSheet({ theme, isVisible, isConfirmingDelete, onDelete, onClose }) {
  if (isConfirmingDelete) {
    return (
      <Sheet
        isVisible={isVisible}
        icon="trash-can-outline"
        tone="error"
        title={translate('themes.delete.title', { name: theme.name })}
        onClose={onClose}
      >
        <DeleteConfirmation themeId={theme.id} onClose={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={theme.name} onClose={onClose}>
      <ThemeActions theme={theme} onDelete={onDelete} onClose={onClose} />
    </Sheet>
  );
}
