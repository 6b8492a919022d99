import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl } from '../../__tests__/support/renderApp';
import {
  enterThemeName,
  getSwatchLabels,
  renderNewThemeEditor,
  setImageColorCount,
} from '../../__tests__/support/themeEditor';

const INITIAL_SWATCHES = ['Color 1: Orange', 'Color 2: Pink'];

async function renderWithPhoto(photoName) {
  const { services } = await renderNewThemeEditor();
  enterThemeName('Holiday');
  services.photoLibrary.setNextPhoto(photoName);
  await pressControl('From image');
  return services.photoLibrary;
}

describe('From image', () => {
  it('changes the color count without reopening the picker', async () => {
    const pickImage = jest.spyOn(await renderWithPhoto('sunset'), 'pickImage');

    setImageColorCount(12);

    expect(getSwatchLabels()).toHaveLength(12);
    expect(pickImage).not.toHaveBeenCalled();
  });

  it('marks the saved theme as taken from a photo', async () => {
    await renderWithPhoto('sunset');

    await pressControl('Save theme');

    expect(screen.getByText('From a photo')).toBeOnTheScreen();
  });

  it('restores the earlier colors on Undo', async () => {
    await renderWithPhoto('sunset');

    await pressControl('Undo');

    expect(getSwatchLabels()).toEqual(INITIAL_SWATCHES);
  });

  it('shows progress while a photo loads', async () => {
    await renderWithPhoto('slow');

    expect(screen.getByText('Finding your image’s colors…')).toBeOnTheScreen();
  });

  it('keeps a name that was typed while the photo loaded', async () => {
    await renderWithPhoto('slow');
    enterThemeName('Typed meanwhile');

    await advanceTime(5000);

    expect(screen.getByLabelText('Theme name')).toHaveDisplayValue('Typed meanwhile');
  });

  it('gives the distinct colors, with a message, when the image has too few', async () => {
    await renderWithPhoto('veryWide');

    setImageColorCount(9);

    expect(getSwatchLabels()).toHaveLength(6);
    expect(screen.getByText(/has only 6 distinct colors/)).toBeOnTheScreen();
  });

  it.each([
    ['grayscale', 'Color 3: White', /has no color/],
    ['singleColor', 'Color 3: Blue', /has only one color/],
    ['onePixel', 'Color 3: Pink', /has only one color/],
  ])('adds the one color of the %s photo, with a message', async (photoName, swatch, message) => {
    await renderWithPhoto(photoName);

    expect(getSwatchLabels()).toEqual([...INITIAL_SWATCHES, swatch]);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each([
    ['transparent', 'That image is fully transparent'],
    ['unreadable', 'That image couldn’t be read'],
  ])('explains why the %s photo gives no color', async (photoName, message) => {
    await renderWithPhoto(photoName);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each(['transparent', 'unreadable', 'cancelled'])(
    'keeps the draft when the pick is %s',
    async (photoName) => {
      await renderWithPhoto(photoName);

      expect(screen.getByLabelText('Theme name')).toHaveDisplayValue('Holiday');
      expect(getSwatchLabels()).toEqual(INITIAL_SWATCHES);
    },
  );

  it('reports bytes that are not a PNG file as unreadable', async () => {
    const { services } = await renderNewThemeEditor();
    jest.spyOn(services.photoLibrary, 'pickImage').mockResolvedValue(new Uint8Array(40));

    await pressControl('From image');

    expect(screen.getByText('That image couldn’t be read')).toBeOnTheScreen();
  });

  it('clears the failure when another image is chosen', async () => {
    const photoLibrary = await renderWithPhoto('unreadable');
    photoLibrary.setNextPhoto('sunset');

    await pressControl('Choose another image');

    expect(screen.queryByText('That image couldn’t be read')).toBeNull();
  });
});
