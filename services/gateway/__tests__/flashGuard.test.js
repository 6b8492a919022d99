import { createFlashGuard } from '../flashGuard';

/** Each flash is `[queuedMs, sentMs]`. */
function listAdmissions(flashes) {
  const admitFlash = createFlashGuard();
  return flashes.map((flash) => admitFlash(...flash));
}

const createPunctualFlashes = (timesMs) => timesMs.map((timeMs) => [timeMs, timeMs]);

it('admits three flashes a second', () => {
  expect(listAdmissions(createPunctualFlashes([0, 334, 668, 1002, 1336]))).not.toContain(false);
});

it('drops the flash that a delay would make the fourth in one second', () => {
  const flashes = [[0, 240], ...createPunctualFlashes([334, 668, 1002, 1336])];

  expect(listAdmissions(flashes)).toEqual([true, true, true, false, true]);
});

it('counts the commands for several bulbs as one flash', () => {
  const flashes = [0, 40, 80, 120].map((sentMs) => [0, sentMs]);

  expect(listAdmissions([...flashes, [1000, 1000]])).not.toContain(false);
});

it('admits flashes that were queued faster on purpose', () => {
  expect(listAdmissions(createPunctualFlashes([0, 200, 400, 600, 800]))).not.toContain(false);
});
