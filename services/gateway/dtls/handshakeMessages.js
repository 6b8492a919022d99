/** The bodies of the handshake messages that a PSK client writes and reads. */
import { Buffer } from 'buffer';
import { concatBytes } from '@noble/ciphers/utils.js';
import { ByteReader, encodeUint, encodeVector } from './bytes';
import { DTLS_1_2, NULL_COMPRESSION, RANDOM_LENGTH, TLS_PSK_WITH_AES_128_CCM_8 } from './constants';

/** RFC 6347, section 4.2.1. Offers no session to resume and no extension. */
export function encodeClientHello(random, cookie) {
  const sessionId = new Uint8Array(0);
  return concatBytes(
    encodeUint(DTLS_1_2, 2),
    random,
    encodeVector(sessionId, 1),
    encodeVector(cookie, 1),
    encodeVector(encodeUint(TLS_PSK_WITH_AES_128_CCM_8, 2), 2),
    encodeVector(encodeUint(NULL_COMPRESSION, 1), 1),
  );
}

/** RFC 6347, section 4.2.1. Returns null if `body` is truncated. */
export function decodeHelloVerifyRequest(body) {
  const reader = new ByteReader(body);
  const request = { version: reader.readUint(2), cookie: reader.readVector(1) };
  return reader.isTruncated ? null : request;
}

/** Reads the fields with which both ClientHello and ServerHello start. */
export function readHelloHeader(reader) {
  return {
    version: reader.readUint(2),
    random: reader.readBytes(RANDOM_LENGTH),
    sessionId: reader.readVector(1),
  };
}

/** RFC 5246, section 7.4.1.3. Returns null if `body` is truncated or unsupported. */
export function decodeServerHello(body) {
  const reader = new ByteReader(body);
  const hello = {
    ...readHelloHeader(reader),
    cipherSuite: reader.readUint(2),
    compressionMethod: reader.readUint(1),
  };
  const isSupported =
    hello.version === DTLS_1_2 &&
    hello.cipherSuite === TLS_PSK_WITH_AES_128_CCM_8 &&
    hello.compressionMethod === NULL_COMPRESSION;
  return isSupported && !reader.isTruncated ? hello : null;
}

/** RFC 4279, section 2. */
export function encodeClientKeyExchange(identity) {
  return encodeVector(Buffer.from(identity), 2);
}
