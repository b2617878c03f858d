import { readFileSync } from 'node:fs';

import { backupOf, sampleGarden } from '../support/sample-backup';
import { deleteAllData, expect, exported, nurseryDue, test, TODAY } from './fixtures';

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

async function loseDatabase(page, appUrl) {
  await page.goto(`${appUrl}metadata.json`);
  // Tried again until the closed page's worker has let go of the files.
  await expect(() =>
    page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('expo-sqlite', { recursive: true }),
    ),
  ).toPass();
  await page.goto(appUrl);
}

test('the gallery is searched by name and filtered by type', async ({ grower, page }) => {
  await grower.importBackup(sampleGarden(TODAY));
  await grower.tap('tab-fertilizers');
  await grower.find('search').fill(' MEAL');
  await expect(grower.find('fertilizer-card')).toHaveText([/Bone meal/]);
  await grower.press(page.getByRole('radio', { name: 'Liquid' }));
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
  expect(loggedErrors.splice(0)).toEqual([expect.stringContaining('Failed to load the image')]);
});

test('a large photo is stored at 1,600 px, and the editor shows it uncropped', async ({ grower, page }) => {
  const dataUrl = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 }).toDataURL(),
  );
  await grower.tap('tab-fertilizers', 'add-fertilizer');
  await grower.chooseFile(
    'choose-photo',
    'label.png',
    Buffer.from(dataUrl.split(',')[1], 'base64'),
    'image/png',
  );
  await expect(page.locator('img')).toHaveJSProperty('naturalHeight', 1600);
  await expect(page.locator('img')).toHaveCSS('object-fit', 'contain');
});

test('Save waits for a photo that is being prepared', async ({ grower, page }) => {
  await page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    const allowed = new Promise((resolve) => (window.finishPhoto = resolve));
    HTMLCanvasElement.prototype.toBlob = function (...args) {
      allowed.then(() => toBlob.apply(this, args));
    };
  });
  await grower.tap('tab-fertilizers', 'add-fertilizer');
  await grower.find('field-name').fill('Compost');
  await grower.chooseFile('choose-photo', 'bag.png', PICTURE, 'image/png');
  await grower.tap('save');
  await expect(page.getByText('Preparing the photo…')).toBeVisible();
  await page.evaluate(() => window.finishPhoto());
  await expect(grower.find('fertilizer-card').locator('img')).toHaveJSProperty('naturalWidth', 96);
});

test('a transparent picture stays transparent', async ({ grower, page }) => {
  await grower.tap('tab-fertilizers', 'add-fertilizer');
  await grower.chooseFile('choose-photo', 'logo.png', readFileSync('assets/splash-icon.png'), 'image/png');
  const cornerOpacity = await page.locator('img').evaluate(async (image) => {
    await image.decode();
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(image, 0, 0);
    return canvas.getImageData(0, 0, 1, 1).data[3];
  });
  expect(cornerOpacity).toBe(0);
});

test('a database that has gone is damage, and its photos come back with a later import', async ({
  grower,
  page,
  appUrl,
  loggedErrors,
}) => {
  await grower.addFertilizer('Compost', '', '');
  await grower.tap('fertilizer-card');
  await choosePhoto(grower);
  await grower.tap('save');
  const backup = JSON.parse(await exported(grower));
  await loseDatabase(page, appUrl);
  await grower.tap('start-afresh', 'confirm');
  await expect.poll(() => photoFiles(page)).toEqual([]);
  await grower.importBackup(backup);
  await grower.tap('tab-fertilizers');
  await expect(grower.find('fertilizer-card').locator('img')).toHaveJSProperty('naturalWidth', 96);
  expect(loggedErrors.splice(0)).toEqual([expect.stringContaining('damaged')]);
});

test('a search after scrolling shows its first matches', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(1, 40));
  await grower.tap('tab-fertilizers');
  await grower.find('fertilizer-card').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Mix 39', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
  await grower.find('search').fill('mix 1');
  await expect(page.getByText('Mix 1', { exact: true })).toBeInViewport();
});

for (const width of [320, 360]) {
  test(`names do not break inside a word at ${width} px`, async ({ grower, page }) => {
    await page.setViewportSize({ width, height: 640 });
    await grower.importBackup(
      backupOf({
        groups: ['Chrysanthemums'],
        fertilizers: [{ name: 'Superphosphate', cycleDays: 7 }],
        feedings: [],
      }),
    );
    const lines = (name) =>
      name.evaluate((text) => Math.round(text.clientHeight / parseFloat(getComputedStyle(text).lineHeight)));
    await grower.tap('tab-fertilizers');
    expect(await lines(page.getByText('Superphosphate'))).toBe(1);
    await grower.tap('tab-groups', 'group-row');
    expect(await lines(page.getByRole('heading', { name: 'Chrysanthemums' }))).toBe(1);
  });
}
