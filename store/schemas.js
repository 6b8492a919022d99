/** The shape of everything that is stored, and of a theme in the editor. */
import { z } from 'zod';
import {
  DEFAULT_DISCO_SETTINGS,
  DEFAULT_MOOD_SETTINGS,
  DEFAULT_PREFS,
  DEFAULT_STROBE_SETTINGS,
} from '../constants/defaultSettings';
import { GATEWAY_NAME, GATEWAY_PORT } from '../constants/gateway';
import * as limits from '../constants/limits';
import * as options from '../constants/options';
import { countCharacters } from '../utils/text';

const createNumberSchema = ({ min, max }) => z.number().min(min).max(max);
const createIntegerSchema = (range) => createNumberSchema(range).int();

/** An invalid or missing field takes its default; the other fields are kept. */
function createSettingsSchema(defaults, fieldSchemas) {
  const entries = Object.entries(fieldSchemas).map(([name, schema]) => [
    name,
    schema.catch(defaults[name]),
  ]);
  return z.object(Object.fromEntries(entries)).catch(defaults);
}

const brightnessSchema = createIntegerSchema(limits.BRIGHTNESS_RANGE);
const percentSchema = createNumberSchema(limits.PERCENT_RANGE);
const hueSchema = createNumberSchema(limits.HUE_RANGE);
const colorSchema = z.object({ h: hueSchema, s: percentSchema, v: percentSchema });
const themeIdSchema = z.string().nullable();

/** Each error message is a key of the string table. */
export const themeDraftSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'editor.error.nameRequired')
    .refine(
      (name) => countCharacters(name) <= limits.MAX_THEME_NAME_LENGTH,
      'editor.error.nameTooLong',
    ),
  colors: z
    .array(colorSchema)
    .min(limits.THEME_COLOR_COUNT_RANGE.min, 'editor.error.tooFewColors')
    .max(limits.THEME_COLOR_COUNT_RANGE.max, 'editor.error.tooManyColors'),
});

/** Parses to null if the theme is unusable. */
export const storedThemeSchema = themeDraftSchema
  .extend({
    id: z.string(),
    builtIn: z.literal(false).catch(false),
    sourceImage: z.boolean().catch(false),
    createdAt: z.number().catch(0),
    updatedAt: z.number().catch(0),
  })
  .catch(null);

/** By slice name. Parsing never throws: an unusable record gives the slice's initial state. */
export const RECORD_SCHEMAS = {
  gateway: z
    .object({
      id: z.string().catch(null),
      host: z.string(),
      port: z.int().catch(GATEWAY_PORT),
      identity: z.string(),
      name: z.string().catch(GATEWAY_NAME),
      lastSeen: z.number().catch(0),
    })
    .catch(null),

  selection: z
    .object({ lightIds: z.array(z.int()), updatedAt: z.number().nullable().catch(0) })
    .catch({ lightIds: [], updatedAt: null }),

  discoSettings: createSettingsSchema(DEFAULT_DISCO_SETTINGS, {
    sensitivity: createIntegerSchema(limits.SENSITIVITY_RANGE),
    silenceDb: createNumberSchema(limits.SILENCE_DB_RANGE),
    minBri: brightnessSchema,
    maxBri: brightnessSchema,
    saturation: percentSchema,
    hueStart: hueSchema,
    hueEnd: hueSchema,
    themeId: themeIdSchema,
    transition: z.enum(options.TRANSITIONS),
    autoDisco: z.boolean(),
    autoStyle: z.enum(options.AUTO_STYLES),
    tapBpm: createIntegerSchema(limits.TAP_BPM_RANGE).nullable(),
    beatSync: z.boolean(),
  }).transform((settings) => ({ ...settings, minBri: Math.min(settings.minBri, settings.maxBri) })),

  strobeSettings: createSettingsSchema(DEFAULT_STROBE_SETTINGS, {
    type: z.enum(options.STROBE_TYPES),
    customColor: colorSchema,
    themeId: themeIdSchema,
    rateHz: createNumberSchema(limits.STROBE_RATE_HZ_RANGE),
  }),

  moodSettings: createSettingsSchema(DEFAULT_MOOD_SETTINGS, {
    source: z.enum(options.COLOR_SOURCES),
    themeId: themeIdSchema,
    hueStart: hueSchema,
    hueEnd: hueSchema,
    cycleSec: createIntegerSchema(limits.CYCLE_SEC_RANGE),
    samePolicy: z.enum(options.SAME_COLOR_POLICIES),
    brightness: brightnessSchema,
    intensity: percentSchema,
    shake: z.boolean(),
    sleepMin: z.literal(options.SLEEP_MINUTES).nullable(),
    // A deadline belongs to a session, and no session survives a restart.
    sleepEndsAt: z.null(),
  }),

  prefs: createSettingsSchema(DEFAULT_PREFS, {
    epilepsyAccepted: z.boolean(),
    backgroundListening: z.boolean(),
    hasOfferedBackgroundListening: z.boolean(),
    shouldRestoreLights: z.boolean(),
    latencyCompensationMs: createIntegerSchema(limits.LATENCY_COMPENSATION_MS_RANGE),
    rateLimitPreset: z.enum(options.RATE_LIMIT_PRESETS),
  }),
};
