import { startStore } from '../../../__tests__/support/startStore';
import { OCEAN_THEME, PARTY_THEME } from '../../../constants/builtInThemes';
import { deleteTheme, duplicateTheme, saveTheme } from '../themeThunks';

const USER_THEME = { ...OCEAN_THEME, id: 'user-theme', name: 'Lagoon', builtIn: false };

it('trims the name of a new theme', async () => {
  const { dispatch, getState } = await startStore();

  dispatch(saveTheme({ name: '  夜の海 🌊 ', colors: OCEAN_THEME.colors }));

  expect(getState().themes).toMatchObject([{ name: '夜の海 🌊', builtIn: false }]);
});

it('replaces an edited theme', async () => {
  const { dispatch, getState } = await startStore({ stored: { themes: [USER_THEME] } });

  dispatch(saveTheme({ ...USER_THEME, name: 'Reef' }));

  expect(getState().themes).toMatchObject([{ id: 'user-theme', name: 'Reef' }]);
});

it('keeps the name of a duplicate within 30 characters', async () => {
  const themes = [{ ...USER_THEME, name: '🇸🇪'.repeat(30) }];
  const { dispatch, getState } = await startStore({ stored: { themes } });

  dispatch(duplicateTheme('user-theme'));

  expect(getState().themes[1].name).toBe(`${'🇸🇪'.repeat(25)} copy`);
});

it('falls back to Party in all three modes when their theme is deleted', async () => {
  const settings = { themeId: 'user-theme' };
  const { dispatch, getState } = await startStore({
    stored: {
      themes: [USER_THEME],
      discoSettings: settings,
      strobeSettings: settings,
      moodSettings: settings,
    },
  });

  dispatch(deleteTheme('user-theme'));

  expect(getState()).toMatchObject({
    discoSettings: { themeId: PARTY_THEME.id },
    strobeSettings: { themeId: PARTY_THEME.id },
    moodSettings: { themeId: PARTY_THEME.id },
  });
});
