import { OCEAN_THEME, PARTY_THEME } from './builtInThemes';

export const DEFAULT_DISCO_SETTINGS = {
  sensitivity: 80,
  silenceDb: -55,
  minBri: 30,
  maxBri: 254,
  saturation: 100,
  hueStart: 0,
  hueEnd: 360,
  themeId: PARTY_THEME.id,
  transition: 'snap',
  autoDisco: false,
  autoStyle: 'strobe',
  tapBpm: null,
  beatSync: true,
};

export const DEFAULT_STROBE_SETTINGS = {
  type: 'newColor',
  customColor: { h: 270, s: 80, v: 100 },
  themeId: PARTY_THEME.id,
  rateHz: 3,
};

export const DEFAULT_MOOD_SETTINGS = {
  source: 'theme',
  themeId: OCEAN_THEME.id,
  hueStart: 0,
  hueEnd: 360,
  cycleSec: 15,
  samePolicy: 'sometimes',
  brightness: 180,
  intensity: 100,
  shake: false,
  sleepMin: null,
  sleepEndsAt: null,
};

export const DEFAULT_PREFS = {
  epilepsyAccepted: false,
  backgroundListening: false,
  hasOfferedBackgroundListening: false,
  shouldRestoreLights: true,
  latencyCompensationMs: 150,
  rateLimitPreset: 'standard',
};
