/** Parses the gateway address and the security code as people type or paste them. */
import { GATEWAY_PORT } from '../constants/gateway';
import { SECURITY_CODE_LENGTH } from '../constants/limits';

/** White space, and the zero-width and direction marks that come along with pasted text. */
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2060]/g;
const ADDRESS_PATTERN = /^(?:[a-z]+:\/\/)?(\d+(?:\.\d+){3})\.?(?::([^/]*))?(?:\/.*)?$/i;
const IPV6_PATTERN = /:[\da-f]*:/i;
const MAX_OCTET = 255;
const FIRST_MULTICAST_OCTET = 224;
const MAX_PORT = 65535;

function normalizeInput(text) {
  // NFKC turns the full-width characters of East Asian keyboards into ASCII.
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '');
}

export const normalizeSecurityCode = normalizeInput;

/** Returns 'empty', 'characters' or 'length', or null if the normalized code is well formed. */
export function findSecurityCodeError(code) {
  if (code === '') return 'empty';
  if (/[^a-z\d]/i.test(code)) return 'characters';
  return code.length === SECURITY_CODE_LENGTH ? null : 'length';
}

/**
 * Returns `{ host, port }`, or `{ error }` with 'empty', 'ipv6', 'format', 'octet', 'reserved' or
 * 'port'.
 */
export function parseGatewayAddress(text) {
  // A decimal keypad has a comma in place of the dot in many locales.
  const address = normalizeInput(text).replace(/[,。]/g, '.');
  if (address === '') return { error: 'empty' };

  const match = ADDRESS_PATTERN.exec(address);
  if (!match) return { error: IPV6_PATTERN.test(address) ? 'ipv6' : 'format' };

  const [, hostText, portText] = match;
  const octets = hostText.split('.').map(Number);
  if (octets.some((octet) => octet > MAX_OCTET)) return { error: 'octet' };
  if (octets[0] === 0 || octets[0] >= FIRST_MULTICAST_OCTET) return { error: 'reserved' };

  const port = portText ? Number(portText) : GATEWAY_PORT;
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) return { error: 'port' };

  return { host: octets.join('.'), port };
}
