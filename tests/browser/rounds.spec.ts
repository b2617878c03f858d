import { sampleGarden } from '../support/sample-backup';
import { expect, nurseryDue, storedRecords, test, TODAY } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

const WHOLE = { ratio: 0.99 };

test('no tap shows what to mix today, in view with the grid', async ({ grower }) => {
  await grower.importBackup(sampleGarden(TODAY));
  await expect(grower.find('today-card')).toContainText(
    /2 days lateLiquid feed · 5 ml per litre.*Roses, Tulsi/,
  );
  await expect(grower.find('today-card')).toBeInViewport(WHOLE);
  await expect(grower.find('offer')).toBeInViewport(WHOLE);
  await grower.tap('accept-offer');
  await expect(grower.find('day-2026-03-31')).toBeInViewport(WHOLE);
  await expect(grower.find('today-card')).toBeInViewport(WHOLE);
});

test("a nursery's four rounds take four taps, and one takes the last back", async ({ grower }) => {
  await grower.importBackup(nurseryDue(28, 4));
  for (let round = 0; round < 4; round++) {
    await expect(grower.find('today-card')).toContainText(`Mix ${round}`);
    await expect(grower.find('round-done').first()).toBeInViewport(WHOLE);
    await grower.tap('round-done');
  }
  await expect(grower.find('feeding-count')).toHaveText('4');
  await expect(grower.find('toast')).toContainText('Logged for 28 groups');
  await expect(grower.find('today-card')).toHaveCount(0);
  await grower.tap('undo');
  await expect(grower.find('today-card')).toContainText('Mix 3');
  await expect(grower.find('feeding-count')).toHaveText('3');
});

test('two taps move a round of any size, and one takes that back', async ({ grower }) => {
  await grower.importBackup(nurseryDue(90, 1));
  const before = await storedRecords(grower);
  await grower.tap('tab-calendar', 'remind-later');
  await expect(grower.find('later-tomorrow')).toBeInViewport(WHOLE);
  await grower.tap('later-tomorrow');
  await expect(grower.find('round')).toContainText('Bed 1, Bed 2, +88 moreTomorrow');
  await grower.tap('undo');
  expect(await storedRecords(grower)).toEqual(before);
});

test('a group that is skipped leaves the round', async ({ grower }) => {
  await grower.importBackup(nurseryDue(3, 1));
  await grower.tap('remind-later');
  await grower.choose('Bed 1', 'Bed 2');
  await grower.tap('later-skipRound');
  await expect(grower.find('round')).toHaveText([/Bed 1.*Bed 2.*Due today.Done/u]);
  await grower.tap('log-round', 'save');
  await expect(grower.find('toast')).toContainText('Logged for 2 groups');
});

for (const groups of [3, 28]) {
  test(`the sheet for a round of ${groups} shows all that Save writes without scrolling`, async ({
    grower,
    page,
  }) => {
    await grower.importBackup(nurseryDue(groups, 25));
    await grower.tap('log-round');
    for (const id of [
      'chosen-fertilizer',
      'change-groups',
      'field-amount',
      'field-unit',
      'field-date',
      'save',
    ]) {
      await expect(grower.find(id)).toBeInViewport(WHOLE);
    }
    await expect(page.getByText('Shake well.')).toBeInViewport(WHOLE);
    await grower.tap('save', 'log-feeding');
    await expect(grower.find('all-groups')).toBeInViewport(WHOLE);
    await grower.choose('Mix 0', 'Bed 1');
    await expect(page.getByText('Already fed this on that date: Bed 1')).toBeInViewport(WHOLE);
  });
}

test('a ring marks each day that has a round, however far ahead, and its Day detail lists it', async ({
  grower,
}) => {
  await grower.importBackup(sampleGarden(TODAY));
  await expect(grower.find('due-mark')).toHaveCount(5);
  await grower.tap('next-month');
  await expect(grower.find('due-mark')).toHaveCount(5);
  await expect(grower.find('day-2026-04-07')).toHaveAccessibleName(
    '7 April 2026, 1 round to do, 1 round expected',
  );
  await grower.tap('day-2026-04-07');
  await expect(grower.find('round')).toHaveText([
    /^Vermicompost · 2 handfuls/,
    /^ExpectedLiquid feed.*Roses, Tulsi$/,
  ]);
  await expect(grower.find('plan-feeding')).toBeInViewport();
});

test('a folded round opens, and its last button scrolls clear of the toast and the floating button', async ({
  grower,
}) => {
  await grower.importBackup(nurseryDue(28, 2));
  await grower.tap('round-done');
  await expect(grower.find('round')).toHaveCount(1);
  await grower.tap('expand-round');
  await expect(grower.find('due-row')).toHaveCount(28);
  await grower.find('calendar').evaluate((list) => (list.scrollTop = list.scrollHeight));
  const edges = [];
  for (const id of ['round-done', 'log-feeding', 'undo', 'tab-calendar']) {
    const { y, height } = await grower.find(id).last().boundingBox();
    edges.push(y, y + height);
  }
  expect(edges).toEqual([...edges].sort((a, b) => a - b));
});

test('a plan says whose due date it replaces', async ({ grower, page }) => {
  await grower.importBackup(nurseryDue(2, 1));
  await grower.tap('day-2026-03-25', 'plan-feeding', 'all-groups');
  await expect(page.getByText('This replaces the due date of Bed 1, Bed 2')).toBeInViewport();
});

test('saving an unchanged edit says nothing, and leaves the Undo before it', async ({ grower }) => {
  await grower.importBackup(nurseryDue(2, 1));
  await grower.tap('round-done', `day-${TODAY}`, 'edit-feeding', 'save');
  await expect(grower.find('save')).toHaveCount(0);
  await expect(grower.find('toast')).toHaveText([/^Logged for 2 groups/]);
  await grower.tap('undo');
  await expect(grower.find('feeding')).toHaveCount(0);
});
