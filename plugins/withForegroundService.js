/** Configures the Android service of react-native-background-actions, which declares no types. */
const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins');
const { ON_CREATE_BODY, insertKotlin } = require('./insertKotlin');

const SERVICE_CLASS = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const SERVICE_ATTRIBUTES = {
  'android:name': SERVICE_CLASS,
  'android:exported': 'false',
  'android:foregroundServiceType': 'connectedDevice|microphone',
  // Removing the app from Recents ends the show.
  'android:stopWithTask': 'true',
};

function declareService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== SERVICE_CLASS,
  );
  application.service = [...otherServices, { $: SERVICE_ATTRIBUTES }];
  return config;
}

/**
 * After process death Android restarts the service in the background, where the 'microphone' type
 * throws a SecurityException that the library does not catch. A new process has no show to
 * continue, so it stops the service first, and Android ignores a stopped service's startForeground.
 */
function cancelServiceRestart(config) {
  insertKotlin(config.modResults, {
    tag: 'cancel-service-restart',
    location: ON_CREATE_BODY,
    lines: [`stopService(android.content.Intent().setClassName(this, "${SERVICE_CLASS}"))`],
  });
  return config;
}

module.exports = function withForegroundService(config) {
  return withMainApplication(withAndroidManifest(config, declareService), cancelServiceRestart);
};
