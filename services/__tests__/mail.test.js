import './support/installNativeModules';
import { Linking } from 'react-native';
import { mail } from '../mail';
import { expoModules } from './support/nativeExpoModules';
import { selectAndroid } from './support/platform';

const { composeAsync, isAvailableAsync } = expoModules.ExpoMailComposer;

const MESSAGE = { recipient: 'team@example.com', subject: 'My idea', body: '<b>More</b> colors' };

describe('with the system composer', () => {
  it('passes the message as plain text', async () => {
    composeAsync.mockResolvedValueOnce({ status: 'sent' });

    await mail.composeMessage(MESSAGE);

    expect(composeAsync).toHaveBeenCalledWith({
      recipients: ['team@example.com'],
      subject: 'My idea',
      body: '<b>More</b> colors',
      isHtml: false,
    });
  });

  it('leaves the recipient empty in a build without one', async () => {
    composeAsync.mockResolvedValueOnce({ status: 'sent' });

    await mail.composeMessage({ ...MESSAGE, recipient: undefined });

    expect(composeAsync).toHaveBeenCalledWith(expect.objectContaining({ recipients: [] }));
  });

  it.each([
    ['sent', 'sent'],
    ['saved', 'opened'],
    ['cancelled', 'cancelled'],
  ])('reports the iOS status %s as %s', async (status, expectedResult) => {
    composeAsync.mockResolvedValueOnce({ status });

    expect(await mail.composeMessage(MESSAGE)).toBe(expectedResult);
  });

  it("reports Android's unconditional sent status as opened", async () => {
    selectAndroid();
    composeAsync.mockResolvedValueOnce({ status: 'sent' });

    expect(await mail.composeMessage(MESSAGE)).toBe('opened');
  });
});

describe('without the system composer', () => {
  beforeEach(() => isAvailableAsync.mockResolvedValueOnce(false));

  it('opens a mailto: URL in which the text cannot add a field', async () => {
    await mail.composeMessage({ ...MESSAGE, body: '1+1\n&bcc=å#' });

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:team@example.com?subject=My%20idea&body=1%2B1%0D%0A%26bcc%3D%C3%A5%23',
    );
  });

  it('reports opened when an app handles the URL', async () => {
    expect(await mail.composeMessage(MESSAGE)).toBe('opened');
  });

  it('reports unavailable when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    expect(await mail.composeMessage(MESSAGE)).toBe('unavailable');
  });
});
