/** Block-wise responses (RFC 7959), which the gateway uses for large bodies without being asked. */
import { Buffer } from 'buffer';
import { ByteReader, encodeUint } from '../dtls/bytes';
import { GatewayError } from '../gatewayError';
import { isSuccessCode } from './coapMessages';

/** The fields of the option value (RFC 7959, section 2.2). */
const INDEX_SHIFT = 4;
const MORE_FLAG = 0b1000;
const SIZE_EXPONENT_MASK = 0b111;
const MIN_BLOCK_SIZE = 16;

/** Ends a transfer whose last block never comes. */
const MAX_BLOCK_COUNT = 256;

export function createBlockOption({ index, size, hasMore = false }) {
  const sizeExponent = Math.log2(size / MIN_BLOCK_SIZE);
  const value = (index << INDEX_SHIFT) | (hasMore ? MORE_FLAG : 0) | Math.round(sizeExponent);
  // An integer option has no leading zero bytes (RFC 7252, section 3.2).
  const byteCount = Math.ceil((32 - Math.clz32(value)) / 8);
  return { name: 'Block2', value: Buffer.from(encodeUint(value, byteCount)) };
}

/** Returns null if `message` has no Block2 option. */
export function readBlockOption(message) {
  const option = message.options.find(({ name }) => name === 'Block2');
  if (!option) return null;
  const value = new ByteReader(option.value).readUint(option.value.length);
  return {
    index: value >>> INDEX_SHIFT,
    size: MIN_BLOCK_SIZE << (value & SIZE_EXPONENT_MASK),
    hasMore: (value & MORE_FLAG) !== 0,
  };
}

/**
 * Resolves with a response that holds the whole body (RFC 7959, section 2.4), or with the first
 * error response. `sendRequest(extraOptions)` performs one exchange.
 */
export async function requestAllBlocks(sendRequest) {
  let response = await sendRequest([]);
  if (!readBlockOption(response)) return response;

  let payload = Buffer.alloc(0);
  for (let blockCount = 1; isSuccessCode(response.code); blockCount += 1) {
    const block = readBlockOption(response);
    if (!block || block.index * block.size !== payload.length) {
      throw new GatewayError('refused', `Expected the block at offset ${payload.length}`);
    }
    payload = Buffer.concat([payload, response.payload]);
    if (!block.hasMore) return { ...response, payload };
    if (blockCount === MAX_BLOCK_COUNT) {
      throw new GatewayError('refused', `The response has over ${MAX_BLOCK_COUNT} blocks`);
    }
    response = await sendRequest([createBlockOption({ index: block.index + 1, size: block.size })]);
  }
  return response;
}
