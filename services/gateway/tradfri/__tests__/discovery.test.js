import { discoverGateways } from '../discovery';

const SERVICE = { name: 'gw-b072bf25a1c4', addresses: ['192.0.2.24'], port: 5684 };
const GATEWAY = { id: 'gw-b072bf25a1c4', host: '192.0.2.24', port: 5684 };

function startScan(services, signal) {
  const stopBrowsing = jest.fn();
  const onFound = jest.fn();
  const browseServices = jest.fn((_serviceType, onService) => {
    services.forEach((fields) => onService({ ...SERVICE, ...fields }));
    return stopBrowsing;
  });
  const result = discoverGateways(browseServices, { onFound, signal });
  return { result, browseServices, stopBrowsing, onFound };
}

async function runScan(...services) {
  const scan = startScan(services);
  await jest.advanceTimersByTimeAsync(5000);
  return { ...scan, gateways: await scan.result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('discoverGateways', () => {
  it('browses CoAP services for 5 s', async () => {
    const { browseServices, stopBrowsing } = await runScan();

    expect(browseServices.mock.calls[0][0]).toEqual({ type: 'coap', protocol: 'udp' });
    expect(stopBrowsing).toHaveBeenCalledTimes(1);
  });

  it('reports a gateway once, as soon as it appears', () => {
    const { onFound } = startScan([SERVICE, SERVICE]);

    expect(onFound.mock.calls).toEqual([[GATEWAY]]);
  });

  it.each(['gw:b0-72-bf-25-a1-c4', 'GW-B072BF25A1C4', 'gw-b072bf25a1c4 (2)'])(
    'gives the name %s the same id',
    async (name) => {
      expect((await runScan({ name })).gateways).toEqual([GATEWAY]);
    },
  );

  it.each([
    ['an IPv6 address', 'fe80::b272:bfff:fe25:a1c4'],
    ['a link-local address', '169.254.7.9'],
  ])('selects the routable IPv4 address when %s comes first', async (_title, address) => {
    const { gateways } = await runScan({ addresses: [address, '192.0.2.24'] });

    expect(gateways).toEqual([GATEWAY]);
  });

  it('never replaces a usable address with an IPv6 address', async () => {
    const { gateways } = await runScan(SERVICE, { addresses: ['2001:db8::1'] });

    expect(gateways).toEqual([GATEWAY]);
  });

  it('keeps the newer address of a gateway that resolves twice', async () => {
    const { gateways } = await runScan({ addresses: ['192.0.2.99'] }, SERVICE);

    expect(gateways).toEqual([GATEWAY]);
  });

  it.each([
    ['another CoAP device', { name: 'thermostat' }],
    ['a service without addresses', { addresses: undefined }],
  ])('ignores %s', async (_title, fields) => {
    expect((await runScan(fields)).gateways).toEqual([]);
  });

  it('ends early when the signal aborts', async () => {
    const controller = new AbortController();
    const { result, stopBrowsing } = startScan([SERVICE], controller.signal);

    controller.abort();

    expect(await result).toEqual([GATEWAY]);
    expect(stopBrowsing).toHaveBeenCalledTimes(1);
  });

  it('finds nothing when browsing cannot start', async () => {
    const browseServices = () => {
      throw new Error('DNS-SD is not available');
    };

    expect(await discoverGateways(browseServices)).toEqual([]);
  });
});
