import { buildGarden } from '../../bench/gardens';
import { enlargeText } from '../support/tour';
import { deleteAllData, expect, exported, fedOn, skipTo, test, TODAY } from './fixtures';

test('language and theme switch at once and last, and deleting all data keeps the language', async ({
  grower,
  page,
}) => {
  await grower.tap('tab-settings');
  await expect(page.getByText('Version 1.2.0')).toBeVisible();
  await grower.press(page.getByRole('radio', { name: 'Dark' }));
  await grower.press(page.getByRole('radio', { name: 'हिन्दी' }));
  await expect(grower.find('tab-groups')).toContainText('समूह');
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'hi');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(16, 21, 15)');

  for (const word of ['DELETE', 'हटाएँ']) {
    await deleteAllData(grower, word);
    await page.reload();
  }
  await expect(grower.find('month')).toHaveText('मार्च 2026');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(16, 21, 15)');
});

test('a refused or cancelled import changes nothing', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-01'));
  await grower.tap('tab-settings');
  await grower.chooseFile('import-backup', 'bad.json', Buffer.from(JSON.stringify(fedOn('2026-02-30'))));
  await expect(grower.find('import-refusal')).toContainText(
    "Table “feedingEvents”, row 1, “date”: That isn't a real date",
  );
  await expect(grower.find('import-refusal')).toBeInViewport({ ratio: 0.99 });
  await grower.chooseFile(
    'import-backup',
    'other.json',
    Buffer.from(JSON.stringify(fedOn(TODAY, ['Herbs']))),
  );
  await grower.tap('cancel', 'tab-groups');
  await expect(grower.find('group-row')).toHaveText([/Roses/]);
});

test('with Import just above the tab bar, its refusal comes into view, and goes with the data', async ({
  grower,
}) => {
  await grower.tap('tab-settings');
  await grower.find('import-backup').evaluate((button) => button.scrollIntoView({ block: 'end' }));
  await grower.chooseFile('import-backup', 'bad.json', Buffer.from('['));
  await expect(grower.find('import-refusal')).toBeInViewport({ ratio: 0.99 });
  await deleteAllData(grower);
  await expect(grower.find('import-refusal')).toHaveCount(0);
});

test.describe(() => {
  test.use({ locale: 'en-GB' });

  test('the week and the clock follow the device', async ({ grower, page }) => {
    await expect(page.getByTestId('weekdays')).toHaveText(/^Mon/);
    await grower.tap('tab-settings');
    await expect(page.getByText('around 08:00')).toBeVisible();
  });
});

/** Runs with the app closed. Gives how many stored files hold `text`, and overwrites it with `replacement`. */
async function inFiles(page, text, replacement = text) {
  const appUrl = new URL('/', page.url()).href;
  await page.goto(`${appUrl}metadata.json`);
  const count = await page.evaluate(
    async ([wanted, data]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      let found = 0;
      for await (const handle of folder.values()) {
        const position = new TextDecoder('latin1')
          .decode(await (await handle.getFile()).arrayBuffer())
          .indexOf(wanted);
        if (position === -1) continue;
        found++;
        if (data === wanted) continue;
        const writable = await handle.createWritable({ keepExistingData: true });
        await writable.write({ type: 'write', position, data });
        await writable.close();
      }
      return found;
    },
    [text, replacement],
  );
  await page.goto(appUrl);
  return count;
}

/** Tried again until the closed page's worker has let go of the file. */
function garble(page, text, replacement) {
  return expect(async () => expect(await inFiles(page, text, replacement)).toBe(1)).toPass();
}

test('a damaged database is named, and is kept once a backup has been restored', async ({
  grower,
  page,
  loggedErrors,
}) => {
  await grower.importBackup(fedOn('2026-03-01'));
  const backup = await exported(grower);
  await garble(page, 'SQLite format 3', 'Damaged on disk');
  await expect(page.getByText('The file with your records is damaged')).toBeVisible();
  await grower.tap('export-backup');
  await expect(page.getByText('No record in the damaged file can be read.')).toBeVisible();
  await grower.chooseFile('restore-backup', 'backup.json', backup);
  await grower.tap('confirm');
  await expect(grower.find('due-row')).toContainText('Roses');
  expect(await inFiles(page, 'Damaged on disk')).toBe(1);
  await expect(grower.find('due-row')).toContainText('Roses');

  await deleteAllData(grower);
  expect(await inFiles(page, 'Damaged on disk')).toBe(0);
  expect(loggedErrors.splice(0)).toEqual([expect.stringContaining('not a database')]);
});

