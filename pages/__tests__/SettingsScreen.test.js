import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeControl,
  pickOption,
  pressControl,
  renderApp,
} from '../../__tests__/support/renderApp';
import { createColorHome } from '../../dev/fakeHomes';
import { createStorageDriver } from '../../store/persistence/storageDriver';

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

async function readStoredPrefs({ storage }) {
  await advanceTime(1000);
  return createStorageDriver(storage).getItem('prefs');
}

describe('gateway', () => {
  it('shows the address and the reply time', async () => {
    await renderSettings();

    expect(screen.getByText('192.168.1.24 · Answers in 0 ms')).toBeOnTheScreen();
  });

  it('updates the reply time while the screen is open', async () => {
    const { setFault } = await renderSettings();

    await setFault('gatewaySlow', true);
    await advanceTime(12_000);

    expect(screen.getByText(/Answers in \d{2,3} ms/)).toBeOnTheScreen();
  });

  it('shows a lost connection', async () => {
    const { setFault } = await renderSettings();

    await setFault('wifiOff', true);
    await advanceTime(3000);

    expect(screen.getByText('192.168.1.24 · Not reachable')).toBeOnTheScreen();
  });

  it('opens Setup after a confirmed unpair', async () => {
    await renderSettings();
    await pressControl('Unpair');

    await pressControl('Unpair gateway');

    expect(screen.getByRole('button', { name: 'Enter an IP address' })).toBeOnTheScreen();
  });

  it('stays paired when the unpair is cancelled', async () => {
    const { services } = await renderSettings();
    await pressControl('Unpair');

    await pressControl('Cancel');

    expect(await services.secureStorage.readPsk()).not.toBeNull();
  });
});

describe('preferences', () => {
  it('stores the gateway speed', async () => {
    const { services } = await renderSettings();

    await pickOption('Gateway speed', 'fast');

    expect(await readStoredPrefs(services)).toMatchObject({ rateLimitPreset: 'fast' });
  });

  it.each([
    ['Background listening', 'switch', true, { backgroundListening: true }],
    ['Restore lights', 'switch', false, { shouldRestoreLights: false }],
    ['Light timing', 'adjustable', 220, { latencyCompensationMs: 220 }],
  ])('stores %s', async (name, role, value, expectedPrefs) => {
    const { services } = await renderSettings();

    await changeControl(role, name, value);

    expect(await readStoredPrefs(services)).toMatchObject(expectedPrefs);
  });
});

describe('background listening without the microphone', () => {
  const stored = { prefs: { backgroundListening: true } };

  it('links to the system settings after a denial', async () => {
    const { services } = await renderSettings({ stored, microphonePermission: 'denied' });

    await pressControl('Open Settings');

    expect(services.links.getSettingsOpenCount()).toBe(1);
  });

  it('removes the notice once the permission is granted', async () => {
    await renderSettings({ stored, microphonePermission: 'undetermined' });

    await pressControl('Allow microphone');

    expect(screen.queryByText('Microphone access is off')).toBeNull();
  });
});

describe('shortcuts', () => {
  it.each([
    ['All on', 'lights://all-on'],
    ['All off', 'lights://all-off'],
    ['Start mood', 'lights://mood'],
    ['Start disco', 'lights://disco'],
  ])('copies the link of %s', async (name, expectedUrl) => {
    const { services } = await renderSettings();
    await pressControl(name);

    await pressControl('Copy link');

    expect(services.clipboard.getText()).toBe(expectedUrl);
  });

  it('runs the action on Try it', async () => {
    const { gateway } = await renderSettings({ home: createColorHome(2) });
    await pressControl('All off');

    await pressControl('Try it');
    await advanceTime(1000);

    expect(gateway.getLights().map((light) => light.on)).toEqual([false, false]);
  });

  it('gives the Siri steps on iOS', async () => {
    await renderSettings({ platform: 'ios' });

    await pressControl('Start disco');

    expect(screen.getByText('Say “Hey Siri, Disco time”.')).toBeOnTheScreen();
  });

  it('gives the launcher steps on Android', async () => {
    await renderSettings({ platform: 'android' });

    await pressControl('Start disco');

    expect(screen.getByText(/Tap “Start disco” to run it/)).toBeOnTheScreen();
  });

  it('mentions no voice control on Android', async () => {
    await renderSettings({ platform: 'android' });

    await pressControl('Start disco');

    expect(screen.queryByText(/voice|Siri|Assistant/i)).toBeNull();
  });
});

describe('about', () => {
  it('shows the app version', async () => {
    await renderSettings();

    expect(screen.getByText(/^Glimbeat \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  it('opens the privacy and safety page', async () => {
    await renderSettings();

    await pressControl('Privacy and safety');

    expect(screen.getByText('Sound is never recorded')).toBeOnTheScreen();
  });
});
