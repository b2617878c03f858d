import { buildGarden } from '../../bench/gardens';
import { expect, fedOn, nurseryDue, test, TODAY } from './fixtures';

test('the sheet leads to both editors and keeps its draft', async ({ grower, page }) => {
  await grower.tap('log-feeding');
  await grower.find('field-note').fill('<b>First</b> one');
  await grower.tap('save');
  await expect(page.getByText('Create a group first')).toBeInViewport();

  await grower.press(page.getByRole('dialog').getByRole('button', { name: 'Add fertilizer' }));
  await grower.find('field-name').fill('Compost');
  await grower.find('field-amount').fill('2');
  await grower.tap('save');
  await grower.press(page.getByRole('dialog').getByRole('button', { name: 'Add group' }));
  await grower.find('field-name').fill("Tom's roses");
  await grower.tap('save');
  await expect(grower.find('next-due')).toHaveText("This fertilizer has no cycle, so it won't remind you.");
  await grower.tap('save', `day-${TODAY}`);
  await expect(grower.find('feeding')).toHaveText(/Compost · 2 ml.*Tom's roses.*<b>First<\/b> one/);
});

test('two taps on Save make one feeding', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-01'));
  await grower.tap('due-row');
  await grower.find('save').evaluate((button) => [button.click(), button.click()]);
  await grower.tap(`day-${TODAY}`);
  await expect(grower.find('feeding')).toHaveCount(1);
});

test('a future date and a bad amount are refused with the reason, in view', async ({ grower, page }) => {
  await grower.importBackup(fedOn('2026-03-01'));
  await grower.tap('due-row');
  await grower.find('field-date').fill('2026-03-11');
  await grower.find('field-amount').fill('1,000');
  await grower.find('field-note').fill('Scrolled to the end');
  await grower.tap('save');
  await expect(page.getByText('That comma could mean thousands or decimals.')).toBeInViewport();
  await grower.find('field-amount').fill('1000');
  await grower.tap('save');
  await expect(page.getByText('That date is in the future.')).toBeInViewport();
  await grower.find('field-date').fill('2026-03-09');
  await grower.tap('save');
  await expect(grower.find('toast')).toContainText('Logged for 1 group');
});

test('typing in the middle of a note keeps the caret there', async ({ grower, page }) => {
  await grower.tap('log-feeding');
  await grower.find('field-note').pressSequentially('ad');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('bc');
  await expect(grower.find('field-note')).toHaveValue('abcd');
});

test('"Add for this day" sets the date, and a day to come takes no feeding', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-02-10'));
  await grower.tap('previous-month', 'day-2026-02-10', 'add-for-day', 'all-groups');
  await grower.find('field-time').fill('06:00');
  await grower.tap('save');
  await expect(grower.find('feeding')).toHaveText([/^6:00 am/, /^7:10 am/]);
  await grower.tap('back');
  await expect(grower.find('feeding-count')).toHaveText('2');
  await grower.tap('today', 'day-2026-03-11');
  await expect(grower.find('plan-feeding')).toBeVisible();
  await expect(grower.find('add-for-day')).toHaveCount(0);
});

test('a deleted fertilizer stays selected in an edit', async ({ grower, page }) => {
  await grower.importBackup(fedOn(TODAY));
  await grower.tap('tab-fertilizers', 'fertilizer-card', 'delete-fertilizer', 'confirm');
  await grower.tap('tab-calendar', `day-${TODAY}`, 'edit-feeding', 'change-fertilizer');
  await expect(page.getByRole('radio', { name: 'Liquid feed (deleted)' })).toBeChecked();
  await grower.tap('date-yesterday', 'save');
  await expect(grower.find('toast')).toContainText('Feeding updated');
});

test("with 120 groups the chips can be filtered, and a group's history loads as it is scrolled", async ({
  grower,
  page,
}) => {
  await grower.importBackup(buildGarden('nursery', TODAY, 3));
  await grower.tap('log-feeding');
  await grower.press(page.getByRole('radio').first());
  await page.getByLabel('Filter groups').fill('tulsi 114');
  await grower.press(page.getByRole('checkbox', { name: 'Tulsi 114' }));
  await page.getByLabel('Filter groups').fill('');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Tulsi 114/]);
  await grower.press(page.getByRole('button', { name: 'Show all 120' }));
  await expect(page.getByRole('checkbox')).toHaveCount(121);
  await grower.tap('save', 'tab-groups', 'group-row');

  await expect(async () => {
    await grower.find('group-history').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await grower.find('history-row').last().textContent()).toContain('March 2025');
  }).toPass({ intervals: [50] });
});

test('with a filter typed, the chip for all picks only the matches', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(40, 1));
  await grower.tap('log-feeding');
  await page.getByLabel('Filter groups').fill('Bed');
  await expect(grower.find('all-groups')).toHaveText('All 10 matching');
  await grower.tap('all-groups', 'save');
  await expect(grower.find('toast')).toContainText('Logged for 10 groups');
});

test('a round of 28 with two left out says who is in and who is not', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(28, 1));
  await grower.tap('log-round', 'change-groups');
  await grower.choose('Bed 2', 'Bench 28');
  await expect(page.getByText('Mix 0 (10 ml): 26 groups')).toBeInViewport();
  await expect(page.getByText('Left out: Bed 2, Bench 28')).toBeInViewport();
});

test('a touch outside the sheet asks first once anything was chosen', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(2, 1));
  await grower.tap('log-feeding', 'all-groups');
  await page.mouse.click(180, 5);
  await expect(page.getByText('Discard your changes?')).toBeFocused();
  await grower.tap('cancel');
  await expect(grower.find('all-groups')).toBeChecked();
});

test('a recorded dose survives a wrong fertilizer, and deleting names the feeding', async ({
  grower,
  page,
}) => {
  await grower.importBackup(nurseryDue(1, 2));
  await grower.tap('due-row');
  await grower.find('field-amount').fill('25');
  await grower.tap('save', `day-${TODAY}`, 'edit-feeding', 'change-fertilizer');
  await grower.choose('Mix 1', 'Mix 0');
  await grower.tap('save', 'delete-feeding');
  await expect(page.getByRole('dialog')).toContainText(/Delete Mix 0 at 9:0\d am\?25 ml · Bed 1/);
});

test('the sheet can always add a group, which starts in another colour and comes back chosen', async ({
  grower,
  page,
}) => {
  await grower.addGroup('Roses');
  await grower.tap('log-feeding', 'sheet-add-group');
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Red');
  await grower.find('field-name').fill('Aloe');
  await grower.tap('save');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Aloe/, /Roses/]);
});

test('a sheet slides in, unless the phone is set to reduce motion', async ({ grower, page }) => {
  const panel = page.getByRole('dialog').locator('> *');
  await grower.tap('log-feeding');
  await expect(panel).toHaveCSS('animation-name', 'none');

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await grower.tap('log-feeding');
  await expect(panel).not.toHaveCSS('animation-name', 'none');
  await expect(panel).toHaveCSS('transform', 'none');
});
