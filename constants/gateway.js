/** The default port of CoAP over DTLS (RFC 7252, section 12.7). */
export const GATEWAY_PORT = 5684;
