/**
 * Keeps the screen on during a session. Android rejects both calls while the app has no activity, in
 * which case there is no screen to keep on.
 */
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'LightShow';

async function deactivate() {
  await deactivateKeepAwake(TAG).catch(() => {});
}

async function activate() {
  // A tag left by a destroyed activity would make the library skip the new activity's window.
  deactivate();
  await activateKeepAwakeAsync(TAG).catch(() => {});
}

export const keepAwake = { activate, deactivate };
