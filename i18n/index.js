/** The string table. Keys are flat and dotted by area; a plural is a `{ one, other }` object. */
import { I18n } from 'i18n-js';
import common from './en/common';
import disco from './en/disco';
import lights from './en/lights';
import mood from './en/mood';
import settings from './en/settings';
import setup from './en/setup';
import shell from './en/shell';
import strobe from './en/strobe';
import themes from './en/themes';

const en = {
  ...common,
  ...disco,
  ...lights,
  ...mood,
  ...settings,
  ...setup,
  ...shell,
  ...strobe,
  ...themes,
};

// With the default separator, a dot in a key would be read as nesting.
const i18n = new I18n({ en }, { defaultSeparator: '/' });

export function translate(key, values) {
  return i18n.translate(key, values);
}
