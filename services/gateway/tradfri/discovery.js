/** Finds gateways among the CoAP services that DNS-SD reports on the local network. */
import { z } from 'zod';
import { GATEWAY_PORT } from '../../../constants/gateway';

const SERVICE_TYPE = { type: 'coap', protocol: 'udp' };
const SCAN_DURATION_MS = 5000;

/** The instance name is 'gw-' or 'gw:', the MAC address with or without hyphens, and any suffix. */
const NAME_PREFIX_PATTERN = /^gw[:-]/i;
const MAC_DIGIT_COUNT = 12;
/** The gateway can keep advertising a link-local address from before its DHCP lease. */
const UNROUTABLE_ADDRESS_PATTERN = /^(169\.254|0)\./;

const ipv4Schema = z.ipv4();

function isRoutableIpv4(address) {
  return ipv4Schema.safeParse(address).success && !UNROUTABLE_ADDRESS_PATTERN.test(address);
}

/** Returns null for another kind of device, and for a gateway without a usable address. */
function decodeService({ name, addresses, port }) {
  const host = addresses?.find(isRoutableIpv4);
  if (!host || !NAME_PREFIX_PATTERN.test(name)) return null;
  const digits = name.replace(NAME_PREFIX_PATTERN, '').replace(/[:-]/g, '').toLowerCase();
  return { id: `gw-${digits.slice(0, MAC_DIGIT_COUNT)}`, host, port: port || GATEWAY_PORT };
}

/**
 * Calls `onFound({ id, host, port })` for each gateway, and again if its address changes. Resolves
 * with all of them when the scan ends or `signal` aborts, and with none if it cannot start.
 */
export function discoverGateways(browseServices, { onFound, signal } = {}) {
  if (signal?.aborted) return Promise.resolve([]);
  const gatewaysById = new Map();
  let isScanning = true;
  let stopBrowsing = null;

  function handleService(service) {
    const gateway = decodeService(service);
    if (!gateway || !isScanning) return;
    const knownGateway = gatewaysById.get(gateway.id);
    if (knownGateway?.host === gateway.host && knownGateway.port === gateway.port) return;
    gatewaysById.set(gateway.id, gateway);
    onFound?.(gateway);
  }

  const scan = new Promise((resolve) => {
    const scanTimer = setTimeout(endScan, SCAN_DURATION_MS);
    signal?.addEventListener('abort', endScan);

    function endScan() {
      isScanning = false;
      clearTimeout(scanTimer);
      signal?.removeEventListener('abort', endScan);
      resolve();
    }

    try {
      stopBrowsing = browseServices(SERVICE_TYPE, handleService);
    } catch {
      endScan();
    }
  });

  return scan.then(() => {
    stopBrowsing?.();
    return [...gatewaysById.values()];
  });
}
