/** Operates the Themes tab and the theme editor of the rendered app. */
import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from './renderApp';

export async function renderThemesTab(stored) {
  const app = await renderApp({ stored });
  await openTab('Themes');
  return app;
}

export async function renderNewThemeEditor() {
  const app = await renderThemesTab();
  await pressControl('New theme');
  return app;
}

export function enterThemeName(name) {
  fireEvent.changeText(screen.getByLabelText('Theme name'), name);
}

export function setImageColorCount(colorCount) {
  fireEvent(
    screen.getByRole('adjustable', { name: 'Number of colors' }),
    'valueChange',
    colorCount,
  );
}

export function getSwatchLabels() {
  return screen.getAllByRole('radio').map((swatch) => swatch.props.accessibilityLabel);
}
