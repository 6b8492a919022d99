import { expect, test } from '@playwright/test';
import {
  countCommands,
  openApp,
  openTab,
  pressButton,
  RETURNING_USER,
  saveScreenshot,
  SMALL_PHONE,
} from '../support/app';

async function openDisco(page, { discoSettings = {}, ...parameters } = {}) {
  await openApp(page, { stored: { ...RETURNING_USER, discoSettings }, ...parameters });
  await openTab(page, 'Disco');
}

async function startDisco(page, expectedText, options) {
  await openDisco(page, options);
  await pressButton(page, 'Start disco');
  await page.getByText(expectedText, { exact: true }).waitFor();
}

const scrollToSection = (page, name) =>
  page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());

test('warning', async ({ page }) => {
  await openDisco(page, { stored: {} });
  await saveScreenshot(page, 'disco-warning');
});

test('before the permission prompt', async ({ page }) => {
  await openDisco(page, { microphone: 'undetermined' });
  await saveScreenshot(page, 'disco-permission');
});

test('background listening offer', async ({ page }) => {
  await startDisco(page, 'Keep listening', { stored: { prefs: { epilepsyAccepted: true } } });
  await saveScreenshot(page, 'disco-background-offer');
});

test('microphone denied', async ({ page }) => {
  await openDisco(page, { microphone: 'denied' });
  await saveScreenshot(page, 'disco-denied');
});

test('microphone failed', async ({ page }) => {
  await startDisco(page, 'Try again', { faults: 'microphoneFailing' });
  await saveScreenshot(page, 'disco-microphone-failed');
});

test('idle', async ({ page }) => {
  await openDisco(page);
  await saveScreenshot(page, 'disco-idle');
});

test('running', async ({ page }) => {
  await startDisco(page, 'Listening', { discoSettings: { beatSync: false } });
  await expect.poll(() => countCommands(page)).toBeGreaterThan(10);
  await saveScreenshot(page, 'disco-running');
});

test('silence', async ({ page }) => {
  await startDisco(page, 'Waiting for music', { faults: 'silence' });
  await saveScreenshot(page, 'disco-silence');
});

test('beat sync locked', async ({ page }) => {
  await startDisco(page, 'On the beat');
  await saveScreenshot(page, 'disco-locked');
});

test('tapped tempo', async ({ page }) => {
  await startDisco(page, 'Following your tempo', {
    microphone: 'denied',
    discoSettings: { tapBpm: 120 },
  });
  await saveScreenshot(page, 'disco-tapped-tempo');
});

test('burst', async ({ page }) => {
  await startDisco(page, 'Burst', { discoSettings: { autoDisco: true } });
  await saveScreenshot(page, 'disco-burst');
});

test('no lights selected', async ({ page }) => {
  await openDisco(page, {
    stored: { ...RETURNING_USER, selection: { lightIds: [], updatedAt: 1 } },
  });
  await saveScreenshot(page, 'disco-no-lights');
});

test('one light', async ({ page }) => {
  await startDisco(page, 'On the beat', { home: 'single' });
  await saveScreenshot(page, 'disco-one-light');
});

test('many lights', async ({ page }) => {
  await startDisco(page, 'On the beat', { home: 'large' });
  await saveScreenshot(page, 'disco-many-lights');
});

test('color range', async ({ page }) => {
  await openDisco(page, { discoSettings: { themeId: null, hueStart: 210, hueEnd: 330 } });
  await scrollToSection(page, 'Colors');
  await saveScreenshot(page, 'disco-color-range');
});

test('theme', async ({ page }) => {
  await openDisco(page);
  await scrollToSection(page, 'Colors');
  await saveScreenshot(page, 'disco-theme');
});

test('style', async ({ page }) => {
  await openDisco(page, { discoSettings: { autoDisco: true } });
  await scrollToSection(page, 'Style');
  await saveScreenshot(page, 'disco-style');
});

test.describe('small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('warning', async ({ page }) => {
    await openDisco(page, { stored: {} });
    await saveScreenshot(page, 'disco-small-warning');
  });

  test('meter and tempo', async ({ page }) => {
    await startDisco(page, 'On the beat', { discoSettings: { silenceDb: -70, tapBpm: 124 } });
    await page
      .getByText('Change')
      .first()
      .evaluate((label) => label.scrollIntoView());
    await saveScreenshot(page, 'disco-small-meter');
  });
});
