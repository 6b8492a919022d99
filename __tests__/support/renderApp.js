/** Renders the whole app on stand-ins and fake timers, and operates it as a user does. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createTestServices, STARTUP_MS } from './testServices';

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export const openTab = (name) => pressControl(name, 'tab');

export const getSlider = (name) => screen.getByRole('adjustable', { name });

export async function changeControl(role, name, value) {
  fireEvent(screen.getByRole(role, { name }), 'valueChange', value);
  await advanceTime(0);
}

export const dragSlider = (name, value) => changeControl('adjustable', name, value);
export const setSwitch = (name, isOn) => changeControl('switch', name, isOn);

/** The picker has the same label as the control that opens it, and is rendered after it. */
export async function pickOption(label, value) {
  await pressControl(label);
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', String(value));
  await pressControl('Done');
}

/** Takes the options of createTestServices, `startupMs`, and a `wrapper` component. */
export async function renderApp({ startupMs = STARTUP_MS, wrapper, ...options } = {}) {
  jest.useFakeTimers();
  const { gateway, services, setFault } = await createTestServices(options);
  render(<App services={services} />, { wrapper });
  await advanceTime(0);
  await advanceTime(startupMs);
  return {
    gateway,
    services,
    setFault: (name, isActive) => act(async () => setFault(name, isActive)),
  };
}
