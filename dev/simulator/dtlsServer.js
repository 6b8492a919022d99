/** The gateway's DTLS server without a socket: the cookie exchange and the table of sessions. */
import { createHmac, randomBytes } from 'node:crypto';
import { equalBytes } from '@noble/ciphers/utils.js';
import { CONTENT_TYPE, EPOCH, HANDSHAKE_TYPE } from '../../services/gateway/dtls/constants';
import {
  createHandshakeRecord,
  decodeFragments,
} from '../../services/gateway/dtls/handshakeFraming';
import { createRecordLayer, decodeRecords } from '../../services/gateway/dtls/recordLayer';
import { decodeClientHello, encodeHelloVerifyRequest } from './serverMessages';
import { createServerSession } from './serverSession';

const COOKIE_SECRET_LENGTH = 32;

/** A server that keeps no state before the cookie can accept only an unfragmented ClientHello. */
function findClientHello(record) {
  if (record.type !== CONTENT_TYPE.handshake || record.epoch !== EPOCH.plaintext) return undefined;
  return decodeFragments(record.body).find(
    ({ type, messageLength, body }) =>
      type === HANDSHAKE_TYPE.clientHello && body.length === messageLength,
  );
}

/**
 * `getPsk(identity)` returns a key or undefined. `onData(bytes, { identity, sendData })` receives
 * application data. A `peer` is `{ id, send(datagram) }`.
 */
export function createDtlsServer({ getPsk, onData }) {
  const cookieSecret = randomBytes(COOKIE_SECRET_LENGTH);
  const sessionsByPeerId = new Map();

  /** Both sequence numbers are copied from the ClientHello (RFC 6347, sections 4.2.1 and 4.2.2). */
  function sendCookie(cookie, { sequenceNumber }, { messageSequence }, peer) {
    const record = createHandshakeRecord({
      type: HANDSHAKE_TYPE.helloVerifyRequest,
      messageSequence,
      body: encodeHelloVerifyRequest(cookie),
    });
    peer.send(createRecordLayer(sequenceNumber).encodeRecord(record));
  }

  function openSession(record, helloMessage, hello, peer) {
    // The defect of firmware 1.15.34 and later: ServerHello repeats HelloVerifyRequest's number.
    const firstSequenceNumber = Math.max(record.sequenceNumber - 1, 0);
    const onClose = () => sessionsByPeerId.delete(peer.id);
    const session = createServerSession(
      { helloMessage, hello, firstSequenceNumber },
      { getPsk, onData, send: peer.send, onClose },
    );
    sessionsByPeerId.set(peer.id, session);
    return session;
  }

  function handleClientHello(record, helloMessage, peer) {
    const hello = decodeClientHello(helloMessage.body);
    if (!hello) return;
    const cookie = createHmac('sha256', cookieSecret).update(peer.id).update(hello.random).digest();
    if (!equalBytes(hello.cookie, cookie)) {
      sendCookie(cookie, record, helloMessage, peer);
      return;
    }
    const knownSession = sessionsByPeerId.get(peer.id);
    const isRetransmission = knownSession && equalBytes(knownSession.clientRandom, hello.random);
    const session = isRetransmission
      ? knownSession
      : openSession(record, helloMessage, hello, peer);
    session.answerClientHello();
  }

  return {
    /** A record of an unknown session gets no answer, not even an alert. */
    receiveDatagram(datagram, peer) {
      for (const record of decodeRecords(datagram)) {
        const helloMessage = findClientHello(record);
        if (helloMessage) handleClientHello(record, helloMessage, peer);
        else sessionsByPeerId.get(peer.id)?.receiveRecord(record);
      }
    },
    getSessionCount: () => sessionsByPeerId.size,
    clearSessions: () => sessionsByPeerId.clear(),
  };
}
