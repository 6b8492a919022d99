import { createSilenceDetector } from '../silenceDetector';

function isSilentAfter(levelsDb) {
  const { detectSilence } = createSilenceDetector();
  return levelsDb.map((levelDb) => detectSilence(levelDb, { silenceDb: -55 })).at(-1);
}

describe('detectSilence', () => {
  it('reports silence after 500 ms below silenceDb', () => {
    expect(isSilentAfter(Array(10).fill(-56))).toBe(true);
  });

  it('does not report a gap of 450 ms', () => {
    expect(isSilentAfter(Array(9).fill(-56))).toBe(false);
  });

  it('ends the silence with the first frame at silenceDb', () => {
    expect(isSilentAfter([...Array(10).fill(-56), -55])).toBe(false);
  });

  it('does not add up separate gaps', () => {
    expect(isSilentAfter([...Array(9).fill(-56), -20, ...Array(9).fill(-56)])).toBe(false);
  });
});
