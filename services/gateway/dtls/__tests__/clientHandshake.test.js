import { createClientHandshake } from '../clientHandshake';
import { HANDSHAKE_TYPE } from '../constants';
import { createHandshakeRecord } from '../handshakeFraming';

const RANDOM = new Uint8Array(32);
/** Version, random, an empty session ID, cipher suite and compression method. */
const SERVER_HELLO = {
  type: HANDSHAKE_TYPE.serverHello,
  body: Uint8Array.of(0xfe, 0xfd, ...RANDOM, 0, 0xc0, 0xa8, 0),
};
const SERVER_HELLO_DONE = { type: HANDSHAKE_TYPE.serverHelloDone, body: new Uint8Array(0) };

function runHandshake(...serverMessages) {
  const callbacks = {
    onFlight: jest.fn(),
    onKeys: jest.fn(),
    onComplete: jest.fn(),
    onFailure: jest.fn(),
  };
  const credentials = { identity: 'client', psk: 'key', clientRandom: RANDOM };
  const handshake = createClientHandshake(credentials, callbacks);
  handshake.start();
  serverMessages
    .map((message, messageSequence) => createHandshakeRecord({ ...message, messageSequence }))
    .forEach(({ body, epoch }) => handshake.receiveContent(body, epoch));
  return { ...callbacks, handshake };
}

describe('createClientHandshake', () => {
  it('accepts a ServerKeyExchange with an identity hint', () => {
    const keyExchange = { type: HANDSHAKE_TYPE.serverKeyExchange, body: Uint8Array.of(0, 1, 65) };

    const { handshake } = runHandshake(SERVER_HELLO, keyExchange, SERVER_HELLO_DONE);

    expect(handshake.hasSentFinished()).toBe(true);
  });

  it('does not take the empty session ID of old firmware for a resumption', () => {
    const { handshake } = runHandshake(SERVER_HELLO, SERVER_HELLO_DONE);

    expect(handshake.hasSentFinished()).toBe(true);
  });

  it('fails when the Finished of the server does not match the transcript', () => {
    const finished = { type: HANDSHAKE_TYPE.finished, body: new Uint8Array(12) };

    const { onComplete, onFailure } = runHandshake(SERVER_HELLO, SERVER_HELLO_DONE, finished);

    expect(onFailure).toHaveBeenCalledWith(expect.stringContaining('verify_data'));
    expect(onComplete).not.toHaveBeenCalled();
  });

  it('fails once when the server skips ServerHello', () => {
    const { onFailure } = runHandshake(SERVER_HELLO_DONE, SERVER_HELLO_DONE);

    expect(onFailure.mock.calls).toEqual([['Unexpected handshake message of type 14']]);
  });

  it('fails on a truncated cookie', () => {
    const body = Uint8Array.of(0xfe, 0xfd, 32, 1, 2, 3);

    const { onFailure } = runHandshake({ type: HANDSHAKE_TYPE.helloVerifyRequest, body });

    expect(onFailure).toHaveBeenCalledWith('HelloVerifyRequest is truncated');
  });
});
