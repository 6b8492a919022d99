import { screen, within } from '@testing-library/react-native';
import { pressControl } from '../support/renderApp';
import { enterThemeName, renderNewThemeEditor, setImageColorCount } from '../support/themeEditor';

describe('theme validation', () => {
  it('shows an inline error and saves nothing for a theme with 1 color', async () => {
    await renderNewThemeEditor();
    enterThemeName('Solo');
    await pressControl('Delete color');

    await pressControl('Save theme');

    expect(
      screen.getByRole('alert', { name: 'A theme needs at least 2 colors.' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('4 themes', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('image theme', () => {
  it('adds a theme with 5 swatches after choosing an image and 5 colors', async () => {
    await renderNewThemeEditor();
    enterThemeName('Sunset');
    await pressControl('From image');
    setImageColorCount(5);

    await pressControl('Save theme');

    const themeCard = screen.getByRole('button', { name: 'Sunset, 5 colors' });
    expect(within(themeCard).getAllByLabelText(/swatch$/)).toHaveLength(5);
  });
});
