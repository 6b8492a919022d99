import { test } from '@playwright/test';
import { SUNSET_THEME, TWELVE_COLOR_THEME } from '../../dev/sampleThemes';
import { openApp, openTab, pressButton, RETURNING_USER, saveScreenshot } from '../support/app';

const USER_THEME_RECORDS = {
  ...RETURNING_USER,
  themes: [SUNSET_THEME, TWELVE_COLOR_THEME],
  moodSettings: { themeId: SUNSET_THEME.id },
};

/** Screenshot name by the name of the fake photo. */
const IMAGE_STATES = {
  slow: 'extracting',
  sunset: 'image',
  grayscale: 'grayscale-image',
  transparent: 'transparent-image',
  unreadable: 'unreadable-image',
};

async function openThemes(page, stored) {
  await openApp(page, { stored });
  await openTab(page, 'Themes');
}

async function openActions(page, { name }) {
  await openThemes(page, USER_THEME_RECORDS);
  await page.getByRole('button', { name }).click();
}

async function openNewTheme(page) {
  await openThemes(page);
  await pressButton(page, 'New theme');
}

async function pickPhoto(page, photoName) {
  await page.evaluate(
    (name) => globalThis.scenario.services.photoLibrary.setNextPhoto(name),
    photoName,
  );
  await pressButton(page, 'From image');
}

test('themes: built-in only', async ({ page }) => {
  await openThemes(page);
  await saveScreenshot(page, 'themes-built-in');
});

test('themes: with user themes', async ({ page }) => {
  await openThemes(page, USER_THEME_RECORDS);
  await saveScreenshot(page, 'themes-user');
});

test('themes: actions of a built-in theme', async ({ page }) => {
  await openActions(page, { name: 'Ocean' });
  await saveScreenshot(page, 'themes-actions-built-in');
});

test('themes: actions of a user theme', async ({ page }) => {
  await openActions(page, SUNSET_THEME);
  await saveScreenshot(page, 'themes-actions');
});

test('themes: delete confirmation', async ({ page }) => {
  await openActions(page, SUNSET_THEME);
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'themes-delete');
});

test('editor: new', async ({ page }) => {
  await openNewTheme(page);
  await saveScreenshot(page, 'editor-new');
});

test('editor: edit', async ({ page }) => {
  await openActions(page, SUNSET_THEME);
  await pressButton(page, 'Edit');
  await page.getByRole('radio', { name: 'Color 3' }).click();
  await saveScreenshot(page, 'editor-edit');
});

test('editor: 12 colors', async ({ page }) => {
  await openActions(page, TWELVE_COLOR_THEME);
  await pressButton(page, 'Edit');
  await saveScreenshot(page, 'editor-12-colors');
});

test('editor: no name and too few colors', async ({ page }) => {
  await openNewTheme(page);
  await pressButton(page, 'Delete color');
  await pressButton(page, 'Save theme');
  await saveScreenshot(page, 'editor-errors');
});

test('editor: name too long', async ({ page }) => {
  await openNewTheme(page);
  await page.getByLabel('Theme name').fill('Midsummer night on the west coast');
  await saveScreenshot(page, 'editor-name-too-long');
});

for (const [photoName, stateName] of Object.entries(IMAGE_STATES)) {
  test(`editor: ${stateName}`, async ({ page }) => {
    await openNewTheme(page);
    await pickPhoto(page, photoName);
    await saveScreenshot(page, `editor-${stateName}`);
  });
}

test('editor: image with fewer colors than requested', async ({ page }) => {
  await openNewTheme(page);
  await pickPhoto(page, 'veryWide');
  await page.getByRole('slider', { name: 'Number of colors' }).click();
  await saveScreenshot(page, 'editor-fewer-colors');
});

test('editor: discard confirmation', async ({ page }) => {
  await openNewTheme(page);
  await pressButton(page, 'Add color');
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'editor-discard');
});
