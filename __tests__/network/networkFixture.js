/** The app's store and TRÅDFRI driver, a relay and the simulator, joined by UDP on loopback. */
import { createFakeGateway } from '../../dev/fakeGateway';
import { createColorHome } from '../../dev/fakeHomes';
import { startHeadlessApp } from '../../dev/simulator/headlessApp';
import { startSimulator } from '../../dev/simulator/simulator';
import { startRelay } from './relay';
import { advanceTime, waitForResult, waitUntil } from './steppedClock';

/** Lets the client's last socket close. */
const SHUTDOWN_MS = 300;

/** Takes the options of startRelay. Call `close` at the end of the test. */
export async function startNetworkFixture(relayOptions) {
  jest.useFakeTimers();
  const gateway = createFakeGateway({ home: createColorHome(3) });
  const simulator = await startSimulator({ gateway });
  let relay = await startRelay(simulator.port, relayOptions);
  const { store, ...app } = await waitForResult(startHeadlessApp(gateway, () => relay));
  const connectionStatuses = new Set();
  store.subscribe(() => connectionStatuses.add(store.getState().connection.status));

  /** Clears the gateway's command log and waits for its next entry. */
  function waitForNextCommand() {
    gateway.clearCommands();
    return waitUntil(() => gateway.commands.length > 0);
  }

  /** Only the port changes, because macOS has no loopback address besides 127.0.0.1. */
  async function changeGatewayAddress() {
    const oldRelay = relay;
    relay = await startRelay(simulator.port, relayOptions);
    oldRelay.close();
    return relay.port;
  }

  async function close() {
    app.stopApp();
    await advanceTime(SHUTDOWN_MS);
    relay.close();
    await simulator.close();
    jest.useRealTimers();
  }

  return {
    gateway,
    simulator,
    dispatch: store.dispatch,
    getState: store.getState,
    connectionStatuses,
    getFaultCount: () => relay.getFaultCount(),
    pair: (code) => waitForResult(app.pair(code)),
    pairAndStartStrobe: () => waitForResult(app.pairAndStartStrobe()),
    waitForLights: () => waitUntil(() => store.getState().lights.items.length > 0),
    waitForNextCommand,
    changeGatewayAddress,
    close,
  };
}
