/**
 * An in-memory TRÅDFRI gateway for the preview, the tests and the simulator. It has the reported
 * defects of the real gateway and bulbs, so a client without the workarounds fails on it.
 */
import { GATEWAY_PORT } from '../constants/gateway';
import { createFakeBulb } from './fakeBulb';
import { createFakeGatewayDevice } from './fakeGatewayDevice';
import { createFakeGatewayDriver } from './fakeGatewayDriver';
import { createDefaultHome } from './fakeHomes';

export const FAKE_SECURITY_CODE = 'GlimbeatDemo2468';

/** A full log loses its older half, so that a long run uses bounded memory. */
const MAX_LOG_LENGTH = 50_000;

function appendToLog(log, fields) {
  if (log.length >= MAX_LOG_LENGTH) log.splice(0, MAX_LOG_LENGTH / 2);
  log.push({ timeMs: performance.now(), ...fields });
}

export function createFakeGateway({
  home = createDefaultHome(),
  code = FAKE_SECURITY_CODE,
  delayMs = 0,
  id = 'gw-b072bf25a1c4',
  host = '192.168.1.24',
} = {}) {
  const faults = { delayMs, host, isRefusing: false, isDropping: false, capacityPerSecond: 10 };
  const bulbs = new Map(home.lights.map((light) => [light.id, createFakeBulb(light)]));
  const groups = new Map(home.groups.map((group) => [group.id, group]));
  const pskByIdentity = new Map();
  const sessions = new Set();

  const gateway = {
    id,
    code,
    port: GATEWAY_PORT,
    get host() {
      return faults.host;
    },
    faults,
    /** Every write that reached the device: `{ timeMs, lightId, ...fields }`. */
    commands: [],
    /** Every request sent through `driver`, arrived or not: `{ timeMs, method, resourceId }`. */
    requests: [],
    device: createFakeGatewayDevice({
      bulbs,
      groups,
      faults,
      onWrite: (lightId, fields) => appendToLog(gateway.commands, { lightId, ...fields }),
    }),

    /** Empties both `commands` and `requests`. */
    clearCommands() {
      gateway.commands.length = 0;
      gateway.requests.length = 0;
    },
    /** Takes any of the fields of `faults`. */
    configure(changes) {
      Object.assign(faults, changes);
    },

    getLights: () => [...bulbs.values()].map((bulb) => bulb.getVisibleLight()),
    getLight: (lightId) => bulbs.get(lightId)?.getVisibleLight(),
    getGroups: () => home.groups,
    setLightPower: (lightId, hasPower) => bulbs.get(lightId).setPower(hasPower),
    removeLight: (lightId) => bulbs.delete(lightId),

    issueCredentials(identity = `identity${pskByIdentity.size + 1}`) {
      const psk = `FakePsk${String(pskByIdentity.size + 1).padStart(9, '0')}`;
      pskByIdentity.set(identity, psk);
      return { identity, psk };
    },
    getPsk: (identity) => pskByIdentity.get(identity),
    /** As a firmware update does, this also restarts the gateway. */
    expireCredentials() {
      pskByIdentity.forEach((_, identity) => pskByIdentity.set(identity, undefined));
      gateway.restart();
    },
    restart: () => sessions.clear(),
    getSessionCount: () => sessions.size,
  };

  gateway.driver = createFakeGatewayDriver({
    gateway,
    sessions,
    onRequest: (request) => appendToLog(gateway.requests, request),
  });
  return gateway;
}
