import { deleteFeeding, logRound } from '@/lib/actions/feedings';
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
