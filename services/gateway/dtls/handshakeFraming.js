/**
 * The header, fragmentation and ordering of handshake messages (RFC 6347, sections 4.2.2 and
 * 4.2.3). A message is `{ type, messageSequence, body }`.
 */
import { concatBytes } from '@noble/ciphers/utils.js';
import { decodeList, encodeUint, encodeVector } from './bytes';
import { CONTENT_TYPE, EPOCH, HANDSHAKE_TYPE } from './constants';

/** Limits on the memory that unauthenticated fragments can claim. */
const MAX_MESSAGE_LENGTH = 2048;
const MAX_BUFFERED_MESSAGE_COUNT = 8;

function getMessageEpoch({ type }) {
  return type === HANDSHAKE_TYPE.finished ? EPOCH.encrypted : EPOCH.plaintext;
}

/** Encodes a single fragment, which is also the form that the transcript hashes (section 4.2.6). */
export function encodeHandshakeMessage({ type, messageSequence, body }) {
  const fragmentOffset = 0;
  return concatBytes(
    encodeUint(type, 1),
    encodeUint(body.length, 3),
    encodeUint(messageSequence, 2),
    encodeUint(fragmentOffset, 3),
    encodeVector(body, 3),
  );
}

export function createHandshakeRecord(message) {
  return {
    type: CONTENT_TYPE.handshake,
    epoch: getMessageEpoch(message),
    body: encodeHandshakeMessage(message),
  };
}

export function decodeFragments(content) {
  return decodeList(content, (reader) => ({
    type: reader.readUint(1),
    messageLength: reader.readUint(3),
    messageSequence: reader.readUint(2),
    offset: reader.readUint(3),
    body: reader.readVector(3),
  }));
}

/** Turns reordered, duplicated and overlapping fragments into whole messages, once and in order. */
export function createMessageAssembler(firstMessageSequence = 0) {
  const partialMessages = new Map();
  let nextMessageSequence = firstMessageSequence;

  function isUsableFragment(fragment, epoch) {
    return (
      epoch === getMessageEpoch(fragment) &&
      fragment.messageSequence >= nextMessageSequence &&
      fragment.messageSequence < nextMessageSequence + MAX_BUFFERED_MESSAGE_COUNT &&
      fragment.messageLength <= MAX_MESSAGE_LENGTH &&
      fragment.offset + fragment.body.length <= fragment.messageLength
    );
  }

  function storeFragment({ type, messageLength, messageSequence, offset, body }) {
    const storedMessage = partialMessages.get(messageSequence)?.message;
    if (storedMessage?.type !== type || storedMessage.body.length !== messageLength) {
      partialMessages.set(messageSequence, {
        message: { type, messageSequence, body: new Uint8Array(messageLength) },
        receivedByteFlags: new Array(messageLength).fill(false),
      });
    }
    const { message, receivedByteFlags } = partialMessages.get(messageSequence);
    message.body.set(body, offset);
    receivedByteFlags.fill(true, offset, offset + body.length);
  }

  function takeCompleteMessages() {
    const messages = [];
    while (partialMessages.get(nextMessageSequence)?.receivedByteFlags.every(Boolean)) {
      messages.push(partialMessages.get(nextMessageSequence).message);
      partialMessages.delete(nextMessageSequence);
      nextMessageSequence += 1;
    }
    return messages;
  }

  return {
    /** Takes the content of a handshake record and returns the messages that are now complete. */
    assembleMessages(content, epoch) {
      decodeFragments(content)
        .filter((fragment) => isUsableFragment(fragment, epoch))
        .forEach(storeFragment);
      return takeCompleteMessages();
    },
  };
}
