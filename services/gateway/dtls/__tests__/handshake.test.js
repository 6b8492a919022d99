import { dropDatagrams, replaceDatagram } from '../../../../dev/simulator/memoryNetwork';
import { CONTENT_TYPE } from '../constants';
import { UnansweredFinishedError } from '../dtlsErrors';
import { decodeFragments } from '../handshakeFraming';
import { decodeRecords } from '../recordLayer';
import {
  encodeFragment,
  encodePlaintextRecord,
  flipBits,
  SERVER_DATAGRAM,
  startSession,
} from './sessionFixture';

const CLIENT_HELLO_COOKIE_OFFSET = 61;
const SERVER_HELLO_CIPHER_SUITE_OFFSET = 93;

const listLengths = (datagrams) => datagrams.map(({ length }) => length);

/** Returns one datagram for each byte of the handshake message in `datagram`. */
function splitIntoFragments(datagram) {
  const [message] = decodeFragments(decodeRecords(datagram)[0].body);
  const header = {
    type: message.type,
    sequence: message.messageSequence,
    length: message.body.length,
  };
  return [...message.body]
    .map((byte, offset) => encodeFragment({ ...header, offset, body: [byte] }))
    .map((fragment) => encodePlaintextRecord(CONTENT_TYPE.handshake, fragment));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DTLS handshake', () => {
  it('has the datagram lengths captured from a real gateway', async () => {
    const { clientDatagrams, serverDatagrams } = await startSession();

    expect(listLengths(clientDatagrams)).toEqual([67, 99, 42 + 14 + 53]);
    expect(listLengths(serverDatagrams)).toEqual([60, 95, 25, 14, 53]);
  });

  it('completes without retransmission when ServerHello repeats a sequence number', async () => {
    const { serverDatagrams, onConnect } = await startSession();

    const [helloVerifyRequest, serverHello] = serverDatagrams.flatMap(decodeRecords);
    expect([helloVerifyRequest.sequenceNumber, serverHello.sequenceNumber]).toEqual([0, 0]);
    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('retransmits every 500 ms with a new record sequence number', async () => {
    const { clientDatagrams } = await startSession({ mapToServer: () => [] });

    await jest.advanceTimersByTimeAsync(1000);

    const records = clientDatagrams.flatMap(decodeRecords);
    expect(records.map(({ sequenceNumber }) => sequenceNumber)).toEqual([0, 1, 2]);
  });

  it.each([0, 1, 2])('recovers from the loss of client flight %i', async (index) => {
    const { onConnect } = await startSession({ mapToServer: dropDatagrams(index) });

    await jest.advanceTimersByTimeAsync(500);

    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it.each([0, 1, 2, 3, 4])('recovers from the loss of server datagram %i', async (index) => {
    const { onConnect } = await startSession({ mapToClient: dropDatagrams(index) });

    await jest.advanceTimersByTimeAsync(500);

    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('sends each flight once when every datagram is duplicated', async () => {
    const duplicateDatagram = (datagram) => [datagram, datagram];

    const { clientDatagrams, onConnect } = await startSession({
      mapToServer: duplicateDatagram,
      mapToClient: duplicateDatagram,
    });

    expect(clientDatagrams).toHaveLength(3);
    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('completes when ServerHello arrives after ServerHelloDone', async () => {
    const { socket, serverDatagrams, onConnect } = await startSession({
      mapToClient: dropDatagrams(SERVER_DATAGRAM.serverHello),
    });

    socket.receiveDatagram(serverDatagrams[SERVER_DATAGRAM.serverHello]);
    await jest.advanceTimersByTimeAsync(0);

    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('completes when ServerHello arrives as fragments in reverse order', async () => {
    const { onConnect } = await startSession({
      mapToClient: replaceDatagram(SERVER_DATAGRAM.serverHello, (hello) =>
        splitIntoFragments(hello).reverse(),
      ),
    });

    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('answers a second HelloVerifyRequest', async () => {
    const { clientDatagrams, onConnect } = await startSession({
      mapToServer: replaceDatagram(1, (hello) => [flipBits(hello, CLIENT_HELLO_COOKIE_OFFSET)]),
    });

    expect(listLengths(clientDatagrams)).toEqual([67, 99, 99, 109]);
    expect(onConnect).toHaveBeenCalledTimes(1);
  });

  it('continues after a warning alert', async () => {
    const warning = encodePlaintextRecord(CONTENT_TYPE.alert, [1, 100]);

    const { onConnect } = await startSession({ mapToClient: (datagram) => [warning, datagram] });

    expect(onConnect).toHaveBeenCalledTimes(1);
  });
});

describe('failed DTLS handshake', () => {
  it.each([
    ['a wrong key', { psk: 'wrong-key' }, 'The server sent DTLS alert 20'],
    ['an unknown identity', { identity: 'expired' }, 'The server sent DTLS alert 115'],
  ])('is rejected at once for %s', async (_title, credentials, message) => {
    const { onClose } = await startSession(credentials);

    expect(onClose.mock.calls).toEqual([[expect.objectContaining({ code: 'rejected', message })]]);
  });

  it.each([
    ['an internal error', 80, SERVER_DATAGRAM.finished],
    ['an alert that precedes the credentials', 20, SERVER_DATAGRAM.serverHello],
  ])('does not blame the credentials for %s', async (_title, description, index) => {
    const alert = encodePlaintextRecord(CONTENT_TYPE.alert, [2, description]);

    const { onClose } = await startSession({ mapToClient: replaceDatagram(index, () => [alert]) });

    expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ code: 'refused' }));
  });

  it('refuses a cipher suite that it did not offer', async () => {
    const { onClose } = await startSession({
      mapToClient: replaceDatagram(SERVER_DATAGRAM.serverHello, (hello) => [
        flipBits(hello, SERVER_HELLO_CIPHER_SUITE_OFFSET),
      ]),
    });

    expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ code: 'refused' }));
  });

  it('reports a Finished that stays unanswered for flightTimeoutMs', async () => {
    const { onClose } = await startSession({
      flightTimeoutMs: 1000,
      mapToServer: dropDatagrams(2, 3),
    });

    await jest.advanceTimersByTimeAsync(1000);

    expect(onClose).toHaveBeenCalledWith(expect.any(UnansweredFinishedError));
  });

  it('leaves no socket or timer', async () => {
    const { socket } = await startSession({ psk: 'wrong-key' });

    expect(socket.isClosed).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });
});
