import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { countBlinks, isLedLit, openDisco, startDisco } from '../../__tests__/support/discoScreen';
import { advanceTime, pressControl, setSwitch } from '../../__tests__/support/renderApp';
import { createColorHome } from '../../dev/fakeHomes';

/** The fake microphone plays 124 BPM. Its first loud passage starts after 11.6 s. */
const LOCK_TIME_MS = 7000;
const BEFORE_LOUD_PASSAGE_MS = 11_000;

const getBulbOpacity = () => getAnimatedStyle(screen.getByTestId('lit-glass')).opacity;

/** Calls `readSample` every 50 ms for `durationMs` and returns the results. */
async function collectSamples(readSample, durationMs) {
  const samples = [];
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    await advanceTime(50);
    samples.push(readSample());
  }
  return samples;
}

describe('status', () => {
  it('shows the detected tempo once beat sync locks', async () => {
    await startDisco();

    await advanceTime(LOCK_TIME_MS);

    expect(screen.getByText('On the beat')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '124 BPM' });
  });

  it('blinks the tempo LED on each detected beat', async () => {
    await startDisco();
    await advanceTime(LOCK_TIME_MS);

    const blinkCount = await countBlinks('Tempo', 2900);

    expect(blinkCount).toBe(6);
  });

  it('drops the lock when Beat sync is switched off', async () => {
    await startDisco();
    await advanceTime(LOCK_TIME_MS);

    await setSwitch('Beat sync', false);
    await advanceTime(1000);

    expect(screen.queryByText('On the beat')).not.toBeOnTheScreen();
  });

  it('blinks the change indicator once for each light change', async () => {
    const { gateway } = await startDisco({ home: createColorHome(1) });
    await advanceTime(LOCK_TIME_MS);
    gateway.clearCommands();

    const blinkCount = await countBlinks('Change indicator', 2900);

    expect(gateway.commands).toHaveLength(6);
    expect(blinkCount).toBe(6);
  });

  it('switches the silence indicator off at Stop', async () => {
    const { setFault } = await startDisco();
    await setFault('silence', true);
    await advanceTime(1000);

    await pressControl('Stop disco');
    await advanceTime(100);

    expect(isLedLit('Silence indicator')).toBe(false);
  });

  it('asks for a tempo when it runs without a microphone', async () => {
    await startDisco({ microphonePermission: 'denied' });

    expect(screen.getByText('Tap the tempo to begin')).toBeOnTheScreen();
  });

  it('shows Paused while the gateway is lost', async () => {
    const { setFault } = await startDisco();

    await setFault('wifiOff', true);
    await advanceTime(3000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});

describe('light preview', () => {
  it('is dark while Disco is idle', async () => {
    await openDisco({ home: createColorHome(1) });

    await advanceTime(500);

    expect(getBulbOpacity()).toBe(0);
  });

  it('takes the color sent to the light', async () => {
    const discoSettings = { themeId: null, hueStart: 0, hueEnd: 0, saturation: 0 };
    await startDisco({ home: createColorHome(1), discoSettings });

    await advanceTime(2000);

    expect(screen.getByTestId('lit-glass')).toHaveAnimatedStyle({
      backgroundColor: 'rgba(255, 255, 255, 1)',
    });
  });

  it('stays lit through the dark phases of a strobe burst', async () => {
    const discoSettings = { autoDisco: true };
    const { gateway } = await startDisco({ home: createColorHome(1), discoSettings });
    await advanceTime(BEFORE_LOUD_PASSAGE_MS);

    const samples = await collectSamples(
      () => ({ isOn: gateway.getLight(65537).on, opacity: getBulbOpacity() }),
      4000,
    );

    expect(samples.map(({ isOn }) => isOn)).toContain(false);
    expect(Math.min(...samples.map(({ opacity }) => opacity))).toBeGreaterThan(0.95);
  });
});

describe('rendering', () => {
  it('commits at most once a second while audio frames, beats and light changes arrive', async () => {
    const onRender = jest.fn();
    const wrapper = ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    );
    const { gateway } = await startDisco({ wrapper });
    await advanceTime(LOCK_TIME_MS);
    gateway.clearCommands();
    onRender.mockClear();

    // One act() per audio frame, so that React cannot batch the updates of several frames.
    const commitCounts = await collectSamples(() => onRender.mock.calls.length, 10_000);

    expect(gateway.commands.length).toBeGreaterThan(50);
    expect(commitCounts.at(-1)).toBeLessThanOrEqual(10);
  });
});
