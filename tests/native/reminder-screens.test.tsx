import { act, screen, waitFor } from '@testing-library/react-native';

import { createZone } from '@/lib/time/zone';

import { Phone } from '../support/phone';
import { openApp, tap, tapText, type } from './open-app';

const expectStatus = (text) =>
  waitFor(() => expect(screen.getByTestId('reminder-status')).toHaveTextContent(text));

async function phoneWithRosesDueOn15March() {
  const phone = await Phone.planted();
  await phone.feed(['Roses'], '2026-03-01');
  return phone;
}

test('permission revoked in the background shows as blocked, and a trip to system settings mends it', async () => {
  const phone = await phoneWithRosesDueOn15March();
  phone.reminders.openSystemSettings = jest.fn(async () => {});
  const { foreground } = await openApp(phone);
  await tap('tab-settings');
  expect(screen.getByTestId('reminders-switch')).toBeChecked();

  phone.reminders.permission = 'denied';
  await foreground();
  await expectStatus(/Allow them for this app in your phone's system settings/);
  expect(screen.getByTestId('reminders-switch')).not.toBeChecked();

  await tapText('Open settings');
  expect(phone.reminders.openSystemSettings).toHaveBeenCalledTimes(1);
  phone.reminders.permission = 'granted';
  await foreground();
  await expectStatus(/Next reminder: Sun 15 Mar/);
});

test('a scheduling failure shows in the status line and never as a failed save', async () => {
  const phone = await Phone.planted();
  await openApp(phone);
  await tap('log-feeding', 'all-groups');
  jest.spyOn(phone.reminders, 'schedule').mockRejectedValueOnce(new Error('alarm limit'));
  await tap('save');
  await screen.findByText('Logged for 2 groups');
  await expectStatus(/couldn't be scheduled/);
  await tap('mend-reminders');
  await expectStatus(/Next reminder: Tue 24 Mar/);
  expect(phone.rows('feedingEvents')).toHaveLength(1);
});

test('a return to the app picks up a new day and a new time zone', async () => {
  const phone = await phoneWithRosesDueOn15March();
  const { foreground } = await openApp(phone);
  await screen.findByTestId('due-row');
  phone.zone = createZone('America/New_York');
  await phone.waitUntil('2026-03-15', '07:00');
  await foreground();
  await screen.findByTestId('today-card');
  expect(phone.reminders.pending).toMatchObject([{ fireAt: Date.parse('2026-03-15T08:00-04:00') }]);
});

test('with the app in front, "today" and the reminders follow a new time zone within a minute', async () => {
  const phone = await phoneWithRosesDueOn15March();
  const timers = jest.spyOn(global, 'setTimeout');
  await openApp(phone);
  await expectStatus(/Next reminder/);
  phone.zone = createZone('America/New_York');
  const [nextMinute] = timers.mock.calls.findLast(([, delay]) => delay === 60_000);
  await act(nextMinute);
  await screen.findByLabelText('9 March 2026, Today');
  expect(phone.reminders.pending).toMatchObject([{ fireAt: Date.parse('2026-03-15T08:00-04:00') }]);
  timers.mock.results.forEach(({ value }) => clearTimeout(value));
});

test('a tap opens the Calendar and keeps the draft in the sheet', async () => {
  const phone = await phoneWithRosesDueOn15March();
  await openApp(phone);
  await tap('tab-groups', 'group-row', 'log-for-group');
  await type('field-note', 'Half typed');
  await act(() => phone.reminders.tap());
  await screen.findByText('Due soon');

  await tap('due-row');
  await screen.findByText('Discard the unfinished entry?');
  await tap('cancel');
  expect(await screen.findByTestId('field-note')).toHaveDisplayValue('Half typed');
});

test('a tap keeps an open editor under the Calendar', async () => {
  const phone = await phoneWithRosesDueOn15March();
  await openApp(phone);
  await tap('tab-groups', 'add-group');
  await type('field-name', 'Orchi');
  await act(() => phone.reminders.tap());
  await act(() => phone.reminders.tap());
  await screen.findByText('Due soon');
  await tap('back');
  expect(await screen.findByTestId('field-name')).toHaveDisplayValue('Orchi');
});

test('a tap that launched the app is taken up once the screens are ready', async () => {
  const phone = await phoneWithRosesDueOn15March();
  const onTap = jest.spyOn(phone.reminders, 'onResponse').mockImplementation((listener) => {
    listener({ id: 'test', button: null });
    return () => {};
  });
  await openApp(phone);
  await screen.findByTestId('due-row');
  await tap('tab-settings');
  await tapText('हिन्दी');
  await screen.findByText('रूप-रंग');
  expect(onTap).toHaveBeenCalledTimes(1);
});

test('an edit that a tap set aside keeps a group that is deleted meanwhile', async () => {
  const phone = await Phone.planted();
  await phone.feed('all');
  await openApp(phone);
  await tap('day-2026-03-10', 'edit-feeding');
  await type('field-note', 'Half typed');
  await act(() => phone.reminders.tap());
  await tap('tab-groups', 'group-row', 'delete-group', 'confirm', 'log-feeding', 'save');
  await screen.findByText('Feeding updated');
  expect((await phone.feedingsOn(phone.today))[0].groups).toMatchObject([
    { groupId: 'Roses' },
    { groupId: null, groupName: 'Herbs' },
  ]);
});

test('an edit that a tap set aside goes when its feeding is deleted', async () => {
  const phone = await phoneWithRosesDueOn15March();
  await openApp(phone);
  await tap('day-2026-03-01', 'edit-feeding');
  await type('field-note', 'Half typed');
  await act(() => phone.reminders.tap());
  await tap('day-2026-03-01', 'delete-feeding', 'confirm', 'back');
  expect(await screen.findByTestId('log-feeding')).toHaveAccessibleName('Log feeding');
});
