/** The driver against the simulated gateway, on an in-memory network. Needs fake timers. */
import { createFakeGateway } from '../../../../dev/fakeGateway';
import { createGatewayServer } from '../../../../dev/simulator/gatewayServer';
import { createMemoryNetwork, SERVER_ADDRESS } from '../../../../dev/simulator/memoryNetwork';
import { createTradfriDriver } from '../tradfriDriver';

export function createDriverFixture({ home, ...networkOptions } = {}) {
  const gateway = createFakeGateway({ home });
  const server = createGatewayServer(gateway);
  const network = createMemoryNetwork(server, networkOptions);
  const driver = createTradfriDriver(network.transport);
  const credentials = gateway.issueCredentials();

  return {
    ...network,
    gateway,
    server,
    pair: (code = gateway.code) => driver.pair({ ...SERVER_ADDRESS, code }),
    connect: ({ signal } = {}) =>
      driver.connect({ ...SERVER_ADDRESS, ...credentials }, { timeoutMs: 2000, signal }),
  };
}

/** Runs all timers, and resolves with `{ value, elapsedMs }` or `{ errorCode, elapsedMs }`. */
export async function measureOutcome(promise) {
  const startMs = performance.now();
  const outcome = promise
    .then(
      (value) => ({ value }),
      (error) => ({ errorCode: error.code }),
    )
    .then((fields) => ({ ...fields, elapsedMs: performance.now() - startMs }));
  await jest.runAllTimersAsync();
  return outcome;
}
