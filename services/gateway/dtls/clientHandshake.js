/**
 * The client's side of the PSK handshake (RFC 6347, section 4.2.4), without timers or sockets:
 *
 *   client: ClientHello
 *   server: HelloVerifyRequest (optional, may repeat)
 *   client: ClientHello with the cookie
 *   server: ServerHello, ServerKeyExchange (optional), ServerHelloDone
 *   client: ClientKeyExchange, ChangeCipherSpec, Finished
 *   server: ChangeCipherSpec, Finished
 */
import { equalBytes } from '@noble/ciphers/utils.js';
import { CHANGE_CIPHER_SPEC_RECORD, HANDSHAKE_TYPE } from './constants';
import { createMessageAssembler } from './handshakeFraming';
import {
  decodeHelloVerifyRequest,
  decodeServerHello,
  encodeClientHello,
  encodeClientKeyExchange,
} from './handshakeMessages';
import { computeVerifyData, deriveSecrets } from './keyDerivation';
import { createTranscript } from './transcript';

/**
 * `onFlight(records)` receives each group of records to send, and `onKeys` the record layer's keys.
 * The handshake ends with one call of `onComplete()` or `onFailure(reason)`.
 */
export function createClientHandshake(
  { identity, psk, clientRandom },
  { onFlight, onKeys, onComplete, onFailure },
) {
  const assembler = createMessageAssembler();
  const transcript = createTranscript();
  let serverRandom = null;
  let masterSecret = null;
  /** The handlers of the message types that may come next, or null once the handshake has ended. */
  let handlers = {
    [HANDSHAKE_TYPE.helloVerifyRequest]: handleHelloVerifyRequest,
    [HANDSHAKE_TYPE.serverHello]: handleServerHello,
  };

  function failHandshake(reason) {
    handlers = null;
    onFailure(reason);
  }

  function sendClientHello(cookie) {
    // The cookie exchange is not part of the transcript (RFC 6347, section 4.2.1).
    transcript.clearMessages();
    const body = encodeClientHello(clientRandom, cookie);
    onFlight([transcript.addOutgoingMessage(HANDSHAKE_TYPE.clientHello, body)]);
  }

  function handleHelloVerifyRequest(message) {
    const request = decodeHelloVerifyRequest(message.body);
    if (request) sendClientHello(request.cookie);
    else failHandshake('HelloVerifyRequest is truncated');
  }

  function handleServerHello(message) {
    const hello = decodeServerHello(message.body);
    if (!hello) {
      failHandshake('ServerHello does not select DTLS 1.2 with TLS_PSK_WITH_AES_128_CCM_8');
      return;
    }
    serverRandom = hello.random;
    transcript.addReceivedMessage(message);
    handlers = {
      [HANDSHAKE_TYPE.serverKeyExchange]: handleServerKeyExchange,
      [HANDSHAKE_TYPE.serverHelloDone]: handleServerHelloDone,
    };
  }

  /** The message holds only an identity hint, which a client ignores (RFC 4279, section 5.2). */
  function handleServerKeyExchange(message) {
    transcript.addReceivedMessage(message);
    handlers = { [HANDSHAKE_TYPE.serverHelloDone]: handleServerHelloDone };
  }

  function handleServerHelloDone(message) {
    transcript.addReceivedMessage(message);
    const secrets = deriveSecrets({ psk, clientRandom, serverRandom });
    masterSecret = secrets.masterSecret;
    handlers = { [HANDSHAKE_TYPE.finished]: handleFinished };
    onKeys({ readKeys: secrets.serverKeys, writeKeys: secrets.clientKeys });
    const keyExchange = transcript.addOutgoingMessage(
      HANDSHAKE_TYPE.clientKeyExchange,
      encodeClientKeyExchange(identity),
    );
    const verifyData = computeVerifyData(masterSecret, 'client', transcript);
    const finished = transcript.addOutgoingMessage(HANDSHAKE_TYPE.finished, verifyData);
    onFlight([keyExchange, CHANGE_CIPHER_SPEC_RECORD, finished]);
  }

  function handleFinished(message) {
    if (!equalBytes(message.body, computeVerifyData(masterSecret, 'server', transcript))) {
      failHandshake('verify_data of the server does not match the transcript');
      return;
    }
    handlers = null;
    onComplete();
  }

  return {
    start: () => sendClientHello(new Uint8Array(0)),
    hasSentFinished: () => masterSecret !== null,

    /** Takes the content of one handshake record. */
    receiveContent(content, epoch) {
      for (const message of assembler.assembleMessages(content, epoch)) {
        if (!handlers) return;
        if (message.type in handlers) handlers[message.type](message);
        else failHandshake(`Unexpected handshake message of type ${message.type}`);
      }
    },
  };
}
