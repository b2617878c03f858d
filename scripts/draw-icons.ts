// Draws the app's icons into assets/. Run it with `npm run icons` after a change to the mark or the palette.
import { chromium } from '@playwright/test';

import { PALETTES } from '@/constants/tokens';

import { chromiumOptions } from './chromium';

const { brand, drop, due, onBrand, ink } = PALETTES.light;

const DROPLET = 'M50 8C62 26 80 42 80 61A30 30 0 0 1 20 61C20 42 38 26 50 8Z';
const LEAVES = 'M50 68C50 55 56 48 68 48C68 60 62 68 50 68ZM50 62C50 52 45 45 33 45C33 56 39 62 50 62Z';
const STEM = 'M50 60V80';

function sprout(fill: string, line: string): string {
  return `<g stroke="${line}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round">
    <path d="${LEAVES}" fill="${fill}"/><path d="${STEM}"/></g>`;
}

const COLOUR_MARK = `<path d="${DROPLET}" fill="${drop}" stroke="${drop}" stroke-width="5" stroke-linejoin="round" transform="translate(5 5)"/>
  <path d="${DROPLET}" fill="${due}" stroke="${ink}" stroke-width="5" stroke-linejoin="round"/>${sprout(brand, ink)}`;

/** Android draws notification and themed icons from the alpha channel alone. */
const STENCIL_MARK = `<mask id="cut"><path d="${DROPLET}" fill="white"/>${sprout('black', 'black')}</mask>
  <rect width="100" height="100" fill="${onBrand}" mask="url(#cut)"/>`;

const ICONS = [
  { name: 'icon', pixels: 1024, mark: COLOUR_MARK, scale: 0.8, ground: brand },
  { name: 'adaptive-icon', pixels: 1024, mark: COLOUR_MARK, scale: 0.56 },
  { name: 'monochrome-icon', pixels: 1024, mark: STENCIL_MARK, scale: 0.56 },
  { name: 'splash-icon', pixels: 1024, mark: COLOUR_MARK, scale: 0.9 },
  { name: 'notification-icon', pixels: 96, mark: STENCIL_MARK, scale: 1.05 },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, pixels, mark, scale, ground } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<body style="margin:0;background:${ground ?? 'transparent'}">
      <svg viewBox="0 0 100 100" style="display:block">
        <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>
      </svg>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
