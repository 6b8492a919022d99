/** Maps the ways in which a DTLS session can end to gateway errors. */
import { GatewayError } from '../gatewayError';
import { ALERT_DESCRIPTION, ALERT_LEVEL } from './constants';

/** The alerts that answer a wrong key or an unknown identity (RFC 4279, section 2). */
const CREDENTIAL_ALERTS = [
  ALERT_DESCRIPTION.badRecordMac,
  ALERT_DESCRIPTION.decryptError,
  ALERT_DESCRIPTION.unknownPskIdentity,
];

/** The server answered ClientHello but not Finished: the key is wrong, or the network failed. */
export class UnansweredFinishedError extends GatewayError {
  constructor() {
    super('timeout', 'The server did not answer Finished');
  }
}

/**
 * Returns the error with which an alert ends the session, or null for a mere warning. Only an alert
 * about the credentials gives 'rejected', which makes the app ask for the security code.
 */
export function convertAlertToError([level, description], { isConnected, hasSentCredentials }) {
  if (level !== ALERT_LEVEL.fatal && description !== ALERT_DESCRIPTION.closeNotify) return null;
  const message = `The server sent DTLS alert ${description}`;
  if (isConnected) return new GatewayError('closed', message);
  const isRejection = hasSentCredentials && CREDENTIAL_ALERTS.includes(description);
  return new GatewayError(isRejection ? 'rejected' : 'refused', message);
}
