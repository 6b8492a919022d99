/**
 * Keeps one session with the paired gateway open: it retries with a new handshake after a loss and
 * looks for the gateway at another address when the stored one stays silent.
 */

const CONNECT_TIMEOUT_MS = 2000;
/** Retries start 5 s apart and retransmit for most of that time, so a return is noticed quickly. */
const RETRY_INTERVAL_MS = 5000;
const RETRY_TIMEOUT_MS = 4000;
const MIN_RETRY_DELAY_MS = 1000;
const RETRIES_PER_DISCOVERY = 2;

/**
 * `onConnectionChange` gets each new connection, and null when it closes. `onFailure` follows a loss
 * and each failed attempt. `events` gets 'lost', 'back', 'credentialsRejected' and 'addressChanged'.
 */
export function createConnectionMonitor({ driver, events, onConnectionChange, onFailure }) {
  /** `{ id, host, port, identity, psk }`, or null when there is nothing to connect to. */
  let target = null;
  let connection = null;
  /** The last of 'lost' and 'back' that was emitted for this target. */
  let status = null;
  let attemptController = null;
  let attemptStartMs = -Infinity;
  let retryTimer = null;
  let failedRetryCount = 0;
  let discoveryController = null;
  let discoveredGateways = [];
  let wasRefusing = false;

  function emitStatus(newStatus) {
    if (status === newStatus) return;
    status = newStatus;
    events.emit(status);
  }

  function closeSession() {
    clearTimeout(retryTimer);
    attemptController?.abort();
    attemptController = null;
    if (!connection) return;
    onConnectionChange(null);
    connection.close();
    connection = null;
  }

  function resetDiscovery() {
    discoveryController?.abort();
    discoveredGateways = [];
    failedRetryCount = 0;
  }

  /** A target that was paired by address may have no id, and any gateway may then be the one. */
  function startDiscovery() {
    resetDiscovery();
    discoveryController = new AbortController();
    const { id, host, port } = target;
    const results = discoveredGateways;
    driver.discover({
      signal: discoveryController.signal,
      onFound(found) {
        const isNewAddress = found.host !== host || found.port !== port;
        if (isNewAddress && (!id || found.id === id)) results.push(found);
      },
    });
  }

  function handleFailure(error) {
    closeSession();
    wasRefusing = error.code === 'refused';
    const delayMs = attemptStartMs + RETRY_INTERVAL_MS - performance.now();
    retryTimer = setTimeout(retryConnection, Math.max(MIN_RETRY_DELAY_MS, delayMs));
    onFailure();
    emitStatus('lost');
  }

  function handleRejection() {
    disconnect();
    onFailure();
    events.emit('credentialsRejected');
  }

  function handleSuccess(newConnection, found) {
    attemptController = null;
    connection = newConnection;
    target = { ...target, ...found };
    wasRefusing = false;
    resetDiscovery();
    onConnectionChange(connection);
    if (found) events.emit('addressChanged', found);
    emitStatus('back');
  }

  /** Tries the stored address, or that of the discovered gateway `found`. */
  async function attemptConnection({ isRetry, found }) {
    closeSession();
    attemptController = new AbortController();
    attemptStartMs = performance.now();
    const { signal } = attemptController;
    const timeoutMs = isRetry ? RETRY_TIMEOUT_MS : CONNECT_TIMEOUT_MS;
    let newConnection = null;
    try {
      newConnection = await driver.connect({ ...target, ...found }, { timeoutMs, signal });
      // An overloaded gateway completes a handshake and still refuses every request.
      if (wasRefusing) await newConnection.listDeviceIds();
    } catch (error) {
      newConnection?.close();
      if (signal.aborted) return;
      const isOwnGateway = !found || found.id === target.id;
      if (error.code === 'rejected' && isOwnGateway) return handleRejection();
      if (isRetry && !found) failedRetryCount += 1;
      if (failedRetryCount === RETRIES_PER_DISCOVERY) startDiscovery();
      return handleFailure(error);
    }
    if (signal.aborted) newConnection.close();
    else handleSuccess(newConnection, found);
  }

  function retryConnection() {
    attemptConnection({ isRetry: true, found: discoveredGateways.shift() });
  }

  function reconnect() {
    if (target) attemptConnection({ isRetry: false });
  }

  function disconnect() {
    closeSession();
    resetDiscovery();
    target = null;
    status = null;
    wasRefusing = false;
  }

  return {
    reconnect,
    disconnect,
    handleFailure,
    connect(newTarget) {
      disconnect();
      target = newTarget;
      reconnect();
    },
    isLost: () => target === null || status === 'lost',
    isConnectedOrConnecting: () => connection !== null || attemptController !== null,
  };
}
