/** Makes Android deliver each lights:// link to JavaScript exactly once. */
const { withMainActivity } = require('expo/config-plugins');
const { CLASS_BODY, ON_CREATE_BODY, insertKotlin } = require('./insertKotlin');

// Android repeats the launch intent when it recreates the activity or reopens it from Recents. An
// old lights://disco must not start the lights again.
const CLEAR_REPEATED_URL = {
  tag: 'clear-repeated-url',
  location: ON_CREATE_BODY,
  lines: [
    'val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY',
    'if (savedInstanceState != null || historyFlag != 0) intent.setData(null)',
  ],
};

// After process death a link arrives as a new intent before JavaScript runs, and React Native drops
// it. Stored as the activity's intent, it becomes the initial URL.
const STORE_NEW_INTENT = {
  tag: 'store-new-intent',
  location: CLASS_BODY,
  lines: [
    'override fun onNewIntent(intent: android.content.Intent) {',
    '  super.onNewIntent(intent)',
    '  setIntent(intent)',
    '}',
  ],
};

module.exports = function withLinkDelivery(config) {
  return withMainActivity(config, (activityConfig) => {
    insertKotlin(activityConfig.modResults, CLEAR_REPEATED_URL);
    insertKotlin(activityConfig.modResults, STORE_NEW_INTENT);
    return activityConfig;
  });
};
