/** CoAP codes and options (RFC 7252) in the representation of coap-packet. */
import { Buffer } from 'buffer';
import { parse } from 'coap-packet';

/** RFC 7252, section 12.1. */
export const COAP_CODE = {
  empty: '0.00',
  get: '0.01',
  post: '0.02',
  put: '0.03',
  created: '2.01',
  changed: '2.04',
  content: '2.05',
  badRequest: '4.00',
  unauthorized: '4.01',
  notFound: '4.04',
  internalServerError: '5.00',
  serviceUnavailable: '5.03',
};

export function isResponseCode(code) {
  return !code.startsWith('0.');
}

export function isSuccessCode(code) {
  return code.startsWith('2.');
}

/** Returns null if `bytes` is not a CoAP message. */
export function decodeMessage(bytes) {
  try {
    return parse(Buffer.from(bytes));
  } catch {
    return null;
  }
}

/** Each segment of a path such as '/15001/65537' is one option (RFC 7252, section 6.4). */
export function createPathOptions(path) {
  return path
    .split('/')
    .filter(Boolean)
    .map((segment) => ({ name: 'Uri-Path', value: Buffer.from(segment) }));
}
