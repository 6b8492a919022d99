import * as fc from 'fast-check';
import { replaceDatagram } from '../../../../dev/simulator/memoryNetwork';
import { CONTENT_TYPE, HANDSHAKE_TYPE } from '../constants';
import { encodeHandshakeMessage } from '../handshakeFraming';
import { encodePlaintextRecord, flipBits, SERVER_DATAGRAM, startSession } from './sessionFixture';

const EPOCH_OFFSET = 4;

fc.configureGlobal({ seed: 1, numRuns: 50 });

// Random bytes rarely pass the first length check, so most datagrams get valid outer layers.
const bytesArbitrary = fc.uint8Array({ maxLength: 80, size: 'max' });
const handshakeMessageArbitrary = fc
  .record({
    type: fc.constantFrom(...Object.values(HANDSHAKE_TYPE)),
    messageSequence: fc.nat(3),
    body: bytesArbitrary,
  })
  .map(encodeHandshakeMessage);
const recordArbitrary = fc
  .oneof(
    fc.tuple(fc.constantFrom(...Object.values(CONTENT_TYPE)), bytesArbitrary),
    fc.tuple(fc.constant(CONTENT_TYPE.handshake), handshakeMessageArbitrary),
  )
  .map(([type, body]) => encodePlaintextRecord(type, body));
const datagramsArbitrary = fc.array(
  fc.oneof(
    bytesArbitrary,
    recordArbitrary,
    recordArbitrary.map((record) => flipBits(record, EPOCH_OFFSET)),
  ),
  { minLength: 10, maxLength: 30 },
);

/** Generates functions that truncate a datagram or change one of its bytes. */
const corruptionArbitrary = fc.oneof(
  fc.nat().map((index) => (datagram) => datagram.slice(0, index % datagram.length)),
  fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })).map(
    ([index, mask]) =>
      (datagram) =>
        flipBits(datagram, index % datagram.length, mask),
  ),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('DTLS session that receives malformed datagrams', () => {
  it('neither throws nor connects at any stage of the handshake', async () => {
    const stageArbitrary = fc.nat(SERVER_DATAGRAM.finished);

    await fc.assert(
      fc.asyncProperty(stageArbitrary, datagramsArbitrary, async (deliveredCount, datagrams) => {
        const { socket, onConnect, receivedTexts } = await startSession({
          mapToClient: (datagram, index) => (index < deliveredCount ? [datagram] : []),
        });

        datagrams.forEach((datagram) => socket.receiveDatagram(datagram));

        expect(onConnect).not.toHaveBeenCalled();
        expect(receivedTexts).toEqual([]);
      }),
    );
  });

  it('stays connected and delivers only authentic data', async () => {
    await fc.assert(
      fc.asyncProperty(datagramsArbitrary, async (datagrams) => {
        const { socket, sendText, receivedTexts } = await startSession();

        datagrams.forEach((datagram) => socket.receiveDatagram(datagram));
        await sendText('authentic');

        expect(receivedTexts).toEqual(['authentic']);
      }),
    );
  });

  it('never accepts a truncated or modified Finished', async () => {
    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async (corrupt) => {
        const { onConnect } = await startSession({
          mapToClient: replaceDatagram(SERVER_DATAGRAM.finished, (record) => [corrupt(record)]),
        });

        expect(onConnect).not.toHaveBeenCalled();
      }),
    );
  });

  it('never delivers truncated or modified data', async () => {
    await fc.assert(
      fc.asyncProperty(corruptionArbitrary, async (corrupt) => {
        const { sendText, receivedTexts } = await startSession({
          mapToClient: replaceDatagram(SERVER_DATAGRAM.firstData, (record) => [corrupt(record)]),
        });

        await sendText('authentic');

        expect(receivedTexts).toEqual([]);
      }),
    );
  });
});
