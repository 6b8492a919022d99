/** Reads every bulb and group, one request each. An error reply affects only its own resource. */

/** The user is waiting, so a mode that leaves no spare slot soon has to give one up. */
const READ_OPTIONS = { spareSlotTimeoutMs: 500 };

/** Resolves with `fallback` if the gateway refuses the read, and with null if the id is gone. */
async function recoverRead(reply, fallback) {
  try {
    return await reply;
  } catch (error) {
    if (error.code === 'refused') return fallback;
    if (error.code === 'notFound') return null;
    throw error;
  }
}

async function readResources(ids, readResource, getFallback) {
  const resources = [];
  for (const id of ids) {
    const resource = await recoverRead(readResource(id), getFallback(id));
    if (resource) resources.push(resource);
  }
  return resources;
}

async function readLights(enqueueRead, lightCache) {
  async function readLight(id) {
    const reading = await enqueueRead((connection) => connection.readLight(id), READ_OPTIONS);
    // Applied at once: a running mode makes it stale before the listing ends.
    if (reading) lightCache.applyRead(reading);
    return reading;
  }
  const ids = await enqueueRead((connection) => connection.listDeviceIds(), READ_OPTIONS);
  return readResources(ids, readLight, lightCache.getLight);
}

async function readGroups(enqueueRead, previousGroups) {
  async function readGroup(id) {
    const group = await enqueueRead((connection) => connection.readGroup(id), READ_OPTIONS);
    return group && { id, name: group.name, lightIds: group.deviceIds };
  }
  const ids = await recoverRead(
    enqueueRead((connection) => connection.listGroupIds(), READ_OPTIONS),
  );
  if (!ids) return previousGroups;
  return readResources(ids, readGroup, (id) => previousGroups.find((group) => group.id === id));
}

/** Fills `lightCache` and resolves with the groups that have a bulb. */
export async function readHome({ enqueueRead, lightCache, previousGroups }) {
  const readings = await readLights(enqueueRead, lightCache);
  const lightIds = readings.map(({ id }) => id);
  const groups = (await readGroups(enqueueRead, previousGroups))
    .map((group) => ({ ...group, lightIds: lightIds.filter((id) => group.lightIds.includes(id)) }))
    .filter((group) => group.lightIds.length > 0);

  lightCache.replaceLights(
    readings.map((reading) => ({
      ...(lightCache.getLight(reading.id) ?? reading),
      groupIds: groups.filter((group) => group.lightIds.includes(reading.id)).map(({ id }) => id),
    })),
  );
  return groups;
}
