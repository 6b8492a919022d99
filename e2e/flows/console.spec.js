import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton } from '../support/app';

test('the main screens log no warning or error while Disco runs', async ({ page }) => {
  const messages = [];
  page.on('console', (message) => messages.push(`${message.type()}: ${message.text()}`));
  page.on('pageerror', (error) => messages.push(`error: ${error.message}`));

  await openApp(page, { link: 'lights://disco' });
  for (const tabName of ['Disco', 'Strobe', 'Mood', 'Themes']) await openTab(page, tabName);
  for (const buttonName of ['New theme', 'Back', 'Settings']) await pressButton(page, buttonName);

  expect(messages.filter((message) => /^(warning|error):/.test(message))).toEqual([]);
});
