import { updateStrobeSettings } from '../../store/slices/settingsSlices';
import { startNetworkFixture } from './networkFixture';
import { advanceTime, waitUntil } from './steppedClock';

const RED = { h: 0, s: 100, v: 100 };
const BLUE = { h: 240, s: 100, v: 100 };

let fixture;

const getConnectionStatus = () => fixture.getState().connection.status;
const waitUntilLost = () => waitUntil(() => getConnectionStatus() === 'lost');

/** Resolves when the gateway is back and has received its first command. */
async function rebootGateway({ onLost } = {}) {
  fixture.gateway.configure({ isDropping: true });
  fixture.simulator.restart();
  await waitUntilLost();
  onLost?.();
  await advanceTime(2000);
  fixture.gateway.configure({ isDropping: false });
  await fixture.waitForNextCommand();
}

beforeEach(async () => {
  fixture = await startNetworkFixture();
  fixture.dispatch(updateStrobeSettings({ type: 'custom', customColor: RED }));
  await fixture.pairAndStartStrobe();
  await advanceTime(1000);
});

afterEach(() => fixture.close());

describe('running mode over UDP', () => {
  it('resumes on one new session after a gateway restart', async () => {
    await rebootGateway();

    expect(fixture.getState().session).toMatchObject({ mode: 'strobe', pauseReasons: [] });
    expect(fixture.simulator.getSessionCount()).toBe(1);
  });

  it('sends no burst of commands after an outage', async () => {
    await rebootGateway();

    await advanceTime(1000);

    expect(fixture.gateway.commands.length).toBeLessThanOrEqual(11);
  });

  it('sends no color from before an outage', async () => {
    await rebootGateway({
      onLost: () => fixture.dispatch(updateStrobeSettings({ customColor: BLUE })),
    });

    await advanceTime(3000);

    const colors = fixture.gateway.commands
      .filter(({ xy }) => xy)
      .map(({ xy }) => xy[0].toFixed(2));
    expect(new Set(colors)).toEqual(new Set(['0.15']));
  });

  it('resumes at a new gateway address and stores it', async () => {
    const port = await fixture.changeGatewayAddress();

    await waitUntilLost();
    await fixture.waitForNextCommand();

    expect(fixture.getState().gateway.port).toBe(port);
  });

  it('ends and asks for the code when the gateway has lost the credentials', async () => {
    fixture.gateway.expireCredentials();
    fixture.simulator.restart();

    await waitUntil(() => getConnectionStatus() === 'expired');

    expect(fixture.getState().session.mode).toBe('idle');
  });
});
