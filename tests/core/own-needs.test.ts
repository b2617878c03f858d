// A group's own cycle and dose.
import { deleteFeeding, saveFeeding } from '@/lib/actions/feedings';

import { Phone, valueOf } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

const dueDates = () => ['Roses', 'Herbs'].map((group) => phone.schedule(group).nextDueDate);
const fedToday = async () =>
  (await phone.feedingsOn(phone.today)).map(({ amount, unit, per, groups }) => [
    amount,
    unit,
    per,
    groups.map(({ groupName }) => groupName).join(),
  ]);

test("an own cycle holds when the fertilizer's changes, and empty follows it again", async () => {
  await phone.feed('all');
  await phone.editSchedule('Herbs', { cycleDays: '28' });
  expect(dueDates()).toEqual(['2026-03-24', '2026-04-07']);
  await phone.addFertilizer('Liquid feed', 10);
  expect(dueDates()).toEqual(['2026-03-20', '2026-04-07']);
  await phone.editSchedule('Herbs', { cycleDays: '' });
  expect(dueDates()).toEqual(['2026-03-20', '2026-03-20']);
});

test('an own cycle and dose outlive the last feeding, and a new unit on the fertilizer', async () => {
  const id = await phone.feed(['Roses']);
  await phone.editSchedule('Roses', { cycleDays: '28', dosageAmount: '2' });
  await phone.act(deleteFeeding, id);
  await phone.addFertilizer('Liquid feed', 14, { dosageUnit: 'kg' });
  await phone.feed(['Roses']);
  expect([phone.schedule().nextDueDate, await fedToday()]).toEqual([
    '2026-04-07',
    [[2, 'ml', null, 'Roses']],
  ]);
});

describe('with two doses', () => {
  beforeEach(() => phone.editSchedule('Herbs', { dosageAmount: '½', dosageUnit: 'tsp', dosagePer: 'litre' }));

  test('"All groups" writes one feeding for each, and two taps on Save write them once', async () => {
    const draft = await phone.draft('all');
    const [first] = await Promise.all([phone.act(saveFeeding, draft), phone.act(saveFeeding, draft)]);
    expect(first.value.groupCount).toBe(2);
    expect(await fedToday()).toEqual([
      [10, 'ml', null, 'Roses'],
      [0.5, 'tsp', 'litre', 'Herbs'],
    ]);
  });

  test('a typed amount goes to all', async () => {
    await phone.act(saveFeeding, { ...(await phone.draft('all')), amount: '7' });
    expect(await fedToday()).toEqual([[7, 'ml', null, 'Herbs,Roses']]);
  });

  test("a unit tapped and put back changes no group's dose, and another unit sends the dose shown to all", async () => {
    const withUnit = async (unit) => ({ ...(await phone.draft('all')), doseUnit: { unit, per: null } });
    await phone.act(saveFeeding, await withUnit('ml'));
    await phone.act(saveFeeding, await withUnit('g'));
    expect(await fedToday()).toEqual([
      [10, 'ml', null, 'Roses'],
      [0.5, 'tsp', 'litre', 'Herbs'],
      [10, 'g', null, 'Herbs,Roses'],
    ]);
  });

  test('an own unit needs an amount, and emptying the amount follows the fertilizer again', async () => {
    expect((await phone.editSchedule('Roses', { dosageUnit: 'ml', dosagePer: 'plant' })).refusal).toEqual({
      dosageAmount: 'amountMissing',
    });
    valueOf(await phone.editSchedule('Herbs', { dosageAmount: '' }));
    expect(phone.schedule('Herbs')).toMatchObject({ dosageAmount: null, dosageUnit: null, dosagePer: null });
  });

  test('an edit never splits a feeding', async () => {
    await phone.edit(await phone.feed(['Roses']), { groupIds: 'all' });
    expect(await fedToday()).toEqual([[10, 'ml', null, 'Herbs,Roses']]);
  });
});
