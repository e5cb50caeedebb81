// Draws the icons: `node assets/draw.mjs <path to Chromium>`. The mark is a mortarboard on a stack of tranches.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

const here = import.meta.dirname;
const palette = JSON.parse(readFileSync(path.join(here, '../src/shared/ui/theme/palette.json'), 'utf8'));

const mark = (cap, accent) => `
  <g stroke-linecap="round" stroke-linejoin="round" fill="none">
    <path d="M0 -27 34 -12 0 3 -34 -12Z" fill="${cap}" stroke="${cap}" stroke-width="4"/>
    <path d="M-19 5.5 0 14 19 5.5" stroke="${cap}" stroke-width="6.5"/>
    <path d="M-19 17.5 0 26 19 17.5" stroke="${accent}" stroke-width="6.5"/>
    <path d="M34 -12V6" stroke="${cap}" stroke-width="2.5"/>
    <circle cx="34" cy="9" r="3.8" fill="${accent}"/>
  </g>`;
const tile = (radius) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${palette.navy}"/>`;
const coloured = mark(palette.white, palette.sky);

const pictures = [
  { file: 'icon.png', pixels: 1024, ground: tile(0), art: coloured, scale: 0.92 },
  // Android may crop all but the middle 61%.
  { file: 'icon-foreground.png', pixels: 432, art: coloured, scale: 0.66 },
  { file: 'notification.png', pixels: 96, art: mark(palette.white, palette.white), scale: 1.2 },
  { file: 'splash.png', pixels: 512, art: mark(palette.navy, palette.sky), scale: 0.95 },
  { file: 'favicon.png', pixels: 48, ground: tile(22), art: coloured, scale: 1.05 },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { file, pixels, ground = '', art, scale } of pictures) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(
    `<svg viewBox="-50 -50 100 100" style="position:fixed;inset:0">${ground}<g transform="scale(${scale})">${art}</g></svg>`,
  );
  await page.screenshot({ path: path.join(here, file), omitBackground: true });
}
await browser.close();
