/** The --host, --port and --code options of the simulator and the probe. */
import { SECURITY_CODE_LENGTH } from '../../constants/limits';
import {
  findSecurityCodeError,
  normalizeSecurityCode,
  parseGatewayAddress,
} from '../../utils/pairingInput';

export const GATEWAY_OPTIONS = {
  host: { type: 'string' },
  port: { type: 'string' },
  code: { type: 'string' },
};

/** Returns `{ host, port }`. `port` takes precedence over a port inside `host`. */
export function parseAddressOptions({ host, port }) {
  if (host === undefined) throw new Error('--host is required');
  const address = parseGatewayAddress(host);
  if (address.error) throw new Error(`--host must be a unicast IPv4 address, got '${host}'`);
  if (port === undefined) return address;

  const addressWithPort = parseGatewayAddress(`${address.host}:${port}`);
  if (addressWithPort.error) throw new Error(`--port must be from 1 to 65535, got '${port}'`);
  return addressWithPort;
}

export function parseCodeOption(text) {
  const code = normalizeSecurityCode(text);
  if (findSecurityCodeError(code)) {
    throw new Error(`--code must be ${SECURITY_CODE_LENGTH} letters and digits`);
  }
  return code;
}
