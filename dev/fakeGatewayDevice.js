/**
 * The resources of the fake gateway, without sessions or network faults. It acknowledges a write
 * before it transmits it, so under a burst it first drops writes silently and then refuses them.
 */
import { GatewayError } from '../services/gateway/gatewayError';

/** Writes in excess of the capacity from which the gateway drops, and from which it refuses. */
const DROP_BACKLOG = 10;
const REFUSAL_BACKLOG = 30;
const FADE_RESOLUTION_MS = 100;

function getResource(resources, id) {
  if (!resources.has(id)) throw new GatewayError('notFound', `No resource has id ${id}`);
  return resources.get(id);
}

/** `bulbs` and `groups` are Maps by id. Each call returns its result or throws a GatewayError. */
export function createFakeGatewayDevice({ bulbs, groups, faults, onWrite }) {
  let backlog = 0;
  let lastWriteMs = -Infinity;

  function drainBacklog() {
    const nowMs = performance.now();
    const drainedCount = ((nowMs - lastWriteMs) * faults.capacityPerSecond) / 1000;
    backlog = faults.capacityPerSecond === Infinity ? 0 : Math.max(0, backlog - drainedCount);
    lastWriteMs = nowMs;
  }

  function writeLight(id, fields) {
    const bulb = getResource(bulbs, id);
    const request = { ...fields };
    if (request.fadeMs) request.fadeMs -= request.fadeMs % FADE_RESOLUTION_MS;
    onWrite(id, request);

    drainBacklog();
    if (backlog >= REFUSAL_BACKLOG) {
      throw new GatewayError('refused', `The backlog has reached ${REFUSAL_BACKLOG} writes`);
    }
    if (backlog < DROP_BACKLOG) bulb.applyRequest(request);
    backlog += 1;
  }

  return {
    writeLight,
    listDeviceIds: () => [...bulbs.keys()],
    listGroupIds: () => [...groups.keys()],
    readLight(id) {
      const { groupIds, ...light } = getResource(bulbs, id).getReportedLight();
      return light;
    },
    readGroup(id) {
      const { name, lightIds } = getResource(groups, id);
      return { id, name, deviceIds: lightIds };
    },
    ping() {},
  };
}