test('a seventh recovery works, and every damaged file is still there', async ({
  grower,
  page,
  loggedErrors,
}) => {
  for (let recovery = 0; recovery < 7; recovery++) {
    await garble(page, 'SQLite format 3', 'Damaged on disk');
    await grower.tap('start-afresh', 'confirm');
    await grower.addGroup('Roses');
    await expect(grower.find('group-row')).toHaveCount(1);
  }
  expect(await inFiles(page, 'Damaged on disk')).toBe(7);
  await deleteAllData(grower);
  expect(await inFiles(page, 'Damaged on disk')).toBe(0);
  expect(loggedErrors.splice(0)).toEqual(Array(7).fill(expect.stringContaining('not a database')));
});

for (const [what, text, garbled, background] of [
  ['time', '08:00darkhi', '08;00darkhi', 'rgb(16, 21, 15)'],
  ['theme', 'darkhi', 'daskhi', 'rgb(255, 255, 255)'],
]) {
  test(`a garbled ${what} leads to a rescue, in the settings that still read`, async ({
    grower,
    page,
    loggedErrors,
  }) => {
    await grower.importBackup(fedOn('2026-03-01'));
    await grower.tap('tab-settings');
    await grower.choose('Dark', 'हिन्दी');
    await expect(grower.find('tab-groups')).toContainText('समूह');
    await garble(page, text, garbled);
    await expect(page.getByText('आपके रिकॉर्ड की फ़ाइल ख़राब हो गई है')).toBeVisible();
    await expect(page.locator('body')).toHaveCSS('background-color', background);
    await grower.tap('export-backup');
    await expect(page.getByText(/1 समूह[^]*जाँच लें/)).toBeVisible();
    expect(loggedErrors.splice(0)).toEqual([expect.stringContaining('damaged')]);
  });
}

test("at 200% text, a confirmation's button comes into view only after its warning", async ({
  grower,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await grower.importBackup(fedOn('2026-03-01'));
  await grower.tap('tab-settings');
  await grower.chooseFile('import-backup', 'other.json', Buffer.from(JSON.stringify(fedOn(TODAY))));
  await grower.find('confirm').waitFor();
  await enlargeText(grower);
  const warning = page.getByRole('dialog').getByText(/1 group/);
  await expect(warning).not.toBeInViewport({ ratio: 1 });
  await expect(grower.find('confirm')).not.toBeInViewport();

  await grower.find('confirm').scrollIntoViewIfNeeded();
  const [text, button] = [await warning.boundingBox(), await grower.find('confirm').boundingBox()];
  expect(text.y + text.height).toBeLessThan(button.y);
  await grower.tap('confirm');
  await expect(grower.find('toast')).toHaveText('Backup imported');
});

test('a long import shows its progress', async ({ grower, page }) => {
  await grower.tap('tab-settings');
  await grower.chooseFile(
    'import-backup',
    'big.json',
    Buffer.from(JSON.stringify(buildGarden('decade', TODAY, 1))),
  );
  await grower.find('confirm').waitFor();
  const partlyDone = page.waitForFunction(() =>
    /^[1-9]\d?$/.test(document.querySelector('[role="progressbar"]')?.ariaValueNow),
  );
  await grower.tap('confirm');
  await partlyDone;
  await expect(grower.find('toast')).toHaveText('Backup imported', { timeout: 100_000 });
});

test('a second tab gets a clear message, and opens once the first has closed', async ({
  grower,
  page,
  context,
  appUrl,
}) => {
  await grower.addGroup('Roses');
  await expect(grower.find('group-row')).toHaveCount(1);
  const second = await context.newPage();
  await second.goto(appUrl);
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await second.getByTestId('retry').click();
  await second.getByTestId('tab-groups').click();
  await expect(second.getByTestId('group-row')).toContainText('Roses');
});

test('a slow start is not taken for a second tab', async ({ grower, page }) => {
  await page.addInitScript(() => {
    const request = navigator.locks.request.bind(navigator.locks);
    navigator.locks.request = (...args) =>
      new Promise((resolve) => setTimeout(resolve, 1500)).then(() => request(...args));
  });
  await page.reload();
  await expect(grower.find('log-feeding')).toBeVisible();
});

test('the Calendar suggests an export, and its button gives the file', async ({ grower, page }) => {
  await grower.importBackup(fedOn(TODAY, ['Roses'], null));
  await expect(grower.find('export-notice')).toHaveCount(0);
  await skipTo(page, '2026-06-08T09:00');
  const download = page.waitForEvent('download');
  await grower.tap('export-now');
  expect((await download).suggestedFilename()).toBe('fertilizer-tracker-2026-06-08.json');
  await expect(grower.find('export-notice')).toHaveCount(0);
});
