/** The default port of CoAP over DTLS (RFC 7252, section 12.7). */
export const GATEWAY_PORT = 5684;

/** The gateway has no name of its own. */
export const GATEWAY_NAME = 'TRÅDFRI gateway';

/** The time without a reply after which a request is sent again. */
export const REQUEST_RETRANSMISSION_MS = 250;
