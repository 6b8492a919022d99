import { useContext } from 'react';
import ServicesContext from '../context/ServicesContext';

/** Returns the entry point's services, plus `gateway` (the GatewayClient) and `liveEvents`. */
export default function useServices() {
  return useContext(ServicesContext);
}
