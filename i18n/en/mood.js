export default {
  'mood.nextColors': 'Next colors in %{time}',
  'mood.offIn': 'Off in %{time}',
  'mood.fadingOut': 'Fading out',

  'mood.seconds': '%{count} sec',
  'mood.minutes': '%{count} min',
  'mood.cycle.label': 'Change every',
  'mood.cycle.description': 'How often your lights drift to new colors.',
  'mood.sleep.label': 'Sleep timer',
  'mood.sleep.off': 'Off',
  'mood.sleep.description':
    'When the time is up, your lights fade out over 30 seconds. Until then the screen dims whenever you leave it alone.',

  'mood.policy.label': 'Same color on all bulbs',
  'mood.policy.always': 'Always',
  'mood.policy.never': 'Never',
  'mood.policy.sometimes': 'Sometimes',
  'mood.policy.frequent': 'Frequent',
  'mood.policy.always.description': 'The whole room changes together, in one color.',
  'mood.policy.never.description': 'Every bulb has a color of its own.',
  'mood.policy.sometimes.description': 'The bulbs match in about 1 of 5 changes.',
  'mood.policy.frequent.description': 'The bulbs match in about 3 of 5 changes.',

  'mood.brightness': 'Brightness',
  'mood.intensity': 'Intensity',
  'mood.shake.label': 'Shake to shuffle',
  'mood.shake.description': 'Mixes up the colors while Mood runs',
  'mood.shakeResult': 'Shuffled. Same color on all bulbs: %{policy}',

  'mood.pausesInBackground': 'Mood pauses when you leave Glimbeat or lock your phone.',
  'mood.fadesInBackground':
    'Mood pauses when you leave Glimbeat or lock your phone. Your lights then fade out by themselves, within 30 minutes.',

  'mood.wakeScreen': 'Wake the screen',
};
