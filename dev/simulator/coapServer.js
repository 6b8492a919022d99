/**
 * The gateway's CoAP layer. It keeps no state, so a retransmitted request is executed again:
 * how the gateway treats duplicates is unknown, and this is the harder case for a client.
 */
import { generate } from 'coap-packet';
import { createBlockOption, readBlockOption } from '../../services/gateway/coap/blockTransfer';
import { COAP_CODE, decodeMessage } from '../../services/gateway/coap/coapMessages';

/** Small enough that a color bulb takes two blocks, so every listing exercises Block2. */
const BLOCK_SIZE = 256;
/** application/json (RFC 7252, section 12.3). */
const JSON_FORMAT_OPTION = { name: 'Content-Format', value: Buffer.of(50) };

function readPath({ options }) {
  const segments = options.filter(({ name }) => name === 'Uri-Path');
  return segments.map(({ value }) => `/${value}`).join('');
}

/** Splits a large body even if the client did not ask for blocks, as the gateway does. */
function selectBlock(request, payload) {
  const { index, size } = readBlockOption(request) ?? { index: 0, size: BLOCK_SIZE };
  if (payload.length <= size) return { options: [], payload };
  const endOffset = (index + 1) * size;
  return {
    options: [createBlockOption({ index, size, hasMore: endOffset < payload.length })],
    payload: payload.slice(endOffset - size, endOffset),
  };
}

/**
 * Returns the reply to a message, or null if it needs none.
 * `handleRequest({ method, path, payload })` returns `{ code, body? }`.
 */
export function answerMessage(bytes, handleRequest) {
  const request = decodeMessage(bytes);
  if (!request?.confirmable) return null;
  const { code: method, messageId, token, payload } = request;
  if (method === COAP_CODE.empty) return generate({ reset: true, code: method, messageId });

  const { code, body } = handleRequest({ method, path: readPath(request), payload });
  const block = selectBlock(request, Buffer.from(JSON.stringify(body) ?? ''));
  if (code === COAP_CODE.content) block.options.push(JSON_FORMAT_OPTION);
  return generate({ ack: true, code, messageId, token, ...block });
}
