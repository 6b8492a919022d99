import { startTestDisco } from './startTestDisco';

const TEN_LIGHT_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

describe('the bulbs of a Disco change', () => {
  it.each([
    [3, 100],
    [6, 40],
    [10, 0],
  ])('are %i of 10 at a request interval of %i ms', (expectedCount, requestIntervalMs) => {
    const disco = startTestDisco({ lightIds: TEN_LIGHT_IDS, timing: { requestIntervalMs } });

    disco.playBeats(1);

    expect(disco.commands).toHaveLength(expectedCount);
  });

  it('are fewer when replies are slower than the rate limit', () => {
    const disco = startTestDisco({ lightIds: TEN_LIGHT_IDS, timing: { replyTimeMs: 150 } });

    disco.playBeats(1);

    expect(disco.getCommandValues('lightId')).toEqual([1, 2]);
  });

  it('are chosen round robin', () => {
    const disco = startTestDisco({ lightIds: [1, 2, 3, 4, 5] });

    disco.playBeats(3);

    expect(disco.getCommandValues('lightId')).toEqual([1, 2, 3, 4, 5, 1, 2, 3, 4]);
  });

  it('come from the new selection after it changes', () => {
    const disco = startTestDisco({ lightIds: [1, 2] });
    disco.playBeats(1);

    disco.update({ lightIds: [7] });
    disco.playBeats(1);

    expect(disco.getCommandValues('lightId')).toEqual([1, 2, 7]);
  });

  it('are none while the selection is empty', () => {
    const disco = startTestDisco({ lightIds: [] });

    disco.playBeats(2);

    expect(disco.commands).toEqual([]);
  });
});
