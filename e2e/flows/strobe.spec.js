import { expect, test } from '@playwright/test';
import { countCommands, getBulbs, openApp, openTab, pressButton, setFault } from '../support/app';

const getHoldButton = (page) => page.getByRole('button', { name: 'Hold to strobe' });
const getStopButton = (page) => page.getByRole('button', { name: 'Stop strobe' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Strobe');
});

test('Strobe continues through a lost connection and restores the bulbs', async ({ page }) => {
  const banner = page.getByRole('alert').filter({ hasText: 'Gateway lost – retrying' });
  const expectedBulbs = await getBulbs(page);
  await page.getByRole('switch', { name: 'Keep strobing' }).click();
  await expect.poll(() => countCommands(page)).toBeGreaterThan(10);

  await setFault(page, 'wifiOff', true);
  await expect(banner).toBeVisible();
  const commandCountWhileLost = await countCommands(page);

  await setFault(page, 'wifiOff', false);
  await expect(banner).toBeHidden();
  await expect.poll(() => countCommands(page)).toBeGreaterThan(commandCountWhileLost + 10);

  await pressButton(page, 'Stop strobe');
  await expect.poll(() => getBulbs(page)).toEqual(expectedBulbs);
});

test('a hold survives a drifting finger and ends at its release', async ({ page }) => {
  await getHoldButton(page).hover();
  await page.mouse.down();
  await expect(getStopButton(page)).toBeVisible();

  await page.mouse.move(40, 300, { steps: 5 });
  await expect(page.getByText('Let go to stop')).toBeVisible();

  await page.mouse.up();
  await expect(getStopButton(page)).toBeHidden();
});

test('the Stop button appears without moving the page under a held finger', async ({ page }) => {
  const typePicker = page.getByRole('radiogroup', { name: 'Strobe type' });
  await getHoldButton(page).hover();
  const expectedBox = await typePicker.boundingBox();

  await page.mouse.down();
  await expect(getStopButton(page)).toBeVisible();

  expect(await typePicker.boundingBox()).toEqual(expectedBox);
});
