/** Runs audio through the analyzer, Disco and the queue to a fake gateway, on fake timers. */
import FakeTimers from '@sinonjs/fake-timers';
import { DEFAULT_PREFS } from '../../constants/defaultSettings';
import { createGatewayClient } from '../../services/gateway/gatewayClient';
import { createFakeGateway } from '../fakeGateway';
import { createColorHome } from '../fakeHomes';
import { splitIntoBuffers, startDefaultDisco } from './defaultDisco';

const FAKED_GLOBALS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'performance'];
/** Enough for the rate-limited listing of 50 bulbs. */
const LISTING_DURATION_MS = 8000;

/**
 * `audio` is `{ samples, sampleRate }`. Resolves with the color commands that reached the gateway,
 * their timeMs counted from the start of the audio.
 */
export async function replayAudio(
  audio,
  {
    lightCount = 1,
    rateLimitPreset = DEFAULT_PREFS.rateLimitPreset,
    replyDelayMs = 0,
    settings,
  } = {},
) {
  const clock = FakeTimers.install({ toFake: FAKED_GLOBALS });
  try {
    const fakeGateway = createFakeGateway({ home: createColorHome(lightCount) });
    fakeGateway.configure({ delayMs: replyDelayMs, capacityPerSecond: Infinity });
    const { id, host, port } = fakeGateway;
    const gateway = createGatewayClient(fakeGateway.driver);
    gateway.setRateLimitPreset(rateLimitPreset);
    gateway.connect({ id, host, port, ...fakeGateway.issueCredentials() });
    await Promise.all([gateway.listLights(), clock.tickAsync(LISTING_DURATION_MS)]);

    const startTimeMs = performance.now();
    const disco = startDefaultDisco(gateway, settings);
    for (const buffer of splitIntoBuffers(audio)) {
      await clock.tickAsync(startTimeMs + buffer.endTimeMs - performance.now());
      disco.pushBuffer(buffer);
    }
    // Lets the queue send a change that the last buffer caused.
    await clock.tickAsync(0);

    return fakeGateway.commands
      .filter((command) => command.xy)
      .map((command) => ({ ...command, timeMs: command.timeMs - startTimeMs }));
  } finally {
    clock.uninstall();
  }
}
