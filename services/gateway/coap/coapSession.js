/** CoAP over DTLS (RFC 7252, section 9.1): joins a CoAP client to a new DTLS session. */
import { Buffer } from 'buffer';
import { startDtlsSession } from '../dtls/dtlsSession';
import { GatewayError } from '../gatewayError';
import { createCoapClient } from './coapClient';

/**
 * Resolves with `{ sendRequest, ping, close }` after the handshake. `transport` is
 * `{ createSocket, getRandomBytes }` and `target` is `{ host, port, identity, psk }`. The timeouts
 * and the optional AbortSignal apply to the handshake only.
 */
export function openCoapSession(transport, target, { timeoutMs, flightTimeoutMs, signal }) {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) throw new GatewayError('closed', 'signal is already aborted');

    const client = createCoapClient({
      send: (bytes) => dtlsSession.send(bytes),
      // A random start keeps the server from mistaking a request for an earlier one (section 4.4).
      firstMessageId: Buffer.from(transport.getRandomBytes(2)).readUInt16BE(0),
    });
    const dtlsSession = startDtlsSession(transport, target, {
      flightTimeoutMs,
      onData: client.receiveMessage,
      onConnect() {
        stopWatchingHandshake();
        resolve({ sendRequest, ping: client.ping, close });
      },
      onClose(error) {
        stopWatchingHandshake();
        client.close(error);
        reject(error);
      },
    });
    const timeoutTimer = setTimeout(() => {
      dtlsSession.close(new GatewayError('timeout', `No DTLS session after ${timeoutMs} ms`));
    }, timeoutMs);
    signal?.addEventListener('abort', close);

    function stopWatchingHandshake() {
      clearTimeout(timeoutTimer);
      signal?.removeEventListener('abort', close);
    }

    async function sendRequest(method, path, body) {
      const response = await client.sendRequest(method, path, body);
      // Another copy of the request may still be in transit, and must not undo the next request.
      if (response.wasRetransmitted) dtlsSession.expireSentRecords();
      return response;
    }

    function close() {
      dtlsSession.close();
    }
  });
}
