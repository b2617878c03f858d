import { deleteFeeding, logRound } from '@/lib/actions/feedings';
import { switchPairs } from '@/lib/actions/schedules';
import { readDeletionImpact } from '@/lib/db/groups-and-fertilizers';
import { countFeedingsByDay, listOtherFeedings, NEWEST, readGroupHistory } from '@/lib/db/history';

import { buildGarden } from '../../bench/gardens';
import { Phone } from '../support/phone';

test('no everyday query scans or sorts the history', async () => {
  const phone = await Phone.planted();
  const nursery = buildGarden('nursery', phone.today, 1);
  await phone.importFile(nursery);
  const { groupId, fertilizerId } = nursery.schedules[0];
  const statements = new Map();
  phone.connection.beforeStatement = (source, values) => statements.set(source, values);

  await phone.launch();
  await phone.garden.undo((await phone.act(logRound, (await phone.rounds())[0])).value.replaced);
  await phone.plan('all', '2026-04-01', fertilizerId);
  const id = await phone.feed('all', phone.today, fertilizerId);
  await phone.edit(id, { groupIds: [groupId] });
  await phone.act(deleteFeeding, id);
  await phone.addFertilizer('Renamed', 9, { id: fertilizerId });
  await phone.addGroup('Renamed', { id: groupId });
  await phone.move({ groupId, fertilizerId }, '2026-05-01');
  await phone.act(switchPairs, [{ groupId, fertilizerId }], false);
  await phone.garden.read(async (sql) => {
    await countFeedingsByDay(sql, '2026-02-01');
    await readGroupHistory(sql, groupId, NEWEST);
    await listOtherFeedings(sql, { id, fertilizerId, date: phone.today });
    await readDeletionImpact(sql, 'groups', groupId);
    await readDeletionImpact(sql, 'fertilizers', fertilizerId);
  });

  const plans = [...statements]
    .filter(([source]) => /feedingEvents|eventGroups/.test(source))
    .map(([source, values]) => {
      const steps = phone.connection.sqlite.prepare(`EXPLAIN QUERY PLAN ${source}`).all(values);
      return { source, steps: steps.map(({ detail }) => detail).join('\n') };
    });
  expect(plans.length).toBeGreaterThan(12);
  // What may be scanned is named, so that a new alias for a history table cannot slip through.
  const allowed = /^SCAN (groups|fertilizers|schedules|settings|answeredOffers|jsonb_each|CONSTANT ROW)\b/;
  const scans = plans.filter(({ steps }) =>
    steps.split('\n').some((step) => /^SCAN|AUTOMATIC/.test(step) && !allowed.test(step)),
  );
  expect(scans).toEqual([]);
  expect(plans.filter(({ steps }) => steps.includes('TEMP B-TREE FOR ORDER BY'))).toEqual([]);
});
