import { buildGarden } from '../../bench/gardens';
import { expect, nurseryDue, test, TODAY } from './fixtures';

test('a long list draws only the rows near the screen, wherever it is scrolled to', async ({
  grower,
  page,
}) => {
  await grower.importBackup(buildGarden('nursery', TODAY, 1));
  await grower.tap('tab-groups');
  const rows = grower.find('group-row');
  await rows.first().hover();

  // Small steps over more than a row's height, so that the window's edge also falls between two rows.
  const counts = [];
  for (let step = 0; step < 22; step++) {
    await page.mouse.wheel(0, 6);
    await page.waitForTimeout(250);
    counts.push(await rows.count());
  }
  expect(Math.max(...counts)).toBeLessThan(25);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(rows.last()).toContainText('मोगरा 119', { timeout: 500 });
  }).toPass();
});

test('a feeding of 120 groups keeps its buttons in reach, and an edit sums them up', async ({
  grower,
  page,
}) => {
  await grower.importBackup(buildGarden('nursery', TODAY, 1));
  await grower.tap('log-feeding', 'all-groups');
  await grower.press(page.getByRole('radio').first());
  await grower.tap('save', `day-${TODAY}`);
  await expect(grower.find('delete-feeding')).toBeInViewport();

  await grower.tap('edit-feeding');
  await expect(page.getByText('Groups (120 of 120)')).toBeVisible();
  await grower.tap('change-groups');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(120);
  await grower.press(page.getByRole('checkbox', { checked: true }).first());
  await grower.tap('save');
  await expect(grower.find('toast')).toContainText('Feeding updated');
  await grower.press(page.getByRole('button', { name: 'Show all 119' }));
  await expect(grower.find('delete-feeding')).not.toBeInViewport();
});

test('the due list stays virtualised after its rows have moved', async ({ grower, page }) => {
  await grower.importBackup(buildGarden('nursery', TODAY, 11));
  await page.reload();
  const counts = [];
  for (const fertilizer of [0, 1, 2]) {
    await grower.tap('log-feeding', 'all-groups');
    await grower.press(page.getByRole('radio').nth(fertilizer));
    await grower.tap('save', `day-${TODAY}`, 'delete-feeding', 'confirm', 'back');
    // Time for a runaway list to show itself.
    await page.waitForTimeout(1500);
    counts.push(await grower.find('round').count());
  }
  expect(Math.max(...counts)).toBeLessThan(20);
});

test('a long list of groups is in natural order, and can be searched', async ({ grower }) => {
  await grower.importBackup(nurseryDue(40, 1));
  await grower.tap('tab-groups');
  await expect(grower.find('group-row').nth(1)).toContainText('Bed 2');
  await grower.find('search').fill('bed 1');
  await expect(grower.find('group-row')).toHaveText([/^Bed 1/, /^Bed 10/]);
});
