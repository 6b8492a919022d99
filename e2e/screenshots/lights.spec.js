import { expect, test } from '@playwright/test';
import { openApp, pressButton, saveScreenshot, setFault, waitForLights } from '../support/app';

test('Lights: skeleton', async ({ page }) => {
  await openApp(page, { home: 'large' });
  await expect(page.getByText('Reading your gateway…')).toBeVisible();
  await saveScreenshot(page, 'lights-skeleton');
});

test('Lights: list, and its unreachable bulb', async ({ page }) => {
  await openApp(page);
  await waitForLights(page);
  await saveScreenshot(page, 'lights-list');
  await page.getByRole('button', { name: 'Refresh' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lights-unreachable');
});

test('Lights: refreshing', async ({ page }) => {
  await openApp(page);
  await waitForLights(page);
  await setFault(page, 'gatewaySlow', true);
  await pressButton(page, 'Refresh');
  await saveScreenshot(page, 'lights-refreshing');
});

test('Lights: empty', async ({ page }) => {
  await openApp(page, { home: 'empty' });
  await expect(page.getByText('No bulbs found on this gateway')).toBeVisible();
  await saveScreenshot(page, 'lights-empty');
});

test('Lights: load failed', async ({ page }) => {
  await openApp(page, { faults: 'gatewayDropping' });
  await expect(page.getByText('Your lights didn’t load')).toBeVisible();
  await saveScreenshot(page, 'lights-failed');
});

test('Lights: nothing selected', async ({ page }) => {
  await openApp(page, { stored: { selection: { lightIds: [], updatedAt: 1 } } });
  await waitForLights(page);
  await saveScreenshot(page, 'lights-nothing-selected');
});

test('Lights: 50 bulbs with long names', async ({ page }) => {
  await openApp(page, { home: 'large' });
  await waitForLights(page);
  await saveScreenshot(page, 'lights-large-groups');
  await page.getByRole('button', { name: 'Refresh' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'lights-large-bulbs');
});
