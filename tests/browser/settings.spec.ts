import { buildGarden } from '../../bench/gardens';
import { deleteAllData, expect, fedOn, test, TODAY } from './fixtures';

test('language and theme switch at once and last, and deleting all data keeps the language', async ({
  grower,
  page,
}) => {
  await grower.tap('tab-settings');
  await expect(page.getByText('Version 1.0.0')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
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
