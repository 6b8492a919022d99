/** A DTLS 1.2 client session with a pre-shared key, on a UDP socket of its own. */
import { concatBytes } from '@noble/ciphers/utils.js';
import { GatewayError } from '../gatewayError';
import { createClientHandshake } from './clientHandshake';
import { ALERT_DESCRIPTION, ALERT_LEVEL, CONTENT_TYPE, EPOCH, RANDOM_LENGTH } from './constants';
import { convertAlertToError, UnansweredFinishedError } from './dtlsErrors';
import { createRecordLayer, decodeRecords } from './recordLayer';
import { openUdpChannel } from './udpChannel';

/**
 * RFC 6347, section 4.2.4.1, starts at 1 s and doubles, to protect the internet from congestion.
 * The gateway is on the local network and answers in about 3 ms.
 */
const RETRANSMISSION_INTERVAL_MS = 500;

const CLOSE_NOTIFY = Uint8Array.of(ALERT_LEVEL.warning, ALERT_DESCRIPTION.closeNotify);

/**
 * Starts the handshake and returns the session. Call `send` only after `onConnect()`.
 * `onClose(error)` is called once, however the session ends. A flight is retransmitted until it has
 * been unanswered for `flightTimeoutMs`.
 */
export function startDtlsSession(
  { createSocket, getRandomBytes },
  { host, port, identity, psk },
  { flightTimeoutMs = Infinity, onConnect, onData, onClose },
) {
  /** 'connecting', 'connected' or 'closed'. */
  let state = 'connecting';
  let retransmissionTimer = null;
  const recordLayer = createRecordLayer();
  const handshake = createClientHandshake(
    { identity, psk, clientRandom: getRandomBytes(RANDOM_LENGTH) },
    {
      onFlight: sendFlight,
      onKeys: recordLayer.setKeys,
      onComplete: completeHandshake,
      onFailure: (reason) => close(new GatewayError('refused', reason)),
    },
  );
  const channel = openUdpChannel(createSocket(), { host, port }, (datagram) =>
    decodeRecords(datagram).forEach(handleRecord),
  );

  /** One datagram holds the whole flight: Android's sender threads could reorder several. */
  function sendFlight(records, elapsedMs = 0) {
    clearTimeout(retransmissionTimer);
    if (elapsedMs >= flightTimeoutMs) {
      close(createFlightTimeoutError());
      return;
    }
    retransmissionTimer = setTimeout(
      () => sendFlight(records, elapsedMs + RETRANSMISSION_INTERVAL_MS),
      RETRANSMISSION_INTERVAL_MS,
    );
    channel.send(concatBytes(...records.map(recordLayer.encodeRecord)));
  }

  function createFlightTimeoutError() {
    return handshake.hasSentFinished()
      ? new UnansweredFinishedError()
      : new GatewayError('timeout', 'The server did not answer ClientHello');
  }

  function completeHandshake() {
    clearTimeout(retransmissionTimer);
    state = 'connected';
    onConnect();
  }

  /** ChangeCipherSpec is not awaited: the epoch of each record already tells how to read it. */
  function handleRecord(record) {
    const isConnected = state === 'connected';
    // Anyone can forge a plaintext record, so one counts only until the server is authenticated.
    if (state === 'closed' || (isConnected && record.epoch === EPOCH.plaintext)) return;
    const content = recordLayer.readContent(record);
    if (!content) return;

    if (record.type === CONTENT_TYPE.applicationData && isConnected) {
      onData(content);
    } else if (record.type === CONTENT_TYPE.handshake && !isConnected) {
      handshake.receiveContent(content, record.epoch);
    } else if (record.type === CONTENT_TYPE.alert) {
      const hasSentCredentials = handshake.hasSentFinished();
      const error = convertAlertToError(content, { isConnected, hasSentCredentials });
      if (error) close(error);
    }
  }

  function sendEncrypted(type, body) {
    if (state !== 'connected') return;
    channel.send(recordLayer.encodeRecord({ type, epoch: EPOCH.encrypted, body }));
  }

  function close(error = new GatewayError('closed', 'The client closed the session')) {
    if (state === 'closed') return;
    sendEncrypted(CONTENT_TYPE.alert, CLOSE_NOTIFY);
    state = 'closed';
    clearTimeout(retransmissionTimer);
    channel.close();
    onClose(error);
  }

  handshake.start();
  return {
    send: (data) => sendEncrypted(CONTENT_TYPE.applicationData, data),
    expireSentRecords: recordLayer.expireSentRecords,
    close,
  };
}
