import { fireEvent, screen } from '@testing-library/react-native';
import { chooseFoundGateway, submitCode } from '../../__tests__/support/pairingActions';
import { advanceTime, pressControl, renderApp } from '../../__tests__/support/renderApp';

const NOT_REACHABLE = 'Gateway not reachable – same Wi-Fi?';
const SEARCH_MS = 5000;

const renderSetup = (options) => renderApp({ isPaired: false, startupMs: SEARCH_MS, ...options });

async function submitAddress(address) {
  await pressControl('Enter an IP address');
  fireEvent.changeText(screen.getByLabelText('Gateway IP address'), address);
  await pressControl('Continue');
}

async function searchAgain() {
  await pressControl('Search again');
  await advanceTime(SEARCH_MS);
}

describe('Setup', () => {
  it('names the supported gateway when none is found', async () => {
    const { setFault } = await renderSetup();
    await setFault('gatewayDropping', true);

    await searchAgain();

    expect(screen.getByText(/IKEA TRÅDFRI gateway \(E1526\)/)).toBeOnTheScreen();
  });

  it('shows a banner with a retry button without Wi-Fi', async () => {
    const { setFault } = await renderSetup();

    await setFault('wifiOff', true);

    expect(screen.getByText('No Wi-Fi')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('searches again when Wi-Fi returns', async () => {
    const { setFault } = await renderSetup();
    await setFault('wifiOff', true);

    await setFault('wifiOff', false);

    expect(screen.getByText('gw-b072bf25a1c4 · 192.168.1.24')).toBeOnTheScreen();
  });

  it('links to the system settings when local network access is denied', async () => {
    const { services, setFault } = await renderSetup();
    await setFault('localNetworkDenied', true);
    await searchAgain();

    await pressControl('Open Settings');

    expect(services.links.getSettingsOpenCount()).toBe(1);
  });

  it('pairs with a pasted address and code', async () => {
    const { gateway } = await renderSetup();

    await submitAddress(' 192.168.1.24:5684 ');
    await submitCode(` ${gateway.code}\n`);
    await advanceTime(2000);

    expect(screen.getByText('Sofa lamp')).toBeOnTheScreen();
  });

  it('names what is wrong with an address', async () => {
    await renderSetup();

    await submitAddress('192.168.1.300');

    expect(screen.getByText('Each of the four numbers must be 255 or less.')).toBeOnTheScreen();
  });

  it.each(['all-on', 'all-off', 'mood', 'disco'])(
    'opens for lights://%s when unpaired',
    async (name) => {
      await renderSetup({ initialUrl: `lights://${name}` });

      expect(screen.getByRole('button', { name: 'Enter an IP address' })).toBeOnTheScreen();
    },
  );
});

describe('Pair', () => {
  it('warns of characters that look alike', async () => {
    await renderSetup();

    await chooseFoundGateway();

    expect(screen.getByText(/zero and the letter O/)).toBeOnTheScreen();
  });

  it('gives the length of an incomplete code', async () => {
    await renderSetup();
    await chooseFoundGateway();

    await submitCode('k7Qm 2XbR');

    expect(screen.getByText('The code has 16 characters. You entered 8.')).toBeOnTheScreen();
  });

  it('reports a silent gateway at 10 seconds', async () => {
    const { gateway, setFault } = await renderSetup();
    await chooseFoundGateway();
    await setFault('gatewayDropping', true);

    await submitCode(gateway.code);
    await advanceTime(9900);
    const earlyMessage = screen.queryByText(NOT_REACHABLE);
    await advanceTime(100);

    expect(earlyMessage).toBeNull();
    expect(screen.getByText(NOT_REACHABLE)).toBeOnTheScreen();
  });

  it('asks for the code again when the credentials have expired', async () => {
    const { gateway } = await renderApp();

    gateway.expireCredentials();
    await advanceTime(20_000);

    expect(screen.getByText('The gateway needs its code again')).toBeOnTheScreen();
  });

  it('pairs again with a gateway whose address changed as well', async () => {
    const { gateway } = await renderApp();
    gateway.expireCredentials();
    gateway.configure({ host: '192.168.1.99' });
    await advanceTime(40_000);

    await submitCode(gateway.code);
    await advanceTime(2000);

    expect(screen.getByText('4 of 7 selected')).toBeOnTheScreen();
  });
});
