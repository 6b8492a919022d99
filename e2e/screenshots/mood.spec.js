import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton, RETURNING_USER, saveScreenshot } from '../support/app';

const SLEEP_MIN = 15;
/** The bulbs receive their brightness and then their color, one after another. */
const FIRST_COLORS_MS = 1500;
const DIM_TIMEOUT_MS = 60_000;

const PICKER_LABELS = {
  cycle: 'Change every',
  sleep: 'Sleep timer',
  policy: 'Same color on all bulbs',
};

async function openMood(page, { moodSettings = {}, stored, ...parameters } = {}) {
  await openApp(page, { stored: { ...RETURNING_USER, moodSettings, ...stored }, ...parameters });
  await openTab(page, 'Mood');
}

async function startMood(page, options) {
  await openMood(page, options);
  await pressButton(page, 'Start mood');
  await page.waitForTimeout(FIRST_COLORS_MS);
}

/** Moves the wall clock, which the sleep timer follows, and leaves the timers alone. */
function advanceWallClock(page, durationMs) {
  return page.evaluate((offsetMs) => {
    const getTime = Date.now;
    Date.now = () => getTime() + offsetMs;
  }, durationMs);
}

test('idle', async ({ page }) => {
  await openMood(page);
  await saveScreenshot(page, 'mood-idle');
});

test('running', async ({ page }) => {
  await startMood(page, { moodSettings: { samePolicy: 'never' } });
  await saveScreenshot(page, 'mood-running');
});

test('range source', async ({ page }) => {
  const moodSettings = { source: 'range', hueStart: 260, hueEnd: 30, samePolicy: 'never' };
  await startMood(page, { moodSettings });
  await saveScreenshot(page, 'mood-range');
});

for (const [name, label] of Object.entries(PICKER_LABELS)) {
  test(`${name} picker`, async ({ page }) => {
    await openMood(page);
    await pressButton(page, label);
    await saveScreenshot(page, `mood-picker-${name}`);
  });
}

test('countdown', async ({ page }) => {
  await startMood(page, { moodSettings: { sleepMin: 120, cycleSec: 600 } });
  await saveScreenshot(page, 'mood-countdown');
});

test('dimmed screen', async ({ page }) => {
  await startMood(page, { moodSettings: { sleepMin: SLEEP_MIN } });
  await page.getByRole('button', { name: 'Wake the screen' }).waitFor({ timeout: DIM_TIMEOUT_MS });
  await page.waitForTimeout(1000);
  await saveScreenshot(page, 'mood-dimmed');
});

test('fading out', async ({ page }) => {
  await startMood(page, { moodSettings: { sleepMin: SLEEP_MIN } });
  await advanceWallClock(page, SLEEP_MIN * 60_000);
  await expect(page.getByText('Fading out')).toBeVisible();
  await saveScreenshot(page, 'mood-fading-out');
});

test('after a shake', async ({ page }) => {
  await startMood(page, { moodSettings: { shake: true } });
  await page.evaluate(() => globalThis.scenario.services.accelerometer.emitShake());
  await expect(page.getByText(/^Shuffled/)).toBeVisible();
  await saveScreenshot(page, 'mood-shaken');
});

test('scrolled, on iOS', async ({ page }) => {
  await openMood(page, { os: 'ios', moodSettings: { sleepMin: SLEEP_MIN } });
  await page.getByRole('switch', { name: 'Shake to shuffle' }).click();
  await saveScreenshot(page, 'mood-scrolled-ios');
});

test('no lights selected', async ({ page }) => {
  await openMood(page, { stored: { selection: { lightIds: [], updatedAt: 1 } } });
  await saveScreenshot(page, 'mood-no-lights');
});
