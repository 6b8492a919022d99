/** Exchanges the security code on the gateway's label for the app's own identity and key. */
import { bytesToHex } from '@noble/ciphers/utils.js';
import { COAP_CODE } from '../coap/coapMessages';
import { openCoapSession } from '../coap/coapSession';
import { UnansweredFinishedError } from '../dtls/dtlsErrors';
import { GatewayError } from '../gatewayError';
import { KEY, PAIRING_IDENTITY, PATH } from './constants';
import { readResponseBody } from './responses';

const PAIRING_TIMEOUT_MS = 10_000;
/**
 * Pairing starts again on a new socket after this long without an answer. While iOS shows its Local
 * Network prompt a send can fail, and a failed send closes the socket silently.
 */
const FLIGHT_TIMEOUT_MS = 3000;

/** Gives 32 hexadecimal digits, the longest identity that is known to work. */
const IDENTITY_BYTE_COUNT = 16;
/**
 * The gateway issues a key once per identity and answers 4.00 after that. It has also refused new
 * identities, hence one retry. After a retransmission the 4.00 most likely means that the response
 * with the key was lost, which justifies more.
 */
const MAX_IDENTITY_COUNT = 2;
const MAX_IDENTITY_COUNT_AFTER_LOSS = 5;

async function requestCredentials(session, getRandomBytes, identityCount = 1) {
  const identity = bytesToHex(getRandomBytes(IDENTITY_BYTE_COUNT));
  const body = JSON.stringify({ [KEY.identity]: identity });
  const response = await session.sendRequest(COAP_CODE.post, PATH.credentials, body);

  const maxCount = response.wasRetransmitted ? MAX_IDENTITY_COUNT_AFTER_LOSS : MAX_IDENTITY_COUNT;
  if (response.code === COAP_CODE.badRequest && identityCount < maxCount) {
    return requestCredentials(session, getRandomBytes, identityCount + 1);
  }
  const psk = readResponseBody(response, PATH.credentials)?.[KEY.psk];
  if (typeof psk !== 'string' || psk === '') {
    throw new GatewayError('refused', `${PATH.credentials} returned no key`);
  }
  return { identity, psk };
}

async function attemptPairing(transport, { host, port, code }, signal) {
  const session = await openCoapSession(
    transport,
    { host, port, identity: PAIRING_IDENTITY, psk: code },
    { timeoutMs: PAIRING_TIMEOUT_MS, flightTimeoutMs: FLIGHT_TIMEOUT_MS, signal },
  );
  signal.addEventListener('abort', session.close);
  try {
    return await requestCredentials(session, transport.getRandomBytes);
  } finally {
    session.close();
  }
}

function classifyFailure(error, signal) {
  if (signal.aborted) return 'timeout';
  // The gateway sends its alert for a wrong code only once, so the loss of it looks like this.
  if (error instanceof UnansweredFinishedError) return 'rejected';
  return error.code === 'timeout' || error.code === 'rejected' ? error.code : 'refused';
}

/**
 * Resolves with `{ identity, psk }`, or rejects with 'rejected', 'refused' or 'timeout'. A rejected
 * code is never tried again: repeated wrong codes have made a gateway reboot.
 */
export async function pairWithGateway(transport, target) {
  const controller = new AbortController();
  const timeoutTimer = setTimeout(() => controller.abort(), PAIRING_TIMEOUT_MS);
  try {
    while (!controller.signal.aborted) {
      try {
        return await attemptPairing(transport, target, controller.signal);
      } catch (error) {
        const code = classifyFailure(error, controller.signal);
        if (code !== 'timeout') throw new GatewayError(code, error.message);
      }
    }
    throw new GatewayError('timeout', `Pairing did not finish in ${PAIRING_TIMEOUT_MS} ms`);
  } finally {
    clearTimeout(timeoutTimer);
  }
}
