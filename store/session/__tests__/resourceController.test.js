import { createResourceController } from '../resourceController';

const START_DURATION_MS = 100;

function createSlowResource() {
  const calls = [];
  const requestVariant = createResourceController({
    async start(variant) {
      await new Promise((resolve) => setTimeout(resolve, START_DURATION_MS));
      calls.push(`start ${variant}`);
    },
    stop: () => calls.push('stop'),
  });
  return { calls, requestVariant };
}

beforeEach(() => jest.useFakeTimers());

it('waits for a start in progress before it stops', async () => {
  const { calls, requestVariant } = createSlowResource();
  requestVariant('disco');
  await jest.advanceTimersByTimeAsync(START_DURATION_MS / 2);

  requestVariant(false);
  await jest.runAllTimersAsync();

  expect(calls).toEqual(['start disco', 'stop']);
});

it('restarts for another variant', async () => {
  const { calls, requestVariant } = createSlowResource();
  requestVariant('disco');
  await jest.runAllTimersAsync();

  requestVariant('mood');
  await jest.runAllTimersAsync();

  expect(calls).toEqual(['start disco', 'stop', 'start mood']);
});

it('skips a request that was replaced before its turn', async () => {
  const { calls, requestVariant } = createSlowResource();

  requestVariant('disco');
  requestVariant(false);
  await jest.runAllTimersAsync();

  expect(calls).toEqual([]);
});

it('reports a failed start', async () => {
  const onError = jest.fn();
  const error = new Error('The microphone is in use');
  const requestVariant = createResourceController({ start: () => Promise.reject(error), onError });

  requestVariant(true);
  await jest.runAllTimersAsync();

  expect(onError).toHaveBeenCalledWith(error);
});
