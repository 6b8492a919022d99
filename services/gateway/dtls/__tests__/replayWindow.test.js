import { createReplayWindow } from '../replayWindow';

describe('createReplayWindow', () => {
  it.each([
    ['accepts records out of order', [2, 0, 1], [true, true, true]],
    ['rejects a duplicate', [0, 1, 0], [true, true, false]],
    ['accepts the oldest record of the window', [100, 37], [true, true]],
    ['rejects a record older than the window', [100, 36], [true, false]],
    ['rejects a replay after the window has moved past it', [3, 67, 3], [true, true, false]],
    ['handles numbers above 32 bits', [2 ** 40, 2 ** 40 + 1, 2 ** 40], [true, true, false]],
  ])('%s', (_title, sequenceNumbers, expectedResults) => {
    const { acceptSequenceNumber } = createReplayWindow();

    expect(sequenceNumbers.map(acceptSequenceNumber)).toEqual(expectedResults);
  });
});
