import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton } from '../support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Themes');
  await pressButton(page, 'New theme');
});

test('a theme from an image is still there after a reload', async ({ page }) => {
  await page.getByLabel('Theme name').fill('Lisbon sunset');
  await pressButton(page, 'From image');
  await expect(page.getByRole('radio')).toHaveCount(5);
  await pressButton(page, 'Save theme');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Lisbon sunset'));

  await page.reload();
  await openTab(page, 'Themes');

  await expect(page.getByRole('button', { name: 'Lisbon sunset, 5 colors' })).toContainText(
    'From a photo',
  );
});

test('a drag on the color wheel changes the selected color', async ({ page }) => {
  const wheel = page.getByRole('slider', { name: 'Color wheel' });
  const { width, height } = await wheel.boundingBox();

  await wheel.dragTo(wheel, { targetPosition: { x: width / 2, y: height - 10 }, steps: 10 });

  await expect(page.getByRole('radio', { name: 'Color 1: Green' })).toBeChecked();
});
