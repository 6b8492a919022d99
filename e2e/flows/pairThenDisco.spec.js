import { expect, test } from '@playwright/test';
import { countCommands, openTab, pressButton } from '../support/app';

test('a new user pairs with the code from the dev panel and starts Disco', async ({ page }) => {
  await page.goto('/');
  const panel = page.getByRole('region', { name: 'Dev panel' });
  const code = await panel.getByText(/^\w{16}$/).textContent();

  await page.getByRole('button', { name: 'TRÅDFRI gateway' }).click();
  await page.getByLabel('Security code').fill(code);
  await pressButton(page, 'Pair');
  await openTab(page, 'Disco');
  await pressButton(page, 'I understand');
  await pressButton(page, 'Start disco');
  await expect(page.getByText('I understand')).toBeHidden();
  await pressButton(page, 'Not now');

  await expect(page.getByText('On the beat', { exact: true })).toBeVisible();
  await expect.poll(() => countCommands(page)).toBeGreaterThan(10);
});
