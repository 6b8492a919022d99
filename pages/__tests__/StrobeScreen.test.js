import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, dragSlider, openTab, pressControl } from '../../__tests__/support/renderApp';
import {
  cancelHold,
  collectFlashes,
  holdButton,
  openStrobe,
  releaseButton,
  scrollFromButton,
  setKeepStrobing,
} from '../../__tests__/support/strobeScreen';
import { createColorHome } from '../../dev/fakeHomes';
import { convertHsvToXy } from '../../utils/color';

const queryStopButton = () => screen.queryByRole('button', { name: 'Stop strobe' });

async function getFirstFlashColor(gateway) {
  await setKeepStrobing(true);
  const [{ xy }] = await collectFlashes(gateway, 500);
  return xy;
}

describe('warnings', () => {
  it('opens with the photosensitivity warning on first use', async () => {
    await openStrobe({ prefs: {} });

    expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  });

  it('sends nothing for a hold after the warning was declined', async () => {
    const { gateway } = await openStrobe({ prefs: {} });
    await pressControl('Not now');

    await holdButton();
    await advanceTime(1000);

    expect(gateway.commands).toEqual([]);
  });

  it('repeats the warning under the rate', async () => {
    await openStrobe();

    expect(screen.getByText(/The risk rises above 3 flashes a second/)).toBeOnTheScreen();
  });

  it('states that some bulbs cannot flash sharply', async () => {
    await openStrobe();

    expect(screen.getByText(/Some bulbs cannot flash sharply/)).toBeOnTheScreen();
  });
});

describe('the hold button', () => {
  it('flashes the bulbs while it is held', async () => {
    const { gateway } = await openStrobe();

    await holdButton();

    expect(await collectFlashes(gateway, 1200)).toHaveLength(3);
  });

  it.each([
    ['released', releaseButton],
    ['cancelled', cancelHold],
  ])('stops when the gesture is %s', async (_, endGesture) => {
    const { gateway } = await openStrobe();
    await holdButton();

    await endGesture();

    expect(await collectFlashes(gateway, 1000)).toEqual([]);
  });

  it('starts nothing when the finger scrolls the page', async () => {
    const { gateway } = await openStrobe();

    await scrollFromButton();
    await advanceTime(1000);

    expect(gateway.commands).toEqual([]);
  });

  it('returns to the mode that it interrupted', async () => {
    await openStrobe();
    await openTab('Mood');
    await pressControl('Start mood');
    await openTab('Strobe');

    await holdButton();
    await releaseButton();

    expect(screen.getByText('Mood is running')).toBeOnTheScreen();
  });

  it('leaves a toggled strobe running', async () => {
    await openStrobe();
    await setKeepStrobing(true);

    await holdButton();
    await releaseButton();

    expect(queryStopButton()).toBeOnTheScreen();
  });

  it.each([
    ['VoiceOver', 'accessibilityTap'],
    ['TalkBack', 'accessibilityAction'],
  ])('starts the strobe at a double tap in %s', async (_, eventName) => {
    await openStrobe();

    fireEvent(screen.getByRole('button', { name: 'Hold to strobe' }), eventName);
    await advanceTime(0);

    expect(queryStopButton()).toBeOnTheScreen();
  });
});

describe('starting and stopping', () => {
  it('stops when the switch is turned off', async () => {
    await openStrobe();
    await setKeepStrobing(true);

    await setKeepStrobing(false);

    expect(queryStopButton()).not.toBeOnTheScreen();
  });

  it('turns the switch off at Stop', async () => {
    await openStrobe();
    await setKeepStrobing(true);

    await pressControl('Stop strobe');

    expect(screen.getByRole('switch', { name: 'Keep strobing' })).not.toBeChecked();
  });

  it('offers Choose lights in place of the hold button without a bulb', async () => {
    await openStrobe({ home: createColorHome(0) });

    expect(screen.getByRole('button', { name: 'Choose lights' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hold to strobe' })).toBeDisabled();
  });
});

describe('colors', () => {
  it('flashes the custom color from the wheel', async () => {
    const { gateway } = await openStrobe({
      strobeSettings: { customColor: { h: 105, s: 100, v: 100 } },
    });
    await pressControl('Custom', 'radio');

    fireEvent(screen.getByRole('adjustable', { name: 'Color wheel' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await getFirstFlashColor(gateway)).toEqual(convertHsvToXy({ h: 120, s: 100 }));
  });

  it('flashes the chosen theme', async () => {
    const { gateway } = await openStrobe();
    await pressControl('Theme', 'radio');

    await pressControl('Ocean', 'radio');

    expect(await getFirstFlashColor(gateway)).toEqual(convertHsvToXy({ h: 236, s: 100 }));
  });
});

describe('the status', () => {
  it.each([
    [1, 'Flashing once a second', 'Every selected bulb joins each flash'],
    [3, 'Flashing 3 times a second', 'Bulbs take turns so your gateway keeps up'],
    [10, 'Slowed to 5 flashes a second', 'Bulbs take turns so your gateway keeps up'],
  ])('at %i Hz reads "%s" and "%s"', async (rateHz, title, detail) => {
    await openStrobe();
    await dragSlider('Rate', rateHz);

    await setKeepStrobing(true);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  it('shows the rate that a slow gateway allows', async () => {
    const { gateway } = await openStrobe();
    await setKeepStrobing(true);

    gateway.configure({ delayMs: 250 });
    await advanceTime(6000);

    expect(screen.getByText('Slowed to 2 flashes a second')).toBeOnTheScreen();
  });

  it('shows the pause while the gateway is lost', async () => {
    const { setFault } = await openStrobe();
    await setKeepStrobing(true);

    await setFault('gatewayDropping', true);
    await advanceTime(5000);

    expect(screen.getByText('Continues when your gateway is back')).toBeOnTheScreen();
  });
});
