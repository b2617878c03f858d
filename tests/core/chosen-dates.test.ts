import { deleteFeeding, logRound } from '@/lib/actions/feedings';
import { pause } from '@/lib/actions/pauses';
import { switchPairs } from '@/lib/actions/schedules';

import { Phone, ROSES, valueOf } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

const in2026 = (day) => day && `2026-${day}`;

test.each([
  ['02-18', 14, '03-13', '02-27', '02-27', '03-13'],
  ['02-18', 14, '03-13', '02-27', '03-08', '03-22'],
  ['03-10', 14, '04-01', '03-10', '03-31', '04-14'],
  ['03-01', 365, '10-15', '03-09', '03-02', '10-15'],
  [null, null, '03-10', '03-03', '03-09', null],
])(
  'fed %s every %s days and moved to %s waits for a feeding after %s: one on %s leaves it due %s',
  async (fed, cycle, chosen, plannedAfter, fedAgain, due) => {
    await phone.addFertilizer('Liquid feed', cycle);
    if (fed) await phone.feed(['Roses'], in2026(fed));
    valueOf(await phone.plan(['Roses'], in2026(chosen)));
    expect(phone.schedule().plannedAfter).toBe(in2026(plannedAfter));

    await phone.waitUntil('2026-04-01');
    const id = await phone.feed(['Roses'], in2026(fedAgain));
    expect(phone.schedule().nextDueDate).toBe(in2026(due));
    await phone.act(deleteFeeding, id);
    expect(phone.schedule().nextDueDate).toBe(in2026(chosen));
  },
);

test('a first feeding that is marked done and then deleted is due again, with its reminder', async () => {
  await phone.waitUntil('2026-03-10', '07:00');
  await phone.plan(['Roses'], '2026-03-10');
  valueOf(await phone.act(logRound, (await phone.rounds())[0]));
  expect(phone.pendingDates).toEqual(['2026-03-24']);
  await phone.act(deleteFeeding, phone.rows('feedingEvents')[0].id);
  expect(phone.pendingDates).toEqual(['2026-03-10']);
});

test('it holds through a change of cycle, and switches a stopped pair on', async () => {
  await phone.feed(['Roses']);
  await phone.act(switchPairs, [ROSES], false);
  await phone.plan(['Roses'], '2026-04-01');
  await phone.editSchedule('Roses', { cycleDays: '7' });
  await phone.addFertilizer('Liquid feed', 10);
  expect(phone.pendingDates).toEqual(['2026-04-01']);
});

test.each([
  ['02-18', 'tomorrow', '03-11'],
  ['02-18', 'inThreeDays', '03-13'],
  ['02-18', 'skipRound', '03-18'],
  ['02-10', 'skipRound', '03-24'],
  ['01-05', 'skipRound', '03-16'],
  ['03-01', 'skipRound', '03-29'],
  ['03-01', 'tomorrow', '03-15'],
])('fed %s, %s makes it due %s, and on that day it is not late', async (fed, shortcut, due) => {
  await phone.feed(['Roses'], in2026(fed));
  expect(valueOf(await phone.move(ROSES, shortcut)).dueDates).toEqual([in2026(due)]);
  expect(await phone.waitUntil(in2026(due))).toHaveLength(1);
  expect(await phone.dueDate()).toBe(phone.today);
});

test('Skip needs a cycle, and moves out of a rest month', async () => {
  await phone.addFertilizer('Ash', null);
  await phone.plan(['Roses'], '2026-03-12', 'Ash');
  expect(valueOf(await phone.plan(['Roses'], 'skipRound', 'Ash'))).toEqual({
    dueDates: ['2026-03-12'],
    replaced: [],
  });
  await phone.addGroup('Roses', { feedingMonths: [3, 6] });
  await phone.feed(['Roses']);
  expect(valueOf(await phone.move(ROSES, 'skipRound')).dueDates).toEqual(['2026-06-02']);
});

test('the whole day moves what was shown, and no other fertilizer of those groups', async () => {
  await phone.addFertilizer('Urea', 7);
  await phone.addFertilizer('Compost', 180);
  await phone.feed('all', '2026-02-24');
  await phone.feed('all', '2026-03-03', 'Urea');
  await phone.feed('all', '2026-02-01', 'Compost');
  const [first, second] = await phone.rounds();
  valueOf(await phone.plan(['Roses'], 'tomorrow', first.fertilizerId, [second.pairs]));
  expect(
    (await phone.duePairs()).map((pair) => `${pair.dueDate} ${pair.groupId} ${pair.fertilizerId}`),
  ).toEqual([
    '2026-03-10 Herbs Liquid feed',
    '2026-03-11 Herbs Urea',
    '2026-03-11 Roses Liquid feed',
    '2026-03-11 Roses Urea',
    '2026-07-31 Herbs Compost',
    '2026-07-31 Roses Compost',
  ]);
});

test('a date inside a pause gives the end of the pause', async () => {
  await phone.act(pause, ['Roses'], '2026-04-20');
  expect(valueOf(await phone.plan('all', '2026-03-15')).dueDates).toEqual(['2026-03-15', '2026-04-20']);
});

test('"Back to the cycle" clears the choice, and leaves a pair that was never fed with no date', async () => {
  await phone.feed(['Roses']);
  await phone.plan('all', '2026-05-01');
  expect(valueOf(await phone.plan('all', 'backToCycle')).dueDates).toEqual(['2026-03-24']);
  expect(phone.schedule('Herbs')).toMatchObject({ plannedOn: null, plannedAfter: null, nextDueDate: null });
});

test('a date is today or later, after the last feeding, and within a year of today or of the due date', async () => {
  const refusalOf = async (date, groups = ['Roses']) => (await phone.plan(groups, date)).refusal;
  expect(await refusalOf(null, [])).toEqual({ date: 'dateMissing', groupIds: 'groupMissing' });
  expect(await refusalOf('2026-03-09')).toEqual({ date: 'tooEarly' });
  expect(await refusalOf('2027-03-11')).toEqual({ date: 'tooLate' });
  await phone.feed(['Roses']);
  expect(await refusalOf('2026-03-10')).toEqual({ date: 'tooEarly' });
  expect(await refusalOf('2027-03-25')).toEqual({ date: 'tooLate' });
  expect(await refusalOf('2027-03-24')).toBeUndefined();
});
