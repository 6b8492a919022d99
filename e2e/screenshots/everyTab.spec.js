import { test } from '@playwright/test';
import {
  openApp,
  openTab,
  pressButton,
  saveScreenshot,
  setFault,
  waitForLights,
} from '../support/app';

async function startDisco(page) {
  await openApp(page);
  await openTab(page, 'Disco');
  await pressButton(page, 'Start disco');
  await page.getByText('On the beat', { exact: true }).waitFor();
}

test('gateway lost', async ({ page }) => {
  await startDisco(page);
  await setFault(page, 'wifiOff', true);
  await page.getByRole('button', { name: 'Retry now' }).waitFor();
  await saveScreenshot(page, 'every-tab-gateway-lost');
});

test('active mode bar', async ({ page }) => {
  await startDisco(page);
  await openTab(page, 'Themes');
  await saveScreenshot(page, 'every-tab-active-mode-bar');
});

test('active mode bar above a Start button', async ({ page }) => {
  await startDisco(page);
  await openTab(page, 'Mood');
  await saveScreenshot(page, 'every-tab-active-mode-bar-with-start');
});

test('error toast', async ({ page }) => {
  await openApp(page);
  await waitForLights(page);
  await page.evaluate(() => globalThis.scenario.services.links.openUrl('lights://unknown'));
  await saveScreenshot(page, 'every-tab-error-toast');
});

test('crash screen', async ({ page }) => {
  await openApp(page, { home: 'crashing' });
  await page.getByText('Something went wrong').waitFor();
  await saveScreenshot(page, 'every-tab-crash');
});
