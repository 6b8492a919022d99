import { createChangeLimiter } from '../changeLimiter';

function requestLateChange(latenessMs) {
  jest.useFakeTimers();
  const flashClock = { lastFlashTimeMs: -Infinity };
  jest.advanceTimersByTime(latenessMs);
  createChangeLimiter(flashClock).requestChange(() => {}, { dueTimeMs: 0, maxDelayMs: 40 });
  return flashClock;
}

describe('requestChange', () => {
  it('counts the interval from the due time when a timer is under a display frame late', () => {
    expect(requestLateChange(16).lastFlashTimeMs).toBe(0);
  });

  it('counts any further lateness against the next change', () => {
    expect(requestLateChange(217).lastFlashTimeMs).toBe(200);
  });
});
