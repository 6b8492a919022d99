import { act, fireEvent, screen } from '@testing-library/react-native';
import { openMood, startMood } from '../../__tests__/support/moodScreen';
import {
  advanceTime,
  dragSlider,
  getSlider,
  pickOption,
  pressControl,
  setSwitch,
} from '../../__tests__/support/renderApp';
import { createColorHome } from '../../dev/fakeHomes';
import { convertHsvToXy } from '../../utils/color';

const FIRST_LIGHT_ID = 65537;
const PAUSE_NOTE = /Mood pauses when you leave Glimbeat/;

async function getSettledColor(gateway) {
  await advanceTime(2000);
  return gateway.getLight(FIRST_LIGHT_ID).colorXY;
}

describe('the controls of a running Mood', () => {
  it('applies the chosen theme', async () => {
    const { gateway } = await startMood();

    await pressControl('Party', 'radio');

    expect(await getSettledColor(gateway)).toEqual(convertHsvToXy({ h: 340, s: 100 }));
  });

  it('applies the color range', async () => {
    const { gateway } = await startMood();
    await pressControl('Color range', 'radio');

    await dragSlider('Color range start', 120);

    expect(await getSettledColor(gateway)).toEqual(convertHsvToXy({ h: 120, s: 100 }));
  });

  it('applies the intensity', async () => {
    const { gateway } = await startMood();

    await dragSlider('Intensity', 0);

    expect(await getSettledColor(gateway)).toEqual(convertHsvToXy({ h: 0, s: 0 }));
  });

  it('applies the brightness', async () => {
    const { gateway } = await startMood();

    await dragSlider('Brightness', 60);
    await advanceTime(2000);

    expect(gateway.getLight(FIRST_LIGHT_ID).brightness).toBe(60);
  });

  it('shows the new policy after a shake, once shake is switched on', async () => {
    const { services } = await startMood({ random: () => 0.9 });
    await setSwitch('Shake to shuffle', true);
    await advanceTime(0);

    await act(async () => services.accelerometer.emitShake());

    expect(screen.getByText('Shuffled. Same color on all bulbs: Frequent')).toBeOnTheScreen();
  });
});

describe('the idle screen', () => {
  it('offers Choose lights without a bulb', async () => {
    await openMood({ home: createColorHome(0) });

    expect(screen.getByRole('button', { name: 'Choose lights' })).toBeOnTheScreen();
  });

  it('shows a stored cycle time that is not a preset', async () => {
    await openMood({ moodSettings: { cycleSec: 90 } });

    expect(screen.getByText('90 sec')).toBeOnTheScreen();
  });

  it('says on iOS that Mood pauses when the app is left', async () => {
    await openMood({ platform: 'ios' });

    expect(screen.getByText(PAUSE_NOTE)).toBeOnTheScreen();
  });

  it('has no note about pausing on Android', async () => {
    await openMood({ platform: 'android' });

    expect(screen.queryByText(PAUSE_NOTE)).not.toBeOnTheScreen();
  });
});

describe('the countdowns', () => {
  it('counts down to the next colors', async () => {
    await startMood();

    await pickOption('Change every', 600);
    await advanceTime(3000);

    expect(screen.getByText('Next colors in 9:57')).toBeOnTheScreen();
  });

  it('counts down the sleep timer', async () => {
    await startMood();

    await pickOption('Sleep timer', 30);
    await advanceTime(3000);

    expect(screen.getByText('Off in 29:57')).toBeOnTheScreen();
  });

  it('drops the sleep countdown when the timer is switched off', async () => {
    await startMood({ moodSettings: { sleepMin: 15 } });

    await pickOption('Sleep timer', null);

    expect(screen.queryByText(/^Off in/)).not.toBeOnTheScreen();
  });

  it('shows the fade after the deadline', async () => {
    await startMood({ moodSettings: { sleepMin: 15 } });

    jest.setSystemTime(Date.now() + 15 * 60_000);
    await advanceTime(1000);

    expect(screen.getByText('Fading out')).toBeOnTheScreen();
  });
});

describe('the dimmed screen', () => {
  const queryDimmedScreen = () => screen.queryByRole('button', { name: 'Wake the screen' });

  async function waitUntilDimmed() {
    const app = await startMood({ moodSettings: { sleepMin: 15, cycleSec: 600 } });
    await advanceTime(30_000);
    return app;
  }

  it('shows only the countdown after 30 s without a touch', async () => {
    await waitUntilDimmed();

    expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['Off in 14:30']);
  });

  it('does not appear without a sleep timer', async () => {
    await startMood({ moodSettings: { cycleSec: 600 } });

    await advanceTime(30_000);

    expect(queryDimmedScreen()).not.toBeOnTheScreen();
  });

  it('is postponed by a touch', async () => {
    await startMood({ moodSettings: { sleepMin: 15, cycleSec: 600 } });
    await advanceTime(20_000);

    fireEvent(getSlider('Brightness'), 'startShouldSetResponderCapture');
    await advanceTime(29_000);

    expect(queryDimmedScreen()).not.toBeOnTheScreen();
  });

  it('wakes at a touch, with Mood still running', async () => {
    await waitUntilDimmed();

    await pressControl('Wake the screen');

    expect(screen.getByRole('button', { name: 'Stop mood' })).toBeOnTheScreen();
  });

  it('returns 30 s after it was woken', async () => {
    await waitUntilDimmed();
    await pressControl('Wake the screen');

    await advanceTime(30_000);

    expect(queryDimmedScreen()).toBeOnTheScreen();
  });

  it('is gone when the user returns to the app', async () => {
    const { setFault } = await waitUntilDimmed();

    await setFault('background', true);
    await setFault('background', false);

    expect(queryDimmedScreen()).not.toBeOnTheScreen();
  });
});
