/** Decodes the gateway's id lists and groups. */
import { SUPER_GROUP_NAME, KEY } from './constants';

/** Returns the distinct ids in ascending order, because the gateway's own order is arbitrary. */
export function decodeIds(list) {
  return [...new Set(list.filter(Number.isSafeInteger))].sort((first, second) => first - second);
}

/**
 * Returns `{ id, name, deviceIds }`, or null for the system group and for JSON without a member
 * list. A group's own on/off state is not read: it does not follow its bulbs.
 */
export function decodeGroup(id, json) {
  const members = json?.[KEY.groupMembers]?.[KEY.memberDevices]?.[KEY.id];
  const name = json?.[KEY.name];
  if (!Array.isArray(members) || name === SUPER_GROUP_NAME) return null;
  const hasName = typeof name === 'string' && name !== '';
  return { id, name: hasName ? name : String(id), deviceIds: decodeIds(members) };
}
