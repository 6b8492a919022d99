/** Turns a CoAP response of the gateway into its JSON body or into a GatewayError. */
import { COAP_CODE, isSuccessCode } from '../coap/coapMessages';
import { GatewayError } from '../gatewayError';
import { KEY } from './constants';

/** Returns undefined if `payload` is not JSON. Invalid UTF-8 becomes replacement characters. */
export function parseJsonPayload(payload) {
  if (payload.length === 0) return undefined;
  try {
    return JSON.parse(payload.toString('utf8'));
  } catch {
    return undefined;
  }
}

/**
 * Returns the parsed body of a successful response, and throws for any other. An overloaded gateway
 * answers with a body such as `{"r":"09"}`; its response code is unknown, so the body alone counts.
 */
export function readResponseBody({ code, payload }, path) {
  if (code === COAP_CODE.notFound) throw new GatewayError('notFound', `${path} does not exist`);
  const body = parseJsonPayload(payload);
  const errorReason = body?.[KEY.errorReason];
  if (typeof errorReason === 'string') {
    throw new GatewayError('refused', `${path} returned ${code} with error reason ${errorReason}`);
  }
  if (!isSuccessCode(code)) throw new GatewayError('refused', `${path} returned ${code}`);
  return body;
}
