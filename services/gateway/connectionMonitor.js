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
 * `events` gets 'lost', 'back', 'credentialsRejected' and 'addressChanged'. The callbacks:
 * - `onOpen(connection)`: 'back' waits for its promise.
 * - `onClose()`: that connection is no longer usable.
 * - `onFailure()`: after a loss and after each failed attempt.
 */
export function createConnectionMonitor({ driver, events, onOpen, onClose, onFailure }) {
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
    onClose();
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

  function handleFailure() {
    closeSession();
    const delayMs = attemptStartMs + RETRY_INTERVAL_MS - performance.now();
    retryTimer = setTimeout(retryConnection, Math.max(MIN_RETRY_DELAY_MS, delayMs));
    onFailure();
    emitStatus('lost');
  }

  function handleConnectError(error, { isRetry, found }) {
    const isPairedGateway = !found || found.id === target.id;
    if (error.code === 'rejected' && isPairedGateway) {
      disconnect();
      events.emit('credentialsRejected');
      return;
    }
    if (isRetry && !found) failedRetryCount += 1;
    if (failedRetryCount === RETRIES_PER_DISCOVERY) startDiscovery();
    handleFailure();
  }

  async function handleConnection(newConnection, { found }) {
    attemptController = null;
    connection = newConnection;
    target = { ...target, ...found };
    resetDiscovery();
    const opening = onOpen(connection);
    if (found) events.emit('addressChanged', found);
    await opening;
    if (connection === newConnection) emitStatus('back');
  }

  /** `attempt` is `{ isRetry, found }`. A discovered gateway in `found` replaces the address. */
  function attemptConnection(attempt) {
    closeSession();
    attemptController = new AbortController();
    attemptStartMs = performance.now();
    const { signal } = attemptController;
    const timeoutMs = attempt.isRetry ? RETRY_TIMEOUT_MS : CONNECT_TIMEOUT_MS;
    driver.connect({ ...target, ...attempt.found }, { timeoutMs, signal }).then(
      (newConnection) => {
        if (signal.aborted) newConnection.close();
        else handleConnection(newConnection, attempt);
      },
      (error) => {
        if (!signal.aborted) handleConnectError(error, attempt);
      },
    );
  }

  function retryConnection() {
    attemptConnection({ isRetry: true, found: discoveredGateways.shift() });
  }

  function reconnect() {
    if (target) attemptConnection({ isRetry: false, found: discoveredGateways.shift() });
  }

  function disconnect() {
    closeSession();
    resetDiscovery();
    target = null;
    status = null;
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
