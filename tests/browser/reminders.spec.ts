import { expect, fedOn, nurseryDue, shownNotifications, skipTo, test, TODAY } from './fixtures';

test('the main flow survives a reload', async ({ grower, page }) => {
  await grower.addGroup('Roses');
  await grower.addFertilizer('Liquid feed', '10', '7');
  await grower.tap('tab-calendar', 'log-feeding', 'all-groups');
  await expect(grower.find('next-due')).toHaveText('Next due Tue 17 Mar.');
  await grower.tap('save', 'accept-offer');
  await expect(grower.find('offer')).toHaveCount(0);

  await page.reload();
  await expect(grower.find(`day-${TODAY}`)).toHaveAccessibleName('10 March 2026, Today, 1 feeding');
  await expect(grower.find('due-row')).toContainText('Tue 17 Mar');
  await expect(grower.find('reminder-status')).toContainText('Next reminder: Tue 17 Mar, around 8 am');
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
    await grower.tap('accept-once');
    await expect(grower.find('reminder-status')).toContainText('Next reminder');
    await skipTo(page, `${day}T06:55`);
    expect(await shownNotifications(page)).toEqual([]);
    await skipTo(page, `${day}T08:01`);
    expect(await shownNotifications(page)).toMatchObject([
      { title: 'Feeding due: Roses – Liquid feed', closed: false },
    ]);
    await expect(grower.find('reminder-status')).toContainText('no reminder is coming');

    await grower.tap('due-row', 'save');
    await expect.poll(() => shownNotifications(page)).toMatchObject([{ closed: true }]);
  });
}

test('at midnight, with the app open, what was due becomes overdue', async ({ grower, page }) => {
  await grower.importBackup(fedOn('2026-02-24'));
  await skipTo(page, `${TODAY}T23:55`);
  await expect(grower.find('due-row')).toContainText('Due today');
  await skipTo(page, '2026-03-11T00:01');
  await expect(grower.find('due-row')).toContainText('Overdue');
  await expect(grower.find('day-2026-03-11')).toHaveAccessibleName(/Today/);
});

test('a tap scrolls "Due soon" into view, and the open draft can be finished', async ({ grower, page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await grower.importBackup(fedOn('2026-02-18', ['Roses', 'Herbs', 'Tulsi']));
  await expect(grower.find('due-heading')).not.toBeInViewport();
  await grower.tap('tab-settings', 'send-test', 'tab-groups', 'log-feeding');
  await grower.find('field-note').fill('Half typed');
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(grower.find('due-heading')).toBeInViewport();
  await expect(grower.find('due-row').first()).toBeInViewport();
  await grower.tap('log-feeding');
  await expect(grower.find('field-note')).toHaveValue('Half typed');
});

test('Later moves the due date or gives it back to the cycle, and "Stop reminding" can be undone', async ({
  grower,
  page,
}) => {
  await grower.importBackup(fedOn('2026-02-18'));
  await grower.tap('accept-offer', 'remind-later', 'later-inThreeDays');
  await expect(grower.find('due-row')).toHaveText('RosesFri 13 Mar');
  await expect(grower.find('reminder-status')).toContainText('13 Mar');

  await grower.tap('remind-later');
  await grower.find('field-later-date').fill('9999-01-01');
  await grower.tap('save');
  await expect(
    page.getByText('That is more than a year away. Choose 13 March 2027 or earlier.'),
  ).toBeInViewport();
  await grower.find('field-later-date').fill('2026-03-09');
  await grower.tap('save');
  await expect(page.getByText('Choose 10 March 2026 or later.')).toBeVisible();
  await grower.find('field-later-date').fill('2026-03-16');
  await grower.tap('save');
  await expect(grower.find('reminder-status')).toContainText('16 Mar');
  await grower.tap('remind-later', 'back-to-cycle');
  await expect(grower.find('due-row')).toHaveText(/4 Mar.*Overdue/);

  await grower.tap('remind-later', 'stop-reminding');
  await expect(grower.find('due-row')).toHaveCount(0);
  await expect(grower.find('reminder-status')).toContainText(/Reminding is stopped.*Groups tab/);
  await grower.tap('tab-groups');
  await expect(grower.find('group-row')).toContainText('Reminding is stopped');
  await grower.tap('group-row');
  await expect(grower.find('schedule-row')).not.toContainText('Next due');
  await grower.tap('pair-switch', 'back', 'tab-calendar');
  await expect(grower.find('due-row')).toHaveText('RosesTomorrow');
});

test('each state of the status line has the button that mends it', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-03-01', ['Roses'], 7));
  const status = grower.find('reminder-status');
  await grower.tap('tab-settings');
  await expect(status).toContainText('Reminders are off');
  await grower.tap('mend-reminders');
  await expect(status).toContainText('no reminder is coming');
  await grower.tap('mend-reminders');
  await expect(status).toContainText('Next reminder: Tomorrow, around 8 am');
  await expect(grower.find('follow-ups-switch')).toBeChecked();

  await grower.find('field-reminder-time').fill('18:30');
  await grower.find('field-pause').fill('2026-09-16');
  await expect(status).toContainText('Next reminder: Wed 16 Sep');
  await grower.tap('resume');
  await expect(status).toContainText('Next reminder: Today, around 6:30 pm');
});

