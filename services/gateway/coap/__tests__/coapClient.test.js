import { generate, parse } from 'coap-packet';
import * as fc from 'fast-check';
import { GatewayError } from '../../gatewayError';
import { createCoapClient } from '../coapClient';

const FIRST_TOKEN = Buffer.from([0, 0, 0, 1]);
const RESPONSE = { code: '2.05', token: FIRST_TOKEN, payload: Buffer.from('[]') };

function createClient(firstMessageId = 0x1234) {
  const sentDatagrams = [];
  const client = createCoapClient({ send: (bytes) => sentDatagrams.push(bytes), firstMessageId });
  return {
    client,
    sentDatagrams,
    receiveMessage: (fields) => client.receiveMessage(generate({ messageId: 0x1234, ...fields })),
    /** Resolves with the response or with the error. */
    sendGet: () => client.sendRequest('0.01', '/15001').catch((error) => error),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('CoAP request', () => {
  it('leaves synchronously as a confirmable message with one option per path segment', () => {
    const { client, sentDatagrams } = createClient();

    client.sendRequest('0.03', '/15001/65537', '{}');

    expect(sentDatagrams[0].toString('hex')).toBe('4403123400000001b53135303031053635353337ff7b7d');
  });

  it('resolves with a piggybacked response and leaves no timer', async () => {
    const { sendGet, receiveMessage } = createClient();
    const result = sendGet();

    receiveMessage({ ...RESPONSE, ack: true });

    expect(await result).toMatchObject({ code: '2.05', payload: Buffer.from('[]') });
    expect(jest.getTimerCount()).toBe(0);
  });

  it('times out after 2 s and 8 identical transmissions', async () => {
    const { sendGet, sentDatagrams } = createClient();
    const result = sendGet();

    await jest.advanceTimersByTimeAsync(2000);

    expect(await result).toMatchObject({ code: 'timeout' });
    expect(sentDatagrams).toEqual(Array(8).fill(sentDatagrams[0]));
  });

  it('ignores a duplicate of the previous response', async () => {
    const { sendGet, receiveMessage } = createClient();
    sendGet();
    receiveMessage({ ...RESPONSE, ack: true });
    const secondResult = sendGet();

    receiveMessage({ ...RESPONSE, ack: true });
    await jest.advanceTimersByTimeAsync(2000);

    expect(await secondResult).toMatchObject({ code: 'timeout' });
  });

  it('wraps the message ID after 65535', () => {
    const { sendGet, sentDatagrams } = createClient(65535);

    sendGet();
    sendGet();

    expect(sentDatagrams.map((bytes) => parse(bytes).messageId)).toEqual([65535, 0]);
  });

  it('is refused by a Reset', async () => {
    const { sendGet, receiveMessage } = createClient();
    const result = sendGet();

    receiveMessage({ code: '0.00', reset: true });

    expect(await result).toMatchObject({ code: 'refused' });
  });

  it('fails when the client closes, whether it is pending or sent later', async () => {
    const { client, sendGet } = createClient();
    const pendingResult = sendGet();

    client.close(new GatewayError('closed', 'The session ended'));

    expect(await pendingResult).toMatchObject({ code: 'closed' });
    expect(await sendGet()).toMatchObject({ code: 'closed' });
  });
});

describe('separate CoAP response', () => {
  it('is awaited without retransmission after an empty ACK', async () => {
    const { sendGet, receiveMessage, sentDatagrams } = createClient();
    const result = sendGet();

    receiveMessage({ code: '0.00', ack: true });
    await jest.advanceTimersByTimeAsync(3000);
    receiveMessage({ ...RESPONSE, messageId: 7 });

    expect(await result).toMatchObject({ code: '2.05' });
    expect(sentDatagrams).toHaveLength(1);
  });

  it('times out 4 s after the empty ACK', async () => {
    const { sendGet, receiveMessage } = createClient();
    const result = sendGet();

    receiveMessage({ code: '0.00', ack: true });
    await jest.advanceTimersByTimeAsync(4000);

    expect(await result).toMatchObject({ code: 'timeout' });
  });

  it('is acknowledged each time that it arrives', () => {
    const { sendGet, receiveMessage, sentDatagrams } = createClient();
    sendGet();

    receiveMessage({ ...RESPONSE, confirmable: true, messageId: 7 });
    receiveMessage({ ...RESPONSE, confirmable: true, messageId: 7 });

    const replies = sentDatagrams.slice(1).map((bytes) => bytes.toString('hex'));
    expect(replies).toEqual(['60000007', '60000007']);
  });
});

describe('CoAP ping', () => {
  it('is an empty message that a Reset answers', async () => {
    const { client, receiveMessage, sentDatagrams } = createClient();
    const result = client.ping();

    receiveMessage({ code: '0.00', reset: true });

    await expect(result).resolves.toBeUndefined();
    expect(sentDatagrams[0].toString('hex')).toBe('40001234');
  });

  it('is answered with a Reset when the server sends it', () => {
    const { receiveMessage, sentDatagrams } = createClient();

    receiveMessage({ code: '0.00', confirmable: true, messageId: 7 });

    expect(sentDatagrams[0].toString('hex')).toBe('70000007');
  });
});

describe('malformed CoAP message', () => {
  it('never throws, with or without a valid header', () => {
    const validMessage = generate({ ...RESPONSE, ack: true, messageId: 0x1234 });

    fc.assert(
      fc.property(fc.nat(validMessage.length), fc.uint8Array(), (validLength, suffix) => {
        const { client, sendGet } = createClient();
        const bytes = Buffer.concat([validMessage.subarray(0, validLength), suffix]);
        sendGet();

        expect(() => client.receiveMessage(bytes)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
