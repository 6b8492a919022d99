import { screen } from '@testing-library/react-native';
import { countBlinks, isLedLit, openDisco, startDisco, tapTempo } from '../support/discoScreen';
import { advanceTime, dragSlider, getSlider, pressControl } from '../support/renderApp';

describe('microphone denied', () => {
  it('explains that the music cannot be heard', async () => {
    await openDisco({ microphonePermission: 'denied' });

    expect(screen.getByText('Glimbeat can’t hear the music')).toBeOnTheScreen();
  });

  it('links to the system settings', async () => {
    const { services } = await openDisco({ microphonePermission: 'denied' });

    await pressControl('Open Settings');

    expect(services.links.getSettingsOpenCount()).toBe(1);
  });

  it('changes the lights at the tapped tempo', async () => {
    const { gateway } = await startDisco({ microphonePermission: 'denied' });
    await tapTempo({ tapCount: 5, intervalMs: 500 });
    await advanceTime(1100);
    gateway.clearCommands();

    await advanceTime(2000);

    expect(gateway.commands.filter(({ lightId }) => lightId === 65537)).toHaveLength(4);
  });
});

describe('five taps at 0.5 s intervals', () => {
  it('read 120 BPM', async () => {
    await openDisco();

    await tapTempo({ tapCount: 5, intervalMs: 500 });

    expect(screen.getByLabelText('Tempo')).toHaveTextContent('120BPM');
  });

  it('blink the LED twice a second', async () => {
    await openDisco();
    await tapTempo({ tapCount: 5, intervalMs: 500 });
    await advanceTime(300);

    const blinkCount = await countBlinks('Tempo', 3000);

    expect(blinkCount).toBe(6);
  });
});

describe('silence below -40 dB', () => {
  async function stopMusicDuringDisco() {
    const { gateway, setFault } = await startDisco({
      discoSettings: { silenceDb: -40, minBri: 30 },
    });
    await advanceTime(1000);
    await setFault('silence', true);
    await advanceTime(2000);
    return gateway;
  }

  it('dims the bulbs to minBri', async () => {
    const gateway = await stopMusicDuringDisco();

    expect(gateway.getLights().map(({ brightness }) => brightness)).toEqual([30, 30, 30]);
  });

  it('holds the bulbs there', async () => {
    const gateway = await stopMusicDuringDisco();
    gateway.clearCommands();

    await advanceTime(3000);

    expect(gateway.commands).toEqual([]);
  });

  it('lights the silence indicator', async () => {
    await stopMusicDuringDisco();

    expect(isLedLit('Silence indicator')).toBe(true);
    expect(screen.getByLabelText('Silence indicator')).toHaveAccessibilityValue({ text: 'Lit' });
  });
});

describe('slider limit', () => {
  it('moves minBri from 100 to 50 when maxBri is dragged to 50', async () => {
    await openDisco({ discoSettings: { minBri: 100 } });

    await dragSlider('Maximum', 50);

    expect(getSlider('Minimum')).toHaveAccessibilityValue({ now: 50 });
  });
});
