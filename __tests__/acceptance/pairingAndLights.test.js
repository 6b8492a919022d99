import { screen } from '@testing-library/react-native';
import { createColorHome } from '../../dev/fakeHomes';
import { chooseFoundGateway, submitCode } from '../support/pairingActions';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { readStoredText } from '../support/testServices';

it('1. Pairing: the correct code opens Lights with the bulbs of the gateway', async () => {
  const { gateway } = await renderApp({ isPaired: false, home: createColorHome(3) });
  await chooseFoundGateway();

  await submitCode(gateway.code);
  await advanceTime(1000);

  expect(screen.getAllByRole('checkbox', { name: /^Bulb \d/ })).toHaveLength(3);
});

it('2. Wrong code: "Code rejected" shows at once and nothing is stored', async () => {
  const { services } = await renderApp({ isPaired: false });
  await chooseFoundGateway();

  await submitCode('k7Qm2XbR9tLw4ZcE');
  await advanceTime(1000);

  expect(screen.getByText('Code rejected')).toBeOnTheScreen();
  expect(await readStoredText(services)).toBe('');
  expect(await services.secureStorage.readPsk()).toBeNull();
});

it('3. All off: three bulbs are off within 1 second', async () => {
  const { gateway } = await renderApp({ home: createColorHome(3) });

  await pressControl('All off', 'radio');
  await advanceTime(1000);

  expect(gateway.getLights().map((light) => light.on)).toEqual([false, false, false]);
});
