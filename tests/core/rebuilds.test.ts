import { saveFeeding } from '@/lib/actions/feedings';
import { changeSettings } from '@/lib/actions/settings';

import { Phone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

test('save, then switch off at once: nothing is pending', async () => {
  const draft = await phone.draft(['Roses']);
  await Promise.all([phone.act(saveFeeding, draft), phone.act(changeSettings, { remindersEnabled: false })]);
  expect(phone.pendingDates).toEqual([]);
});

test('rebuilds never overlap, even when the OS is slow, and end on the latest data', async () => {
  const schedule = phone.reminders.schedule.bind(phone.reminders);
  const underWay = [];
  let running = 0;
  phone.reminders.schedule = async (items) => {
    underWay.push(++running);
    for (let turn = 0; turn < 3; turn++) await phone.settle();
    await schedule(items);
    running--;
  };
  await phone.feed(['Roses'], '2026-03-02');
  await phone.feed(['Herbs'], '2026-03-01');
  await phone.feed(['Roses'], '2026-03-03');
  await phone.garden.rebuildReminders();
  expect(Math.max(...underWay)).toBe(1);
  expect(phone.pendingDates).toEqual(['2026-03-15', '2026-03-17']);
});

test('a pair whose item failed to schedule has no notification id', async () => {
  jest.spyOn(phone.reminders, 'schedule').mockRejectedValueOnce(new Error('alarm limit'));
  await phone.feed(['Roses']);
  expect(phone.schedule().notificationId).toBeNull();
});

test.each(['getPermission', 'cancel', 'schedule', 'getPending'])(
  'a %s that throws fails no save',
  async (method) => {
    await phone.feed(['Roses'], '2026-02-28');
    jest.spyOn(phone.reminders, method).mockRejectedValueOnce(new Error('no service'));
    await phone.feed(['Roses'], '2026-03-01');
    expect(phone.status).toEqual({ state: 'failed' });
    expect(await phone.dueSoon()).toHaveLength(1);
    await phone.garden.rebuildReminders();
    expect(phone.pendingDates).toEqual(['2026-03-15']);
    expect(phone.rows('feedingEvents')).toHaveLength(2);
  },
);

test.each([
  ['a duplicate name', () => phone.addGroup('ROSES')],
  ['a group saved as it was', () => phone.addGroup('Roses')],
  ['a fertilizer saved as it was', () => phone.addFertilizer('Liquid feed', 14)],
  ['a feeding saved as it was', (id) => phone.edit(id, {})],
  ['a pair saved as it was', () => phone.editSchedule('Roses', {})],
  ['a setting set to what it is', () => phone.act(changeSettings, { remindersEnabled: true })],
])('%s reloads and rebuilds nothing', async (_name, write) => {
  const id = await phone.feed('all');
  await phone.waitUntil('2026-03-11');
  const before = phone.connection.dump();
  const getPending = jest.spyOn(phone.reminders, 'getPending');
  phone.changes = [];
  await write(id);
  expect([phone.changes, getPending.mock.calls, phone.connection.dump()]).toEqual([[], [], before]);
});

test('a feeding saved as it was after a rename is no write', async () => {
  const id = await phone.feed('all');
  await phone.addGroup('Red roses', { id: 'Roses' });
  await phone.addFertilizer('Seaweed', 14, { id: 'Liquid feed' });
  expect((await phone.edit(id, {})).value.replaced).toEqual([]);
});

test('a write to one pair reads no other, keeps their rows as they are, and stores only its own notification id', async () => {
  await phone.feed('all');
  const [herbs] = await phone.duePairs();
  const statements = [];
  phone.connection.beforeStatement = (source, values) => statements.push([source, ...values].join(' '));
  await phone.plan(['Roses'], '2026-04-01');
  expect((await phone.duePairs())[0]).toBe(herbs);
  expect(statements.filter((statement) => /Herbs|FROM schedules WHERE true/.test(statement))).toEqual([]);

  statements.length = 0;
  await phone.act(changeSettings, { theme: 'dark' });
  expect(statements.filter((statement) => statement.includes('schedules'))).toEqual([]);
});

test('screens are told only of the tables that changed', async () => {
  phone.changes = [];
  await phone.act(changeSettings, { theme: 'dark' });
  expect(phone.changes).toEqual([['settings']]);
});

test('what Garden.read hands out cannot write', async () => {
  expect(await phone.garden.read(async (reader) => Object.keys(reader))).toEqual(['all']);
  await expect(phone.garden.read((reader) => reader.all('DELETE FROM groups RETURNING id'))).rejects.toThrow(
    'only SELECT',
  );
  expect(phone.rows('groups')).toHaveLength(2);
});
