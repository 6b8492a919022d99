import fs from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import {
  evaluateInfoPlist,
  generateAndroidProject,
  listMergedPermissions,
} from './support/nativeProjects';

describe('iOS', () => {
  let infoPlist;

  beforeAll(() => {
    infoPlist = evaluateInfoPlist();
  });

  it('explains the local network, the microphone and photos, and no other permission', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('TRÅDFRI gateway'),
      NSMicrophoneUsageDescription: expect.stringContaining('listens to the music'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('color theme'),
    });
  });

  it('declares the Bonjour types of the gateway and of the access check', () => {
    expect(infoPlist.NSBonjourServices).toEqual(
      expect.arrayContaining(['_coap._udp', '_glimbeat._tcp']),
    );
  });

  it('has audio as its only background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('handles lights:// links', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
      'lights',
    );
  });

  it('is dark only', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
  });
});

describe('Android', () => {
  const { Manifest, Scheme } = AndroidConfig;
  let projectDirectory;
  let manifest;

  const resolveSource = (name) => path.join(projectDirectory, 'android/app/src/main', name);
  const readKotlin = (name) =>
    fs.readFileSync(resolveSource(`java/com/glimbeat/app/${name}`), 'utf8');

  beforeAll(async () => {
    projectDirectory = generateAndroidProject();
    manifest = await Manifest.readAndroidManifestAsync(resolveSource('AndroidManifest.xml'));
  });

  afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

  it('requests only the permissions that the app uses', async () => {
    expect(await listMergedPermissions(resolveSource('AndroidManifest.xml'))).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  it('declares one private foreground service, for the gateway and the microphone', () => {
    const services = Manifest.getMainApplicationOrThrow(manifest).service;

    expect(services.map((service) => service.$)).toEqual([
      {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:exported': 'false',
        'android:foregroundServiceType': 'connectedDevice|microphone',
        'android:stopWithTask': 'true',
      },
    ]);
  });

  it('stops that service when a new process starts', () => {
    expect(readKotlin('MainApplication.kt')).toMatch(/stopService\(.*RNBackgroundActionsTask/);
  });

  it("contains the notification's icon", () => {
    expect(fs.readdirSync(resolveSource('res/drawable'))).toContain('notification_icon.xml');
  });

  it('handles lights:// links', () => {
    expect(Scheme.getSchemesFromManifest(manifest)).toContain('lights');
  });

  it('clears the link of a launch intent that Android repeats', () => {
    expect(readKotlin('MainActivity.kt')).toContain('intent.setData(null)');
  });

  it('keeps a link that arrives before JavaScript runs', () => {
    expect(readKotlin('MainActivity.kt')).toContain('setIntent(intent)');
  });

  it('attaches the launcher shortcuts to the main activity', () => {
    expect(Manifest.getMainActivityOrThrow(manifest)['meta-data']).toEqual([
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
  });

  it('has a launcher shortcut for each action link', async () => {
    const { shortcuts } = await XML.readXMLAsync({ path: resolveSource('res/xml/shortcuts.xml') });

    expect(shortcuts.shortcut.map(({ intent }) => intent[0].$['android:data'])).toEqual([
      'lights://all-on',
      'lights://all-off',
      'lights://mood',
      'lights://disco',
    ]);
  });

  it.each(['shortcut_all_on', 'shortcut_all_off', 'shortcut_mood', 'shortcut_disco'])(
    'has an icon and a label for %s',
    (resourceName) => {
      const strings = fs.readFileSync(resolveSource('res/values/strings.xml'), 'utf8');

      expect(fs.readdirSync(resolveSource('res/drawable'))).toContain(`${resourceName}.xml`);
      expect(strings).toContain(`name="${resourceName}"`);
    },
  );
});
