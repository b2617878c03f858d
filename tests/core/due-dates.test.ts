import { deleteFeeding } from '@/lib/actions/feedings';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings } from '@/lib/actions/settings';
import { listOtherFeedings } from '@/lib/db/history';
import { previewFeeding } from '@/lib/forms/feeding-preview';
import { listGroupPairs, summarizeGroup } from '@/lib/rules/group-summary';
import { dueStatus } from '@/lib/rules/rounds';

import { Phone, ROSES } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

const dueSoon = async () =>
  (await phone.dueSoon()).map((pair) => `${pair.dueDate} ${pair.groupName} ${pair.fertilizerName}`);
const rosesDetail = async () =>
  listGroupPairs(await phone.garden.state(), 'Roses', phone.today).map(({ schedule }) => schedule);
async function rosesSummary() {
  const state = await phone.garden.state();
  return summarizeGroup(
    state,
    state.groups.find(({ id }) => id === 'Roses'),
    phone.today,
  );
}

test('the last fed date is the greatest, whatever the order of entry', async () => {
  await phone.feed(['Roses'], '2026-03-10');
  await phone.feed(['Roses'], '2026-03-05');
  expect(phone.schedule()).toMatchObject({ lastFedDate: '2026-03-10', nextDueDate: '2026-03-24' });
});

test('at 05:00 in India a feeding is logged for that day', async () => {
  await phone.waitUntil('2026-03-11', '05:00');
  await phone.feed(['Roses']);
  expect(phone.schedule().lastFedDate).toBe('2026-03-11');
});

test('"Due soon" reaches to today + 7, by due date, group and fertilizer', async () => {
  await phone.addGroup('Tulsi');
  await phone.addFertilizer('compost', 14);
  await phone.feed(['Roses', 'Herbs'], '2026-03-03');
  await phone.feed(['Roses'], '2026-03-03', 'compost');
  await phone.feed(['Tulsi'], '2026-03-04');
  await phone.feed(['Tulsi'], '2026-01-01', 'compost');
  expect(await dueSoon()).toEqual([
    '2026-01-15 Tulsi compost',
    '2026-03-17 Herbs Liquid feed',
    '2026-03-17 Roses compost',
    '2026-03-17 Roses Liquid feed',
  ]);
});

test('a pair due today is due, not overdue', () => {
  expect(['2026-03-09', '2026-03-10', '2026-03-11'].map((date) => dueStatus(date, '2026-03-10'))).toEqual([
    'overdue',
    'due',
    'upcoming',
  ]);
});

test('an edit recomputes the old and the new pairs', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  await phone.edit(await phone.feed(['Roses'], '2026-03-10'), { groupIds: ['Herbs'] });
  expect(phone.schedule('Roses').nextDueDate).toBe('2026-03-15');
  expect(phone.schedule('Herbs').nextDueDate).toBe('2026-03-24');
});

test('changing a cycle recomputes every pair of that fertilizer, and no cycle means no due date', async () => {
  await phone.feed(['Roses', 'Herbs']);
  await phone.addFertilizer('Liquid feed', 7);
  expect(phone.rows('schedules').map((row) => row.nextDueDate)).toEqual(['2026-03-17', '2026-03-17']);
  await phone.addFertilizer('Liquid feed', null);
  expect(phone.schedule()).toMatchObject({
    lastFedDate: '2026-03-10',
    nextDueDate: null,
    notificationId: null,
  });
  expect(phone.pendingDates).toEqual([]);
});

test('a toggle outlives every recomputation, and the last feeding', async () => {
  const feeding = await phone.feed(['Roses']);
  await phone.act(switchPairs, [ROSES], false);
  await phone.addFertilizer('Liquid feed', 7);
  await phone.act(deleteFeeding, feeding);
  expect(phone.schedule()).toMatchObject({ enabled: 0, lastFedDate: null, nextDueDate: null });
  expect(await rosesDetail()).toEqual([]);
  await phone.feed(['Roses']);
  expect(await rosesDetail()).toMatchObject([{ enabled: false, nextDueDate: '2026-03-17' }]);
});

