/**
 * Stand-ins for the phone's smaller capabilities. Each has the adapter's functions, followed by the
 * controls that the dev panel and the tests use.
 */

const SHAKE_ACCELERATION = { x: 3, y: 0, z: 1 };

function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}

export function createFakeNetwork() {
  const { subscribe, emit } = createEventSource();
  let isWifiConnected = true;
  let localNetworkAccess = 'granted';
  return {
    subscribe(listener) {
      listener(isWifiConnected);
      return subscribe(listener);
    },
    refresh: async () => emit(isWifiConnected),
    checkLocalNetworkAccess: async () => localNetworkAccess,

    setWifiConnected(isConnected) {
      isWifiConnected = isConnected;
      emit(isWifiConnected);
    },
    setLocalNetworkAccess(access) {
      localNetworkAccess = access;
    },
  };
}

export function createFakeAppState() {
  const { subscribe, emit } = createEventSource();
  return { subscribe, setForeground: emit };
}

export function createFakeAccelerometer() {
  const { subscribe, emit, hasListeners } = createEventSource();
  return { subscribe, emitShake: () => emit(SHAKE_ACCELERATION), isActive: hasListeners };
}

export function createFakeLinks(initialUrl) {
  const { subscribe, emit } = createEventSource();
  let settingsOpenCount = 0;
  return {
    subscribe,
    getInitialUrl: async () => initialUrl,
    openSystemSettings() {
      settingsOpenCount += 1;
    },

    openUrl: emit,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

export function createFakeBackgroundTask(platform) {
  let runningTask = null;
  return {
    canRunIndefinitely: platform === 'android',
    async requestPermission() {},
    async start(options) {
      runningTask = options;
    },
    async stop() {
      runningTask = null;
    },

    /** Returns the options of the running task, or null. */
    getRunningTask: () => runningTask,
  };
}

export function createFakeKeepAwake() {
  let isActive = false;
  return {
    activate() {
      isActive = true;
    },
    deactivate() {
      isActive = false;
    },

    isActive: () => isActive,
  };
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playSelection: () => playedEffects.push('selection'),
    playImpact: () => playedEffects.push('impact'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),

    playedEffects,
  };
}

export function createFakeMail() {
  const composedMessages = [];
  let composeResult = 'sent';
  return {
    async composeMessage(message) {
      composedMessages.push(message);
      return composeResult;
    },

    composedMessages,
    setComposeResult(result) {
      composeResult = result;
    },
  };
}

export function createFakeClipboard() {
  let copiedText = null;
  return {
    async copyText(text) {
      copiedText = text;
    },

    getText: () => copiedText,
  };
}
