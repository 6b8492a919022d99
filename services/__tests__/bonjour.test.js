import './support/installNativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { browseServices, checkLocalNetworkAccess } from '../bonjour';
import { setAppState } from './support/nativeAppState';
import { emitResolvedService, zeroconfModule } from './support/nativeModules';

const COAP_TYPE = { type: 'coap', protocol: 'udp' };
const SERVICE = { name: 'gw-b072bf25a1c4', addresses: ['192.168.1.24'], port: 5684 };

afterEach(() => DeviceEventEmitter.removeAllListeners());

describe('browseServices', () => {
  it('scans the local domain for the given type', () => {
    browseServices(COAP_TYPE, jest.fn());

    expect(zeroconfModule.scan).toHaveBeenCalledWith(
      expect.any(String),
      'coap',
      'udp',
      'local.',
      expect.any(Object),
    );
  });

  it('reports a resolved service', () => {
    const onService = jest.fn();
    browseServices(COAP_TYPE, onService);

    emitResolvedService(SERVICE);

    expect(onService).toHaveBeenCalledWith(SERVICE);
  });

  it('stops only its own scan when two overlap', () => {
    const stopFirstScan = browseServices(COAP_TYPE, jest.fn());
    const [firstScanId] = zeroconfModule.scan.mock.lastCall;
    browseServices(COAP_TYPE, jest.fn());

    stopFirstScan();

    expect(zeroconfModule.stop.mock.calls).toEqual([[firstScanId]]);
  });

  it('leaves no listener after it is stopped', () => {
    const stopScan = browseServices(COAP_TYPE, jest.fn());

    stopScan();

    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });
});

describe('checkLocalNetworkAccess', () => {
  it("checks with the app's own TCP type, so that it advertises no CoAP service", async () => {
    await checkLocalNetworkAccess();

    expect(zeroconfModule.checkLocalNetworkAccess).toHaveBeenCalledWith('_glimbeat._tcp', 5);
  });

  it('reports a denial', async () => {
    zeroconfModule.checkLocalNetworkAccess.mockResolvedValueOnce('denied');

    expect(await checkLocalNetworkAccess()).toBe('denied');
  });

  it('checks again after a prompt that outlasted the first check', async () => {
    setAppState('inactive');
    zeroconfModule.checkLocalNetworkAccess.mockResolvedValueOnce('denied');
    const pendingAccess = checkLocalNetworkAccess();
    await flushPromises();

    setAppState('active');

    expect(await pendingAccess).toBe('granted');
  });

  it('reports a failed check as unknown', async () => {
    zeroconfModule.checkLocalNetworkAccess.mockRejectedValueOnce(new Error('Check failed'));

    expect(await checkLocalNetworkAccess()).toBe('unknown');
  });

  it('leaves no listener', async () => {
    await checkLocalNetworkAccess();

    expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
  });
});
