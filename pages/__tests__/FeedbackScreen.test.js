import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../__tests__/support/renderApp';

const getMessageField = () => screen.getByLabelText('Your message');

async function renderFeedback(text) {
  const { services } = await renderApp();
  await pressControl('Settings');
  await pressControl('Send feedback');
  fireEvent.changeText(getMessageField(), text);
  return services;
}

async function submitFeedback(text, mailResult = 'sent') {
  const services = await renderFeedback(text);
  services.mail.setComposeResult(mailResult);
  await pressControl('Continue to mail');
  return services;
}

describe('FeedbackScreen', () => {
  it('opens the mail composer with the recipient, a subject and the message', async () => {
    const { mail } = await submitFeedback('Great party');

    expect(mail.composedMessages).toEqual([
      {
        recipient: 'feedback@example.com',
        subject: expect.stringMatching(/^Glimbeat [\d.]+ feedback$/),
        body: 'Great party',
      },
    ]);
  });

  it('rejects an empty message', async () => {
    await submitFeedback('  ');

    expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
  });

  it('counts an emoji as one character', async () => {
    await renderFeedback('Wow 🎉');

    expect(screen.getByText('5 / 2000')).toBeOnTheScreen();
  });

  it.each([
    [2000, 1],
    [2001, 0],
  ])('for %d characters opens the composer %d times', async (length, expectedCount) => {
    const { mail } = await submitFeedback('a'.repeat(length));

    expect(mail.composedMessages).toHaveLength(expectedCount);
  });

  it('keeps pasted text over the limit and says how much to remove', async () => {
    await renderFeedback('a'.repeat(2040));

    expect(getMessageField()).not.toHaveProp('maxLength');
    expect(screen.getByText('Shorten it by 40 characters.')).toBeOnTheScreen();
  });

  it('closes without a question once the system confirms the mail', async () => {
    await submitFeedback('Great party', 'sent');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('closes without a question once the user confirms the mail', async () => {
    await submitFeedback('Great party', 'opened');

    await pressControl('I’ve sent it');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it.each(['opened', 'cancelled', 'unavailable'])(
    'keeps the draft when the result is %s',
    async (mailResult) => {
      await submitFeedback('Great party', mailResult);

      expect(getMessageField()).toHaveDisplayValue('Great party');
    },
  );

  it('copies the draft when there is no mail app', async () => {
    const { clipboard } = await submitFeedback('Great party', 'unavailable');

    await pressControl('Copy message');

    expect(clipboard.getText()).toBe('Great party');
  });

  it('reports a failed copy', async () => {
    const { clipboard } = await submitFeedback('Great party', 'unavailable');
    jest.spyOn(clipboard, 'copyText').mockRejectedValue(new Error('Clipboard unavailable'));

    await pressControl('Copy message');

    expect(screen.getByText('That couldn’t be copied. Try again.')).toBeOnTheScreen();
  });

  it('asks before leaving with typed text', async () => {
    await renderFeedback('Great party');

    await pressControl('Back');

    expect(screen.getByText('Discard your message?')).toBeOnTheScreen();
  });
});
