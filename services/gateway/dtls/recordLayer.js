/**
 * Frames, numbers and encrypts records (RFC 6347, section 4.1).
 * An outgoing record is `{ type, epoch, body }`; a received one also has `version` and
 * `sequenceNumber`.
 */
import { concatBytes } from '@noble/ciphers/utils.js';
import { decryptCcm, encryptCcm, TAG_LENGTH } from './aesCcm';
import { decodeList, encodeUint, encodeVector } from './bytes';
import { DTLS_1_2, EPOCH } from './constants';
import { createReplayWindow, REPLAY_WINDOW_SIZE } from './replayWindow';

/** The part of the nonce that precedes the ciphertext in a record (RFC 6655, section 3). */
const EXPLICIT_NONCE_LENGTH = 8;

/** Accepts any version: HelloVerifyRequest may claim DTLS 1.0 (RFC 6347, section 4.2.1). */
export function decodeRecords(datagram) {
  return decodeList(datagram, (reader) => ({
    type: reader.readUint(1),
    version: reader.readUint(2),
    epoch: reader.readUint(2),
    sequenceNumber: reader.readUint(6),
    body: reader.readVector(2),
  }));
}

function encodeTypeAndVersion({ type, version }) {
  return concatBytes(encodeUint(type, 1), encodeUint(version, 2));
}

function encodeRecordNumber({ epoch, sequenceNumber }) {
  return concatBytes(encodeUint(epoch, 2), encodeUint(sequenceNumber, 6));
}

/** RFC 5246, section 6.2.3.3. */
function createCcmParameters({ key, salt }, record, explicitNonce, plaintextLength) {
  const additionalData = concatBytes(
    encodeRecordNumber(record),
    encodeTypeAndVersion(record),
    encodeUint(plaintextLength, 2),
  );
  return { key, nonce: concatBytes(salt, explicitNonce), additionalData };
}

function encryptBody(keys, record) {
  const explicitNonce = encodeRecordNumber(record);
  const parameters = createCcmParameters(keys, record, explicitNonce, record.body.length);
  return concatBytes(explicitNonce, encryptCcm(parameters, record.body));
}

function decryptBody(keys, record) {
  const explicitNonce = record.body.subarray(0, EXPLICIT_NONCE_LENGTH);
  const ciphertext = record.body.subarray(EXPLICIT_NONCE_LENGTH);
  const plaintextLength = ciphertext.length - TAG_LENGTH;
  return decryptCcm(createCcmParameters(keys, record, explicitNonce, plaintextLength), ciphertext);
}

/** `firstSequenceNumber` is the number of the first outgoing plaintext record. */
export function createRecordLayer(firstSequenceNumber = 0) {
  const nextSequenceNumbers = { [EPOCH.plaintext]: firstSequenceNumber, [EPOCH.encrypted]: 0 };
  const replayWindow = createReplayWindow();
  let keys = null;

  return {
    setKeys({ readKeys, writeKeys }) {
      keys = { readKeys, writeKeys };
    },

    /** Each call uses a new sequence number, as a retransmission must (RFC 6347, section 4.2.2). */
    encodeRecord({ type, epoch, body }) {
      const sequenceNumber = nextSequenceNumbers[epoch];
      nextSequenceNumbers[epoch] += 1;
      const record = { type, version: DTLS_1_2, epoch, sequenceNumber, body };
      return concatBytes(
        encodeTypeAndVersion(record),
        encodeRecordNumber(record),
        encodeVector(epoch === EPOCH.encrypted ? encryptBody(keys.writeKeys, record) : body, 2),
      );
    },

    /** The next encrypted record will push all earlier ones out of the peer's replay window. */
    expireSentRecords() {
      nextSequenceNumbers[EPOCH.encrypted] += REPLAY_WINDOW_SIZE;
    },

    /**
     * Returns the content of a received record, or null if it is forged or replayed. Plaintext
     * records bypass the replay window: since firmware 1.15.34 the gateway gives ServerHello the
     * sequence number of its HelloVerifyRequest.
     */
    readContent(record) {
      if (record.epoch === EPOCH.plaintext) return record.body;
      if (record.epoch !== EPOCH.encrypted || !keys) return null;
      const content = decryptBody(keys.readKeys, record);
      return content && replayWindow.acceptSequenceNumber(record.sequenceNumber) ? content : null;
    },
  };
}
