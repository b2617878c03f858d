// Photographs every screen of the web build into test-results/screens/, and copies the README's pictures.
import { copyFileSync } from 'node:fs';

import { chromium, type Browser } from '@playwright/test';

import { fakeNotificationCentre, Grower } from '@/tests/support/grower';
import { sampleGarden } from '@/tests/support/sample-backup';
import { enlargeText, tour, VIEWS, type View } from '@/tests/support/tour';

import { chromiumOptions } from './chromium';
import { serveFolder } from './static-server';

const TODAY = '2026-03-20';
const FOLDER = 'test-results/screens';
const IN_README = ['en-light/calendar', 'en-light/log-feeding', 'hi-dark/due-soon', 'hi-dark/pair-editor'];

async function photograph(browser: Browser, url: string, name: string, view: View): Promise<void> {
  const { names, largeText, ...device } = view;
  const page = await browser.newPage({ ...device, deviceScaleFactor: 2, timezoneId: 'Asia/Kolkata' });
  await page.clock.install({ time: `${TODAY}T09:00+05:30` });
  await fakeNotificationCentre(page, 'granted');
  await page.goto(url);
  const grower = new Grower(page);
  let count = 10;
  await tour(grower, TODAY, sampleGarden(TODAY, names), async (screen) => {
    await page.waitForTimeout(400);
    if (largeText) await enlargeText(grower);
    const path = `${FOLDER}/${name}/${count++}-${screen}.png`;
    await page.screenshot({ path });
    if (IN_README.includes(`${name}/${screen}`)) copyFileSync(path, `docs/screenshots/${name}-${screen}.png`);
  });
}

async function photographAll(): Promise<void> {
  const server = await serveFolder('dist');
  const browser = await chromium.launch(chromiumOptions());
  try {
    await Promise.all(
      Object.entries(VIEWS).map(([name, view]) => photograph(browser, server.url, name, view)),
    );
  } finally {
    await browser.close();
    server.close();
  }
}

void photographAll();
