import { MAX_THEME_NAME_LENGTH } from '../../constants/limits';
import { translate } from '../../i18n';
import { countCharacters, truncateCharacters } from '../../utils/text';
import { themeDraftSchema } from '../schemas';
import { selectThemeById } from '../selectors';
import { addTheme, removeTheme, updateTheme } from '../slices/themesSlice';

/** Updates the theme with `draft.id`, or adds a theme if there is no id. */
export const saveTheme =
  (draft) =>
  (dispatch, getState, { createId }) => {
    const now = Date.now();
    const fields = {
      ...themeDraftSchema.parse(draft),
      sourceImage: Boolean(draft.sourceImage),
      updatedAt: now,
    };
    dispatch(
      draft.id
        ? updateTheme({ ...fields, id: draft.id })
        : addTheme({ ...fields, id: createId(), builtIn: false, createdAt: now }),
    );
  };

export const duplicateTheme = (themeId) => (dispatch, getState) => {
  const { name, colors, sourceImage } = selectThemeById(getState(), themeId);
  const suffix = translate('theme.copySuffix');
  const baseName = truncateCharacters(name, MAX_THEME_NAME_LENGTH - countCharacters(suffix));
  dispatch(saveTheme({ name: baseName.trimEnd() + suffix, colors, sourceImage }));
};

export const deleteTheme = removeTheme;
