import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime, pressControl } from '../../__tests__/support/renderApp';
import {
  enterThemeName,
  getSwatchLabels,
  renderNewThemeEditor,
  renderThemesTab,
} from '../../__tests__/support/themeEditor';
import { SUNSET_THEME, TWELVE_COLOR_THEME } from '../../dev/sampleThemes';

async function renderThemeEditor(theme) {
  await renderThemesTab({ themes: [theme] });
  await pressControl(theme.name);
  await pressControl('Edit');
}

describe('saving', () => {
  it('replaces the edited theme', async () => {
    await renderThemeEditor(SUNSET_THEME);
    enterThemeName('Porto');

    await pressControl('Save theme');

    expect(screen.getByRole('button', { name: 'Porto, 5 colors' })).toBeOnTheScreen();
    expect(screen.getByText('5 themes')).toBeOnTheScreen();
  });

  it('shows no error before the first attempt', async () => {
    await renderNewThemeEditor();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('rejects a name of spaces', async () => {
    await renderNewThemeEditor();
    enterThemeName('   ');

    await pressControl('Save theme');

    expect(screen.getByText('Give your theme a name.')).toBeOnTheScreen();
  });

  it('reports a name of 31 characters while it is typed', async () => {
    await renderNewThemeEditor();

    enterThemeName('a'.repeat(31));

    expect(screen.getByText('Use 30 characters or fewer.')).toBeOnTheScreen();
  });

  it('counts a joined emoji as one character', async () => {
    await renderNewThemeEditor();

    enterThemeName('夜👨‍👩‍👧');

    expect(screen.getByText('2 / 30')).toBeOnTheScreen();
  });
});

describe('colors', () => {
  it('changes the selected color with the wheel', async () => {
    await renderNewThemeEditor();
    await pressControl('Color 2: Pink', 'radio');

    fireEvent(screen.getByRole('adjustable', { name: 'Color wheel' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getSwatchLabels()).toEqual(['Color 1: Orange', 'Color 2: Red']);
  });

  it('moves the selected color later', async () => {
    await renderNewThemeEditor();

    await pressControl('Move color later');

    expect(getSwatchLabels()).toEqual(['Color 1: Pink', 'Color 2: Orange']);
  });

  it('moves the selected color earlier', async () => {
    await renderNewThemeEditor();
    await pressControl('Add color');

    await pressControl('Move color earlier');

    expect(getSwatchLabels()).toEqual(['Color 1: Orange', 'Color 2: Purple', 'Color 3: Pink']);
  });

  it('disables moving and deleting for the only color', async () => {
    await renderNewThemeEditor();

    await pressControl('Delete color');

    expect(
      screen.getAllByRole('button', { name: /(Move|Delete) color/, disabled: true }),
    ).toHaveLength(3);
  });

  it('offers no thirteenth color', async () => {
    await renderThemeEditor(TWELVE_COLOR_THEME);

    expect(screen.queryByRole('button', { name: 'Add color' })).toBeNull();
  });
});

describe('leaving', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renderUnsavedEditor() {
    const app = await renderNewThemeEditor();
    enterThemeName('Unsaved');
    return app;
  }

  it('does not ask without edits', async () => {
    await renderThemeEditor(SUNSET_THEME);

    await pressControl('Back');

    expect(screen.getByText('5 themes')).toBeOnTheScreen();
  });

  it('keeps the draft after Keep editing', async () => {
    await renderUnsavedEditor();
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Theme name')).toHaveDisplayValue('Unsaved');
  });

  it('saves nothing after Discard', async () => {
    await renderUnsavedEditor();
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen.getByText('4 themes')).toBeOnTheScreen();
  });

  it('asks on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderUnsavedEditor();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks on the iOS back swipe', async () => {
    await renderUnsavedEditor();

    fireEvent(screen.getByText('Save theme'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks when a link opens a tab', async () => {
    const { services } = await renderUnsavedEditor();

    services.links.openUrl('lights://all-on');
    await advanceTime(1000);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('keeps the draft when the credentials expire, and asks for the code after saving', async () => {
  const { gateway } = await renderNewThemeEditor();
  enterThemeName('Porto');
  gateway.expireCredentials();
  await advanceTime(20_000);

  await pressControl('Save theme');

  expect(screen.getByText('The gateway needs its code again')).toBeOnTheScreen();
});
