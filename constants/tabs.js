/** The icon of each tab, by route name. */
export const TAB_ICONS = {
  Lights: 'lightbulb-group',
  Disco: 'waveform',
  Strobe: 'flash',
  Mood: 'weather-sunset',
  Themes: 'palette',
};

/** The route name of the tab that controls each mode. */
export const MODE_TABS = { disco: 'Disco', strobe: 'Strobe', mood: 'Mood' };
