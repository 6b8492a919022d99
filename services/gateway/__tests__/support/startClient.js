/** Runs a GatewayClient on the fake gateway and fake timers. */
import { createFakeGateway } from '../../../../dev/fakeGateway';
import { createColorHome } from '../../../../dev/fakeHomes';
import { createGatewayClient } from '../../gatewayClient';

export const [FIRST_ID, SECOND_ID, THIRD_ID] = [65537, 65538, 65539];
export const RED = [0.66, 0.32];
export const BLUE = [0.17, 0.05];

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** Advances the clock, then settles as `promise` did. */
export async function settleAfter(durationMs, promise) {
  const settlement = Promise.allSettled([promise]);
  await advanceTime(durationMs);
  await settlement;
  return promise;
}

/** Returns a client that is not connected. `eventLog` gets every event but 'lightChanged'. */
export function createTestClient({ lightCount = 3, home = createColorHome(lightCount) } = {}) {
  jest.useFakeTimers();
  const gateway = createFakeGateway({ home });
  const client = createGatewayClient(gateway.driver);
  const { id, host, port } = gateway;
  const target = { id, host, port, ...gateway.issueCredentials() };
  const eventLog = [];
  client.events.on('*', (type) => type !== 'lightChanged' && eventLog.push(type));
  return { gateway, client, target, eventLog };
}

/** Returns a client that has listed the lights, with empty logs. Times count from that moment. */
export async function startClient(options) {
  const { gateway, client, target, eventLog } = createTestClient(options);
  client.connect(target);
  const listingMs = 100 * (gateway.getLights().length + gateway.getGroups().length + 2);
  const lights = await settleAfter(listingMs, client.listLights());
  gateway.clearCommands();
  eventLog.length = 0;
  const startMs = performance.now();
  const getTimes = (log) => log.map(({ timeMs }) => timeMs - startMs);

  return {
    gateway,
    client,
    target,
    eventLog,
    lights,
    getTimes,
    getCommandTimes: () => getTimes(gateway.commands),
    getCommandLightIds: () => gateway.commands.map(({ lightId }) => lightId),
    getCommandFields: () => gateway.commands.map(({ timeMs, lightId, ...fields }) => fields),
    setEveryLight(state, commandOptions) {
      lights.forEach((light) => client.setLight(light.id, state, commandOptions));
    },
  };
}

/** Calls `action(index)` now and then every `periodMs`, `count` times in all. */
export async function repeatAction({ count, periodMs }, action) {
  for (let index = 0; index < count; index += 1) {
    action(index);
    await advanceTime(periodMs);
  }
}
