/**
 * A UDP socket that exchanges datagrams with one peer, on react-native-udp or Node's dgram.
 *
 * Every socket failure is treated as packet loss, which the layers above detect by timeout. Error
 * events cannot replace that: on iOS a failed send closes the socket with no event and no callback.
 */
const ANY_PORT = 0;
/** How long close() waits for the callbacks of unfinished sends. */
const CLOSE_TIMEOUT_MS = 250;

function ignoreError() {}

/** Both libraries throw synchronously on a socket that is not bound. Returns false in that case. */
function trySocketCall(socketCall) {
  try {
    socketCall();
    return true;
  } catch {
    return false;
  }
}

/** `host` must be an IPv4 address, because it is compared with the address of each sender. */
export function openUdpChannel(socket, { host, port }, onDatagram) {
  /** 'binding', 'open', 'closing' or 'closed'. */
  let state = 'binding';
  let deferredDatagram = null;
  let unfinishedSendCount = 0;
  let closeTimer = null;

  function closeSocket() {
    state = 'closed';
    clearTimeout(closeTimer);
    trySocketCall(() => socket.close());
  }

  function finishSend() {
    unfinishedSendCount -= 1;
    if (state === 'closing' && unfinishedSendCount === 0) closeSocket();
  }

  /** Before the socket is bound, only the newest datagram is kept. */
  function send(datagram) {
    if (state === 'binding') deferredDatagram = datagram;
    if (state !== 'open') return;
    unfinishedSendCount += 1;
    const isAccepted = trySocketCall(() =>
      socket.send(datagram, 0, datagram.length, port, host, finishSend),
    );
    if (!isAccepted) finishSend();
  }

  /** Sends are asynchronous, so closing the socket at once would discard the last datagram. */
  function close() {
    if (state === 'closing' || state === 'closed') return;
    state = 'closing';
    if (unfinishedSendCount === 0) closeSocket();
    else closeTimer = setTimeout(closeSocket, CLOSE_TIMEOUT_MS);
  }

  socket.on('error', ignoreError);
  socket.on('listening', () => {
    if (state !== 'binding') return;
    state = 'open';
    if (deferredDatagram) send(deferredDatagram);
  });
  socket.on('message', (datagram, sender) => {
    if (state === 'open' && sender.address === host && sender.port === port) onDatagram(datagram);
  });
  trySocketCall(() => socket.bind(ANY_PORT));

  return { send, close };
}
