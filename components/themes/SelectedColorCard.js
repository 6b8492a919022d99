/** Moves, deletes or changes the selected color. The buttons come first, next to the swatches. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/tokens';
import { translate } from '../../i18n';
import { themeDraftActions } from '../../utils/themeDraft';
import Card from '../Card';
import ColorWheel from '../ColorWheel';
import TextButton from '../TextButton';

const { deleteColor, moveColor, setColor } = themeDraftActions;

function ColorButton({ labelKey, ...buttonProps }) {
  return (
    <TextButton
      label={translate(labelKey)}
      aria-label={translate(`${labelKey}.label`)}
      color="textPrimary"
      style={styles.button}
      {...buttonProps}
    />
  );
}

export default function SelectedColorCard({ draft, dispatchDraft }) {
  const lastIndex = draft.colors.length - 1;

  return (
    <Card style={styles.card}>
      <View style={styles.buttons}>
        <ColorButton
          icon="arrow-left"
          labelKey="editor.moveEarlier"
          disabled={draft.selectedIndex === 0}
          onPress={() => dispatchDraft(moveColor(-1))}
        />
        <ColorButton
          icon="arrow-right"
          labelKey="editor.moveLater"
          disabled={draft.selectedIndex === lastIndex}
          onPress={() => dispatchDraft(moveColor(1))}
        />
        <ColorButton
          icon="trash-can-outline"
          labelKey="editor.deleteColor"
          disabled={lastIndex === 0}
          onPress={() => dispatchDraft(deleteColor())}
        />
      </View>
      <ColorWheel
        color={draft.colors[draft.selectedIndex]}
        onChange={(color) => dispatchDraft(setColor(color))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.md, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minWidth: '30%',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
});
