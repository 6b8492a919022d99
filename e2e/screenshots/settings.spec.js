import { expect, test } from '@playwright/test';
import { openApp, pressButton, saveScreenshot, setFault, waitForLights } from '../support/app';

const FEEDBACK_TEXT = 'The lights kept up with the music all night, with eight bulbs. ';

/** Row title by action name. */
const SHORTCUT_TITLES = {
  'all-on': 'All on',
  'all-off': 'All off',
  mood: 'Start mood',
  disco: 'Start disco',
};

async function openSettings(page, parameters) {
  await openApp(page, parameters);
  await waitForLights(page);
  await pressButton(page, 'Settings');
}

async function openFeedback(page, length) {
  await openSettings(page);
  await pressButton(page, 'Send feedback');
  await page.getByLabel('Your message').fill(''.padEnd(length, FEEDBACK_TEXT));
}

test('settings: main', async ({ page }) => {
  await openSettings(page, { os: 'ios' });
  await saveScreenshot(page, 'settings-main');
});

test('settings: scrolled to the end', async ({ page }) => {
  await openSettings(page, { os: 'ios' });
  await page.getByText(/^Glimbeat \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-main-end');
});

test('settings: gateway lost', async ({ page }) => {
  await openSettings(page);
  await setFault(page, 'wifiOff', true);
  await expect(page.getByText('Not reachable')).toBeVisible();
  await saveScreenshot(page, 'settings-gateway-lost');
});

test('settings: gateway speed', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Gateway speed');
  await saveScreenshot(page, 'settings-gateway-speed');
});

test('settings: unpair confirmation', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Unpair');
  await saveScreenshot(page, 'settings-unpair');
});

test('settings: background listening without permission', async ({ page }) => {
  await openSettings(page, { microphone: 'denied' });
  await page.getByRole('switch', { name: 'Background listening' }).click();
  await saveScreenshot(page, 'settings-no-microphone');
});

for (const [actionName, title] of Object.entries(SHORTCUT_TITLES)) {
  test(`shortcut: ${title} on iOS`, async ({ page }) => {
    await openSettings(page, { os: 'ios' });
    await pressButton(page, title);
    await saveScreenshot(page, `shortcut-ios-${actionName}`);
  });
}

test('shortcut: Android, with the link copied', async ({ page }) => {
  await openSettings(page, { os: 'android' });
  await pressButton(page, 'Start disco');
  await pressButton(page, 'Copy link');
  await saveScreenshot(page, 'shortcut-android');
});

for (const [stateName, length] of Object.entries({
  empty: 0,
  'at-limit': 2000,
  'over-limit': 2040,
})) {
  test(`feedback: ${stateName}`, async ({ page }) => {
    await openFeedback(page, length);
    await saveScreenshot(page, `feedback-${stateName}`);
  });
}

for (const mailResult of ['opened', 'unavailable']) {
  test(`feedback: mail ${mailResult}`, async ({ page }) => {
    await openFeedback(page, FEEDBACK_TEXT.length);
    await page.evaluate(
      (result) => globalThis.scenario.services.mail.setComposeResult(result),
      mailResult,
    );
    await pressButton(page, 'Continue to mail');
    await saveScreenshot(page, `feedback-mail-${mailResult}`);
  });
}

test('privacy and safety', async ({ page }) => {
  await openSettings(page);
  await pressButton(page, 'Privacy and safety');
  await saveScreenshot(page, 'privacy');
});
