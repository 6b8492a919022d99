/** The TRÅDFRI driver on Node's sockets, for the command-line tools, tests and benchmarks. */
import { randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { createTradfriDriver } from '../services/gateway/tradfri/tradfriDriver';

/** Node has no DNS-SD, so discovery finds nothing unless the caller supplies `browseServices`. */
function browseNoServices() {
  return () => {};
}

export const nodeTransport = {
  createSocket: () => createSocket('udp4'),
  getRandomBytes: randomBytes,
};

export function createNodeDriver({ browseServices = browseNoServices } = {}) {
  return createTradfriDriver({ ...nodeTransport, browseServices });
}
