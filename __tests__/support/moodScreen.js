/** Operates the Mood tab of the rendered app. */
import { fireEvent, screen } from '@testing-library/react-native';
import { createColorHome } from '../../dev/fakeHomes';
import { openTab, pressControl, renderApp } from './renderApp';

/** Opens Mood with three color bulbs. Other options go to renderApp. */
export async function openMood({ moodSettings = {}, ...options } = {}) {
  const app = await renderApp({ home: createColorHome(3), stored: { moodSettings }, ...options });
  await openTab('Mood');
  return app;
}

export async function startMood(options) {
  const app = await openMood(options);
  await pressControl('Start mood');
  return app;
}

/** The picker has the same label as the control that opens it, and is rendered after it. */
export async function pickOption(label, value) {
  await pressControl(label);
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', String(value));
  await pressControl('Done');
}
