import { screen } from '@testing-library/react-native';
import { createColorHome } from '../../dev/fakeHomes';
import { chooseFoundGateway, submitCode } from '../support/pairingActions';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { readStoredText } from '../support/testServices';

it('lists the bulbs of the gateway after pairing with the correct code', async () => {
  const { gateway } = await renderApp({ isPaired: false, home: createColorHome(3) });
  await chooseFoundGateway();

  await submitCode(gateway.code);
  await advanceTime(1000);

  expect(screen.getAllByRole('checkbox', { name: /^Bulb \d/ })).toHaveLength(3);
});

it('shows "Code rejected" and stores nothing for a wrong code', async () => {
  const { services } = await renderApp({ isPaired: false });
  await chooseFoundGateway();

  await submitCode('k7Qm2XbR9tLw4ZcE');
  await advanceTime(1000);

  expect(screen.getByText('Code rejected')).toBeOnTheScreen();
  expect(await readStoredText(services)).toBe('');
  expect(await services.secureStorage.readPsk()).toBeNull();
});

it('switches three bulbs off within 1 second of All off', async () => {
  const { gateway } = await renderApp({ home: createColorHome(3) });

  await pressControl('All off', 'radio');
  await advanceTime(1000);

  expect(gateway.getLights().map((light) => light.on)).toEqual([false, false, false]);
});
