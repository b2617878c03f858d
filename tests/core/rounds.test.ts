import { logRound } from '@/lib/actions/feedings';
import { changeSettings } from '@/lib/actions/settings';
import { gatherRounds } from '@/lib/rules/rounds';

import { Phone, ROSES, valueOf } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
  await phone.addGroup('Aloe');
  await phone.feed('all', '2026-02-24');
});

const groupsFedToday = async () =>
  (await phone.feedingsOn(phone.today)).map(({ groups }) => groups.map(({ groupId }) => groupId));

test('Done logs a round as one feeding, now, with its dose, and without the group that was skipped', async () => {
  await phone.move({ ...ROSES, groupId: 'Aloe' }, 'skipRound');
  const [today, skipped] = gatherRounds(await phone.duePairs(), phone.today);
  expect((await phone.act(logRound, skipped)).refusal).toBe('outdated');
  expect(valueOf(await phone.act(logRound, today)).groupCount).toBe(2);
  expect(await phone.feedingsOn(phone.today)).toMatchObject([{ time: '09:00', amount: 10, unit: 'ml' }]);
  expect(await groupsFedToday()).toEqual([['Herbs', 'Roses']]);
});

test('Done on a card that is out of date logs no pair twice, and none that the card did not show', async () => {
  const [seen] = await phone.rounds();
  await phone.move(ROSES, 'tomorrow');
  await phone.addGroup('Tulsi');
  await phone.feed(['Tulsi'], '2026-02-24');
  const results = await Promise.all([phone.act(logRound, seen), phone.act(logRound, seen)]);
  expect(results.map(({ ok }) => ok)).toEqual([true, false]);
  expect(await groupsFedToday()).toEqual([['Aloe', 'Herbs']]);
});

test("Undo works once, outlives a refused write, and ends with the grower's next real one", async () => {
  const logged = async () => valueOf(await phone.act(logRound, (await phone.rounds())[0])).replaced;
  const first = await logged();
  await phone.addGroup('ROSES');
  expect(await Promise.all([phone.garden.undo(first), phone.garden.undo(first)])).toEqual([true, false]);
  expect(await groupsFedToday()).toEqual([]);

  const second = await logged();
  const [, undone] = await Promise.all([
    phone.act(changeSettings, { theme: 'dark' }),
    phone.garden.undo(second),
  ]);
  expect(undone).toBe(false);
  expect(await groupsFedToday()).toHaveLength(1);
});
