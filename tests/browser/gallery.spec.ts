import { readFileSync } from 'node:fs';

import { sampleGarden } from '../support/sample-backup';
import { deleteAllData, expect, test, TODAY } from './fixtures';

const PICTURE = readFileSync('assets/notification-icon.png');

function photoFiles(page) {
  return page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
    return Array.fromAsync(folder.keys());
  });
}

async function choosePhoto(grower) {
  const count = (await photoFiles(grower.page)).length;
  await grower.chooseFile('choose-photo', 'bag.png', PICTURE, 'image/png');
  await expect.poll(() => photoFiles(grower.page)).toHaveLength(count + 1);
  await grower.find('remove-photo').waitFor();
}

test('the gallery is searched by name and filtered by type', async ({ grower, page }) => {
  await grower.importBackup(sampleGarden(TODAY));
  await grower.tap('tab-fertilizers');
  await grower.find('search').fill(' MEAL');
  await expect(grower.find('fertilizer-card')).toHaveText([/Bone meal/]);
  await page.getByRole('radio', { name: 'Liquid' }).click();
  await expect(page.getByText('No fertilizer matches.')).toBeVisible();
  await grower.find('search').fill('');
  await expect(grower.find('fertilizer-card')).toHaveText([/Liquid feed/]);
});

test('a photo survives a reload, and leaves no file when discarded, replaced or deleted', async ({
  grower,
  page,
}) => {
  await grower.addFertilizer('Compost', '', '');
  await grower.tap('fertilizer-card');
  await choosePhoto(grower);
  await grower.tap('save', 'tab-calendar');
  await page.reload();
  await grower.tap('tab-fertilizers');
  await expect(grower.find('fertilizer-card').locator('img')).toHaveJSProperty('naturalWidth', 96);
  const [first] = await photoFiles(page);

  await grower.tap('fertilizer-card');
  await choosePhoto(grower);
  await grower.tap('back', 'confirm');
  await expect.poll(() => photoFiles(page)).toEqual([first]);

  await grower.tap('fertilizer-card');
  await choosePhoto(grower);
  await grower.tap('save');
  await expect.poll(() => photoFiles(page)).toEqual([expect.not.stringContaining(first)]);

  await grower.tap('fertilizer-card', 'delete-fertilizer', 'confirm');
  await expect.poll(() => photoFiles(page)).toEqual([]);
});

test('"Delete all data" removes photos', async ({ grower, page }) => {
  await grower.addFertilizer('Compost', '', '');
  await grower.tap('fertilizer-card');
  await choosePhoto(grower);
  await grower.tap('save');
  await deleteAllData(grower);
  expect(await photoFiles(page)).toEqual([]);
});

test('an unreadable photo gives a toast, and the fertilizer is saved without it', async ({
  grower,
  page,
  loggedErrors,
}) => {
  await grower.tap('tab-fertilizers', 'add-fertilizer');
  await grower.find('field-name').fill('Compost');
  await grower.chooseFile('choose-photo', 'bag.png', Buffer.from('not a picture'), 'image/png');
  await expect(grower.find('toast')).toContainText("Couldn't read that photo");
  await grower.tap('save');
  await expect(grower.find('fertilizer-card')).toContainText('Compost');
  expect(await photoFiles(page)).toEqual([]);
  expect(loggedErrors.splice(0)).toEqual([expect.stringContaining('not a readable image')]);
});
