import { advanceTime, startStore } from '../../../__tests__/support/startStore';
import { OCEAN_THEME } from '../../../constants/builtInThemes';
import { createFakeStorage } from '../../../dev/fakeStorage';
import { updatePrefs } from '../../slices/settingsSlices';
import { deleteTheme, duplicateTheme } from '../../thunks/themeThunks';
import formatVersion1 from './formatVersion1.json';

const SUNSET_ID = '9d2c7e1a-54b3-4f08-8a6d-3b1e0c7f5a92';
const SUNSET_KEY = `glimbeat:theme:${SUNSET_ID}`;
const MIDSOMMAR_KEY = 'glimbeat:theme:1b8e4f60-0a7d-4c35-b2e9-76d5a0c3f418';
const IO_ERROR = new Error('Disk I/O error');

function createFixtureStorage(replacedEntries) {
  const entries = Object.entries(formatVersion1).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return createFakeStorage({ ...Object.fromEntries(entries), ...replacedEntries });
}

const launchApp = (storage) => startStore({ storage, isPaired: false });
const loadState = async (storage) => (await launchApp(storage)).getState();
const loadThemeNames = async (storage) => (await loadState(storage)).themes.map(({ name }) => name);

async function launchAndDispatch(storage, action) {
  const { dispatch, getState } = await launchApp(storage);
  dispatch(action);
  await advanceTime(500);
  return getState();
}

describe('format version 1', () => {
  it.each(['gateway', 'selection', 'discoSettings', 'strobeSettings', 'moodSettings', 'prefs'])(
    'opens its %s record whole',
    async (sliceName) => {
      const state = await loadState(createFixtureStorage());

      expect(state[sliceName]).toEqual(formatVersion1[`glimbeat:${sliceName}`].data);
    },
  );

  it('opens its themes whole, oldest first', async () => {
    const { themes } = await loadState(createFixtureStorage());

    expect(themes).toEqual([formatVersion1[SUNSET_KEY].data, formatVersion1[MIDSOMMAR_KEY].data]);
  });
});

it('starts with no gateway, no user theme and the default settings', async () => {
  expect(await loadState(createFakeStorage())).toMatchObject({
    gateway: null,
    themes: [],
    discoSettings: {
      sensitivity: 80,
      silenceDb: -55,
      minBri: 30,
      transition: 'snap',
      beatSync: true,
    },
    strobeSettings: { type: 'newColor', rateHz: 3 },
    moodSettings: { themeId: OCEAN_THEME.id, cycleSec: 15, samePolicy: 'sometimes' },
    prefs: { epilepsyAccepted: false, backgroundListening: false, rateLimitPreset: 'standard' },
  });
});

it('keeps a changed setting for the next launch', async () => {
  const storage = createFakeStorage();

  await launchAndDispatch(storage, updatePrefs({ latencyCompensationMs: 90 }));

  expect((await loadState(storage)).prefs.latencyCompensationMs).toBe(90);
});

it('removes a deleted theme from storage', async () => {
  const storage = createFixtureStorage();

  await launchAndDispatch(storage, deleteTheme(SUNSET_ID));

  expect(await loadThemeNames(storage)).toEqual(['Midsommar 🇸🇪']);
});

describe('damaged data', () => {
  it('resets only the setting that is invalid', async () => {
    const text = '{"version":1,"data":{"sensitivity":900,"silenceDb":-20}}';

    const { discoSettings } = await loadState(
      createFixtureStorage({ 'glimbeat:discoSettings': text }),
    );

    expect(discoSettings).toMatchObject({ sensitivity: 80, silenceDb: -20, minBri: 30 });
  });

  it.each(['{"version":1,"data":{"na', '', 'null', '[]', '{"version":1,"data":{"name":7}}'])(
    'loses no other theme when one is stored as %j',
    async (text) => {
      expect(await loadThemeNames(createFixtureStorage({ [SUNSET_KEY]: text }))).toEqual([
        'Midsommar 🇸🇪',
      ]);
    },
  );

  it('loses no theme when the settings are corrupt', async () => {
    const storage = createFixtureStorage({ 'glimbeat:prefs': '{{{' });

    expect(await loadThemeNames(storage)).toEqual(['Sunset', 'Midsommar 🇸🇪']);
  });
});

describe('a failed read', () => {
  const createUnreadableView = (storage, method) => ({
    ...storage,
    [method]: () => Promise.reject(IO_ERROR),
  });

  it('shows a toast', async () => {
    const { ui } = await loadState(createUnreadableView(createFixtureStorage(), 'getItem'));

    expect(ui.toast.message).toMatch(/didn’t load/);
  });

  it('is never followed by a write over the stored record', async () => {
    const storage = createFixtureStorage();

    await launchAndDispatch(
      createUnreadableView(storage, 'getItem'),
      updatePrefs({ epilepsyAccepted: true }),
    );

    expect((await loadState(storage)).prefs).toEqual(formatVersion1['glimbeat:prefs'].data);
  });

  it.each(['getItem', 'getAllKeys'])('in %s loses neither old nor new themes', async (method) => {
    const storage = createFixtureStorage();

    await launchAndDispatch(createUnreadableView(storage, method), duplicateTheme(OCEAN_THEME.id));

    expect((await loadThemeNames(storage)).sort()).toEqual([
      'Midsommar 🇸🇪',
      'Ocean copy',
      'Sunset',
    ]);
  });
});

it('leaves a record of a newer format version untouched', async () => {
  const text = '{"version":2,"data":{"renamedField":true}}';
  const storage = createFakeStorage({ 'glimbeat:prefs': text });

  await launchAndDispatch(storage, updatePrefs({ epilepsyAccepted: true }));

  expect(await storage.getItem('glimbeat:prefs')).toBe(text);
});

it('shows a toast after a failed write', async () => {
  const storage = { ...createFakeStorage(), setItem: () => Promise.reject(IO_ERROR) };

  const { ui } = await launchAndDispatch(storage, duplicateTheme(OCEAN_THEME.id));

  expect(ui.toast.message).toMatch(/wasn’t saved/);
});

it('repeats a failed write with the next change', async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(IO_ERROR);
  const { dispatch } = await launchApp(storage);
  dispatch(duplicateTheme(OCEAN_THEME.id));
  await advanceTime(500);

  dispatch(updatePrefs({ epilepsyAccepted: true }));
  await advanceTime(500);

  expect(await loadThemeNames(storage)).toEqual(['Ocean copy']);
});
