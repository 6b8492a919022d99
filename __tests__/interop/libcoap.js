/** Runs the command-line programs of libcoap on loopback. */
import { execFile, spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from '../../dev/simulator/simulator';

/** How long a client waits for its response. */
const CLIENT_TIMEOUT_SECONDS = 10;

function explainMissingProgram(error) {
  if (error.code !== 'ENOENT') throw error;
  throw new Error(`${error.path} is not installed. Debian and Ubuntu have it in libcoap3-bin.`);
}

async function findFreePort() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_HOST), 'listening');
  const { port } = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Resolves once the process exists. A client's retransmissions cover the time until it listens. */
export async function startLibcoapServer(program, psk, extraArgs) {
  const port = await findFreePort();
  // libcoap serves DTLS on the port after the given one. -d lets a PUT create resources.
  const args = ['-A', LOOPBACK_HOST, '-p', String(port - 1), '-k', psk, '-d', '10', ...extraArgs];
  const child = spawn(program, args, { stdio: 'ignore' });
  await once(child, 'spawn').catch(explainMissingProgram);
  return { host: LOOPBACK_HOST, port, stop: () => child.kill() };
}

/** Resolves with all output. The exit status is 0 even after a failed handshake. */
export async function runLibcoapClient(program, { host, port, identity, psk }, request) {
  const { method = 'get', path, body } = request;
  const args = [
    ...['-B', String(CLIENT_TIMEOUT_SECONDS), '-u', identity, '-k', psk, '-m', method],
    ...(body ? ['-e', body] : []),
    `coaps://${host}:${port}${path}`,
  ];
  const { stdout, stderr } = await promisify(execFile)(program, args).catch(explainMissingProgram);
  return { stdout, output: stdout + stderr };
}
