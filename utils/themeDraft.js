/** The theme editor's unsaved state, as a reducer for useReducer. It never enters the store. */
import { createSlice } from '@reduxjs/toolkit';
import { HUE_RANGE, THEME_COLOR_COUNT_RANGE } from '../constants/limits';
import { computeDominantColors } from './imageColors';

const NEW_THEME = {
  name: '',
  colors: [
    { h: 24, s: 85, v: 100 },
    { h: 330, s: 85, v: 100 },
  ],
  sourceImage: false,
};
const DEFAULT_IMAGE_COLOR_COUNT = 5;
/** Twelve steps of this size repeat no hue. */
const ADDED_HUE_STEP = 305;
const ADDED_SATURATION = 85;

/** `image` is null, or `{ uri, colorPoints, colorCount, colors, snapshot }` after "From image". */
export function createThemeDraft({ name, colors, sourceImage } = NEW_THEME) {
  return { name, colors, sourceImage, selectedIndex: 0, image: null };
}

export function hasUnsavedEdits(draft, theme = NEW_THEME) {
  const formatColors = (colors) => colors.map(({ h, s, v }) => [h, s, v]).join();
  return (
    draft.name.trim() !== theme.name || formatColors(draft.colors) !== formatColors(theme.colors)
  );
}

function applyImageColors(draft, image) {
  const imageColors = computeDominantColors(image.colorPoints, image.colorCount);
  // One color is not a theme, so it joins the draft's colors instead of replacing them.
  const isWholeTheme = imageColors.length >= THEME_COLOR_COUNT_RANGE.min;
  const keptColors = isWholeTheme ? [] : draft.colors.slice(0, THEME_COLOR_COUNT_RANGE.max - 1);
  return {
    ...draft,
    colors: [...keptColors, ...imageColors],
    sourceImage: isWholeTheme || draft.sourceImage,
    selectedIndex: keptColors.length,
    image: { ...image, colors: imageColors },
  };
}

export const { actions: themeDraftActions, reducer: themeDraftReducer } = createSlice({
  name: 'themeDraft',
  initialState: createThemeDraft(),
  reducers: {
    setName(draft, { payload: name }) {
      draft.name = name;
    },
    selectColor(draft, { payload: index }) {
      draft.selectedIndex = index;
    },
    setColor(draft, { payload: color }) {
      draft.colors[draft.selectedIndex] = color;
    },
    addColor(draft) {
      const h = (draft.colors.at(-1).h + ADDED_HUE_STEP) % HUE_RANGE.max;
      draft.selectedIndex = draft.colors.length;
      draft.colors.push({ h, s: ADDED_SATURATION, v: 100 });
    },
    moveColor(draft, { payload: indexOffset }) {
      const [color] = draft.colors.splice(draft.selectedIndex, 1);
      draft.selectedIndex += indexOffset;
      draft.colors.splice(draft.selectedIndex, 0, color);
    },
    deleteColor(draft) {
      draft.colors.splice(draft.selectedIndex, 1);
      draft.selectedIndex = Math.min(draft.selectedIndex, draft.colors.length - 1);
    },
    applyImage(draft, { payload: { uri, colorPoints } }) {
      const colorCount = draft.image?.colorCount ?? DEFAULT_IMAGE_COLOR_COUNT;
      const snapshot = { colors: draft.colors, sourceImage: draft.sourceImage };
      return applyImageColors(draft, { uri, colorPoints, colorCount, snapshot });
    },
    setImageColorCount(draft, { payload: colorCount }) {
      return applyImageColors(draft, { ...draft.image, colorCount });
    },
    undoImage(draft) {
      return { ...draft, ...draft.image.snapshot, selectedIndex: 0, image: null };
    },
  },
});
