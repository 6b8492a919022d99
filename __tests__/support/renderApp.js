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
