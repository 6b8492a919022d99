import { drawStripes, drawSunset } from '../../dev/fakePhotos';
import { readColorPoints } from '../imageColors';
import {
  createThemeDraft,
  hasUnsavedEdits,
  themeDraftActions,
  themeDraftReducer,
} from '../themeDraft';

const { addColor, applyImage, deleteColor, moveColor, selectColor } = themeDraftActions;
const { setColor, setImageColorCount, setName, undoImage } = themeDraftActions;

const RED = { h: 0, s: 100, v: 100 };
const GREEN = { h: 120, s: 100, v: 100 };
const BLUE = { h: 240, s: 100, v: 100 };
const THEME = { name: 'Holly', colors: [RED, GREEN], sourceImage: false };
const SUNSET_IMAGE = { uri: 'sunset', colorPoints: readColorPoints(drawSunset()) };
const BLUE_IMAGE = { uri: 'blue', colorPoints: readColorPoints(drawStripes([[0, 0, 255]])) };

function applyActions(...actions) {
  return actions.reduce(themeDraftReducer, createThemeDraft(THEME));
}

describe('editing colors', () => {
  it('changes only the selected color', () => {
    expect(applyActions(selectColor(1), setColor(BLUE)).colors).toEqual([RED, BLUE]);
  });

  it('selects an added color', () => {
    expect(applyActions(addColor()).selectedIndex).toBe(2);
  });

  it('gives each added color a new hue', () => {
    const { colors } = applyActions(...Array(10).fill(addColor()));

    expect(new Set(colors.map((color) => color.h)).size).toBe(12);
  });

  it('keeps a moved color selected', () => {
    expect(applyActions(moveColor(1))).toMatchObject({ colors: [GREEN, RED], selectedIndex: 1 });
  });

  it('selects the previous color after deleting the last one', () => {
    const draft = applyActions(selectColor(1), deleteColor());

    expect(draft).toMatchObject({ colors: [RED], selectedIndex: 0 });
  });
});

describe('colors from an image', () => {
  it('appends the color of a single-color image', () => {
    expect(applyActions(applyImage(BLUE_IMAGE)).colors).toEqual([RED, GREEN, BLUE]);
  });

  it('replaces the last color with a single-color image when the draft is full', () => {
    const { colors } = applyActions(...Array(10).fill(addColor()), applyImage(BLUE_IMAGE));

    expect(colors.slice(11)).toEqual([BLUE]);
  });

  it('keeps the color count for the next image', () => {
    const draft = applyActions(
      applyImage(SUNSET_IMAGE),
      setImageColorCount(9),
      applyImage(SUNSET_IMAGE),
    );

    expect(draft.colors).toHaveLength(9);
  });

  it('restores the earlier draft on undo', () => {
    const draft = applyActions(applyImage(SUNSET_IMAGE), setImageColorCount(9), undoImage());

    expect(draft).toEqual(createThemeDraft(THEME));
  });
});

describe('hasUnsavedEdits', () => {
  it('is true after a rename', () => {
    expect(hasUnsavedEdits(applyActions(setName('Ivy')), THEME)).toBe(true);
  });

  it('is true after a reorder', () => {
    expect(hasUnsavedEdits(applyActions(moveColor(1)), THEME)).toBe(true);
  });

  it('is false after an edit is reverted', () => {
    expect(hasUnsavedEdits(applyActions(moveColor(1), moveColor(-1)), THEME)).toBe(false);
  });
});