test('a pair toggled off leaves "Due soon" and the Groups tab, and the global switch hides nothing', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  await phone.act(changeSettings, { remindersEnabled: false });
  expect(await dueSoon()).toHaveLength(1);
  expect(await rosesSummary()).toMatchObject({
    lastFedDate: '2026-03-01',
    nextDueDate: '2026-03-15',
  });
  await phone.act(switchPairs, [ROSES], false);
  expect(await dueSoon()).toEqual([]);
  expect(await rosesSummary()).toMatchObject({ lastFedDate: '2026-03-01', nextDueDate: null });
  expect(await rosesDetail()).toHaveLength(1);
});

test('deleting a group or a fertilizer removes its schedules and reminders', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  await phone.feed(['Herbs'], '2026-03-02');
  await phone.act(deleteGroup, 'Roses');
  expect(phone.pendingDates).toEqual(['2026-03-16']);
  await phone.act(deleteFertilizer, 'Liquid feed');
  expect(phone.rows('schedules')).toEqual([]);
  expect(phone.pendingDates).toEqual([]);
});

test("the sheet's preview is what saving gives", async () => {
  const newest = await phone.feed(['Roses'], '2026-03-10');
  async function preview(draft) {
    const state = await phone.garden.state();
    const others = await phone.garden.read((reader) => listOtherFeedings(reader, draft));
    return previewFeeding(draft, state.fertilizers[0], state, phone.today, others);
  }
  const roses = [{ name: 'Roses' }];
  expect(await preview(await phone.draft(['Roses'], '2026-03-05'))).toEqual({
    dueDates: ['2026-03-24'],
    undated: null,
    paused: [],
    stopped: [],
    resting: [],
    alreadyFed: [],
    answeredEarly: [],
  });
  expect((await preview(await phone.draft('all', '2026-03-05'))).dueDates).toEqual([
    '2026-03-19',
    '2026-03-24',
  ]);
  expect((await preview(await phone.draft('all'))).alreadyFed).toMatchObject(roses);

  await phone.act(switchPairs, [ROSES], false);
  expect(await preview({ ...(await phone.openEdit(newest)), date: '2026-03-05' })).toMatchObject({
    dueDates: [],
    stopped: roses,
  });
  await phone.act(switchPairs, [ROSES], true);
  expect((await preview({ ...(await phone.openEdit(newest)), date: '2026-03-05' })).dueDates).toEqual([
    '2026-03-19',
  ]);
  expect((await preview(await phone.openEdit(newest))).alreadyFed).toEqual([]);

  await phone.plan(['Roses'], '2026-10-01');
  await phone.waitUntil('2026-03-11');
  expect(await preview(await phone.draft('all'))).toMatchObject({
    dueDates: ['2026-03-25'],
    answeredEarly: roses,
  });
  expect(await preview(await phone.openEdit(newest))).toMatchObject({
    dueDates: ['2026-10-01'],
    answeredEarly: [],
  });
});

test("a group's rows are ordered by due date, and those with none come last", async () => {
  for (const [name, cycle] of [
    ['Ash', null],
    ['Compost', 30],
    ['Urea', 7],
  ]) {
    await phone.addFertilizer(name, cycle);
    await phone.feed(['Roses'], phone.today, name);
  }
  expect((await rosesDetail()).map(({ fertilizerId }) => fertilizerId)).toEqual(['Urea', 'Compost', 'Ash']);
});

test("a group's last fed date counts fertilizers that are deleted, switched off or have no cycle", async () => {
  const lastFed = async () => (await rosesSummary()).lastFedDate;
  expect(await lastFed()).toBeNull();
  await phone.feed(['Roses'], '2026-03-01');
  await phone.act(switchPairs, [ROSES], false);
  expect(await lastFed()).toBe('2026-03-01');
  await phone.addFertilizer('Compost', null);
  await phone.feed(['Roses'], '2026-03-04', 'Compost');
  expect(await lastFed()).toBe('2026-03-04');
  await phone.act(deleteFertilizer, 'Compost');
  expect(await lastFed()).toBe('2026-03-04');
  await phone.feed(['Roses'], '2026-03-06');
  expect(await lastFed()).toBe('2026-03-06');
});
