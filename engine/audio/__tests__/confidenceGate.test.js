import { shouldLock } from '../confidenceGate';

describe('shouldLock', () => {
  it('locks on a clear rhythm', () => {
    expect(shouldLock({ confidence: 5, recentConfidence: 2 }, false)).toBe(true);
  });

  it('does not lock on a weak rhythm', () => {
    expect(shouldLock({ confidence: 1, recentConfidence: 1 }, false)).toBe(false);
  });

  it('keeps a lock through a weak rhythm', () => {
    expect(shouldLock({ confidence: 1, recentConfidence: 1 }, true)).toBe(true);
  });

  it('unlocks when a clear rhythm has stopped', () => {
    expect(shouldLock({ confidence: 5, recentConfidence: 0 }, true)).toBe(false);
  });
});
