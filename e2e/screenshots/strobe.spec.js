import { expect, test } from '@playwright/test';
import { openApp, openTab, RETURNING_USER, saveScreenshot, setFault } from '../support/app';

async function openStrobe(page, { strobeSettings = {}, stored, ...parameters } = {}) {
  await openApp(page, { stored: { ...RETURNING_USER, strobeSettings, ...stored }, ...parameters });
  await openTab(page, 'Strobe');
}

async function toggleStrobe(page) {
  await page.getByRole('switch', { name: 'Keep strobing' }).click();
  // Pressing the current tab scrolls its page to the top.
  await openTab(page, 'Strobe');
}

test('warning', async ({ page }) => {
  await openStrobe(page, { stored: { prefs: {} } });
  await expect(page.getByRole('button', { name: 'I understand' })).toBeVisible();
  await saveScreenshot(page, 'strobe-warning');
});

test('idle', async ({ page }) => {
  await openStrobe(page);
  await saveScreenshot(page, 'strobe-idle');
});

test('held', async ({ page }) => {
  await openStrobe(page, { strobeSettings: { type: 'rainbow' } });
  await page.getByRole('button', { name: 'Hold to strobe' }).hover();
  await page.mouse.down();
  await expect(page.getByText('Let go to stop')).toBeVisible();
  await saveScreenshot(page, 'strobe-held');
});

test('toggled', async ({ page }) => {
  await openStrobe(page, { strobeSettings: { type: 'white', rateHz: 1 } });
  await toggleStrobe(page);
  await expect(page.getByText('Flashing once a second')).toBeVisible();
  await saveScreenshot(page, 'strobe-toggled');
});

test('custom color', async ({ page }) => {
  await openStrobe(page, { strobeSettings: { type: 'custom' } });
  await page.getByRole('slider', { name: 'Color wheel' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'strobe-custom-color');
});

test('theme choice', async ({ page }) => {
  await openStrobe(page, { strobeSettings: { type: 'theme' } });
  await page.getByRole('radio', { name: 'Ocean' }).click();
  await saveScreenshot(page, 'strobe-theme');
});

test('round robin', async ({ page }) => {
  await openStrobe(page);
  await toggleStrobe(page);
  await expect(page.getByText('Bulbs take turns so your gateway keeps up')).toBeVisible();
  await saveScreenshot(page, 'strobe-round-robin');
});

test('rate lowered', async ({ page }) => {
  await openStrobe(page, { home: 'single', strobeSettings: { rateHz: 8 } });
  await setFault(page, 'gatewaySlow', true);
  await toggleStrobe(page);
  await expect(page.getByText(/Slowed to 1\.\d flashes a second/)).toBeVisible();
  await saveScreenshot(page, 'strobe-rate-lowered');
});

test('paused', async ({ page }) => {
  await openStrobe(page, { strobeSettings: { type: 'rainbow' } });
  await toggleStrobe(page);
  await setFault(page, 'wifiOff', true);
  await expect(page.getByText('Continues when your gateway is back')).toBeVisible();
  await saveScreenshot(page, 'strobe-paused');
});

test('no lights selected', async ({ page }) => {
  await openStrobe(page, { stored: { selection: { lightIds: [], updatedAt: 1 } } });
  await expect(page.getByRole('button', { name: 'Choose lights' })).toBeVisible();
  await saveScreenshot(page, 'strobe-no-lights');
});
