/** A CoAP client (RFC 7252) that sends confirmable requests over any datagram transport. */
import { Buffer } from 'buffer';
import { generate } from 'coap-packet';
import { REQUEST_RETRANSMISSION_MS } from '../../../constants/gateway';
import { encodeUint } from '../dtls/bytes';
import { GatewayError } from '../gatewayError';
import { requestAllBlocks } from './blockTransfer';
import { COAP_CODE, createPathOptions, decodeMessage, isResponseCode } from './coapMessages';

/**
 * The defaults of section 4.8 would stall a light show for 2 s per lost datagram. This timeout covers
 * 8 transmissions: with 10% loss in each direction, 1 request in about 600,000 times out.
 */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 2000;
/** Counted from the empty ACK. Leaves the server time for one retransmission, due within 3 s. */
const SEPARATE_RESPONSE_TIMEOUT_MS = 4000;

const MESSAGE_ID_COUNT = 2 ** 16;
const TOKEN_LENGTH = 4;

/** `send(bytes)` transmits one message. Pass each incoming message to `receiveMessage`. */
export function createCoapClient({ send, firstMessageId }) {
  const pendingExchanges = new Set();
  let exchangeCount = 0;
  let closeError = null;

  function removeExchange(exchange) {
    clearInterval(exchange.retransmissionTimer);
    clearTimeout(exchange.timeoutTimer);
    pendingExchanges.delete(exchange);
  }

  function failExchange(exchange, error) {
    removeExchange(exchange);
    exchange.reject(error);
  }

  function completeExchange(exchange, { code, options, payload }) {
    removeExchange(exchange);
    exchange.resolve({ code, options, payload, wasRetransmitted: exchange.wasRetransmitted });
  }

  function restartTimeout(exchange, timeoutMs) {
    clearTimeout(exchange.timeoutTimer);
    exchange.timeoutTimer = setTimeout(() => {
      failExchange(exchange, new GatewayError('timeout', `No CoAP response in ${timeoutMs} ms`));
    }, timeoutMs);
  }

  function startExchange(fields) {
    return new Promise((resolve, reject) => {
      if (closeError) throw closeError;
      const messageId = (firstMessageId + exchangeCount) % MESSAGE_ID_COUNT;
      exchangeCount += 1;
      const isPing = fields.code === COAP_CODE.empty;
      // DTLS prevents spoofed responses, so a counter is a sufficient token (section 5.3.1).
      const token = Buffer.from(isPing ? [] : encodeUint(exchangeCount, TOKEN_LENGTH));
      const bytes = generate({ ...fields, confirmable: true, messageId, token });

      const exchange = { messageId, token, isPing, wasRetransmitted: false, resolve, reject };
      pendingExchanges.add(exchange);
      restartTimeout(exchange, ACKNOWLEDGEMENT_TIMEOUT_MS);
      exchange.retransmissionTimer = setInterval(() => {
        exchange.wasRetransmitted = true;
        send(bytes);
      }, REQUEST_RETRANSMISSION_MS);
      send(bytes);
    });
  }

  /** An empty ACK or a Reset is matched by its message ID (section 4.2). */
  function handleEmptyReply(message) {
    const exchange = [...pendingExchanges].find(({ messageId }) => messageId === message.messageId);
    if (!exchange) return;
    if (exchange.isPing) {
      completeExchange(exchange, message);
    } else if (message.reset) {
      failExchange(exchange, new GatewayError('refused', 'The server answered with a CoAP Reset'));
    } else {
      clearInterval(exchange.retransmissionTimer);
      restartTimeout(exchange, SEPARATE_RESPONSE_TIMEOUT_MS);
    }
  }

  /** A response, piggybacked or separate, is matched by its token (section 5.3.2). */
  function handleResponse(message) {
    // A duplicate is acknowledged too: the server repeats it because the first ACK was lost.
    if (message.confirmable) sendEmptyReply(message, { ack: true });
    const exchange = [...pendingExchanges].find(({ token }) => token.equals(message.token));
    if (exchange) completeExchange(exchange, message);
  }

  function sendEmptyReply({ messageId }, typeFlags) {
    send(generate({ ...typeFlags, code: COAP_CODE.empty, messageId }));
  }

  return {
    /** Resolves with `{ code, payload, wasRetransmitted }`, also for an error response. */
    sendRequest(method, path, body = '') {
      return requestAllBlocks((extraOptions) =>
        startExchange({
          code: method,
          options: [...createPathOptions(path), ...extraOptions],
          payload: Buffer.from(body),
        }),
      );
    },

    /** An empty confirmable message, which a server answers with a Reset (section 4.3). */
    async ping() {
      await startExchange({ code: COAP_CODE.empty });
    },

    receiveMessage(bytes) {
      const message = decodeMessage(bytes);
      if (!message) return;
      if (isResponseCode(message.code)) handleResponse(message);
      else if (message.ack || message.reset) handleEmptyReply(message);
      else if (message.confirmable) sendEmptyReply(message, { reset: true });
    },

    /** Rejects every pending and later request with `error`. */
    close(error) {
      closeError = error;
      pendingExchanges.forEach((exchange) => failExchange(exchange, error));
    },
  };
}
