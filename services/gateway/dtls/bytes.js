/**
 * The integers and length-prefixed vectors of TLS (RFC 5246, sections 4.3 and 4.4).
 *
 * The DTLS layer uses Uint8Array, not Buffer: on Hermes, `subarray` of the `buffer` package returns
 * an array without the Buffer methods.
 */
import { concatBytes } from '@noble/ciphers/utils.js';

/** Arithmetic replaces bit shifts, which would truncate a 48-bit sequence number to 32 bits. */
const BYTE_RADIX = 256;

export function encodeUint(value, byteCount) {
  const bytes = new Uint8Array(byteCount);
  let remainder = value;
  for (let index = byteCount - 1; index >= 0; index -= 1) {
    bytes[index] = remainder % BYTE_RADIX;
    remainder = Math.floor(remainder / BYTE_RADIX);
  }
  return bytes;
}

export function encodeVector(bytes, lengthByteCount) {
  return concatBytes(encodeUint(bytes.length, lengthByteCount), bytes);
}

/** Reads fields in order. A read past the end does not throw: check `isTruncated` afterwards. */
export class ByteReader {
  constructor(bytes) {
    this.bytes = bytes;
    this.offset = 0;
  }

  get hasRemainingBytes() {
    return this.offset < this.bytes.length;
  }

  get isTruncated() {
    return this.offset > this.bytes.length;
  }

  readBytes(byteCount) {
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readUint(byteCount) {
    return this.readBytes(byteCount).reduce((value, byte) => value * BYTE_RADIX + byte, 0);
  }

  readVector(lengthByteCount) {
    return this.readBytes(this.readUint(lengthByteCount));
  }
}

/** Calls `readItem(reader)` until `bytes` ends, and discards a truncated last item. */
export function decodeList(bytes, readItem) {
  const reader = new ByteReader(bytes);
  const items = [];
  while (reader.hasRemainingBytes) items.push(readItem(reader));
  return reader.isTruncated ? items.slice(0, -1) : items;
}
