import { backupOf } from '../support/sample-backup';
import { expect, fedOn, test, TODAY } from './fixtures';

const shown = (page) =>
  page.evaluate(() => window.shownNotifications.map(({ title, closed }) => ({ title, closed })));

/** Lets time pass to a moment on the clock in India, firing every timer on the way. */
async function runUntil(page, localTime) {
  const remaining = async () => Date.parse(`${localTime}+05:30`) - (await page.evaluate(() => Date.now()));
  // In steps, because the fake clock takes at most 24 days at once.
  for (let left = await remaining(); left > 0; left = await remaining())
    await page.clock.runFor(Math.min(left, 2e9));
}

test('the main flow survives a reload', async ({ grower, page }) => {
  await grower.addGroup('Roses');
  await grower.addFertilizer('Liquid feed', '10', '7');
  await grower.tap('tab-calendar', 'log-feeding', 'all-groups');
  await expect(grower.find('next-due')).toHaveText('Next due 17 March 2026.');
  await grower.tap('save', 'accept-offer');
  await expect(grower.find('offer')).toHaveCount(0);

  await page.reload();
  await expect(grower.find(`day-${TODAY}`)).toHaveAccessibleName('10 March 2026, Today, 1 feeding');
  await expect(grower.find('due-row')).toContainText('17 March 2026');
  await expect(grower.find('reminder-status')).toContainText('Next reminder: 17 March 2026, around 08:00');
});

for (const [cycle, day] of [
  [1, '2026-03-11'],
  [90, '2026-06-08'],
]) {
  test(`with a ${cycle}-day cycle the notification fires on its day and not before`, async ({
    grower,
    page,
  }) => {
    await grower.importBackup(fedOn(TODAY, ['Roses'], cycle));
    await grower.tap('accept-offer');
    await expect(grower.find('reminder-status')).toContainText('Next reminder');
    await runUntil(page, `${day}T07:55`);
    expect(await shown(page)).toEqual([]);
    await runUntil(page, `${day}T08:01`);
    expect(await shown(page)).toEqual([{ title: 'Feeding due: Roses – Liquid feed', closed: false }]);
    await expect(grower.find('reminder-status')).toContainText('no reminder is coming');

    await grower.tap('due-row', 'save');
    await expect.poll(() => shown(page)).toMatchObject([{ closed: true }]);
  });
}

test('at midnight, with the app open, what was due becomes overdue', async ({ grower, page }) => {
  await grower.importBackup(fedOn('2026-02-24'));
  await runUntil(page, `${TODAY}T23:55`);
  await expect(grower.find('due-row')).toContainText('Due today');
  await runUntil(page, '2026-03-11T00:01');
  await expect(grower.find('due-row')).toContainText('Overdue');
  await expect(grower.find('day-2026-03-11')).toHaveAccessibleName(/Today/);
});

test('a tap scrolls "Due soon" into view, and the open draft can be finished', async ({ grower, page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await grower.importBackup(fedOn('2026-02-18', ['Roses', 'Herbs', 'Tulsi', 'Ferns']));
  await expect(grower.find('due-heading')).not.toBeInViewport();
  await grower.tap('tab-settings', 'send-test', 'tab-groups', 'log-feeding');
  await grower.find('field-note').fill('Half typed');
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(grower.find('due-heading')).toBeInViewport();
  await expect(grower.find('due-row').first()).toBeInViewport();
  await grower.tap('log-feeding');
  await expect(grower.find('field-note')).toHaveValue('Half typed');
});

test('"Remind me later" moves the reminder and not the due date, and "Stop reminding" can be undone', async ({
  grower,
  page,
}) => {
  await grower.importBackup(fedOn('2026-02-18'));
  await grower.tap('accept-offer', 'remind-later', 'later-inThreeDays');
  await expect(grower.find('due-row')).toHaveText(
    /Due 4 March 2026.*Overdue.*Reminder moved to 13 March 2026/,
  );
  await expect(grower.find('reminder-status')).toContainText('13 March 2026');

  await grower.tap('remind-later');
  await grower.find('field-later-date').fill(TODAY);
  await expect(page.getByText('Choose 11 March 2026 or later.')).toBeVisible();
  await grower.find('field-later-date').fill('2026-04-20');
  await grower.tap('save');
  await expect(grower.find('reminder-status')).toContainText('20 April 2026');
  await grower.tap('remind-later', 'later-undo');
  await expect(grower.find('due-row')).not.toContainText('moved');

  await grower.tap('remind-later', 'stop-reminding');
  await expect(grower.find('due-row')).toHaveCount(0);
  await grower.tap('tab-groups', 'group-row', 'pair-switch', 'back', 'tab-calendar');
  await expect(grower.find('due-row')).toHaveCount(1);
});

test('each state of the status line has the button that mends it', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-01', ['Roses'], 7));
  const status = grower.find('reminder-status');
  await grower.tap('tab-settings');
  await expect(status).toContainText('Reminders are off');
  await grower.tap('mend-reminders');
  await expect(status).toContainText('no reminder is coming');
  await grower.tap('mend-reminders');
  await expect(status).toContainText('Next reminder: 11 March 2026, around 08:00');
  await expect(grower.find('follow-ups-switch')).toBeChecked();

  await grower.find('field-reminder-time').fill('18:30');
  await grower.find('field-pause').fill('2026-09-16');
  await expect(status).toContainText('paused until 16 September 2026');
  await grower.tap('mend-reminders');
  await expect(status).toContainText('Next reminder: 11 March 2026, around 18:30');
});

function nurseryDue(groupCount, fertilizerCount) {
  const groups = Array.from({ length: groupCount }, (_, index) => `Bench ${100 + index}`);
  const fertilizers = Array.from({ length: fertilizerCount }, (_, index) => ({
    name: `Mix ${index}`,
    cycleDays: 14,
  }));
  return backupOf({
    groups,
    fertilizers,
    feedings: fertilizers.map(({ name }) => ({ fertilizer: name, groups, date: '2026-02-24' })),
  });
}

test('40 pairs due over 4 fertilizers are logged in 8 taps', async ({ grower }) => {
  await grower.importBackup(nurseryDue(10, 4));
  for (let left = 4; left > 0; left--) {
    await expect(grower.find('log-round')).toHaveText(Array(left).fill('Log all 10 due'));
    await grower.tap('log-round', 'save');
  }
  await expect(grower.find('due-row')).toHaveCount(0);
  await expect(grower.find('feeding-count')).toHaveText('4');
});

test('450 due rows can all be reached, and few are drawn at once', async ({ grower }) => {
  await grower.importBackup(nurseryDue(90, 5));
  await expect(async () => {
    await grower.find('calendar').evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await grower.find('due-row').last().textContent()).toContain('Bench 189 – Mix 4');
  }).toPass({ intervals: [50] });
  expect(await grower.find('due-row').count()).toBeLessThan(120);
});
