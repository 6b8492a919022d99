/** The fake gateway's driver: the calls of the TRÅDFRI driver, with delays and network faults. */
import { GatewayError } from '../services/gateway/gatewayError';

const DISCOVERY_DURATION_MS = 5000;
const PAIRING_TIMEOUT_MS = 10_000;
const REQUEST_TIMEOUT_MS = 2000;
const RETRANSMISSION_INTERVAL_MS = 500;

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function waitForDuration(durationMs, signal) {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, durationMs);
    function finishWait() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
    signal?.addEventListener('abort', finishWait);
    if (signal?.aborted) finishWait();
  });
}

function assertNotAborted(signal) {
  if (signal?.aborted) throw new GatewayError('closed', 'The connection is closed');
}

/** `sessions` is the Set of connections that the gateway remembers. */
export function createFakeGatewayDriver({ gateway, sessions, onRequest }) {
  const { device, faults } = gateway;
  const hasAddress = ({ host, port }) => host === gateway.host && port === gateway.port;

  /** Retransmits until `isDeliverable()`, then returns the result of `handleMessage()`. */
  async function exchangeMessage({ isDeliverable, timeoutMs, signal }, handleMessage) {
    assertNotAborted(signal);
    for (let waitedMs = 0; faults.isDropping || !isDeliverable();) {
      await waitForDuration(RETRANSMISSION_INTERVAL_MS, signal);
      assertNotAborted(signal);
      waitedMs += RETRANSMISSION_INTERVAL_MS;
      if (waitedMs >= timeoutMs) throw new GatewayError('timeout', `No reply in ${timeoutMs} ms`);
    }
    try {
      return handleMessage();
    } finally {
      if (faults.delayMs > 0) await waitForDuration(faults.delayMs, signal);
    }
  }

  function openConnection(address) {
    const controller = new AbortController();
    const { signal } = controller;
    const isDeliverable = () => sessions.has(connection) && hasAddress(address);

    async function sendRequest(method, ...parameters) {
      onRequest({ method, resourceId: parameters[0] });
      const options = { isDeliverable, timeoutMs: REQUEST_TIMEOUT_MS, signal };
      const result = await exchangeMessage(options, () => {
        if (faults.isRefusing && method !== 'ping') {
          throw new GatewayError('refused', `The gateway refused ${method}`);
        }
        return device[method](...parameters);
      });
      assertNotAborted(signal);
      return result;
    }

    const connection = {
      listDeviceIds: () => sendRequest('listDeviceIds'),
      listGroupIds: () => sendRequest('listGroupIds'),
      readLight: (id) => sendRequest('readLight', id),
      readGroup: (id) => sendRequest('readGroup', id),
      writeLight: (id, fields) => sendRequest('writeLight', id, fields),
      ping: () => sendRequest('ping'),
      close() {
        sessions.delete(connection);
        controller.abort();
      },
    };
    sessions.add(connection);
    return connection;
  }

  async function discover({ onFound, signal } = {}) {
    const { id, host, port } = gateway;
    const results = faults.isDropping ? [] : [{ id, host, port }];
    // A real scan never reports before the call returns.
    await Promise.resolve();
    if (!signal?.aborted) results.forEach((result) => onFound?.(result));
    await waitForDuration(DISCOVERY_DURATION_MS, signal);
    return results;
  }

  function pair({ code, ...address }) {
    const options = { isDeliverable: () => hasAddress(address), timeoutMs: PAIRING_TIMEOUT_MS };
    return exchangeMessage(options, () => {
      if (code !== gateway.code) throw new GatewayError('rejected', 'Wrong security code');
      if (faults.isRefusing) throw new GatewayError('refused', 'The gateway refused to pair');
      return gateway.issueCredentials();
    });
  }

  async function connect({ identity, psk, ...address }, options = {}) {
    const { timeoutMs = PAIRING_TIMEOUT_MS, signal } = options;
    await exchangeMessage({ isDeliverable: () => hasAddress(address), timeoutMs, signal }, () => {
      if (!psk || gateway.getPsk(identity) !== psk) {
        throw new GatewayError('rejected', 'Unknown identity or wrong psk');
      }
    });
    assertNotAborted(signal);
    return openConnection(address);
  }

  return { discover, pair, connect };
}
