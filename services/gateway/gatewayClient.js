/**
 * The app's interface to the gateway. It puts the command queue, the workarounds for device defects
 * and reconnection in front of a driver, which only encodes requests and decodes replies.
 */
import mitt from 'mitt';
import { GATEWAY_PORT } from '../../constants/gateway';
import { createCommandQueue } from './commandQueue';
import { createConnectionMonitor } from './connectionMonitor';
import { GatewayError } from './gatewayError';
import { createHealthChecks } from './healthChecks';
import { createLightCache } from './lightCache';
import { createRestoreCommand } from './lightCommand';
import { createRateLimiter } from './rateLimiter';
import { readHome } from './readHome';

export function createGatewayClient(driver) {
  const events = mitt();
  const rateLimiter = createRateLimiter();
  const lightCache = createLightCache({
    onChange: (light) => events.emit('lightChanged', light),
    onWrite: (lightId) => healthChecks.recordWrite(lightId),
  });
  const queue = createCommandQueue({
    lightCache,
    rateLimiter,
    onConnectionError: () => monitor.handleFailure(),
    onLightFailure(lightId, code) {
      lightCache.markUnreachable(lightId);
      events.emit('commandFailed', { lightId, code });
    },
  });
  const healthChecks = createHealthChecks({ enqueueRead, lightCache, rateLimiter });
  const monitor = createConnectionMonitor({
    driver,
    events,
    onFailure: queue.cancelNonUrgentJobs,
    onOpen(connection) {
      queue.setConnection(connection);
      healthChecks.start();
      // An overloaded gateway can complete a handshake and still refuse every request.
      return queue.probeAfterRefusals();
    },
    onClose() {
      queue.setConnection(null);
      healthChecks.stop();
    },
  });
  let groups = null;
  let pendingListing = null;

  events.on('credentialsRejected', queue.clearJobs);

  async function enqueueRead(read, options) {
    if (!monitor.isConnectedOrConnecting()) throw new GatewayError('closed', 'Not connected');
    return queue.enqueueRead(read, options);
  }

  /** Resolves with `{ status }`, and for the status 'paired' also with `{ identity, psk }`. */
  async function pair(host, code, port = GATEWAY_PORT) {
    try {
      return { status: 'paired', ...(await driver.pair({ host, port, code })) };
    } catch (error) {
      if (error.code === 'rejected') return { status: 'rejected' };
      return { status: ['refused', 'notFound'].includes(error.code) ? 'refused' : 'timeout' };
    }
  }

  function disconnect() {
    monitor.disconnect();
    queue.clearJobs();
    lightCache.clear();
    groups = null;
    pendingListing = null;
  }

  /** Keeps a connection to `{ id, host, port, identity, psk }` open until disconnect(). */
  function connect(target) {
    disconnect();
    monitor.connect(target);
  }

  function subscribe(onLost, onBack) {
    events.on('lost', onLost);
    events.on('back', onBack);
    return () => {
      events.off('lost', onLost);
      events.off('back', onBack);
    };
  }

  /** Reads the bulbs and the groups. Overlapping calls share one listing. */
  async function listLights() {
    pendingListing ??= readHome({ enqueueRead, lightCache, previousGroups: groups ?? [] });
    const listing = pendingListing;
    try {
      groups = await listing;
      return lightCache.getLights();
    } finally {
      if (pendingListing === listing) pendingListing = null;
    }
  }

  async function listGroups() {
    if (!groups || pendingListing) await listLights();
    return groups;
  }

  /**
   * Queues `{ on, bri, xy, mired, fadeMs }` for a listed, reachable bulb. The options:
   * - `expires`: drop the command rather than send it late.
   * - `isUrgent`: send it first, keep it through a lost connection, and send it also to a bulb
   *   that is marked unreachable, since that mark can be minutes old.
   * - `nextCommandInMs`: end the color fade before then, and keep that slot free.
   */
  function setLight(lightId, state, options) {
    const command = { ...state, ...options };
    const light = lightCache.getLight(lightId);
    if (!light) return;
    if (command.isUrgent || (light.reachable && !monitor.isLost())) {
      queue.enqueueCommand(lightId, command);
    }
  }

  function sortReachableFirst(lights) {
    const isReachable = ({ id }) => lightCache.getLight(id)?.reachable;
    return [...lights.filter(isReachable), ...lights.filter((light) => !isReachable(light))];
  }

  function setAll(on) {
    const lightIds = sortReachableFirst(lightCache.getLights()).map(({ id }) => id);
    queue.cancelCommands(lightIds);
    lightIds.forEach((id) => setLight(id, { on }, { isUrgent: true }));
  }

  function restoreLights(lights) {
    sortReachableFirst(lights).forEach((light) => setLight(light.id, createRestoreCommand(light)));
  }

  return {
    events,
    discover: (options = {}) => driver.discover(options),
    pair,
    connect,
    disconnect,
    reconnect: monitor.reconnect,
    subscribe,
    setForeground: healthChecks.setForeground,
    listLights,
    listGroups,
    getLights: lightCache.getLights,
    getLight: lightCache.getLight,
    setLight,
    setAll,
    restoreLights,
    cancelPendingCommands: queue.cancelCommands,
    waitUntilIdle: queue.waitUntilIdle,
    setRateLimitPreset: rateLimiter.setPreset,
    getTiming: rateLimiter.getTiming,
  };
}
