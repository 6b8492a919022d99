import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../__tests__/support/renderApp';
import { createColorHome } from '../../dev/fakeHomes';

const getCheckbox = (name) => screen.getByRole('checkbox', { name });

it.each([
  'Sofa lamp, On · 79%, Color',
  'Ceiling, On · 79%, Warm to cool',
  'Pantry, Off, White',
  'Counter, Unreachable, Color',
  'Living room, 4 bulbs · On',
  'Kitchen, 3 bulbs · 1 on',
])('lists "%s"', async (label) => {
  await renderApp();

  expect(getCheckbox(label)).toBeOnTheScreen();
});

it('shows a partly selected group as mixed', async () => {
  await renderApp();

  expect(getCheckbox(/^Living room/)).toBePartiallyChecked();
});

it('selects every bulb of a mixed group', async () => {
  await renderApp();

  await pressControl(/^Living room/, 'checkbox');

  expect(getCheckbox(/^Ceiling/)).toBeChecked();
});

it('says what to do when the last bulb is deselected', async () => {
  await renderApp({ home: createColorHome(1) });

  await pressControl(/^Bulb 1/, 'checkbox');

  expect(screen.getByText('Select the bulbs for your show')).toBeOnTheScreen();
});

it('says what to do when only an unreachable bulb is selected', async () => {
  await renderApp({ stored: { selection: { lightIds: [], updatedAt: 1 } } });

  await pressControl(/^Counter/, 'checkbox');

  expect(screen.getByText('Select a bulb that is reachable')).toBeOnTheScreen();
});

it('switches a bulb when its icon is pressed', async () => {
  const { gateway } = await renderApp();

  await pressControl('Sofa lamp power', 'switch');
  await advanceTime(500);

  expect(gateway.getLight(65537).on).toBe(false);
  expect(getCheckbox('Sofa lamp, Off, Color')).toBeOnTheScreen();
});

it('names a bulb that the gateway cannot switch', async () => {
  const { gateway } = await renderApp();
  gateway.removeLight(65537);

  await pressControl('Sofa lamp power', 'switch');
  await advanceTime(500);

  expect(screen.getByText('The gateway couldn’t switch Sofa lamp.')).toBeOnTheScreen();
});

it('highlights neither All on nor All off while the bulbs differ', async () => {
  await renderApp();

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it('highlights All on once every reachable bulb is on', async () => {
  await renderApp();

  await pressControl('All on', 'radio');
  await advanceTime(1000);

  expect(screen.getByRole('radio', { name: 'All on' })).toBeChecked();
});

it('suggests pairing a missing bulb again', async () => {
  await renderApp();

  expect(screen.getByText(/Missing a bulb\? Pair it with the gateway again/)).toBeOnTheScreen();
});

it('has an empty state', async () => {
  await renderApp({ home: createColorHome(0) });

  expect(screen.getByText('No bulbs found on this gateway')).toBeOnTheScreen();
});

it('reads the list again on refresh', async () => {
  const { gateway } = await renderApp();
  gateway.removeLight(65537);

  await pressControl('Refresh');
  await advanceTime(2000);

  expect(screen.queryByText('Sofa lamp')).toBeNull();
});

describe('a failed refresh', () => {
  async function failRefresh() {
    const { setFault } = await renderApp();
    await setFault('gatewayRefusing', true);
    await pressControl('Refresh');
    await advanceTime(2000);
  }

  it('shows an error', async () => {
    await failRefresh();

    expect(screen.getByText('Couldn’t refresh your lights.')).toBeOnTheScreen();
  });

  it('keeps the list', async () => {
    await failRefresh();

    expect(screen.getByText('Sofa lamp')).toBeOnTheScreen();
  });
});

it('loads the list on Try again after a failed first load', async () => {
  const { setFault } = await renderApp({ startupMs: 0 });
  await setFault('gatewayDropping', true);
  await advanceTime(2500);
  await setFault('gatewayDropping', false);

  await pressControl('Try again');
  await advanceTime(2000);

  expect(screen.getByText('Sofa lamp')).toBeOnTheScreen();
});

it('is replaced by the Mood tab for lights://mood', async () => {
  await renderApp({ initialUrl: 'lights://mood' });

  expect(screen.getByRole('tab', { name: 'Mood' })).toBeSelected();
});
