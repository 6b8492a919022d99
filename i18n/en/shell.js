export default {
  'action.unknown': 'Glimbeat doesn’t know that link. Settings lists the four that work.',
  'action.pairFirst': 'Pair your gateway first, then try the shortcut again.',

  'notification.disco.title': 'Disco is running',
  'notification.disco.description': 'Listening to the music. Nothing is recorded.',
  'notification.mood.title': 'Mood is running',
  'notification.mood.description': 'Tap to open Glimbeat.',
  'notification.flush.title': 'Setting your lights',
  'notification.flush.description': 'This takes a few seconds.',

  'session.chooseLights': 'Choose at least one reachable bulb first.',
  'session.backgroundFailed': 'Your phone won’t let Glimbeat run in the background. Keep it open.',
  'session.keepAwakeFailed': 'Glimbeat can’t keep the screen on.',
  'session.shakeFailed': 'Glimbeat can’t sense a shake on this phone.',

  'storage.readFailed': 'Some saved data didn’t load. It is untouched: restart the app to retry.',
  'storage.writeFailed': 'A change wasn’t saved. Check that your phone has free space.',
  'storage.keyNotDeleted': 'Unpaired, but the gateway’s key couldn’t be removed from this phone.',

  'theme.copySuffix': ' copy',
};
