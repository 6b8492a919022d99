/** The gateway's paths and JSON keys, which are all numbers. See docs/gateway-protocol.md. */

/** The DTLS identity whose key is the security code. It may only request credentials. */
export const PAIRING_IDENTITY = 'Client_identity';

/** The system group that holds the global scenes. Only its name identifies it. */
export const SUPER_GROUP_NAME = 'SuperGroup';

/** The integer that stands for a CIE x or y coordinate of 1. */
export const XY_SCALE = 65536;

/** Transition times are in tenths of a second. */
export const TRANSITION_UNIT_MS = 100;

export const PATH = { devices: '/15001', groups: '/15004', credentials: '/15011/9063' };

export const KEY = {
  name: '9001',
  id: '9003',
  reachable: '9019',
  deviceInfo: '3',
  lightStates: '3311',
  groupMembers: '9018',
  memberDevices: '15002',
  identity: '9090',
  psk: '9091',
  errorReason: 'r',
};

export const DEVICE_INFO_KEY = { manufacturer: '0', model: '1' };

export const LIGHT_KEY = {
  on: '5850',
  brightness: '5851',
  hue: '5707',
  saturation: '5708',
  colorX: '5709',
  colorY: '5710',
  mired: '5711',
  transitionTime: '5712',
};
