/** The color half of the theme editor: "From image", the swatches and the color wheel. */
import { THEME_COLOR_COUNT_RANGE } from '../../constants/limits';
import useImagePicker from '../../hooks/useImagePicker';
import { translate } from '../../i18n';
import { themeDraftActions } from '../../utils/themeDraft';
import FieldError from '../FieldError';
import Section from '../Section';
import TextButton from '../TextButton';
import ImageCard from './ImageCard';
import ImageStatus from './ImageStatus';
import SelectedColorCard from './SelectedColorCard';
import SwatchGrid from './SwatchGrid';

const { addColor, applyImage, selectColor, setImageColorCount, undoImage } = themeDraftActions;

export default function ColorsSection({ draft, dispatchDraft, error }) {
  const { status, isBusy, pickImage } = useImagePicker((image) => dispatchDraft(applyImage(image)));
  const count = draft.colors.length;

  return (
    <Section
      title={translate('editor.colors', { count, max: THEME_COLOR_COUNT_RANGE.max })}
      action={
        <TextButton
          icon="image-outline"
          label={translate('image.pick')}
          disabled={isBusy}
          onPress={pickImage}
        />
      }
    >
      <ImageStatus status={status} onRetry={pickImage} />
      {/* Above the swatches, so that a second row of them does not move the slider during a drag. */}
      {draft.image && status !== 'extracting' && (
        <ImageCard
          image={draft.image}
          onColorCountChange={(colorCount) => dispatchDraft(setImageColorCount(colorCount))}
          onUndo={() => dispatchDraft(undoImage())}
        />
      )}
      <SwatchGrid
        themeColors={draft.colors}
        selectedIndex={draft.selectedIndex}
        onSelect={(index) => dispatchDraft(selectColor(index))}
        onAdd={() => dispatchDraft(addColor())}
      />
      {error && <FieldError message={error} />}
      <SelectedColorCard draft={draft} dispatchDraft={dispatchDraft} />
    </Section>
  );
}
