/** Offers the four action links in the Android launcher's long-press menu. */
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

const METADATA_NAME = 'android.app.shortcuts';

// resourceName names both the label's string resource and the icon in drawables/.
const SHORTCUTS = [
  { actionName: 'all-on', resourceName: 'shortcut_all_on', label: 'All on' },
  { actionName: 'all-off', resourceName: 'shortcut_all_off', label: 'All off' },
  { actionName: 'mood', resourceName: 'shortcut_mood', label: 'Start mood' },
  { actionName: 'disco', resourceName: 'shortcut_disco', label: 'Start disco' },
];

function buildShortcutElement({ actionName, resourceName }, config) {
  return {
    $: {
      'android:shortcutId': actionName,
      'android:icon': `@drawable/${resourceName}`,
      'android:shortcutShortLabel': `@string/${resourceName}`,
    },
    intent: {
      $: {
        'android:action': 'android.intent.action.VIEW',
        'android:data': `${config.scheme}://${actionName}`,
        'android:targetPackage': config.android.package,
        'android:targetClass': `${config.android.package}.MainActivity`,
      },
    },
  };
}

async function writeShortcutsFile(config) {
  const { projectRoot } = config.modRequest;
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'xml', 'shortcuts.xml'),
    xml: {
      shortcuts: {
        $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
        shortcut: SHORTCUTS.map((shortcut) => buildShortcutElement(shortcut, config)),
      },
    },
  });
  return config;
}

function addLabels(config) {
  const items = SHORTCUTS.map(({ resourceName, label }) =>
    AndroidConfig.Resources.buildResourceItem({ name: resourceName, value: label }),
  );
  config.modResults = AndroidConfig.Strings.setStringItem(items, config.modResults);
  return config;
}

function declareShortcutsFile(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const otherItems = (activity['meta-data'] ?? []).filter(
    (item) => item.$['android:name'] !== METADATA_NAME,
  );
  activity['meta-data'] = [
    ...otherItems,
    { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
  ];
  return config;
}

module.exports = function withLauncherShortcuts(config) {
  return withPlugins(config, [
    [withDangerousMod, ['android', writeShortcutsFile]],
    [withStringsXml, addLabels],
    [withAndroidManifest, declareShortcutsFile],
  ]);
};
