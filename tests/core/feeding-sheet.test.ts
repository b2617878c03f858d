// The sheet's fields, set in random orders.
import * as fc from 'fast-check';

import { saveFeeding } from '@/lib/actions/feedings';
import { changedDose, splitByDose, typingAmount } from '@/lib/forms/feeding-draft';
import { toggleGroups } from '@/lib/forms/targets';
import { PERS } from '@/lib/rules/choices';

import { Phone, valueOf } from '../support/phone';

const steps = fc.array(
  fc.oneof(
    fc.record({ fertilizerId: fc.constantFrom('Liquid feed', 'Compost', 'Ash') }),
    fc.record({ group: fc.nat(2) }),
    fc.record({ amount: fc.constantFrom('8', '10', '200', '') }),
    fc.record({ unit: fc.constantFrom('ml', 'g', 'tsp') }),
    fc.record({ per: fc.constantFrom(null, ...PERS) }),
    fc.record({ date: fc.constantFrom('2026-03-09', '2026-03-10') }),
    fc.record({ keepDose: fc.boolean() }),
  ),
  { minLength: 3, maxLength: 12 },
);

async function garden() {
  const phone = await Phone.planted();
  await phone.addGroup('Aloe');
  await phone.addFertilizer('Compost', 30, { dosageAmount: '200', dosageUnit: 'g' });
  await phone.addFertilizer('Ash', null, { dosageAmount: '', dosageUnit: 'cup' });
  await phone.editSchedule('Herbs', { dosageAmount: '½', dosageUnit: 'tsp', dosagePer: 'litre' });
  return phone;
}

/** What the sheet's controls do. */
function take({ group, amount, unit, per, ...plain }, draft, state) {
  if (group !== undefined)
    return { groupIds: toggleGroups(draft.groupIds, [state.groups[group]], state.groups) };
  if (amount !== undefined) return typingAmount(amount, draft, state);
  if (unit !== undefined) return { doseUnit: { ...draft.doseUnit, unit } };
  return per === undefined ? plain : { doseUnit: { ...draft.doseUnit, per } };
}

const namesIn = (groups) => groups.map(({ groupName }) => groupName).sort();

test('what is saved is what the sheet showed, and nothing that the grower set changes by itself', async () => {
  const seen = { saved: 0, kept: 0 };
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const phone = await garden();
      const state = await phone.garden.state();
      let draft = await phone.draft([], phone.today, null);
      const set = {};
      const shown = () => {
        const [{ dose, doseUnit }] = splitByDose(draft, state);
        return {
          amount: String(dose.amount ?? ''),
          ...doseUnit,
          date: draft.date,
          fertilizerId: draft.fertilizerId,
        };
      };
      for (const step of sequence) {
        const { group: _group, keepDose: _keepDose, ...field } = step;
        if ('amount' in step && draft.fertilizerId)
          Object.assign(set, { unit: shown().unit, per: shown().per });
        Object.assign(set, field);
        draft = { ...draft, ...take(step, draft, state) };
        expect(shown()).toMatchObject(set);
      }

      const feedings = splitByDose(draft, state);
      const kept = draft.keepDose && changedDose(draft, state);
      if (!(await phone.act(saveFeeding, draft)).ok)
        return expect([draft.fertilizerId, draft.groupIds.length].every(Boolean)).toBe(false);
      seen.saved++;
      expect(
        (await phone.feedingsOn(draft.date)).map(({ amount, unit, per, groups }) => [
          { amount, unit, per },
          namesIn(groups),
        ]),
      ).toEqual(feedings.map(({ dose, groups }) => [dose, namesIn(groups)]));

      const next = { ...draft, amount: null, doseUnit: {} };
      const nextDoses = splitByDose(next, await phone.garden.state()).map(({ dose }) => dose);
      expect(nextDoses).toEqual(kept ? [kept] : splitByDose(next, state).map(({ dose }) => dose));
      if (kept) seen.kept++;
    }),
    { seed: Number(process.env.SEED ?? 2026), numRuns: Number(process.env.RUNS ?? 300) },
  );
  expect([seen.saved > 50, seen.kept > 3]).toEqual([true, true]);
});

test('Undo takes back a kept dose together with its feeding', async () => {
  const phone = await garden();
  const before = phone.connection.dump();
  const { replaced } = valueOf(
    await phone.act(saveFeeding, { ...(await phone.draft('all')), amount: '5', keepDose: true }),
  );
  expect(phone.schedule('Herbs')).toMatchObject({ dosageAmount: 5, dosageUnit: 'ml', dosagePer: null });
  await phone.act((opened) => opened.undo(replaced));
  expect(phone.connection.dump()).toEqual(before);
});
