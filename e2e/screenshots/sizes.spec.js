import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton, saveScreenshot, SMALL_PHONE, TABLET } from '../support/app';

for (const [sizeName, viewport] of Object.entries({ small: SMALL_PHONE, tablet: TABLET })) {
  test.describe(sizeName, () => {
    test.use({ viewport });

    test('Setup and Pair', async ({ page }) => {
      await openApp(page, { paired: false });
      const gatewayRow = page.getByRole('button', { name: 'TRÅDFRI gateway' });
      await expect(gatewayRow).toBeVisible();
      await saveScreenshot(page, `${sizeName}-setup`);
      await gatewayRow.click();
      await saveScreenshot(page, `${sizeName}-pair`);
    });

    test('tabs, editor and Settings', async ({ page }) => {
      await openApp(page, { link: 'lights://disco' });
      for (const tabName of ['Lights', 'Disco', 'Strobe', 'Mood', 'Themes']) {
        await openTab(page, tabName);
        await saveScreenshot(page, `${sizeName}-${tabName.toLowerCase()}`);
      }
      await pressButton(page, 'New theme');
      await saveScreenshot(page, `${sizeName}-editor`);
      await pressButton(page, 'Back');
      await pressButton(page, 'Settings');
      await saveScreenshot(page, `${sizeName}-settings`);
    });
  });
}
