/** The bodies of the handshake messages that the gateway reads and writes. */
import { randomBytes } from 'node:crypto';
import {
  ByteReader,
  decodeList,
  encodeUint,
  encodeVector,
} from '../../services/gateway/dtls/bytes';
import {
  DTLS_1_2,
  NULL_COMPRESSION,
  TLS_PSK_WITH_AES_128_CCM_8,
} from '../../services/gateway/dtls/constants';
import { readHelloHeader } from '../../services/gateway/dtls/handshakeMessages';

const SESSION_ID_LENGTH = 32;

/** The two ways to ask for secure renegotiation (RFC 5746, sections 3.2 and 3.3). */
const RENEGOTIATION_EXTENSION_TYPE = 0xff01;
const RENEGOTIATION_CIPHER_SUITE = 0x00ff;

function readExtension(reader) {
  return { type: reader.readUint(2), data: reader.readVector(2) };
}

/** OpenSSL 3 aborts the handshake unless the server confirms this one extension. */
function encodeServerExtensions({ cipherSuites, extensions }) {
  const isRequested =
    cipherSuites.includes(RENEGOTIATION_CIPHER_SUITE) ||
    extensions.some(({ type }) => type === RENEGOTIATION_EXTENSION_TYPE);
  if (!isRequested) return new Uint8Array(0);
  const data = encodeVector(new Uint8Array(0), 1);
  const extension = [encodeUint(RENEGOTIATION_EXTENSION_TYPE, 2), encodeVector(data, 2)];
  return encodeVector(Buffer.concat(extension), 2);
}

/** RFC 6347, section 4.2.1. Returns null if `body` is truncated. */
export function decodeClientHello(body) {
  const reader = new ByteReader(body);
  const hello = {
    ...readHelloHeader(reader),
    cookie: reader.readVector(1),
    cipherSuites: decodeList(reader.readVector(2), (suiteReader) => suiteReader.readUint(2)),
    compressionMethods: reader.readVector(1),
    extensions: reader.hasRemainingBytes ? decodeList(reader.readVector(2), readExtension) : [],
  };
  return reader.isTruncated ? null : hello;
}

/** RFC 6347, section 4.2.1. */
export function encodeHelloVerifyRequest(cookie) {
  return Buffer.concat([encodeUint(DTLS_1_2, 2), encodeVector(cookie, 1)]);
}

/** RFC 5246, section 7.4.1.3. */
export function encodeServerHello(random, clientHello) {
  return Buffer.concat([
    encodeUint(DTLS_1_2, 2),
    random,
    encodeVector(randomBytes(SESSION_ID_LENGTH), 1),
    encodeUint(TLS_PSK_WITH_AES_128_CCM_8, 2),
    encodeUint(NULL_COMPRESSION, 1),
    encodeServerExtensions(clientHello),
  ]);
}

/** RFC 4279, section 2. Returns the identity. */
export function decodeClientKeyExchange(body) {
  return Buffer.from(new ByteReader(body).readVector(2)).toString();
}
