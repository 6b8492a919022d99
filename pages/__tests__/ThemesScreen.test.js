import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../../__tests__/support/renderApp';
import { renderThemesTab } from '../../__tests__/support/themeEditor';
import { SUNSET_THEME } from '../../dev/sampleThemes';

const SUNSET_IN_MOOD = { themes: [SUNSET_THEME], moodSettings: { themeId: SUNSET_THEME.id } };

function getCardLabels() {
  return screen.getAllByLabelText(/, \d+ colors$/).map((card) => card.props.accessibilityLabel);
}

async function openDeleteConfirmation(stored = { themes: [SUNSET_THEME] }) {
  await renderThemesTab(stored);
  await pressControl('Lisbon sunset, 5 colors');
  await pressControl('Delete');
}

describe('ThemesScreen', () => {
  it('lists the user themes before the built-in ones', async () => {
    await renderThemesTab({ themes: [SUNSET_THEME] });

    expect(getCardLabels()).toEqual([
      'Lisbon sunset, 5 colors',
      'Party, 6 colors',
      'Candlelight, 5 colors',
      'Ocean, 5 colors',
      'Forest, 5 colors',
    ]);
  });

  it('offers neither Edit nor Delete for a built-in theme', async () => {
    await renderThemesTab();

    await pressControl('Ocean, 5 colors');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  it('duplicates a built-in theme as a user theme', async () => {
    await renderThemesTab();
    await pressControl('Ocean, 5 colors');

    await pressControl('Duplicate');

    expect(getCardLabels()[0]).toBe('Ocean copy, 5 colors');
  });

  it('deletes a theme after confirmation', async () => {
    await openDeleteConfirmation();

    await pressControl('Delete theme');

    expect(screen.queryByText('Lisbon sunset')).toBeNull();
  });

  it('keeps the theme when the confirmation is cancelled', async () => {
    await openDeleteConfirmation();

    await pressControl('Cancel');

    expect(screen.getByText('Lisbon sunset')).toBeOnTheScreen();
  });

  it('names no fallback for a theme that is not in use', async () => {
    await openDeleteConfirmation();

    expect(screen.getByText('This can’t be undone.')).toBeOnTheScreen();
  });

  it('names the fallback for a theme that is in use', async () => {
    await openDeleteConfirmation(SUNSET_IN_MOOD);

    expect(screen.getByText(/in use, so Party will take its place/)).toBeOnTheScreen();
  });

  it('selects the fallback in the mode that used the deleted theme', async () => {
    await openDeleteConfirmation(SUNSET_IN_MOOD);

    await pressControl('Delete theme');
    await openTab('Mood');

    expect(screen.getByRole('radio', { name: 'Party' })).toBeChecked();
  });
});
