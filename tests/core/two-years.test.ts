// Random gardens, lived through day by day by a grower who does each round on its day.
import * as fc from 'fast-check';

import { deleteFeeding, logRound } from '@/lib/actions/feedings';
import { pause, resume } from '@/lib/actions/pauses';
import { changeSettings } from '@/lib/actions/settings';
import { MONTHS } from '@/lib/rules/choices';
import { countRounds, roundsOn } from '@/lib/rules/forecast';
import { addDays, firstOfMonth, monthOf } from '@/lib/time/dates';

import { Phone, valueOf } from '../support/phone';

const START = '2026-03-10';
const DAYS = 730;
const GROUPS = ['Aloe', 'Basil', 'Citrus'];
const FERTILIZERS = ['Mix', 'Neem', 'Urea'];

const season = fc
  .tuple(fc.nat(11), fc.integer({ min: 1, max: 11 }))
  .map(([first, length]) => MONTHS.filter((month) => (month + first) % 12 < length));
const months = fc.oneof(fc.constant(null), season, fc.subarray(MONTHS, { minLength: 1 }));
const cycle = fc.constantFrom(3, 7, 10, 14, 30, 90, 179, 180, 365, null);

const targetOf = ({ group, days }) => (days % 4 === 0 ? 'garden' : [group]);

/** What the grower does on some days, before that day's rounds. */
const DECISIONS = {
  pause: (phone, step) => phone.act(pause, targetOf(step), addDays(phone.today, 1 + step.days)),
  resume: (phone, step) => phone.act(resume, targetOf(step)),
  choose: (phone, { group, fertilizer, days }) =>
    phone.plan([group], addDays(phone.today, 1 + days), fertilizer),
  skip: (phone, { group, fertilizer }) => phone.plan([group], 'skipRound', fertilizer),
  tomorrow: (phone, { group, fertilizer }) => phone.plan([group], 'tomorrow', fertilizer),
  async addAndDeleteFeeding(phone, { group, fertilizer, days }) {
    const before = await phone.duePairs();
    await phone.act(
      deleteFeeding,
      await phone.feed([group], addDays(phone.today, days % 3 && -days), fertilizer),
    );
    expect(await phone.duePairs()).toEqual(before);
  },
};

const gardens = fc.record({
  followUps: fc.boolean(),
  groupMonths: fc.tuple(...GROUPS.map(() => months)),
  fertilizers: fc.tuple(...FERTILIZERS.map(() => fc.record({ cycle, months }))),
  steps: fc.array(
    fc.record({
      day: fc.noBias(fc.nat(DAYS)),
      kind: fc.noBias(fc.constantFrom(...Object.keys(DECISIONS))),
      group: fc.constantFrom(...GROUPS),
      fertilizer: fc.constantFrom(...FERTILIZERS),
      days: fc.nat(120),
    }),
    { minLength: 10, maxLength: 30 },
  ),
});

async function plant({ followUps, groupMonths, fertilizers }) {
  const phone = await Phone.start({ permission: 'granted' });
  await phone.act(changeSettings, { remindersEnabled: true, followUps });
  for (const [index, name] of GROUPS.entries())
    await phone.addGroup(name, { feedingMonths: groupMonths[index] });
  for (const [index, name] of FERTILIZERS.entries()) {
    await phone.addFertilizer(name, fertilizers[index].cycle, { feedingMonths: fertilizers[index].months });
    await phone.feed('all', START, name);
  }
  return phone;
}

const pairsOf = (rounds) =>
  rounds.flatMap(({ pairs }) => pairs.map((pair) => `${pair.groupId} ${pair.fertilizerId}`)).sort();

function expectAllowedToday({ groupId, fertilizerId }, { groups, fertilizers, schedules, settings }, today) {
  const group = groups.find(({ id }) => id === groupId);
  const fertilizer = fertilizers.find(({ id }) => id === fertilizerId);
  const { plannedOn, nextDueDate } = schedules.find(
    (row) => row.groupId === groupId && row.fertilizerId === fertilizerId,
  );
  expect([group.pausedUntil > today, settings.pausedUntil > today]).toEqual([false, false]);
  const inSeason = [group, fertilizer].every(
    ({ feedingMonths }) => feedingMonths?.includes(monthOf(today)) ?? true,
  );
  const chosenForThisMonth = nextDueDate === plannedOn && firstOfMonth(plannedOn) === firstOfMonth(today);
  expect(inSeason || chosenForThisMonth || (fertilizer.cycleDays ?? 180) >= 180).toBe(true);
}

test('over two years nobody is late, each round is reminded of, rest is kept, and the forecast comes true', async () => {
  let roundsDone = 0;
  await fc.assert(
    fc.asyncProperty(gardens, async ({ steps, ...garden }) => {
      const phone = await plant(garden);
      let forecast = { pairs: await phone.duePairs(), madeOn: START };
      for (let day = 1; day <= DAYS; day++) {
        const today = addDays(START, day);
        const notified = await phone.waitUntil(today);
        const due = (await phone.duePairs()).filter(({ dueDate }) => dueDate <= today);
        expect([today, due.filter(({ dueDate }) => dueDate < today), notified.length]).toEqual([
          today,
          [],
          Math.min(1, due.length),
        ]);
        for (const pair of due) expectAllowedToday(pair, await phone.garden.state(), today);

        const { pairs, madeOn } = forecast;
        const grid = countRounds(pairs, madeOn, [firstOfMonth(today), today]);
        expect(pairsOf(Object.values(roundsOn(pairs, madeOn, today)).flat())).toEqual(
          pairsOf([{ pairs: due }]),
        );
        expect(today in grid.next || today in grid.expected).toBe(due.length > 0);

        const decisions = steps.filter((step) => step.day === day);
        for (const step of decisions) await DECISIONS[step.kind](phone, step);
        for (const round of (await phone.rounds()).filter(({ workDay }) => workDay === today)) {
          valueOf(await phone.act(logRound, round));
          roundsDone++;
        }
        if (decisions.length > 0 || today === addDays(madeOn, 365))
          forecast = { pairs: await phone.duePairs(), madeOn: today };
      }
      expect(phone.errors).toEqual([]);
    }),
    {
      seed: Number(process.env.SEED ?? 2026),
      numRuns: Number(process.env.RUNS ?? 8),
      endOnFailure: !process.env.SHRINK,
    },
  );
  expect(roundsDone).toBeGreaterThan(500);
}, 600_000);
