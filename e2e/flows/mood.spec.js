import { expect, test } from '@playwright/test';
import { getBulbs, openApp, openTab, pressButton } from '../support/app';

const DEFAULT_MOOD_BRIGHTNESS = 180;
const DIM_TIMEOUT_MS = 60_000;

async function pickOption(page, label, optionLabel) {
  await pressButton(page, label);
  await page.getByRole('combobox', { name: label }).selectOption({ label: optionLabel });
  await pressButton(page, 'Done');
  await expect(page.getByRole('combobox')).toBeHidden();
}

async function listMoodColors(page) {
  const bulbs = await getBulbs(page);
  return bulbs
    .filter(({ brightness }) => brightness === DEFAULT_MOOD_BRIGHTNESS)
    .map(({ colorXY }) => String(colorXY));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Mood');
});

test('Mood cycles the bulbs until it is stopped from another tab', async ({ page }) => {
  const expectedBulbs = await getBulbs(page);
  await page.getByRole('radio', { name: 'Forest' }).click();
  await pickOption(page, 'Change every', '1 sec');
  await pickOption(page, 'Same color on all bulbs', 'Never');

  await pressButton(page, 'Start mood');
  await expect.poll(async () => new Set(await listMoodColors(page)).size).toBe(4);
  const firstColors = await listMoodColors(page);
  await expect.poll(() => listMoodColors(page)).not.toEqual(firstColors);

  await openTab(page, 'Themes');
  await pressButton(page, 'Stop mood');
  await expect.poll(() => getBulbs(page)).toEqual(expectedBulbs);
});

test('the theme list does not scroll while the selected theme is in view', async ({ page }) => {
  await page.getByRole('radio', { name: 'Ocean' }).click();

  await expect(page.getByRole('radio', { name: 'Party' })).toBeInViewport({ ratio: 1 });
});

test('a touch on the dimmed screen does not press the button beneath it', async ({ page }) => {
  const stopButton = page.getByRole('button', { name: 'Stop mood' });
  await pickOption(page, 'Sleep timer', '15 min');
  await pressButton(page, 'Start mood');
  await stopButton.hover();
  await page.getByRole('button', { name: 'Wake the screen' }).waitFor({ timeout: DIM_TIMEOUT_MS });

  await page.mouse.down();
  await page.mouse.up();

  await expect(stopButton).toBeVisible();
});
