import { test as base, expect } from '@playwright/test';

import { serveFolder } from '../../scripts/static-server';
import { fakeNotificationCentre, Grower } from '../support/grower';
import { backupOf } from '../support/sample-backup';

export { expect };

export const TODAY = '2026-03-10';

/** Opens the production web build at 09:00 on TODAY. Any error on the page, or request that leaves the app, fails the test. */
export const test = base.extend<
  { grower: Grower; permissionAnswer: 'granted' | 'denied'; loggedErrors: string[] },
  { appUrl: string }
>({
  permissionAnswer: ['granted', { option: true }],
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await serveFolder('dist');
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  async loggedErrors({ page }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(String(error)));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(errors);
    expect(errors).toEqual([]);
  },
  async grower({ page, context, appUrl, permissionAnswer, loggedErrors }, provide) {
    context.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(appUrl) && !/^(blob|data):/.test(url))
        loggedErrors.push(`A request left the app: ${url}`);
    });
    await page.clock.install({ time: `${TODAY}T09:00+05:30` });
    await fakeNotificationCentre(page, permissionAnswer);
    await page.goto(appUrl);
    const grower = new Grower(page);
    await grower.find('log-feeding').waitFor();
    await provide(grower);
  },
});

/** The groups, each fed Liquid feed on `date`. */
export function fedOn(date, groups = ['Roses'], cycleDays = 14) {
  return backupOf({
    groups,
    fertilizers: [{ name: 'Liquid feed', cycleDays }],
    feedings: [{ fertilizer: 'Liquid feed', groups, date }],
  });
}

export async function exported(grower) {
  const download = grower.page.waitForEvent('download');
  await grower.tap('tab-settings', 'export-backup');
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}

export async function deleteAllData(grower, word = 'DELETE') {
  await grower.tap('tab-settings', 'delete-all');
  await expect(grower.find('confirm')).toBeDisabled();
  await grower.find('field-word').fill(word);
  await grower.tap('confirm');
  await expect(grower.find('toast')).toHaveText(/All data deleted|पूरा डेटा हटा दिया गया/);
}

/** Moves on to a moment on the clock in India, as a computer that wakes from sleep would. */
export async function skipTo(page, localTime) {
  await page.clock.setSystemTime(Date.parse(`${localTime}+05:30`) - 3_600_000);
  await page.clock.fastForward(3_600_000);
}

export const shownNotifications = (page) =>
  page.evaluate(() => window.shownNotifications.map(({ title, body, closed }) => ({ title, body, closed })));

/** Every group is due today for every fertilizer. */
export function nurseryDue(groupCount, fertilizerCount) {
  const groups = Array.from(
    { length: groupCount },
    (_, index) => `${index < 10 ? 'Bed' : 'Bench'} ${index + 1}`,
  );
  const fertilizers = Array.from({ length: fertilizerCount }, (_, index) => ({
    name: `Mix ${index}`,
    cycleDays: 14,
    notes: 'Shake well.',
  }));
  return backupOf({
    groups,
    fertilizers,
    feedings: fertilizers.map(({ name }) => ({ fertilizer: name, groups, date: '2026-02-24' })),
  });
}

/** What is stored, without the ids and times that differ from one run to the next. */
export async function storedRecords(grower) {
  const varying = ['id', 'eventId', 'time', 'createdAt', 'updatedAt', 'exportedAt'];
  return JSON.parse(await exported(grower), (key, value) => (varying.includes(key) ? undefined : value));
}

/** Taps with no scrolling in between. */
export async function tapInView(grower, ...testIds) {
  for (const testId of testIds) {
    await expect(grower.find(testId).first()).toBeInViewport({ ratio: 0.99 });
    await grower.tap(testId);
  }
}
