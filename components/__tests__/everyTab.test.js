import { act, screen } from '@testing-library/react-native';
import { openDisco, startDisco } from '../../__tests__/support/discoScreen';
import { advanceTime, openTab, pressControl, renderApp } from '../../__tests__/support/renderApp';
import * as lightColor from '../../utils/lightColor';

const LOST_MESSAGE = 'Gateway lost – retrying';
const LOSS_DETECTION_MS = 3000;

async function loseConnection({ setFault }) {
  await setFault('wifiOff', true);
  await advanceTime(LOSS_DETECTION_MS);
}

describe('ActiveModeBar', () => {
  it.each(['Lights', 'Strobe', 'Mood', 'Themes'])(
    'stops Disco from the %s tab',
    async (tabName) => {
      const { services } = await startDisco();
      await openTab(tabName);

      await pressControl('Stop disco');

      expect(services.microphone.isCapturing()).toBe(false);
      expect(screen.queryByText('Disco is running')).not.toBeOnTheScreen();
    },
  );

  it('is absent from the tab of the running mode', async () => {
    await startDisco();

    expect(screen.queryByText('Disco is running')).not.toBeOnTheScreen();
  });

  it('names the theme and the tempo', async () => {
    await startDisco({ discoSettings: { tapBpm: 96 } });

    await openTab('Themes');

    expect(screen.getByText('Party · 96 BPM')).toBeOnTheScreen();
  });

  it('opens the tab of the running mode', async () => {
    await startDisco();
    await openTab('Lights');

    await pressControl(/Disco is running/);

    expect(screen.getByRole('tab', { name: 'Disco' })).toBeSelected();
  });

  it('says that the mode is paused while the gateway is lost', async () => {
    const app = await startDisco();
    await openTab('Lights');

    await loseConnection(app);

    expect(screen.getByText('Disco is paused')).toBeOnTheScreen();
  });
});

describe('ConnectionBanner', () => {
  it.each(['Lights', 'Disco', 'Strobe', 'Mood', 'Themes'])(
    'shows on the %s tab',
    async (tabName) => {
      await loseConnection(await openDisco());

      await openTab(tabName);

      expect(screen.getByRole('alert', { name: LOST_MESSAGE })).toBeOnTheScreen();
    },
  );

  it('reconnects on Retry now, before the next automatic retry', async () => {
    const app = await openDisco();
    await loseConnection(app);
    app.gateway.configure({ isDropping: false });

    await pressControl('Retry now');

    expect(screen.queryByText(LOST_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('ToastHost', () => {
  async function openUnknownLink() {
    const { services } = await renderApp();
    await act(async () => services.links.openUrl('lights://unknown'));
  }

  it('shows an error', async () => {
    await openUnknownLink();

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('hides the toast after 4 s', async () => {
    await openUnknownLink();

    await advanceTime(4000);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('hides the toast when it is pressed', async () => {
    await openUnknownLink();

    await pressControl(/./, 'alert');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('a render error', () => {
  /** The preview reads each light when Disco comes into view. */
  async function crashDuringDisco() {
    const app = await startDisco();
    await openTab('Themes');
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(lightColor, 'getLightHex').mockImplementationOnce(() => {
      throw new Error('Simulated defect');
    });
    await openTab('Disco');
    return app;
  }

  afterEach(() => console.error.mockRestore());

  it('shows the crash screen', async () => {
    await crashDuringDisco();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('stops the mode', async () => {
    const { services } = await crashDuringDisco();

    expect(services.microphone.isCapturing()).toBe(false);
  });

  it('returns to the tabs on Restart', async () => {
    await crashDuringDisco();

    await pressControl('Restart Glimbeat');

    expect(screen.getByRole('tab', { name: 'Lights' })).toBeSelected();
  });
});
