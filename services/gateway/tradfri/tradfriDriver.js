/**
 * The driver for the IKEA TRÅDFRI gateway. It only encodes, sends and decodes: queueing, rate
 * limits and reconnection belong to GatewayClient.
 */
import { openCoapSession } from '../coap/coapSession';
import { createConnection } from './connection';
import { discoverGateways } from './discovery';
import { pairWithGateway } from './pairing';

/**
 * The platform's parts are parameters, so the same code runs on a phone and in Node:
 * - `createSocket()` returns an unbound udp4 socket of react-native-udp or dgram.
 * - `getRandomBytes(count)` returns a Uint8Array from a cryptographic generator.
 * - `browseServices({ type, protocol }, onService)` starts DNS-SD and returns a stop function.
 */
export function createTradfriDriver({ createSocket, getRandomBytes, browseServices }) {
  const transport = { createSocket, getRandomBytes };

  return {
    discover: (options) => discoverGateways(browseServices, options),
    pair: (target) => pairWithGateway(transport, target),

    /** Rejects with 'rejected' only after an alert about the credentials, never after silence. */
    async connect(target, { timeoutMs, signal }) {
      return createConnection(await openCoapSession(transport, target, { timeoutMs, signal }));
    },
  };
}
