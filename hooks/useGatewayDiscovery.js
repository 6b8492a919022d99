import { useEffect, useState } from 'react';
import useServices from './useServices';

/** Searches once, on mount. `status` is 'searching', 'finished' or 'denied'. */
export default function useGatewayDiscovery() {
  const { gateway, network } = useServices();
  const [status, setStatus] = useState('searching');
  const [gateways, setGateways] = useState([]);

  useEffect(() => {
    const controller = new AbortController();
    const addGateway = (foundGateway) =>
      setGateways((previousGateways) => [
        ...previousGateways.filter(({ id }) => id !== foundGateway.id),
        foundGateway,
      ]);

    async function searchGateways() {
      // On iOS this waits for the Local Network prompt; a scan would end while it is still open.
      if ((await network.checkLocalNetworkAccess()) === 'denied') return 'denied';
      await gateway.discover({ onFound: addGateway, signal: controller.signal });
      return 'finished';
    }

    searchGateways().then(setStatus);
    return () => controller.abort();
  }, [gateway, network]);

  return { status, gateways };
}
