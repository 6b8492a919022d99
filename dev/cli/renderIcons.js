/** Renders the app icons and the splash image into assets/. Run it with `npm run icons`. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromium } from '../chromium';
import { CANVAS_SIZE, SVG_BY_FILE_NAME } from './iconArtwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
    for (const [fileName, svg] of Object.entries(SVG_BY_FILE_NAME)) {
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`Wrote assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
