import { screen } from '@testing-library/react-native';
import { advanceTime } from '../support/renderApp';
import { collectFlashes, openStrobe, setKeepStrobing } from '../support/strobeScreen';

const BANNER_TEXT = 'Gateway lost – retrying';

async function loseWifiDuringStrobe() {
  const app = await openStrobe();
  await setKeepStrobing(true);
  await advanceTime(1000);
  await app.setFault('wifiOff', true);
  await advanceTime(3000);
  return app;
}

describe('Strobe through a lost Wi-Fi connection', () => {
  it('shows the banner while Wi-Fi is off', async () => {
    await loseWifiDuringStrobe();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it('resumes flashing after Wi-Fi returns', async () => {
    const { gateway, setFault } = await loseWifiDuringStrobe();

    await setFault('wifiOff', false);
    await advanceTime(2000);

    expect(await collectFlashes(gateway, 2000)).toHaveLength(6);
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});
