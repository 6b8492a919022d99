/** The gateway's side of one DTLS session, from the ClientHello with a valid cookie onwards. */
import { randomBytes } from 'node:crypto';
import { equalBytes } from '@noble/ciphers/utils.js';
import {
  ALERT_DESCRIPTION,
  ALERT_LEVEL,
  CHANGE_CIPHER_SPEC_RECORD,
  CONTENT_TYPE,
  EPOCH,
  HANDSHAKE_TYPE,
  RANDOM_LENGTH,
  TLS_PSK_WITH_AES_128_CCM_8,
} from '../../services/gateway/dtls/constants';
import { createMessageAssembler } from '../../services/gateway/dtls/handshakeFraming';
import { computeVerifyData, deriveSecrets } from '../../services/gateway/dtls/keyDerivation';
import { createRecordLayer } from '../../services/gateway/dtls/recordLayer';
import { createTranscript } from '../../services/gateway/dtls/transcript';
import { decodeClientKeyExchange, encodeServerHello } from './serverMessages';

/** RFC 6347, section 4.2.4.1. GnuTLS discards the defective ServerHello and waits for this. */
const RETRANSMISSION_DELAY_MS = 1000;

/** `hello` is the decoded body of `helloMessage`. */
export function createServerSession(
  { helloMessage, hello, firstSequenceNumber },
  { getPsk, send, onData, onClose },
) {
  const recordLayer = createRecordLayer(firstSequenceNumber);
  const assembler = createMessageAssembler(helloMessage.messageSequence + 1);
  const transcript = createTranscript(helloMessage.messageSequence);
  const serverRandom = randomBytes(RANDOM_LENGTH);
  let identity = null;
  let masterSecret = null;
  let isConnected = false;
  let retransmissionTimer = null;

  transcript.addReceivedMessage(helloMessage);
  let lastFlight = [
    transcript.addOutgoingMessage(
      HANDSHAKE_TYPE.serverHello,
      encodeServerHello(serverRandom, hello),
    ),
    transcript.addOutgoingMessage(HANDSHAKE_TYPE.serverHelloDone, new Uint8Array(0)),
  ];

  /** The gateway sends each record in a datagram of its own. */
  function sendRecord(record) {
    send(recordLayer.encodeRecord(record));
  }

  function sendLastFlight() {
    lastFlight.forEach(sendRecord);
  }

  function sendData(body) {
    sendRecord({ type: CONTENT_TYPE.applicationData, epoch: EPOCH.encrypted, body });
  }

  /** The alert is unencrypted and is not repeated. */
  function abortHandshake(description) {
    const body = Uint8Array.of(ALERT_LEVEL.fatal, description);
    sendRecord({ type: CONTENT_TYPE.alert, epoch: EPOCH.plaintext, body });
    onClose();
  }

  function handleClientKeyExchange(message) {
    clearTimeout(retransmissionTimer);
    identity = decodeClientKeyExchange(message.body);
    const psk = getPsk(identity);
    if (psk === undefined) {
      abortHandshake(ALERT_DESCRIPTION.unknownPskIdentity);
      return;
    }
    transcript.addReceivedMessage(message);
    const secrets = deriveSecrets({ psk, clientRandom: hello.random, serverRandom });
    masterSecret = secrets.masterSecret;
    recordLayer.setKeys({ readKeys: secrets.clientKeys, writeKeys: secrets.serverKeys });
  }

  function handleFinished(message) {
    if (!equalBytes(message.body, computeVerifyData(masterSecret, 'client', transcript))) {
      abortHandshake(ALERT_DESCRIPTION.decryptError);
      return;
    }
    transcript.addReceivedMessage(message);
    const verifyData = computeVerifyData(masterSecret, 'server', transcript);
    lastFlight = [
      CHANGE_CIPHER_SPEC_RECORD,
      transcript.addOutgoingMessage(HANDSHAKE_TYPE.finished, verifyData),
    ];
    isConnected = true;
  }

  function handleHandshakeContent(content, epoch) {
    for (const message of assembler.assembleMessages(content, epoch)) {
      if (message.type === HANDSHAKE_TYPE.clientKeyExchange) handleClientKeyExchange(message);
      if (message.type === HANDSHAKE_TYPE.finished) handleFinished(message);
    }
    // A repeated Finished is answered too: it means that the last flight was lost.
    if (isConnected) sendLastFlight();
  }

  return {
    clientRandom: hello.random,

    answerClientHello() {
      if (isConnected) return;
      if (!hello.cipherSuites.includes(TLS_PSK_WITH_AES_128_CCM_8)) {
        abortHandshake(ALERT_DESCRIPTION.handshakeFailure);
        return;
      }
      sendLastFlight();
      clearTimeout(retransmissionTimer);
      retransmissionTimer = setTimeout(sendLastFlight, RETRANSMISSION_DELAY_MS);
    },

    receiveRecord(record) {
      if (isConnected && record.epoch === EPOCH.plaintext) return;
      const content = recordLayer.readContent(record);
      if (!content) {
        if (masterSecret && !isConnected) abortHandshake(ALERT_DESCRIPTION.badRecordMac);
      } else if (record.type === CONTENT_TYPE.handshake) {
        handleHandshakeContent(content, record.epoch);
      } else if (record.type === CONTENT_TYPE.applicationData && isConnected) {
        onData(content, { identity, sendData });
      } else if (record.type === CONTENT_TYPE.alert) {
        onClose();
      }
    },
  };
}
