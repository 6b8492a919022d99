import { stopMode } from '../../store/thunks/sessionThunks';
import { startNetworkFixture } from './networkFixture';
import { advanceTime } from './steppedClock';

describe.each([
  ['10% loss', { lossRate: 0.1 }],
  ['duplicates', { duplicateRate: 0.5 }],
  ['reordering', { reorderRate: 0.2 }],
  ['loss, duplicates and reordering', { lossRate: 0.1, duplicateRate: 0.1, reorderRate: 0.1 }],
])('over UDP with %s', (_title, relayOptions) => {
  let fixture;

  beforeEach(async () => {
    fixture = await startNetworkFixture(relayOptions);
  });

  afterEach(() => fixture.close());

  it('pairs and lists every bulb', async () => {
    const status = await fixture.pair();
    await fixture.waitForLights();

    expect(status).toBe('paired');
    expect(fixture.getState().lights.items).toHaveLength(3);
    expect(fixture.getFaultCount()).toBeGreaterThan(0);
  });

  it('rejects a wrong code', async () => {
    expect(await fixture.pair('WrongCode0000000')).toBe('rejected');
  });

  it('runs a mode without losing the connection', async () => {
    await fixture.pairAndStartStrobe();
    fixture.connectionStatuses.clear();

    await advanceTime(10_000);

    expect(fixture.connectionStatuses).not.toContain('lost');
    expect(fixture.gateway.commands.length).toBeGreaterThan(20);
  });

  it('restores every bulb when the mode stops', async () => {
    await fixture.pairAndStartStrobe();
    await advanceTime(2000);

    fixture.dispatch(stopMode());
    await advanceTime(4000);

    expect(fixture.gateway.getLights()).toMatchObject(Array(3).fill({ on: true, brightness: 200 }));
  });
});
