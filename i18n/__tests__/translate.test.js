import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { translate } from '..';

const SOURCE_DIRECTORIES = ['components', 'hooks', 'navigation', 'pages', 'store', 'utils'];
const LITERAL_KEY_PATTERN = /(?<=')[a-z]+(?:\.[a-zA-Z]+)+(?=')/g;

function findLiteralKeys(directory) {
  const directoryPath = path.join(__dirname, '../..', directory);
  return readdirSync(directoryPath, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.includes('__tests__'))
    .map((file) => readFileSync(path.join(directoryPath, file), 'utf8'))
    .flatMap((source) => source.match(LITERAL_KEY_PATTERN) ?? []);
}

it('has a string for every key that the source names', () => {
  const keys = SOURCE_DIRECTORIES.flatMap(findLiteralKeys);

  const missingKeys = keys.filter((key) => translate(key, { count: 1 }).includes('translation]'));

  expect(keys).toContain('pair.title');
  expect(missingKeys).toEqual([]);
});

it.each([
  [1, '1 light'],
  [5, '5 lights'],
])('selects the plural form for %i', (count, expectedText) => {
  expect(translate('common.lightCount', { count })).toBe(expectedText);
});
