/** A UDP relay on loopback that loses, duplicates and reorders datagrams in both directions. */
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { LOOPBACK_HOST } from '../../dev/simulator/simulator';
import { createSeededRandom } from '../../utils/random';

const RANDOM_SEED = 1;
/** Longer than the retransmission interval, so a retransmission can overtake the original. */
const MAX_REORDER_DELAY_MS = 400;

/** Each rate is a probability per datagram. */
export async function startRelay(
  serverPort,
  { lossRate = 0, duplicateRate = 0, reorderRate = 0 } = {},
) {
  const random = createSeededRandom(RANDOM_SEED);
  const clientFacingSocket = createSocket('udp4');
  // One socket per client port lets the server tell the client's sessions apart.
  const serverFacingSockets = new Map();
  let faultCount = 0;
  let isOpen = true;

  function drawFault(rate) {
    const isFault = random() < rate;
    faultCount += Number(isFault);
    return isFault;
  }

  function forwardDatagram(datagram, socket, port) {
    const send = () => isOpen && socket.send(datagram, port, LOOPBACK_HOST);
    if (drawFault(lossRate)) return;
    if (drawFault(duplicateRate)) send();
    if (drawFault(reorderRate)) setTimeout(send, random() * MAX_REORDER_DELAY_MS);
    else send();
  }

  function getServerFacingSocket(clientPort) {
    if (!serverFacingSockets.has(clientPort)) {
      const socket = createSocket('udp4').bind(0, LOOPBACK_HOST);
      socket.on('message', (datagram) => forwardDatagram(datagram, clientFacingSocket, clientPort));
      serverFacingSockets.set(clientPort, socket);
    }
    return serverFacingSockets.get(clientPort);
  }

  clientFacingSocket.on('message', (datagram, sender) => {
    forwardDatagram(datagram, getServerFacingSocket(sender.port), serverPort);
  });
  await once(clientFacingSocket.bind(0, LOOPBACK_HOST), 'listening');

  return {
    host: LOOPBACK_HOST,
    port: clientFacingSocket.address().port,
    getFaultCount: () => faultCount,
    close() {
      isOpen = false;
      [clientFacingSocket, ...serverFacingSockets.values()].forEach((socket) => socket.close());
    },
  };
}
