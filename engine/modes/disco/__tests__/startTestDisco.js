/** Runs Disco on fake timers, against a gateway stub that records and applies each command. */
import mitt from 'mitt';
import { PARTY_THEME } from '../../../../constants/builtInThemes';
import { DEFAULT_DISCO_SETTINGS } from '../../../../constants/defaultSettings';
import { FRAME_DURATION_MS } from '../../../audio/captureFormat';
import { startDiscoMode } from '../../discoMode';

const STANDARD_TIMING = { requestIntervalMs: 100, lightIntervalMs: 100, replyTimeMs: 10 };
const LIT_COLOR_BULB = { type: 'color', on: true, brightness: 254 };
const BEAT_LEVEL_DB = -20;
const BACKGROUND_LEVEL_DB = -45;
const SILENT_LEVEL_DB = -80;

function createGatewayStub(commands, { timing, light }) {
  const lightsById = new Map();
  const getLight = (lightId) => lightsById.get(lightId) ?? { ...LIT_COLOR_BULB, ...light };

  function setLight(lightId, command, options) {
    commands.push({ timeMs: performance.now(), lightId, expires: false, ...command, ...options });
    const { type, on, brightness } = getLight(lightId);
    lightsById.set(lightId, { type, on: command.on ?? on, brightness: command.bri ?? brightness });
  }

  return { setLight, getLight, getTiming: () => ({ ...STANDARD_TIMING, ...timing }) };
}

/** Resets the fake clock to 0. Options other than the named ones override the mode's config. */
export function startTestDisco({
  settings,
  timing,
  light,
  random = () => 0,
  lastFlashTimeMs = -Infinity,
  ...configOverrides
} = {}) {
  jest.useFakeTimers();
  const commands = [];
  const statuses = [];
  const events = [];
  const flashClock = { lastFlashTimeMs };
  const gateway = createGatewayStub(commands, { timing, light });
  const liveEvents = mitt();
  liveEvents.on('*', (type, payload) => events.push({ type, payload, timeMs: performance.now() }));
  let config = {
    settings: { ...DEFAULT_DISCO_SETTINGS, ...settings },
    palette: PARTY_THEME.colors,
    lightIds: [1],
    latencyCompensationMs: 150,
    hasMicrophone: true,
    lastTapTimeMs: null,
    ...configOverrides,
  };
  const onStatus = (status) => statuses.push({ ...status, timeMs: performance.now() });
  const mode = startDiscoMode({ gateway, random, config, onStatus, liveEvents, flashClock });

  function playLevel(durationMs, levelDb = BACKGROUND_LEVEL_DB, beatGrid = null) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
      jest.advanceTimersByTime(FRAME_DURATION_MS);
      mode.handleFrame({ timeMs: performance.now(), levelDb, beatGrid });
    }
  }

  /** Each beat is the last frame of its period. gainDb moves the beats and the background. */
  function playBeats(beatCount, { periodMs = 500, gainDb = 0, beatGrid = null } = {}) {
    for (let index = 0; index < beatCount; index += 1) {
      playLevel(periodMs - FRAME_DURATION_MS, BACKGROUND_LEVEL_DB + gainDb, beatGrid);
      playLevel(FRAME_DURATION_MS, BEAT_LEVEL_DB + gainDb, beatGrid);
    }
  }

  function update(changes) {
    config = { ...config, ...changes, settings: { ...config.settings, ...changes.settings } };
    mode.update(config);
  }

  const getEvents = (type) => events.filter((event) => event.type === type);

  return {
    commands,
    statuses,
    flashClock,
    gateway,
    getEvents,
    getChangeTimes: () => getEvents('change').map((event) => event.timeMs),
    getCommandValues: (field) => commands.map((command) => command[field]),
    playLevel,
    playBeats,
    playGrid: (durationMs, beatGrid) => playLevel(durationMs, BACKGROUND_LEVEL_DB, beatGrid),
    playSilence: (durationMs, beatGrid) => playLevel(durationMs, SILENT_LEVEL_DB, beatGrid),
    update,
    stop: mode.stop,
  };
}
