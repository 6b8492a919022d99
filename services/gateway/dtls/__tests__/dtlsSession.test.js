import { dropDatagrams } from '../../../../dev/simulator/memoryNetwork';
import { CONTENT_TYPE } from '../constants';
import { encodePlaintextRecord, flipBits, SERVER_DATAGRAM, startSession } from './sessionFixture';

const SEQUENCE_NUMBER_OFFSET = 5;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connected DTLS session', () => {
  it('exchanges application data', async () => {
    const { sendText, receivedTexts } = await startSession();

    await sendText('first');
    await sendText('second');

    expect(receivedTexts).toEqual(['first', 'second']);
  });

  it('delivers a replayed record once', async () => {
    const { socket, serverDatagrams, sendText, receivedTexts } = await startSession();
    await sendText('first');

    socket.receiveDatagram(serverDatagrams[SERVER_DATAGRAM.firstData]);

    expect(receivedTexts).toEqual(['first']);
  });

  it('delivers a record that was overtaken', async () => {
    const { socket, serverDatagrams, sendText, receivedTexts } = await startSession({
      mapToClient: dropDatagrams(SERVER_DATAGRAM.firstData),
    });
    await sendText('first');
    await sendText('second');

    socket.receiveDatagram(serverDatagrams[SERVER_DATAGRAM.firstData]);

    expect(receivedTexts).toEqual(['second', 'first']);
  });

  it('does not let a forged sequence number move the replay window', async () => {
    const { socket, serverDatagrams, sendText, receivedTexts } = await startSession();
    const finished = serverDatagrams[SERVER_DATAGRAM.finished];

    socket.receiveDatagram(flipBits(finished, SEQUENCE_NUMBER_OFFSET));
    await sendText('first');

    expect(receivedTexts).toEqual(['first']);
  });

  it('ignores an unencrypted fatal alert', async () => {
    const { socket, onClose } = await startSession();

    socket.receiveDatagram(encodePlaintextRecord(CONTENT_TYPE.alert, [2, 115]));

    expect(onClose).not.toHaveBeenCalled();
  });

  it('ends the session on the server when it closes', async () => {
    const { session, server } = await startSession();

    session.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.getSessionCount()).toBe(0);
  });

  it('reports only the first close', async () => {
    const { session, onClose } = await startSession();

    session.close();
    session.close();

    expect(onClose.mock.calls).toEqual([[expect.objectContaining({ code: 'closed' })]]);
  });
});
