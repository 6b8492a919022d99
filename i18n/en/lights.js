export default {
  'lights.selectedCount': '%{count} of %{total} selected',
  'lights.loading': 'Reading your gateway…',
  'lights.notLoaded': 'Not loaded',

  'lights.all.title': 'All lights',
  'lights.all.on': 'All on',
  'lights.all.off': 'All off',
  // A no-break space keeps each count with its state when the line wraps.
  'lights.count.on': '%{count}\u00a0on',
  'lights.count.off': '%{count}\u00a0off',
  'lights.count.inSession': '%{count}\u00a0in the show',
  'lights.count.unreachable': '%{count}\u00a0unreachable',

  'lights.groups': 'Groups',
  'lights.bulbs': 'Bulbs',
  'lights.bulbCount': { zero: 'No bulbs', one: '1 bulb', other: '%{count} bulbs' },
  'lights.state.on': 'On',
  'lights.state.off': 'Off',
  'lights.state.inSession': 'In the show',
  'lights.state.unreachable': 'Unreachable',
  'lights.type.color': 'Color',
  'lights.type.spectrum': 'Warm to cool',
  'lights.type.white': 'White',
  'lights.switchLabel': '%{name} power',
  'lights.missingBulbHint': 'Missing a bulb? Pair it with the gateway again in IKEA’s app.',

  'lights.noneSelected': 'Select the bulbs for your show',
  'lights.noneReachable': 'Select a bulb that is reachable',
  'lights.empty.title': 'No bulbs found on this gateway',
  'lights.empty.message': 'Pair a bulb with the gateway in IKEA’s app, then refresh.',
  'lights.refresh': 'Refresh',
  'lights.failed.title': 'Your lights didn’t load',
  'lights.failed.message': 'Check that the gateway is on and that your phone is on the same Wi-Fi.',

  'lights.refreshFailed': 'Couldn’t refresh your lights.',
  'lights.commandFailed': 'The gateway couldn’t switch %{name}.',
  'lights.switchDeferred': 'The lights will switch when the gateway is back.',
};
