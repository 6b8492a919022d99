/** A fake gateway behind DTLS and CoAP, without a socket. It follows the fake's fault settings. */
import { PAIRING_IDENTITY } from '../../services/gateway/tradfri/constants';
import { answerMessage } from './coapServer';
import { createDtlsServer } from './dtlsServer';
import { routeRequest } from './resources';

export function createGatewayServer(gateway) {
  function answerRequest(bytes, { identity, sendData }) {
    const reply = answerMessage(bytes, (request) => routeRequest(gateway, identity, request));
    if (reply) sendData(reply);
  }

  const dtlsServer = createDtlsServer({
    getPsk: (identity) => (identity === PAIRING_IDENTITY ? gateway.code : gateway.getPsk(identity)),
    onData(bytes, session) {
      const { delayMs } = gateway.faults;
      if (delayMs > 0) setTimeout(answerRequest, delayMs, bytes, session);
      else answerRequest(bytes, session);
    },
  });

  return {
    ...dtlsServer,
    receiveDatagram(datagram, peer) {
      if (!gateway.faults.isDropping) dtlsServer.receiveDatagram(datagram, peer);
    },
  };
}
