export default {
  'common.appName': 'Glimbeat',
  'common.back': 'Back',
  'common.cancel': 'Cancel',
  'common.close': 'Close',
  'common.done': 'Done',
  'common.notNow': 'Not now',
  'common.retry': 'Try again',
  'common.openSettings': 'Open Settings',
  'common.percent': '%{value}%',
  'common.lightCount': { one: '1 light', other: '%{count} lights' },
};
