// The jobs of a whole year, each within its count of taps on a small phone.
import { backupOf } from '../support/sample-backup';
import { expect, fedOn, nurseryDue, shownNotifications, skipTo, tapInView, test, TODAY } from './fixtures';

test.use({ viewport: { width: 360, height: 640 } });

test('a skipped round takes two taps, leaves "Due soon", and is not late on its day', async ({
  grower,
  page,
}) => {
  await grower.importBackup(fedOn('2026-02-24'));
  await tapInView(grower, 'remind-later', 'later-skipRound');
  await expect(grower.find('toast')).toHaveText('Next due Tue 24 Mar.');
  await expect(grower.find('round')).toHaveCount(0);
  await skipTo(page, '2026-03-24T09:00');
  await expect(grower.find('today-card')).toContainText('Due today');
});

test('rain on a day of four rounds takes three taps, and offers no Skip', async ({ grower }) => {
  await grower.importBackup(nurseryDue(3, 4));
  await tapInView(grower, 'remind-later', 'later-whole-day');
  await expect(grower.find('later-skipRound')).toHaveCount(0);
  await tapInView(grower, 'later-tomorrow');
  await expect(grower.find('today-card')).toHaveCount(0);
  await expect(grower.find('day-2026-03-11')).toHaveAccessibleName(/4 rounds to do/);
});

test('a group is paused in three taps, says so on its row, and is resumed in three', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-02-18'));
  await tapInView(grower, 'tab-groups', 'group-row');
  await expect(grower.find('field-pause')).toBeInViewport();
  await grower.find('field-pause').fill('2026-04-20');
  await expect(grower.find('schedule-row')).toContainText('Next due Mon 20 Aprafter the pause');
  await grower.tap('back');
  await expect(grower.find('group-row')).toContainText('Paused until 20 Apr');

  await grower.page.reload();
  await tapInView(grower, 'tab-groups', 'group-row', 'resume');
  await expect(grower.find('schedule-row')).toContainText('Due today');
});

test('the Next feeding sheet leads to a pause of its groups, with Undo', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-02-24', ['Roses', 'Tulsi']));
  await tapInView(grower, 'remind-later', 'open-pause');
  await grower.find('field-pause').fill('2026-04-20');
  await expect(grower.find('toast')).toHaveText('Paused until 20 Apr');
  await expect(grower.find('round')).toHaveCount(0);
  await grower.tap('undo');
  await expect(grower.find('today-card')).toContainText('Roses, Tulsi');
});

test('a rest every July and August takes seven taps, and the second year none but Done', async ({
  grower,
  page,
}) => {
  test.slow();
  await grower.importBackup(fedOn(TODAY, ['Roses'], 60));
  await grower.tap('accept-once');
  await tapInView(grower, 'tab-groups', 'group-row', 'edit-group', 'feeding-months', 'month-7', 'month-8');
  await expect(grower.find('feeding-months')).toContainText('September to June');
  await tapInView(grower, 'save');
  await grower.tap('back', 'tab-calendar');

  const days = [
    '2026-05-09',
    '2026-09-06',
    '2026-11-05',
    '2027-01-04',
    '2027-03-05',
    '2027-05-04',
    '2027-09-01',
    '2027-10-31',
  ];
  for (const [index, day] of days.entries()) {
    await skipTo(page, `${day}T06:55`);
    expect(await shownNotifications(page)).toHaveLength(index);
    await skipTo(page, `${day}T08:01`);
    await expect.poll(() => shownNotifications(page)).toHaveLength(index + 1);
    await expect(grower.find('today-card')).toContainText('Due today');
    await tapInView(grower, 'round-done');
    await expect.poll(async () => (await shownNotifications(page))[index].closed).toBe(true);
  }
});

test('feeding months say before Save what they do, and when no month is shared', async ({ grower, page }) => {
  await grower.importBackup(
    backupOf({
      groups: ['Roses', { name: 'Ferns', feedingMonths: [3] }],
      fertilizers: [{ name: 'Seaweed', cycleDays: 14 }],
      feedings: [{ fertilizer: 'Seaweed', groups: ['Roses', 'Ferns'], date: TODAY }],
    }),
  );
  await grower.tap('tab-fertilizers', 'fertilizer-card');
  await expect(grower.find('feeding-months')).toContainText('All year');
  await grower.tap('feeding-months', 'month-3');
  await expect(grower.find('next-due')).toHaveText('Roses is next due on 7 Apr.');
  await expect(page.getByText(/^No month is shared with Ferns/)).toBeInViewport();
  await grower.tap('save', 'tab-groups');
  await expect(grower.find('group-row')).toHaveText([
    /Ferns.*Resting this month$/,
    /Resting this monthNext due Tue 7 Apr$/,
  ]);
  await grower.tap('group-row');
  await expect(grower.find('schedule-row')).toContainText('share no feeding month');
});

test("next week shows a 3-day feed's repeats, which cannot be logged or moved", async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-01', ['Roses'], 3));
  await expect(grower.find('due-mark')).toHaveCount(8);
  await grower.tap('day-2026-03-19');
  await expect(grower.find('round')).toHaveText('ExpectedLiquid feed · 10 mlRoses');
  await expect(grower.find('round').getByRole('button')).toHaveCount(0);
});

test('with a group and a fertilizer, the Calendar asks for neither', async ({ grower }) => {
  await grower.importBackup({ ...fedOn(TODAY), feedingEvents: [], eventGroups: [] });
  await expect(grower.find('calendar')).toContainText('Log your first one');
});
