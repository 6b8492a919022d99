/**
 * A failure reported by a gateway driver or by GatewayClient. `code` is one of:
 * - 'timeout': the gateway did not answer.
 * - 'rejected': the gateway did not accept the security code or the stored credentials.
 * - 'closed': there is no connection, or it closed before the response arrived.
 * - 'refused': the gateway answered with an error or an unusable body.
 * - 'notFound': the gateway has no resource with that id.
 */
export class GatewayError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'GatewayError';
    this.code = code;
  }
}
