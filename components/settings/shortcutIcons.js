import { TAB_ICONS } from '../../constants/tabs';

/** The icon of each link action, by action name. */
export const SHORTCUT_ICONS = {
  'all-on': 'lightbulb-on',
  'all-off': 'lightbulb-off-outline',
  mood: TAB_ICONS.Mood,
  disco: TAB_ICONS.Disco,
};
