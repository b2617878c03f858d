// Ways to lose a reminder, through the real adapter.
import { changeSettings } from '@/lib/actions/settings';
import { addDays } from '@/lib/time/dates';
import { createZone } from '@/lib/time/zone';

import { backupOf } from '../support/sample-backup';
import { os } from './notification-os';
import { phoneOnRealAdapter, restart } from './real-adapter';

let phone;
beforeEach(async () => {
  phone = await phoneOnRealAdapter();
});

const pendingIds = () => [...os.requests.keys()].sort();

test('swiped away at any moment after Save, the app leaves a reminder pending', async () => {
  const outcomes = new Set();
  for (let calls = 0; calls < 10; calls++) {
    phone = await phoneOnRealAdapter();
    await phone.feed(['Roses'], '2026-03-01');
    let left = calls;
    os.beforeCall = () => left-- <= 0 && new Promise(() => {});
    await phone.feed(['Roses']);
    outcomes.add(pendingIds().join());
    await restart(phone);
    expect(pendingIds()).toEqual(['due-2026-03-24']);
  }
  expect([...outcomes]).toEqual(['due-2026-03-15', 'due-2026-03-15,due-2026-03-24', 'due-2026-03-24']);
});

describe("today's notification, due at 20:00", () => {
  beforeEach(async () => {
    await phone.act(changeSettings, { reminderTime: '20:00' });
    await phone.feed(['Roses'], '2026-02-24');
  });

  test.each([
    ['its alarm is running late', () => (phone.now = phone.zone.instantOf('2026-03-10', '20:10'))],
    ['its alarm is late past midnight', () => (phone.now = phone.zone.instantOf('2026-03-11', '00:10'))],
    ['the time is moved to 07:00', () => phone.act(changeSettings, { reminderTime: '07:00' })],
    [
      'the grower flies east',
      () =>
        Object.assign(phone, {
          now: phone.zone.instantOf('2026-03-10', '17:00'),
          zone: createZone('Asia/Tokyo'),
        }),
    ],
  ])('comes once, with its buttons, when %s', async (_name, happen) => {
    await happen();
    await phone.garden.rebuildReminders();
    expect(os.presented).toMatchObject([
      {
        request: {
          content: { title: 'Feeding due: Roses – Liquid feed', categoryIdentifier: 'doneOrTomorrow' },
        },
      },
    ]);
    os.presented = [];
    await restart(phone);
    expect([os.alerts, pendingIds()]).toEqual([['due-2026-03-10'], []]);
  });

  test('does not come once it is fed', async () => {
    phone.now = phone.zone.instantOf('2026-03-10', '20:10');
    await phone.feed(['Roses']);
    expect([os.alerts, pendingIds()]).toEqual([[], ['due-2026-03-24']]);
  });

  test('stays pending if it cannot be shown, and comes at the next foreground', async () => {
    phone.now = phone.zone.instantOf('2026-03-10', '20:10');
    os.beforeCall = (name) => name === 'scheduleNotificationAsync' && Promise.reject(new Error('no service'));
    await phone.garden.rebuildReminders();
    expect(pendingIds()).toEqual(['due-2026-03-10']);
    await restart(phone);
    expect(os.alerts).toEqual(['due-2026-03-10']);
  });
});

test('a write touches only the dates that differ, and a foreground schedules them all', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  await phone.feed(['Herbs'], '2026-03-05');
  os.changes = [];
  await phone.act(changeSettings, { theme: 'dark' });
  expect(os.changes).toEqual([]);
  await phone.feed(['Herbs']);
  expect(os.changes.splice(0)).toEqual(['schedule due-2026-03-24', 'cancel due-2026-03-19']);
  await phone.garden.rebuildReminders();
  expect(os.changes.splice(0)).toEqual(['schedule due-2026-03-15', 'schedule due-2026-03-24']);
  await phone.act(changeSettings, { remindersEnabled: false });
  await phone.act(changeSettings, { theme: 'light' });
  expect(os.changes).toEqual(['cancel all']);
});

test('when one item fails, its old request stays, the rest are scheduled, and the next foreground retries', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  await phone.feed(['Herbs']);
  os.beforeCall = (_name, id) => id === 'due-2026-03-15' && Promise.reject(new Error('alarm limit'));
  await phone.act(changeSettings, { reminderTime: '18:00' });
  const times = () => phone.report.pending.map(({ time }) => time);
  expect([times(), phone.status]).toEqual([['08:00', '18:00'], { state: 'failed' }]);
  await restart(phone);
  expect([times(), phone.status.state]).toEqual([['18:00', '18:00'], 'next']);
});

const failing = (call) => (name) => name === call && Promise.reject(new Error('no service'));

test('the only reminder stays on its old day until it can be set on its new one', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  os.beforeCall = failing('scheduleNotificationAsync');
  await phone.plan(['Roses'], '2026-03-20');
  expect([pendingIds(), phone.status]).toEqual([['due-2026-03-15'], { state: 'failed' }]);
  await restart(phone);
  expect(pendingIds()).toEqual(['due-2026-03-20']);
});

test.each(['getAllScheduledNotificationsAsync', 'getPermissionsAsync'])(
  'with %s failing, all is scheduled, and switching off cancels all',
  async (call) => {
    os.beforeCall = failing(call);
    await phone.feed(['Roses']);
    expect([pendingIds(), phone.status]).toEqual([['due-2026-03-24'], { state: 'failed' }]);
    await phone.act(changeSettings, { remindersEnabled: false });
    expect(pendingIds()).toEqual([]);
  },
);

test('50 reminders replaced by 50 others all get through a system that keeps 64', async () => {
  for (const start of [1, 101]) {
    const fertilizers = Array.from({ length: 50 }, (_, index) => ({
      name: `Mix ${index}`,
      cycleDays: start + index,
    }));
    const feedings = fertilizers.map(({ name }) => ({
      fertilizer: name,
      groups: ['Roses'],
      date: phone.today,
    }));
    await phone.importFile(
      backupOf({ groups: ['Roses'], fertilizers, feedings, settings: { remindersEnabled: true } }),
    );
    expect(pendingIds()).toEqual(
      fertilizers.map(({ cycleDays }) => `due-${addDays(phone.today, cycleDays)}`),
    );
  }
});
