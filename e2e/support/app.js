/** Opens and operates the dev entry in Playwright. */
import { expect } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 820, height: 1180 };

/** The stored records of a host who has answered both first-use sheets. */
export const RETURNING_USER = {
  prefs: { epilepsyAccepted: true, hasOfferedBackgroundListening: true },
};

const ANIMATION_SETTLE_MS = 600;

/** Gives the page the status bar and home indicator insets of a device of its size. */
async function emulateSafeArea(page) {
  const hasNotch = page.viewportSize().height > SMALL_PHONE.height;
  const insets = hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** `parameters` are the dev entry's URL parameters. By default the app is paired and set up. */
export async function openApp(page, { stored = RETURNING_USER, ...parameters } = {}) {
  const query = new URLSearchParams({
    paired: true,
    panel: false,
    microphone: 'granted',
    stored: JSON.stringify(stored),
    ...parameters,
  });
  // Without its sockets, Metro cannot reload the page when a file is saved during a test.
  await page.routeWebSocket(/./, () => {});
  await emulateSafeArea(page);
  await page.goto(`/?${query}`);
}

export const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

export const waitForLights = (page) => expect(page.getByText(/of \d+ selected/)).toBeAttached();

export async function openTab(page, name) {
  await waitForLights(page);
  await page.getByRole('tab', { name }).click();
}

/** `name` is a key of FAULT_LABELS in dev/faults.js. */
export const setFault = (page, name, isActive) =>
  page.evaluate((fault) => globalThis.scenario.setFault(...fault), [name, isActive]);

/** Returns what the fake gateway's bulbs show. */
export const getBulbs = (page) => page.evaluate(() => globalThis.scenario.gateway.getLights());

export const countCommands = (page) =>
  page.evaluate(() => globalThis.scenario.gateway.commands.length);

export async function saveScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
}
