import { expect, test } from '@playwright/test';
import { FAKE_SECURITY_CODE } from '../../dev/fakeGateway';
import { openApp, pressButton, saveScreenshot, setFault, waitForLights } from '../support/app';

const WRONG_CODE = 'k7Qm2XbR9tLw4Zc0';

async function openPairScreen(page) {
  await openApp(page, { paired: false });
  await page.getByRole('button', { name: 'TRÅDFRI gateway' }).click();
}

async function submitCode(page, code) {
  await page.getByLabel('Security code').fill(code);
  await pressButton(page, 'Pair');
}

async function typeAddress(page, address) {
  await openApp(page, { paired: false });
  await pressButton(page, 'Enter an IP address');
  await page.getByLabel('Gateway IP address').fill(address);
}

const SETUP_STATES = [
  { name: 'searching', parameters: { faults: 'gatewayDropping' }, text: 'Searching…' },
  { name: 'found-one', parameters: {}, text: '192.168.1.24' },
  { name: 'found-several', parameters: { gateways: 2 }, text: '192.168.1.57' },
  { name: 'none-found', parameters: { faults: 'gatewayDropping' }, text: 'No gateway found' },
  { name: 'no-wifi', parameters: { faults: 'wifiOff' }, text: 'No Wi-Fi' },
  { name: 'denied', parameters: { faults: 'localNetworkDenied' }, text: 'access is off' },
];

for (const { name, parameters, text } of SETUP_STATES) {
  test(`Setup: ${name}`, async ({ page }) => {
    await openApp(page, { paired: false, ...parameters });
    await expect(page.getByText(text)).toBeVisible();
    await saveScreenshot(page, `setup-${name}`);
  });
}

test('Setup: valid address', async ({ page }) => {
  await typeAddress(page, '192.168.1.24');
  await saveScreenshot(page, 'setup-address-valid');
});

test('Setup: invalid address', async ({ page }) => {
  await typeAddress(page, '192.168.1.300');
  await pressButton(page, 'Continue');
  await saveScreenshot(page, 'setup-address-invalid');
});

test('Pair: empty', async ({ page }) => {
  await openPairScreen(page);
  await saveScreenshot(page, 'pair-empty');
});

test('Pair: pairing, then not reachable', async ({ page }) => {
  await openPairScreen(page);
  await setFault(page, 'gatewayDropping', true);
  await submitCode(page, FAKE_SECURITY_CODE);
  await saveScreenshot(page, 'pair-pairing');
  await expect(page.getByText('Gateway not reachable')).toBeVisible();
  await saveScreenshot(page, 'pair-not-reachable');
});

test('Pair: code rejected', async ({ page }) => {
  await openPairScreen(page);
  await submitCode(page, WRONG_CODE);
  await expect(page.getByText('Code rejected')).toBeVisible();
  await saveScreenshot(page, 'pair-rejected');
});

test('Pair: code needed again', async ({ page }) => {
  await openApp(page);
  await waitForLights(page);
  await page.evaluate(() => globalThis.scenario.gateway.expireCredentials());
  await expect(page.getByText('needs its code again')).toBeVisible();
  await saveScreenshot(page, 'pair-again');
});
