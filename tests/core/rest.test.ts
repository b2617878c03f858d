// Pauses and feeding months.
import { pause, resume } from '@/lib/actions/pauses';
import { switchPairs } from '@/lib/actions/schedules';
import { previewMonths } from '@/lib/forms/months-preview';
import { listGroupPairs, summarizeGroup } from '@/lib/rules/group-summary';

import { Phone, ROSES, valueOf } from '../support/phone';

const MARCH_TO_SEPTEMBER = [3, 4, 5, 6, 7, 8, 9];

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
  await phone.feed('all', '2026-02-18');
});

async function roses() {
  const state = await phone.garden.state();
  return {
    ...summarizeGroup(state, state.groups[1], phone.today),
    reason: listGroupPairs(state, 'Roses', phone.today)[0].due?.reason,
  };
}

describe.each([['garden'], [['Roses']]])('a pause of %j', (target) => {
  test('holds through feedings, edits and switches, and keeps the pair out of "Due soon" until a week before', async () => {
    valueOf(await phone.act(pause, target, '2026-06-01'));
    await phone.feed('all');
    await phone.feed('all', '2026-03-01');
    await phone.editSchedule('Roses', { cycleDays: '7' });
    await phone.addGroup('Red roses', { id: 'Roses' });
    for (const on of [false, true]) await phone.act(switchPairs, [ROSES], on);
    expect(await roses()).toMatchObject({ nextDueDate: '2026-06-01', reason: 'pause' });

    const isListed = async () => (await phone.dueSoon()).some(({ groupId }) => groupId === 'Roses');
    await phone.waitUntil('2026-05-24');
    expect(await isListed()).toBe(false);
    await phone.waitUntil('2026-05-25');
    expect(await isListed()).toBe(true);
    expect(await phone.waitUntil('2026-06-01')).toMatchObject([
      { title: expect.stringContaining('Feeding due') },
    ]);
  });

  test('ends today with "Resume now", and its rest never counts as lateness', async () => {
    await phone.act(pause, target, '2026-06-01');
    await phone.waitUntil('2026-05-01');
    const replaced = await phone.act(resume, target);
    await phone.waitUntil('2026-05-03');
    expect(await phone.dueDate()).toBe('2026-05-01');
    await phone.garden.undo(replaced);
    expect(await phone.dueDate()).toBe('2026-06-01');
  });

  test('ends between tomorrow and a year ahead', async () => {
    const refusalOf = async (date) => (await phone.act(pause, target, date)).refusal;
    expect(await refusalOf('2026-03-10')).toBe('tooEarly');
    expect(await refusalOf('2027-03-11')).toBe('tooLate');
    expect(await refusalOf('2027-03-10')).toBeUndefined();
  });
});

test("a group's summary says whether it is paused, resting or stopped", async () => {
  expect(await roses()).toMatchObject({ standing: null, nextDueDate: '2026-03-04', reason: 'cycle' });
  await phone.addFertilizer('Liquid feed', 14, { feedingMonths: [6] });
  expect(await roses()).toMatchObject({ standing: 'resting', nextDueDate: '2026-06-10', reason: 'season' });
  await phone.act(switchPairs, [ROSES], false);
  expect(await roses()).toMatchObject({ standing: 'stopped', nextDueDate: null });
  await phone.act(pause, ['Roses'], '2026-04-01');
  expect(await roses()).toMatchObject({ standing: 'paused' });
});

test('feeding months need at least one month, and saving the same ones is no write', async () => {
  expect((await phone.addGroup('Roses', { feedingMonths: [] })).refusal).toEqual({
    feedingMonths: 'monthsMissing',
  });
  await phone.addGroup('Roses', { feedingMonths: MARCH_TO_SEPTEMBER });
  await phone.waitUntil('2026-03-11');
  phone.changes = [];
  await phone.addGroup('Roses', { feedingMonths: [...MARCH_TO_SEPTEMBER] });
  expect(phone.changes).toEqual([]);
});

test("an editor's preview is what saving gives, and names the pairs that would share no month", async () => {
  await phone.addGroup('Herbs', { feedingMonths: [1] });
  const feedingMonths = [6, 7];
  const preview = previewMonths(await phone.garden.state(), phone.today, (rows) => ({
    ...rows,
    fertilizer: { ...rows.fertilizer, feedingMonths },
  }));
  await phone.addFertilizer('Liquid feed', 14, { feedingMonths });
  expect(preview).toMatchObject({
    moved: [{ group: { name: 'Roses' }, dueDate: await phone.dueDate() }],
    unshared: [{ group: { name: 'Herbs' } }],
  });
  expect([await phone.dueDate(), await phone.dueDate('Herbs')]).toEqual(['2026-06-10', null]);
});
