/** The app's store on the real driver and Node's sockets, with stand-ins for everything else. */
import { startApp } from '../../store/appLifecycle';
import { createAppStore } from '../../store/appStore';
import { pairGateway } from '../../store/thunks/gatewayThunks';
import { startMode } from '../../store/thunks/sessionThunks';
import { waitUntil } from '../../store/thunks/waitThunks';
import { createFakeServices, storeRecords } from '../fakeServices';
import { createNodeDriver } from '../nodeTransport';

/** The simulator advertises nothing, so discovery reports `gateway` at `getAddress()`. */
export async function startHeadlessApp(gateway, getAddress) {
  function browseServices(_serviceType, onService) {
    const { host, port } = getAddress();
    onService({ name: gateway.id, addresses: [host], port });
    return () => {};
  }

  const services = createFakeServices({ gatewayDriver: createNodeDriver({ browseServices }) });
  await storeRecords(services, { prefs: { epilepsyAccepted: true } });
  const { store } = createAppStore(services);
  const stopApp = await store.dispatch(startApp());

  function pair(code = gateway.code) {
    const { host, port } = getAddress();
    return store.dispatch(pairGateway({ id: gateway.id, host, port }, code));
  }

  async function pairAndStartStrobe() {
    await pair();
    await store.dispatch(waitUntil(({ selection }) => selection.lightIds.length > 0));
    await store.dispatch(startMode('strobe'));
  }

  return { store, pair, pairAndStartStrobe, stopApp };
}
