import { convertAlertToError } from '../dtlsErrors';

describe('convertAlertToError', () => {
  it.each([
    ['close_notify', [1, 0]],
    ['bad_record_mac', [2, 20]],
  ])('closes a connected session on %s without blaming the credentials', (_name, alert) => {
    const error = convertAlertToError(alert, { isConnected: true, hasSentCredentials: true });

    expect(error.code).toBe('closed');
  });
});
