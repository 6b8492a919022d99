import { MemorySocket, SERVER_ADDRESS } from '../../../../dev/simulator/memoryNetwork';
import { openUdpChannel } from '../udpChannel';

const DATAGRAM = Uint8Array.of(1, 2, 3);

function createChannel() {
  const onSend = jest.fn();
  const onDatagram = jest.fn();
  const socket = new MemorySocket(onSend);
  const channel = openUdpChannel(socket, SERVER_ADDRESS, onDatagram);
  return { channel, socket, onSend, onDatagram };
}

async function createBoundChannel() {
  const fixture = createChannel();
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('openUdpChannel', () => {
  it('defers a datagram until the socket is bound', async () => {
    const { channel, onSend } = createChannel();

    channel.send(DATAGRAM);
    await jest.advanceTimersByTimeAsync(0);

    expect(onSend.mock.calls).toEqual([[DATAGRAM, SERVER_ADDRESS]]);
  });

  it('sends nothing when it is closed before the socket is bound', async () => {
    const { channel, onSend } = createChannel();
    channel.send(DATAGRAM);

    channel.close();
    await jest.advanceTimersByTimeAsync(0);

    expect(onSend).not.toHaveBeenCalled();
  });

  it.each([
    ['host', { ...SERVER_ADDRESS, host: '192.0.2.99' }],
    ['port', { ...SERVER_ADDRESS, port: 9999 }],
  ])('ignores a datagram from another %s', async (_field, sender) => {
    const { socket, onDatagram } = await createBoundChannel();

    socket.receiveDatagram(DATAGRAM, sender);

    expect(onDatagram).not.toHaveBeenCalled();
  });

  it('treats a send that throws as packet loss', async () => {
    const { channel, onSend } = await createBoundChannel();
    onSend.mockImplementation(() => {
      throw new Error('ERR_SOCKET_BAD_PORT');
    });

    expect(() => channel.send(DATAGRAM)).not.toThrow();
  });

  it('tolerates an error event after it has closed', async () => {
    const { channel, socket } = await createBoundChannel();

    channel.close();

    expect(() => socket.emit('error', new Error('No client found'))).not.toThrow();
  });

  it('keeps the socket open until the last datagram has left', async () => {
    const { channel, socket } = await createBoundChannel();
    channel.send(DATAGRAM);

    channel.close();

    expect(socket.isClosed).toBe(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(socket.isClosed).toBe(true);
  });

  it('closes the socket even if the send callback never runs', async () => {
    const { channel, socket } = await createBoundChannel();
    socket.send = jest.fn();
    channel.send(DATAGRAM);

    channel.close();
    await jest.advanceTimersByTimeAsync(250);

    expect(socket.isClosed).toBe(true);
  });
});
