/** Operates the Mood tab of the rendered app. */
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
