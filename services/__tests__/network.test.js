import './support/installNativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createNetwork } from '../network';
import { emitConnectionChange, netInfoModule } from './support/nativeModules';

globalThis.fetch = jest.fn();

async function subscribeToNetwork() {
  const network = createNetwork();
  const listener = jest.fn();
  network.subscribe(listener);
  await flushPromises();
  return { network, listener };
}

it('reports the initial state', async () => {
  const { listener } = await subscribeToNetwork();

  expect(listener).toHaveBeenLastCalledWith(true);
});

it.each([
  ['ethernet', true],
  ['vpn', true],
  ['cellular', false],
  ['none', false],
])('reports the connection type %s as isWifiConnected %s', async (type, expectedValue) => {
  const { listener } = await subscribeToNetwork();

  emitConnectionChange({ type });

  expect(listener).toHaveBeenLastCalledWith(expectedValue);
});

it('counts Wi-Fi without internet as connected', async () => {
  const { listener } = await subscribeToNetwork();

  emitConnectionChange({ type: 'wifi', isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('reads the state again on refresh', async () => {
  const { network, listener } = await subscribeToNetwork();
  netInfoModule.getCurrentState.mockResolvedValueOnce({ type: 'none', isConnected: false });

  await network.refresh();

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('sends no reachability request', async () => {
  await subscribeToNetwork();

  expect(globalThis.fetch).not.toHaveBeenCalled();
});
