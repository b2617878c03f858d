// Logging what really happened, with wet hands on a small phone.
import { backupOf } from '../support/sample-backup';
import { expect, fedOn, nurseryDue, storedRecords, tapInView, test, TODAY } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

const WHOLE = { ratio: 0.99 };

const fedSince = async (grower, date = TODAY) =>
  (await storedRecords(grower)).feedingEvents.filter((feeding) => feeding.date >= date);

async function middleOf(control) {
  await control.page().clock.fastForward(400);
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

const SLIPS = {
  'a second tap, 26 px away': (page, [x, y]) => page.mouse.click(x + 26, y),
  'two more taps': async (page, [x, y]) => {
    await page.mouse.click(x + 26, y);
    await page.mouse.click(x - 26, y);
  },
  'a second press that is held': async (page) => {
    await page.mouse.down();
    await page.clock.runFor(1100);
    await page.mouse.up();
  },
  'Enter, twice': async (page) => {
    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');
  },
};

for (const [name, slip] of Object.entries(SLIPS)) {
  test(`Done and then ${name} logs one round, and the card shows which`, async ({ grower, page }) => {
    await grower.importBackup(nurseryDue(2, 2));
    const card = grower.find('today-card');
    const place = await middleOf(grower.find('round-done').first());
    const size = await card.boundingBox();
    // Time stands still, so that a busy machine cannot use up the second.
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
    await page.mouse.click(...place);
    await expect(async () => {
      await page.clock.runFor(20);
      expect(await card.textContent()).toMatch(/LoggedMix 0 · 10 mlBed 1, Bed 2Next due Tue 24 Mar/);
    }).toPass({ intervals: [100] });
    expect([await card.boundingBox(), await card.getByRole('button').count()]).toEqual([size, 0]);

    await slip(page, place);
    await page.clock.resume();
    await expect(card).toContainText(/Mix 1.*Done/);
    await expect(grower.find('toast')).toHaveText('Logged for 2 groupsMix 0 · 10 ml');
    expect(await fedSince(grower)).toMatchObject([{ fertilizerName: 'Mix 0' }]);
  });
}

test('Undo does not lie where "Log feeding" was, and says what it did', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-09'));
  await grower.tap('tab-groups');
  const button = await grower.find('log-feeding').boundingBox();
  await grower.tap('log-feeding', 'save');
  const undo = await grower.find('undo').boundingBox();
  expect(undo.x + undo.width).toBeLessThan(button.x);
  await grower.tap('undo');
  await expect(grower.find('toast')).toHaveText('Undone: that feeding is removedLiquid feed · 10 ml');
});

const TWO_FEEDS = backupOf({
  groups: [
    'Roses',
    'Herbs',
    { name: 'Aloe', pausedUntil: '2026-04-20' },
    { name: 'Ferns', feedingMonths: [6] },
    'Tulsi',
  ],
  fertilizers: [
    { name: 'Seaweed', cycleDays: 14 },
    { name: 'Compost', cycleDays: 30, dosageAmount: 200, dosageUnit: 'g' },
  ],
  feedings: [{ fertilizer: 'Seaweed', groups: ['Tulsi'], date: '2026-03-01' }],
  schedules: [
    { groupId: 'Herbs', fertilizerId: 'Seaweed', dosageAmount: 1, dosageUnit: 'tsp' },
    { groupId: 'Tulsi', fertilizerId: 'Seaweed', enabled: false },
  ],
});

test('"per plant" and then Compost is 200 g per plant', async ({ grower }) => {
  await grower.importBackup(TWO_FEEDS);
  await grower.tap('log-feeding', 'field-unit');
  await grower.choose('per plant');
  await grower.tap('close-menu');
  await grower.choose('Compost', 'Roses');
  await grower.tap('save');
  expect(await fedSince(grower)).toMatchObject([{ amount: 200, unit: 'g', per: 'plant' }]);
});

test('8 typed beside ml stays 8 ml for a group whose own dose is in tsp', async ({ grower }) => {
  await grower.importBackup(TWO_FEEDS);
  await grower.tap('log-feeding');
  await grower.choose('Seaweed');
  await grower.find('field-amount').fill('8');
  await grower.choose('Herbs');
  await grower.tap('save');
  expect(await fedSince(grower)).toMatchObject([{ amount: 8, unit: 'ml' }]);
});

test('"All groups" names the paused, resting and stopped ones, and one tap leaves them out', async ({
  grower,
  page,
}) => {
  await grower.importBackup(TWO_FEEDS);
  await grower.tap('log-feeding', 'all-groups');
  await grower.choose('Seaweed');
  for (const remark of ['Paused: Aloe', 'Resting: Ferns', 'Stopped: Tulsi'])
    await expect(page.getByText(remark)).toBeInViewport(WHOLE);
  await tapInView(grower, 'leave-out-resting', 'save');
  await expect(grower.find('toast')).toContainText('Logged for 2 groups');
});

