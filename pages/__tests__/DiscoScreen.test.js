import { fireEvent, screen } from '@testing-library/react-native';
import { openDisco, startDisco, tapTempo } from '../../__tests__/support/discoScreen';
import {
  advanceTime,
  dragSlider,
  getSlider,
  pressControl,
  setSwitch,
} from '../../__tests__/support/renderApp';
import { createColorHome } from '../../dev/fakeHomes';

const WARNING_TITLE = 'Flashing lights can cause seizures';

async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

describe('first use', () => {
  it('opens with the photosensitivity warning', async () => {
    await openDisco({ prefs: {} });

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('repeats a declined warning at Start', async () => {
    await openDisco({ prefs: {} });
    await pressControl('Not now');

    await pressControl('Start disco');

    expect(screen.getByText(WARNING_TITLE)).toBeOnTheScreen();
  });

  it('sends no command at Start after a declined warning', async () => {
    const { gateway } = await openDisco({ prefs: {} });
    await pressControl('Not now');

    await pressControl('Start disco');
    await advanceTime(1000);

    expect(gateway.commands).toEqual([]);
  });

  it('keeps listening in the background after the offer is accepted', async () => {
    const { services, setFault } = await openDisco({ prefs: {} });
    await pressControl('I understand');
    await pressControl('Start disco');

    await pressControl('Keep listening');
    await setFault('background', true);

    expect(services.microphone.isCapturing()).toBe(true);
  });
});

describe('microphone', () => {
  it('removes the explanation once the permission is granted', async () => {
    await openDisco({ microphonePermission: 'undetermined' });

    await pressControl('Allow microphone');

    expect(screen.queryByText('Let Glimbeat hear the music')).not.toBeOnTheScreen();
  });

  it('stays off while Disco is idle', async () => {
    const { services } = await openDisco();

    expect(services.microphone.isCapturing()).toBe(false);
  });

  it('restarts on Try again after a failure', async () => {
    const { services, setFault } = await startDisco();
    await setFault('microphoneFailing', true);
    await setFault('microphoneFailing', false);

    await pressControl('Try again');

    expect(services.microphone.isCapturing()).toBe(true);
  });
});

describe('sliders', () => {
  it.each([
    ['Sensitivity', 40, '40'],
    ['Silence threshold', -32, '−32 dB'],
    ['Saturation', 0, '0%'],
    ['Minimum', 127, '50%'],
    ['Maximum', 229, '90%'],
  ])('shows %s at %d as "%s"', async (name, value, expectedText) => {
    await openDisco();

    await dragSlider(name, value);

    expect(getSlider(name)).toHaveAccessibilityValue({ text: expectedText });
  });

  it('moves by a twentieth of the range on a screen reader swipe', async () => {
    await openDisco({ discoSettings: { sensitivity: 80 } });

    await performAccessibilityAction(getSlider('Sensitivity'), 'decrement');

    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: 75 });
  });

  it('stops at the end of the range on a screen reader swipe', async () => {
    await openDisco({ discoSettings: { sensitivity: 98 } });

    await performAccessibilityAction(getSlider('Sensitivity'), 'increment');

    expect(getSlider('Sensitivity')).toHaveAccessibilityValue({ now: 100 });
  });
});

describe('tempo', () => {
  it('shows from the second tap', async () => {
    await openDisco();

    await tapTempo({ tapCount: 2, intervalMs: 600 });

    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '100 BPM' });
  });

  it('counts a screen reader activation as a tap', async () => {
    await openDisco();
    await tapTempo({ tapCount: 1, intervalMs: 0 });
    await advanceTime(1000);

    await performAccessibilityAction(screen.getByRole('button', { name: 'Tap' }), 'activate');

    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: '60 BPM' });
  });

  it('is removed by Clear', async () => {
    await openDisco({ discoSettings: { tapBpm: 120 } });

    await pressControl('Clear');

    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ text: 'Not set' });
  });
});

describe('colors', () => {
  it('names the selected theme in the subtitle', async () => {
    await openDisco();

    await pressControl('Ocean', 'radio');

    expect(screen.getByText('3 lights · Ocean')).toBeOnTheScreen();
  });

  it('describes the color range in words', async () => {
    await openDisco();
    await pressControl('Color range', 'radio');

    await dragSlider('Color range start', 210);
    await dragSlider('Color range end', 330);

    expect(screen.getByText('Blue to pink')).toBeOnTheScreen();
  });

  it('returns from the color range to the previous theme', async () => {
    await openDisco();
    await pressControl('Forest', 'radio');
    await pressControl('Color range', 'radio');

    await pressControl('Theme', 'radio');

    expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();
  });
});

describe('style', () => {
  it('describes the selected transition', async () => {
    await openDisco();

    await pressControl('Smooth', 'radio');

    expect(screen.getByText('Each color fades into the next.')).toBeOnTheScreen();
  });

  it('offers the burst style once Auto Disco is on', async () => {
    await openDisco();

    await setSwitch('Auto Disco', true);

    expect(screen.getByRole('radio', { name: 'Strobe' })).toBeChecked();
  });
});

describe('lights', () => {
  it('leads to the Lights tab when none is selected', async () => {
    await openDisco({ home: createColorHome(0) });

    await pressControl('Choose lights');

    expect(screen.getByRole('tab', { name: 'Lights' })).toBeSelected();
  });

  it('counts the lights beyond the eight in the preview', async () => {
    await openDisco({ home: createColorHome(11) });

    expect(screen.getByText('+3 more')).toBeOnTheScreen();
  });
});
