/** Serves a fake gateway on a UDP port, with the real protocol and its known defects. */
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createGatewayServer } from './gatewayServer';

export const LOOPBACK_HOST = '127.0.0.1';

/** A `port` of 0 selects a free one. Rejects if the address cannot be bound. */
export async function startSimulator({ host = LOOPBACK_HOST, port = 0, gateway }) {
  const server = createGatewayServer(gateway);
  const socket = createSocket('udp4');
  let isOpen = true;

  socket.on('message', (datagram, sender) => {
    server.receiveDatagram(datagram, {
      id: `${sender.address}:${sender.port}`,
      send(reply) {
        if (isOpen) socket.send(reply, sender.port, sender.address);
      },
    });
  });
  await once(socket.bind(port, host), 'listening');

  return {
    host,
    port: socket.address().port,
    gateway,
    getSessionCount: server.getSessionCount,
    /** Like a reboot: the sessions are lost, and the credentials and the bulbs' states stay. */
    restart: server.clearSessions,
    async close() {
      isOpen = false;
      await once(socket.close(), 'close');
    },
  };
}
