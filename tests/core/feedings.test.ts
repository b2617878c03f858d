import { saveFeeding } from '@/lib/actions/feedings';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { readDeletionImpact } from '@/lib/db/groups-and-fertilizers';
import { countFeedingsByDay, NEWEST, readGroupHistory } from '@/lib/db/history';
import { splitByDose } from '@/lib/forms/feeding-draft';
import { addDays } from '@/lib/time/dates';
import { createZone } from '@/lib/time/zone';

import { Phone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

const doseIn = async (draft) => splitByDose(draft, await phone.garden.state())[0].dose;
const todaysFeeding = async () => (await phone.feedingsOn(phone.today))[0];

test('"All groups" expands at save into one feeding, and an edit shows the explicit groups', async () => {
  const draft = await phone.draft('all');
  await phone.addGroup('Tulsi');
  expect(await phone.act(saveFeeding, draft)).toMatchObject({ ok: true, value: { groupCount: 3 } });
  expect(await phone.garden.read((sql) => countFeedingsByDay(sql, '2026-03-01'))).toEqual({
    '2026-03-10': 1,
  });
  expect((await phone.openEdit(draft.id)).groupIds).toEqual(['Herbs', 'Roses', 'Tulsi']);
});

test('a feeding needs a fertilizer and a group', async () => {
  expect((await phone.act(saveFeeding, await phone.draft([]))).refusal).toEqual({ groupIds: 'groupMissing' });
  const fresh = await Phone.start();
  expect((await fresh.act(saveFeeding, await fresh.draft('all'))).refusal).toEqual({
    fertilizerId: 'fertilizerMissing',
    groupIds: 'noGroups',
  });
  expect(fresh.rows('feedingEvents')).toEqual([]);
});

test('only future dates are refused: a later time today is fine', async () => {
  expect((await phone.act(saveFeeding, await phone.draft(['Roses'], '2026-03-11'))).refusal).toEqual({
    date: 'futureDate',
  });
  expect((await phone.act(saveFeeding, { ...(await phone.draft(['Roses'])), time: '23:59' })).ok).toBe(true);
});

test('a feeding that travel west has put in the future keeps its date, and can be edited and imported', async () => {
  const id = await phone.feed(['Roses']);
  phone.zone = createZone('America/Los_Angeles');
  expect(phone.today).toBe('2026-03-09');
  expect((await phone.edit(id, { note: 'Before the flight' })).ok).toBe(true);
  expect((await phone.edit(id, { date: '2026-03-11' })).refusal).toEqual({ date: 'futureDate' });
  expect((await phone.importFile(await phone.exportFile())).ok).toBe(true);
  expect(await phone.feedingsOn('2026-03-10')).toMatchObject([{ note: 'Before the flight' }]);
});

test('the dose is prefilled, but opening an edit never refills it', async () => {
  const draft = await phone.draft(['Roses']);
  expect(await doseIn(draft)).toEqual({ amount: 10, unit: 'ml', per: null });
  await phone.act(saveFeeding, { ...draft, amount: '' });
  expect(await todaysFeeding()).toMatchObject({ amount: null, unit: null });
  expect((await phone.openEdit(draft.id)).amount).toBe('');
});

test('choosing a fertilizer fills in only what the grower has not set', async () => {
  await phone.addFertilizer('Compost', 30, { dosageAmount: '200', dosageUnit: 'g' });
  const chosen = await phone.draft(['Roses'], phone.today, 'Compost');
  expect(await doseIn(chosen)).toMatchObject({ amount: 200, unit: 'g' });
  expect(await doseIn({ ...chosen, amount: '150' })).toMatchObject({ amount: 150, unit: 'g' });
  expect(await doseIn({ ...chosen, doseUnit: { unit: 'cup', per: 'plant' } })).toEqual({
    amount: 200,
    unit: 'cup',
    per: 'plant',
  });

  const recorded = { ...(await phone.draft(['Roses'])), amount: '25' };
  await phone.act(saveFeeding, recorded);
  expect(await doseIn({ ...(await phone.openEdit(recorded.id)), fertilizerId: 'Compost' })).toMatchObject({
    amount: 25,
    unit: 'ml',
  });
});

test('a deleted group and fertilizer stay selected in an edit, count as valid and make no schedule', async () => {
  const id = await phone.feed(['Roses']);
  await phone.act(deleteGroup, 'Roses');
  await phone.act(deleteFertilizer, 'Liquid feed');
  expect(await phone.edit(id, { note: 'Still here' })).toMatchObject({ ok: true, value: { groupCount: 1 } });
  expect(await todaysFeeding()).toMatchObject({
    fertilizerId: null,
    fertilizerName: 'Liquid feed',
    groups: [{ groupId: null, groupName: 'Roses' }],
    note: 'Still here',
  });
  expect(phone.rows('schedules')).toEqual([]);
});

test('history shows the live name, and keeps it after deletion', async () => {
  await phone.feed(['Roses']);
  await phone.addGroup('Red roses', { id: 'Roses' });
  await phone.addFertilizer('Seaweed', 14, { id: 'Liquid feed' });
  const names = { fertilizerName: 'Seaweed', groups: [{ groupName: 'Red roses' }] };
  expect(await todaysFeeding()).toMatchObject(names);
  await phone.act(deleteGroup, 'Roses');
  await phone.act(deleteFertilizer, 'Liquid feed');
  expect(await todaysFeeding()).toMatchObject(names);
});

test('a re-created name inherits nothing, and can join a feeding that holds its deleted namesake', async () => {
  const id = await phone.feed(['Roses']);
  await phone.act(deleteGroup, 'Roses');
  await phone.addGroup('Roses', { id: 'new' });
  expect((await phone.garden.read((sql) => readGroupHistory(sql, 'new', NEWEST))).feedings).toEqual([]);
  await phone.edit(id, { groupIds: ['new'] });
  expect((await todaysFeeding()).groups).toEqual([
    { groupId: 'new', groupName: 'Roses' },
    { groupId: null, groupName: 'Roses' },
  ]);
});

test('saving one draft twice at once makes one feeding', async () => {
  const draft = await phone.draft(['Roses']);
  await Promise.all([phone.act(saveFeeding, draft), phone.act(saveFeeding, draft)]);
  expect(phone.rows('feedingEvents')).toHaveLength(1);
  expect(phone.rows('eventGroups')).toHaveLength(1);
});

test('an edit keeps createdAt and moves updatedAt', async () => {
  const id = await phone.feed(['Roses']);
  await phone.waitUntil('2026-03-11');
  await phone.edit(id, { note: 'x' });
  expect(phone.rows('feedingEvents')).toMatchObject([
    { createdAt: '2026-03-10T03:30:00.000Z', updatedAt: '2026-03-11T03:30:00.000Z' },
  ]);
});

test('the question before a deletion counts its feedings and reminders', async () => {
  await phone.feed(['Roses', 'Herbs'], '2026-03-01');
  await phone.feed(['Roses']);
  await phone.feed(['Roses']);
  expect(await phone.garden.read((sql) => readDeletionImpact(sql, 'groups', 'Herbs'))).toEqual({
    feedings: 1,
    reminders: 1,
  });
  expect(await phone.garden.read((sql) => readDeletionImpact(sql, 'fertilizers', 'Liquid feed'))).toEqual({
    feedings: 3,
    reminders: 2,
  });
});

test('duplicate names are refused, and a record may keep its own', async () => {
  await phone.addGroup('Érable');
  expect((await phone.addGroup(' érable ')).refusal).toEqual({ name: 'duplicateGroup' });
  expect((await phone.addFertilizer('LIQUID  FEED', 7)).refusal).toEqual({ name: 'duplicateFertilizer' });
  expect((await phone.addGroup('ÉRABLE', { id: 'Érable' })).ok).toBe(true);
});

test("a group's history comes in pages, newest first, with no feeding lost between equal times", async () => {
  const ids = [];
  for (let index = 0; index < 45; index++)
    ids.unshift(await phone.feed(['Roses'], addDays('2026-01-01', Math.floor(index / 7))));
  const pages = [];
  for (let cursor = NEWEST; cursor; cursor = pages.at(-1).next) {
    pages.push(await phone.garden.read((sql) => readGroupHistory(sql, 'Roses', cursor)));
  }
  expect(pages.map(({ feedings }) => feedings.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap(({ feedings }) => feedings.map(({ id }) => id))).toEqual(ids);
});
