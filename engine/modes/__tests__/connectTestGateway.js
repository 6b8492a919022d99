import { createFakeGateway } from '../../../dev/fakeGateway';
import { createGatewayClient } from '../../../services/gateway/gatewayClient';

/** Long enough to list 50 bulbs at 10 requests a second. */
const LISTING_MS = 7000;

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/**
 * Connects the real client to a fake gateway on fake timers. `history` receives what the bulbs show
 * after each write: `{ timeMs, light, lights }`, with timeMs counted from this function's return.
 */
export async function connectTestGateway({ home, rateLimitPreset = 'standard' }) {
  jest.useFakeTimers();
  const fakeGateway = createFakeGateway({ home });
  const client = createGatewayClient(fakeGateway.driver);
  const { id, host, port } = fakeGateway;
  client.connect({ id, host, port, ...fakeGateway.issueCredentials() });
  const listing = client.listLights();
  await advanceTime(LISTING_MS);
  const lightIds = (await listing).filter((light) => light.reachable).map((light) => light.id);

  client.setRateLimitPreset(rateLimitPreset);
  if (rateLimitPreset !== 'standard') fakeGateway.configure({ capacityPerSecond: Infinity });

  const history = [];
  const startTimeMs = performance.now();
  const { writeLight } = fakeGateway.device;
  fakeGateway.device.writeLight = (lightId, fields) => {
    writeLight(lightId, fields);
    const timeMs = performance.now() - startTimeMs;
    history.push({ timeMs, light: fakeGateway.getLight(lightId), lights: fakeGateway.getLights() });
  };

  return { fakeGateway, client, lightIds, history };
}
