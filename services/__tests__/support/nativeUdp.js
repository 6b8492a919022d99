/** The native module of react-native-udp, on real sockets that are bound to loopback. */
import { Buffer } from 'node:buffer';
import dgram from 'node:dgram';
import { DeviceEventEmitter } from 'react-native';
import { LOOPBACK_HOST } from '../../../dev/simulator/simulator';

const socketsById = new Map();

export const udpModule = {
  createSocket(socketId, { type }) {
    const socket = dgram.createSocket(type, (datagram, { address, port }) => {
      const data = datagram.toString('base64');
      DeviceEventEmitter.emit(`udp-${socketId}-data`, { data, address, port });
    });
    socketsById.set(socketId, socket);
  },

  bind(socketId, port, address, options, callback) {
    const socket = socketsById.get(socketId);
    socket.bind(port, LOOPBACK_HOST, () => callback(null, socket.address()));
  },

  send(socketId, base64Data, port, address, callback) {
    socketsById.get(socketId).send(Buffer.from(base64Data, 'base64'), port, address, callback);
  },

  close(socketId, callback) {
    socketsById.get(socketId).close(() => {
      socketsById.delete(socketId);
      callback();
    });
  },
};

export function countOpenSockets() {
  return socketsById.size;
}
