/** Protocol numbers of DTLS 1.2 (RFC 6347), most of which it inherits from TLS 1.2 (RFC 5246). */

/** RFC 6347, section 4.1. */
export const DTLS_1_2 = 0xfefd;

/** RFC 6655, section 4. The only cipher suite that the gateway is known to accept. */
export const TLS_PSK_WITH_AES_128_CCM_8 = 0xc0a8;

/** RFC 5246, section 7.4.1.2. */
export const NULL_COMPRESSION = 0;
export const RANDOM_LENGTH = 32;

/** RFC 6347, section 4.1. Without renegotiation a session has only these two epochs. */
export const EPOCH = { plaintext: 0, encrypted: 1 };

/** RFC 5246, section 6.2.1. */
export const CONTENT_TYPE = { changeCipherSpec: 20, alert: 21, handshake: 22, applicationData: 23 };

/** RFC 6347, section 4.2.2. */
export const HANDSHAKE_TYPE = {
  clientHello: 1,
  serverHello: 2,
  helloVerifyRequest: 3,
  serverKeyExchange: 12,
  serverHelloDone: 14,
  clientKeyExchange: 16,
  finished: 20,
};

/** RFC 5246, section 7.2, and RFC 4279, section 2. */
export const ALERT_LEVEL = { warning: 1, fatal: 2 };
export const ALERT_DESCRIPTION = {
  closeNotify: 0,
  badRecordMac: 20,
  handshakeFailure: 40,
  decryptError: 51,
  unknownPskIdentity: 115,
};

/** RFC 5246, section 7.1. */
export const CHANGE_CIPHER_SPEC_RECORD = {
  type: CONTENT_TYPE.changeCipherSpec,
  epoch: EPOCH.plaintext,
  body: Uint8Array.of(1),
};
