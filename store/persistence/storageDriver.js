/**
 * The redux-remember driver. Each slice is one validated record, except that every theme has a key
 * of its own: one corrupt or unreadable entry then costs no other theme.
 */
import { RECORD_SCHEMAS, storedThemeSchema } from '../schemas';
import { createRecordStorage } from './recordStorage';

const KEY_PREFIX = 'glimbeat:';
const THEME_KEY_PREFIX = `${KEY_PREFIX}theme:`;

export const PERSISTED_SLICE_NAMES = [...Object.keys(RECORD_SCHEMAS), 'themes'];

export function createStorageDriver(storage, onReadError) {
  const { readRecord, writeRecord } = createRecordStorage(storage, onReadError);
  /** Only these are ever removed, so a theme that failed to load stays in storage. */
  const knownThemeIds = new Set();
  const newestDataBySliceName = new Map();
  const unsavedSliceNames = new Set();

  async function listThemeKeys() {
    try {
      return (await storage.getAllKeys()).filter((key) => key.startsWith(THEME_KEY_PREFIX));
    } catch (error) {
      onReadError(error);
      return [];
    }
  }

  async function readThemes() {
    const keys = await listThemeKeys();
    const records = await Promise.all(keys.map((key) => readRecord(key, storedThemeSchema)));
    const themes = records.filter((theme) => theme !== null);
    themes.forEach(({ id }) => knownThemeIds.add(id));
    return themes.sort((first, second) => first.createdAt - second.createdAt);
  }

  function writeTheme(theme) {
    knownThemeIds.add(theme.id);
    return writeRecord(THEME_KEY_PREFIX + theme.id, theme);
  }

  async function removeTheme(themeId) {
    await storage.removeItem(THEME_KEY_PREFIX + themeId);
    knownThemeIds.delete(themeId);
  }

  function writeThemes(themes) {
    const deletedIds = [...knownThemeIds].filter((id) => !themes.some((theme) => theme.id === id));
    return Promise.all([...themes.map(writeTheme), ...deletedIds.map(removeTheme)]);
  }

  async function writeSlice(sliceName) {
    const data = newestDataBySliceName.get(sliceName);
    unsavedSliceNames.delete(sliceName);
    try {
      await (sliceName === 'themes'
        ? writeThemes(data)
        : writeRecord(KEY_PREFIX + sliceName, data));
    } catch (error) {
      unsavedSliceNames.add(sliceName);
      throw error;
    }
  }

  return {
    getItem: (sliceName) =>
      sliceName === 'themes'
        ? readThemes()
        : readRecord(KEY_PREFIX + sliceName, RECORD_SCHEMAS[sliceName]),

    /** Also repeats the writes that failed earlier, which redux-remember does not. */
    setItem(sliceName, data) {
      newestDataBySliceName.set(sliceName, data);
      unsavedSliceNames.add(sliceName);
      return Promise.all([...unsavedSliceNames].map(writeSlice));
    },
  };
}
