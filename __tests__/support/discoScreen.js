/** Operates the Disco tab of the rendered app. */
import { fireEvent, screen, within } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { createColorHome } from '../../dev/fakeHomes';
import { advanceTime, openTab, pressControl, renderApp } from './renderApp';
import { RETURNING_USER_PREFS } from './testServices';

const LED_SAMPLE_INTERVAL_MS = 50;

/** Opens Disco with three color bulbs. Other options go to renderApp. */
export async function openDisco({
  prefs = RETURNING_USER_PREFS,
  discoSettings = {},
  ...options
} = {}) {
  const app = await renderApp({
    home: createColorHome(3),
    stored: { prefs, discoSettings },
    ...options,
  });
  await openTab('Disco');
  return app;
}

export async function startDisco(options) {
  const app = await openDisco(options);
  await pressControl('Start disco');
  return app;
}

/** Returns at the moment of the last tap. */
export async function tapTempo({ tapCount, intervalMs }) {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
    await advanceTime(intervalMs);
    fireEvent(screen.getByRole('button', { name: 'Tap' }), 'pressIn');
  }
  await advanceTime(0);
}

export function isLedLit(label) {
  const led = within(screen.getByLabelText(label)).getByTestId('led');
  return getAnimatedStyle(led).opacity > 0.5;
}

/** Returns how many times the LED comes on during the next `durationMs`. */
export async function countBlinks(label, durationMs) {
  let blinkCount = 0;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += LED_SAMPLE_INTERVAL_MS) {
    const wasLit = isLedLit(label);
    await advanceTime(LED_SAMPLE_INTERVAL_MS);
    if (!wasLit && isLedLit(label)) blinkCount += 1;
  }
  return blinkCount;
}
