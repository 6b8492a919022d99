/** A client session against the simulator's DTLS server, which echoes application data. */
import { createDtlsServer } from '../../../../dev/simulator/dtlsServer';
import { createMemoryNetwork, SERVER_ADDRESS } from '../../../../dev/simulator/memoryNetwork';
import { HANDSHAKE_TYPE } from '../constants';
import { startDtlsSession } from '../dtlsSession';
import { createRecordLayer } from '../recordLayer';

const IDENTITY = 'Client_identity';
const PSK = 'correct-key';

/** The index of each datagram from the server in a handshake without loss. */
export const SERVER_DATAGRAM = {
  helloVerifyRequest: 0,
  serverHello: 1,
  serverHelloDone: 2,
  changeCipherSpec: 3,
  finished: 4,
  firstData: 5,
};

export function encodePlaintextRecord(type, body) {
  return createRecordLayer().encodeRecord({ type, epoch: 0, body: Uint8Array.from(body) });
}

export function encodeFragment({
  type = HANDSHAKE_TYPE.serverHello,
  sequence = 0,
  offset = 0,
  body,
  length = body.length,
}) {
  const lengthBytes = [length >> 16, length >> 8, length];
  return Uint8Array.of(type, ...lengthBytes, 0, sequence, 0, 0, offset, 0, 0, body.length, ...body);
}

export function flipBits(bytes, byteIndex, mask = 1) {
  return bytes.map((byte, index) => (index === byteIndex ? byte ^ mask : byte));
}

/** Resolves when every datagram that needs no timer has been delivered. Needs fake timers. */
export async function startSession({
  identity = IDENTITY,
  psk = PSK,
  flightTimeoutMs,
  ...networkOptions
} = {}) {
  const server = createDtlsServer({
    getPsk: (requestedIdentity) => (requestedIdentity === IDENTITY ? PSK : undefined),
    onData: (bytes, { sendData }) => sendData(bytes),
  });
  const network = createMemoryNetwork(server, networkOptions);
  const receivedTexts = [];
  const onConnect = jest.fn();
  const onClose = jest.fn();
  const onData = (bytes) => receivedTexts.push(Buffer.from(bytes).toString());
  const session = startDtlsSession(
    network.transport,
    { ...SERVER_ADDRESS, identity, psk },
    { flightTimeoutMs, onConnect, onClose, onData },
  );
  await jest.advanceTimersByTimeAsync(0);

  async function sendText(text) {
    session.send(Buffer.from(text));
    await jest.advanceTimersByTimeAsync(0);
  }

  const [socket] = network.sockets;
  return { ...network, socket, server, session, sendText, receivedTexts, onConnect, onClose };
}
