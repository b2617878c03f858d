// The product's twelve acceptance checks, through the screens, on the browser's real SQLite.
import { sampleGarden } from '../support/sample-backup';
import { deleteAllData, expect, exported, fedOn, test, TODAY } from './fixtures';

async function logToThreeGroups(grower) {
  for (const name of ['Roses', 'Herbs', 'Tulsi']) await grower.addGroup(name);
  await grower.addFertilizer('Liquid feed', '10', '14');
  await grower.tap('tab-calendar', 'log-feeding', 'all-groups');
  await grower.find('field-time').fill('07:45');
  await grower.tap('save');
}

test.describe(() => {
  test.use({ locale: 'hi-IN' });

  test('check 1: a fresh install on a Hindi device opens on the Calendar, in Hindi', async ({
    grower,
    page,
  }) => {
    await expect(grower.find('month')).toHaveText('मार्च 2026');
    await expect(page.getByText('अभी तक कोई खाद दर्ज नहीं हुई।')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(/[a-z]{2}/i, { useInnerText: true });
    await expect(page.getByRole('textbox')).toHaveCount(0);
  });
});

test('check 2: " roses " is a duplicate of "Roses"', async ({ grower, page }) => {
  await grower.addGroup('Roses');
  await grower.addGroup(' roses ');
  await expect(page.getByRole('alert')).toHaveText('A group with this name already exists.');
  await grower.tap('back', 'confirm');
  await expect(grower.find('group-row')).toHaveText([/Roses/]);
});

test('check 3: a card shows "10 ml · every 14 days"', async ({ grower }) => {
  await grower.addFertilizer('Liquid feed', '10', '14');
  await expect(grower.find('fertilizer-card')).toContainText('10 ml · every 14 days');
});

test('check 4: "All groups" logs to 3 groups, with one dot', async ({ grower }) => {
  await logToThreeGroups(grower);
  await expect(grower.find('toast')).toContainText('Logged for 3 groups');
  await expect(grower.find(`day-${TODAY}`).getByTestId('feeding-dot')).toHaveCount(1);
  await expect(grower.find('feeding-count')).toHaveCount(0);
});

test('check 5: Day detail lists the fertilizer, amount, groups and time', async ({ grower }) => {
  await logToThreeGroups(grower);
  await grower.tap(`day-${TODAY}`);
  await expect(grower.find('feeding')).toHaveText([/7:45 am.*Liquid feed · 10 ml.*Herbs, Roses, Tulsi/]);
});

test('check 6: fed 10 days ago is due in 4, and in "Due soon"', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-02-28'));
  await expect(grower.find('due-row')).toHaveText('RosesSat 14 Mar');
  await expect(grower.find('round')).toContainText('Liquid feed');
  await grower.tap('tab-groups', 'group-row');
  await expect(grower.find('schedule-row')).toContainText('Next due Sat 14 Mar');
});

test('check 7: fed 20 days ago is overdue', async ({ grower }) => {
  await grower.importBackup(fedOn('2026-02-18'));
  await expect(grower.find('due-row')).toHaveText(/4 Mar.*Overdue/);
});

test.describe(() => {
  test.use({ permissionAnswer: 'denied' });

  test('check 8: a denied permission leaves the switch off and shows help', async ({ grower }) => {
    await grower.tap('tab-settings', 'reminders-switch');
    await expect(grower.find('reminder-status')).toContainText(
      "Allow them for this site in your browser's settings",
    );
    await expect(grower.find('reminders-switch')).not.toBeChecked();
  });
});

test('check 9: one notification for tomorrow at 08:00, and none after switching off', async ({
  grower,
  page,
}) => {
  await grower.importBackup(fedOn('2026-02-25'));
  await grower.tap('tab-settings', 'reminders-switch', 'upcoming');
  await expect(page.getByTestId(/^upcoming-/)).toHaveText([
    'Tomorrow, around 8 amFeeding due: Roses – Liquid feed',
  ]);
  await grower.tap('reminders-switch');
  await expect(page.getByTestId(/^upcoming-/)).toHaveCount(0);
});

test('check 10: a deleted group stays in Day detail as "Roses (deleted)"', async ({ grower, page }) => {
  await grower.importBackup(fedOn(TODAY));
  await grower.tap('tab-groups', 'group-row', 'delete-group');
  await expect(page.getByRole('dialog')).toContainText(
    'History keeps its 1 feeding. This removes 1 reminder.',
  );
  await grower.tap('confirm', 'tab-calendar', `day-${TODAY}`);
  await expect(grower.find('feeding')).toContainText('Roses (deleted)');
});

test('check 11: offline, groups, fertilizers and feedings can be created, edited and deleted', async ({
  grower,
  page,
  context,
}) => {
  await context.setOffline(true);
  await grower.addGroup('Roses');
  await grower.tap('group-row', 'edit-group');
  await grower.find('field-name').fill('Red roses');
  await grower.tap('save', 'log-for-group', 'close-sheet', 'back');
  await grower.addFertilizer('Liquid feed', '10', '14');
  await grower.tap('fertilizer-card');
  await grower.find('field-name').fill('Seaweed');
  await grower.tap(
    'save',
    'tab-calendar',
    'log-feeding',
    'all-groups',
    'save',
    `day-${TODAY}`,
    'edit-feeding',
  );
  await grower.find('field-amount').fill('२,५');
  await grower.tap('save');
  await expect(grower.find('feeding')).toHaveText(/Seaweed · 2.5 ml.*Red roses/);

  await grower.tap('delete-feeding', 'confirm');
  await expect(page.getByText('No feedings on this day.')).toBeVisible();
  await grower.tap('back', 'tab-fertilizers', 'fertilizer-card', 'delete-fertilizer', 'confirm');
  await expect(page.getByText('Add the fertilizers you use.')).toBeVisible();
  await grower.tap('tab-groups', 'group-row', 'delete-group', 'confirm');
  await expect(page.getByText(/^Create your first group/)).toBeVisible();
});

test('check 12: export, delete all data and import restore every record', async ({ grower, page }) => {
  await grower.importBackup(sampleGarden(TODAY, 'hi'));
  const records = (file) => ({ ...JSON.parse(file), exportedAt: null });
  const file = await exported(grower);
  expect(records(file).eventGroups).toHaveLength(11);
  await deleteAllData(grower);
  expect(records(await exported(grower))).toMatchObject({ groups: [], fertilizers: [], feedingEvents: [] });

  await grower.chooseFile('import-backup', 'copy of backup.txt', file, 'application/octet-stream');
  await expect(page.getByRole('dialog')).toContainText(
    '4 groups, 3 fertilizers, 7 feedings, the latest on 8 March 2026',
  );
  await grower.tap('confirm');
  await expect(grower.find('toast')).toHaveText('Backup imported');
  expect(records(await exported(grower))).toEqual(records(file));
});
