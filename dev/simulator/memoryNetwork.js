/**
 * Connects the driver to a simulated server inside one process, for tests under fake timers. Its
 * sockets behave like those of react-native-udp: they bind asynchronously and throw until then.
 */
import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { GATEWAY_PORT } from '../../constants/gateway';

/** From the range reserved for documentation (RFC 5737). */
export const SERVER_ADDRESS = { host: '192.0.2.1', port: GATEWAY_PORT };

/** Fake timers replace queueMicrotask, but not promises. */
function deferCall(callback) {
  Promise.resolve().then(callback);
}

export class MemorySocket extends EventEmitter {
  constructor(onSend) {
    super();
    this.onSend = onSend;
    this.isBound = false;
    this.isClosed = false;
  }

  bind() {
    deferCall(() => {
      this.isBound = true;
      this.emit('listening');
    });
  }

  send(datagram, offset, length, port, host, callback) {
    if (!this.isBound) throw new Error('The socket is not bound');
    this.onSend(datagram.slice(offset, length), { host, port });
    deferCall(callback);
  }

  close() {
    this.isClosed = true;
  }

  /** Delivers a datagram to the socket's owner at once. */
  receiveDatagram(datagram, { host, port } = SERVER_ADDRESS) {
    this.emit('message', Buffer.from(datagram), { address: host, port });
  }
}

/**
 * `server` has `receiveDatagram(datagram, peer)`. Each datagram passes through `mapToServer` or
 * `mapToClient`, which gets it with its index in that direction and returns those to deliver.
 */
export function createMemoryNetwork(
  server,
  { mapToServer = (datagram) => [datagram], mapToClient = (datagram) => [datagram] } = {},
) {
  const sockets = [];
  const clientDatagrams = [];
  const serverDatagrams = [];

  function forwardDatagram(datagram, log, mapDatagram, deliver) {
    const datagrams = mapDatagram(datagram, log.length);
    log.push(datagram);
    deferCall(() => datagrams.forEach((mappedDatagram) => deliver(mappedDatagram)));
  }

  function createSocket() {
    const deliverToServer = (datagram) => server.receiveDatagram(datagram, peer);
    const deliverToClient = (datagram) => socket.receiveDatagram(datagram);
    const socket = new MemorySocket((datagram) =>
      forwardDatagram(datagram, clientDatagrams, mapToServer, deliverToServer),
    );
    const peer = {
      id: `socket-${sockets.length}`,
      send: (datagram) => forwardDatagram(datagram, serverDatagrams, mapToClient, deliverToClient),
    };
    sockets.push(socket);
    return socket;
  }

  return {
    transport: { createSocket, getRandomBytes: randomBytes },
    sockets,
    clientDatagrams,
    serverDatagrams,
  };
}

/** Returns a mapping that replaces the datagram at `targetIndex` with `replace(datagram)`. */
export function replaceDatagram(targetIndex, replace) {
  return (datagram, index) => (index === targetIndex ? replace(datagram) : [datagram]);
}

export function dropDatagrams(...indexes) {
  return (datagram, index) => (indexes.includes(index) ? [] : [datagram]);
}