test('"I did it yesterday" takes three taps, and answers a date chosen for today', async ({ grower }) => {
  await grower.importBackup({
    ...fedOn('2026-03-01'),
    schedules: [{ groupId: 'Roses', fertilizerId: 'Liquid feed', plannedOn: TODAY }],
  });
  await tapInView(grower, 'log-round', 'date-yesterday', 'save');
  await expect(grower.find('toast')).toHaveText('Logged for 1 groupLiquid feed · 10 ml · Mon 9 Mar');
  await expect(grower.find('today-card')).toHaveCount(0);
});

test('"Half strength from now on" is the next round\'s dose', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-03', ['Roses', 'Tulsi'], 7));
  await grower.tap('log-round');
  await expect(grower.find('keep-dose')).toHaveCount(0);
  await grower.find('field-amount').fill('5');
  await expect(grower.find('keep-dose')).not.toBeChecked();
  await tapInView(grower, 'keep-dose', 'save');
  await expect(grower.find('round')).toContainText('Liquid feed · 5 ml');
});

for (const [form, taps, fields] of [
  ['the feeding sheet', ['log-round'], ['field-amount', 'field-note']],
  ["a pair's sheet", ['tab-groups', 'group-row', 'edit-schedule'], ['field-cycle', 'field-amount']],
  ['the group editor', ['tab-groups', 'add-group'], ['field-name', 'field-plants', 'field-notes']],
  [
    'the fertilizer editor',
    ['tab-fertilizers', 'fertilizer-card'],
    ['field-name', 'field-cycle', 'field-amount', 'field-notes'],
  ],
]) {
  test(`above a keyboard, ${form} keeps the field in use and Save in view`, async ({ grower, page }) => {
    await grower.importBackup(nurseryDue(3, 2));
    await grower.tap(...taps);
    for (const field of fields) {
      await page.setViewportSize({ width: 360, height: 640 });
      await grower.tap(field);
      // What a keyboard and the status bar leave of 640.
      await page.setViewportSize({ width: 360, height: 300 });
      await expect(grower.find(field)).toBeInViewport(WHOLE);
      await expect(grower.find('save')).toBeInViewport(WHOLE);
    }
  });
}

test("the first steps each have a button, and a new fertilizer's unit follows its type until it is set", async ({
  grower,
}) => {
  await grower.tap('first-step');
  await grower.find('field-name').fill('Roses');
  await grower.tap('save', 'first-step');
  await grower.find('field-name').fill('Compost');
  await grower.find('field-amount').fill('2');
  await grower.choose('Compost');
  await expect(grower.find('field-unit')).toHaveAccessibleName('Unit: g');
  await grower.tap('field-unit');
  await grower.choose('cup');
  await grower.tap('close-menu');
  await grower.choose('Liquid');
  await grower.tap('save', 'first-step', 'save');
  await expect(grower.find('toast')).toHaveText('Logged for 1 groupCompost · 2 cups');
});

test('a name typed into a filter carries over to Add', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(13, 1));
  for (const record of ['group', 'fertilizer']) {
    await grower.tap(`tab-${record}s`);
    await grower.find('search').fill('Neem');
    await grower.tap(`add-${record}`);
    await expect(grower.find('field-name')).toHaveValue('Neem');
    await grower.tap('back');
  }
  await grower.tap('tab-calendar', 'log-feeding');
  await page.getByLabel('Filter groups').fill('Aloe');
  await grower.tap('sheet-add-group', 'save');
  await expect(grower.find('what-is-saved')).toContainText('Aloe');
});

test('"Create a group first" goes once there is one', async ({ grower, page }) => {
  await grower.tap('log-feeding', 'all-groups', 'save');
  await expect(page.getByText('Create a group first')).toBeVisible();
  await grower.tap('sheet-add-group');
  await grower.find('field-name').fill('Roses');
  await grower.tap('save');
  await expect(grower.find('all-groups')).toBeChecked();
  await expect(page.getByText('Create a group first')).toHaveCount(0);
});

test('an edit whose only group is deleted says nothing of a cycle', async ({ grower }) => {
  await grower.importBackup(fedOn(TODAY));
  await grower.tap(
    'tab-groups',
    'group-row',
    'delete-group',
    'confirm',
    'tab-calendar',
    `day-${TODAY}`,
    'edit-feeding',
  );
  await expect(grower.find('what-is-saved')).toBeVisible();
  await expect(grower.find('next-due')).toHaveCount(0);
});

test('with ten fertilizers, the last one, Add and "All groups" are in view', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(3, 10));
  await grower.tap('log-feeding');
  await expect(page.getByRole('radio', { name: 'Mix 9' })).toBeInViewport(WHOLE);
  for (const id of ['sheet-add-fertilizer', 'all-groups'])
    await expect(grower.find(id)).toBeInViewport(WHOLE);
});

test('the floating button is an icon over the grid, and has its label past the status line', async ({
  grower,
}) => {
  await grower.importBackup(nurseryDue(3, 3));
  const button = grower.find('log-feeding');
  await expect(button).not.toContainText('Log feeding');
  await expect(button).toHaveAccessibleName('Log feeding');
  await grower.tap('more-rounds');
  await expect(button).toContainText('Log feeding');
});
