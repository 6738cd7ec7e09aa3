/** Draws every icon in assets/images from assets/mark.svg. Run it with `npm run icons`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium';

interface Icon {
  pixels: number;
  /** The mark's box as a share of the picture. The drawing reaches 0.45 of it from the centre. */
  scale: number;
  /** CSS for what lies behind the mark. Without it the picture is transparent. */
  tile?: string;
  /** For pictures of which Android uses only the alpha channel. */
  silhouette?: boolean;
}

const CARD = '#1C1917';

/** Launchers may mask all but a central circle, 66 of the 108 units wide. */
const ADAPTIVE_SCALE = 0.58;

const ICONS: Record<string, Icon> = {
  // The App Store refuses an alpha channel, and iOS rounds the corners itself.
  'assets/images/icon.png': { pixels: 1024, scale: 1, tile: `background: ${CARD}` },
  'assets/images/adaptive-icon.png': { pixels: 1024, scale: ADAPTIVE_SCALE },
  'assets/images/monochrome-icon.png': { pixels: 1024, scale: ADAPTIVE_SCALE, silhouette: true },
  // A status bar icon may fill 22 of its 24 units. Android's ring screen shows it too.
  'modules/surerise-alarm/android/src/main/res/drawable-nodpi/surerise_mark.png': {
    pixels: 256,
    scale: 1.2,
    silhouette: true,
  },
  // Android masks the splash to a circle, which the mark fits at this scale.
  'assets/images/splash.png': { pixels: 1024, scale: 1 },
  'dev/public/favicon.png': {
    pixels: 96,
    scale: 1.1,
    tile: `background: ${CARD}; border-radius: 22%`,
  },
};

const root = path.join(__dirname, '..');
const mark = readFileSync(path.join(root, 'assets/mark.svg'), 'utf8');

const pageFor = ({ scale, tile = '', silhouette }: Icon) => `<!doctype html>
  <style>
    main { position: fixed; inset: 0; overflow: hidden; ${tile} }
    svg { display: block; width: 100%; height: 100%; scale: ${scale} }
    ${silhouette ? '[stroke] { stroke: white; opacity: 1 } path[fill] { fill: white }' : ''}
  </style>
  <main>${mark}</main>`;

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  try {
    for (const [name, icon] of Object.entries(ICONS)) {
      const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
      await page.setContent(pageFor(icon));

      const png = await page.screenshot({ path: path.join(root, name), omitBackground: true });
      console.log(`${name}: ${icon.pixels} px, ${png.length} bytes`);
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
