/** Evaluates the app config with the Expo CLI, offline. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { dependencies } from '../../../package.json';

const PROJECT_ROOT = path.join(__dirname, '../../..');
const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
const CONFIG_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function runExpo(directory, args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: directory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_BONJOUR: '0',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs `expo prebuild` in a temporary directory. The caller deletes the returned directory. */
export function generateAndroidProject() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'glimbeat-prebuild-'));
  for (const name of CONFIG_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(NODE_MODULES, path.join(directory, 'node_modules'), 'junction');
  runExpo(directory, ['prebuild', '--no-install', '--platform', 'android']);
  return directory;
}

/** Info.plist with every config plugin applied. */
export function evaluateInfoPlist() {
  const output = runExpo(PROJECT_ROOT, ['config', '--type', 'introspect', '--json']);
  return JSON.parse(output).ios.infoPlist;
}

/** What Gradle's manifest merger keeps of the app's and its direct dependencies' permissions. */
export async function listMergedPermissions(appManifestPath) {
  const libraryManifestPaths = Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(fs.existsSync);
  const manifests = await Promise.all(
    [appManifestPath, ...libraryManifestPaths].map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const blockedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !blockedNames.includes(name)).sort();
}
