export default {
  'strobe.hold': 'Hold to strobe',
  'strobe.release': 'Let go to stop',
  'strobe.running': 'Strobing',
  'strobe.holdHint': 'Starts or stops the strobe',

  'strobe.status.ready': 'Ready',
  'strobe.status.holdToFlash': 'Your lights flash for as long as you hold',
  'strobe.status.modeContinues': '%{mode} continues when you let go',
  'strobe.status.chooseLights': 'Choose the bulbs that should flash',
  'strobe.status.waiting': 'Continues when your gateway is back',
  'strobe.status.flashing': {
    one: 'Flashing once a second',
    other: 'Flashing %{count} times a second',
  },
  'strobe.status.lowered': {
    one: 'Slowed to 1 flash a second',
    other: 'Slowed to %{count} flashes a second',
  },
  'strobe.status.together': 'Every selected bulb joins each flash',
  'strobe.status.roundRobin': 'Bulbs take turns so your gateway keeps up',
  'strobe.status.atLimit': 'Your lights can’t go faster right now',

  'strobe.type.label': 'Strobe type',
  'strobe.type.newColor': 'New color',
  'strobe.type.rainbow': 'Rainbow',
  'strobe.type.white': 'White',
  'strobe.type.custom': 'Custom',
  'strobe.type.theme': 'Theme',

  'strobe.rate.label': 'Rate',
  'strobe.rate.value': { one: '1 flash a second', other: '%{count} flashes a second' },
  'strobe.rate.warning':
    'Flashing lights can cause seizures. The risk rises above 3 flashes a second.',
  'strobe.toggle.label': 'Keep strobing',
  'strobe.toggle.description': 'Runs until you switch it off',
  'strobe.softBulbs':
    'Some bulbs cannot flash sharply. Newer color bulbs always fade, so they pulse instead.',
};