test("the offer's main answer goes on reminding after a missed notification", async ({ grower, page }) => {
  await grower.importBackup(fedOn('2026-02-25'));
  await grower.tap('accept-offer');
  await expect(grower.find('reminder-status')).toContainText('Next reminder');
  for (const day of ['11', '12']) await skipTo(page, `2026-03-${day}T08:01`);
  await expect
    .poll(() => shownNotifications(page))
    .toMatchObject([{ body: 'Liquid feed 10 ml: Roses' }, { body: 'Liquid feed 10 ml: Roses (1 day late)' }]);
});

for (const taps of [
  ['tab-groups', 'group-row'],
  ['tab-calendar', `day-${TODAY}`],
]) {
  test(`a tap on a notification after ${taps.join(', ')} puts "Due soon" in view`, async ({
    grower,
    page,
  }) => {
    await grower.importBackup(nurseryDue(2, 3));
    await grower.tap('tab-settings', 'send-test', ...taps);
    await grower.find('back').waitFor();
    await page.evaluate(() => window.shownNotifications[0].onclick());
    await expect(grower.find('due-heading')).toBeInViewport();
    await expect(grower.find('due-row').first()).toBeInViewport();
  });
}

test('a feeding logged under a wrong clock is pointed out, and the notice leads to it', async ({
  grower,
}) => {
  await grower.importBackup(fedOn('2027-03-10'));
  await expect(grower.find('future-feeding')).toContainText('10 March 2027');
  await grower.tap('future-feeding', 'edit-feeding');
  await grower.find('field-date').fill('2026-03-01');
  await grower.tap('save', 'back');
  await expect(grower.find('due-row')).toContainText('15 Mar');
  await expect(grower.find('future-feeding')).toHaveCount(0);
});

test('a late feeding with no reminder of its own is counted calmly, with "Keep reminding"', async ({
  grower,
}) => {
  await grower.importBackup({
    ...fedOn('2026-02-20', ['Roses', 'Herbs']),
    schedules: [{ groupId: 'Herbs', fertilizerId: 'Liquid feed', cycleDays: 25 }],
  });
  await grower.tap('accept-once');
  await expect(grower.find('reminder-status')).toContainText(
    'Tue 17 Mar, around 8 am 1 late feeding has no reminder of its own.Keep reminding',
  );
  await grower.tap('mend-reminders');
  await expect(grower.find('reminder-status')).toHaveText(/Tomorrow, around 8 am$/);
});

test('with reminders off, Group detail says that none will come, and can turn them on', async ({
  grower,
}) => {
  await grower.importBackup(fedOn('2026-02-20'));
  await grower.tap('remind-later', 'later-tomorrow', 'tab-groups', 'group-row');
  await expect(grower.find('reminder-status')).toContainText('no notification will come');
  await grower.tap('mend-reminders');
  await expect(grower.find('reminder-status')).toHaveCount(0);
});

test("the garden's pause works with reminders off, and is in view on the Calendar", async ({
  grower,
  page,
}) => {
  await grower.importBackup(fedOn('2026-02-20'));
  await grower.tap('tab-settings');
  await grower.find('field-pause').fill('9999-01-01');
  await expect(page.getByText(/^That is more than a year away/)).toBeVisible();
  await grower.find('field-pause').fill('2026-03-15');
  await grower.tap('tab-calendar');
  await expect(grower.find('due-row')).toHaveText('RosesSun 15 Mar');
  await expect(grower.find('today-card')).toHaveCount(0);
  await expect(grower.find('resume')).toBeInViewport();
  await grower.tap('resume');
  await expect(grower.find('today-card')).toContainText('Due today');
});

test.describe(() => {
  test.use({ permissionAnswer: 'denied', viewport: { width: 360, height: 640 } });

  test('after a denial the help is in view, and can be put away for good', async ({ grower, page }) => {
    await grower.importBackup(fedOn('2026-02-20'));
    await grower.tap('accept-offer');
    await expect(grower.find('reminder-status')).toContainText('Notifications are blocked');
    await expect(grower.find('reminder-status')).toBeInViewport({ ratio: 1 });
    await grower.tap('other-answer');
    await expect(grower.find('reminder-status')).toContainText('Reminders are off');
    await page.reload();
    await expect(grower.find('reminder-status')).toContainText('Reminders are off');
    await expect(grower.find('offer')).toHaveCount(0);

    await grower.find('calendar').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await grower.tap('mend-reminders');
    await expect(grower.find('reminder-status')).toContainText('Notifications are blocked');
    await expect(grower.find('reminder-status')).toBeInViewport({ ratio: 1 });
  });
});
