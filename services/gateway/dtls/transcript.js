/** Numbers outgoing handshake messages and collects the messages that Finished authenticates. */
import { concatBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { createHandshakeRecord, encodeHandshakeMessage } from './handshakeFraming';

export function createTranscript(firstMessageSequence = 0) {
  let messages = [];
  let nextMessageSequence = firstMessageSequence;

  return {
    addReceivedMessage(message) {
      messages.push(message);
    },

    /** Returns the record that carries the message. */
    addOutgoingMessage(type, body) {
      const message = { type, messageSequence: nextMessageSequence, body };
      nextMessageSequence += 1;
      messages.push(message);
      return createHandshakeRecord(message);
    },

    /** Discards the messages. The numbering continues. */
    clearMessages() {
      messages = [];
    },

    computeHash: () => sha256(concatBytes(...messages.map(encodeHandshakeMessage))),
  };
}
