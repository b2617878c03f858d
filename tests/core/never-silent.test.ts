import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings } from '@/lib/actions/settings';
import { addDays } from '@/lib/time/dates';

import { Phone, ROSES } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

describe('keep reminding', () => {
  beforeEach(() => phone.act(changeSettings, { followUps: true }));

  test('adds + 1, + 3 and + 7, then every 1st for a year', async () => {
    await phone.feed(['Roses'], '2026-02-25');
    expect(phone.pendingDates.slice(0, 6)).toEqual(
      ['03-11', '03-12', '03-14', '03-18', '04-01', '05-01'].map((day) => `2026-${day}`),
    );
    expect(phone.pendingDates.at(-1)).toBe('2027-03-01');
  });

  test('counts a pair once where + 7 is itself a 1st', async () => {
    await phone.waitUntil('2026-03-11');
    await phone.feed(['Roses']);
    expect(phone.reminders.pending.filter(({ date }) => date === '2026-04-01')).toMatchObject([
      { title: 'Feeding due: Roses – Liquid feed' },
    ]);
  });

  test('follows up a yearly feeding too', async () => {
    await phone.addFertilizer('Liquid feed', 365);
    await phone.feed(['Roses']);
    expect(phone.pendingDates).toEqual(['2027-03-10', '2027-03-11', '2027-03-13', '2027-03-17']);
  });
});

test.each([
  ['07:00', '2026-03-10'],
  ['09:00', '2026-03-11'],
])('a pair that is 9 days late and switched on at %s is reminded on %s', async (time, date) => {
  await phone.feed(['Roses'], '2026-02-15');
  await phone.act(switchPairs, [ROSES], false);
  await phone.waitUntil('2026-03-10', time);
  await phone.act(switchPairs, [ROSES], true);
  expect([await phone.dueDate(), phone.pendingDates]).toEqual([date, [date]]);
});

test.each(['followUps', 'remindersEnabled'])(
  'a pair that is 9 days late when %s comes on is reminded tomorrow',
  async (setting) => {
    await phone.waitUntil('2026-02-15');
    await phone.feed(['Roses']);
    await phone.act(changeSettings, { followUps: true, [setting]: false });
    await phone.waitUntil('2026-03-10');
    await phone.act(changeSettings, { [setting]: true });
    expect(phone.pendingDates.slice(0, 4)).toEqual(['2026-03-11', '2026-03-13', '2026-03-17', '2026-04-01']);
    expect(phone.reminders.pending[0].body).toContain('(10 days late)');
  },
);

describe('a year in which the grower opens the app only when notified, and not from July to mid-September', () => {
  async function feedingsAfterMonsoon({ followUps = false, pause = false }) {
    phone = await Phone.planted({ date: '2026-01-01' });
    await phone.act(changeSettings, { followUps });
    await phone.feed('all');
    const fedOn = [];
    for (let date = '2026-01-02'; date <= '2026-12-31'; date = addDays(date, 1)) {
      const notified = (await phone.waitUntil(date)).length > 0;
      if (!notified || (date >= '2026-07-01' && date <= '2026-09-15')) continue;
      await phone.launch();
      await phone.feed('all');
      fedOn.push(date);
      if (pause && date === '2026-06-18') await phone.act(changeSettings, { pausedUntil: '2026-09-16' });
    }
    expect(fedOn.filter((date) => date < '2026-07-01')).toHaveLength(12);
    return fedOn.filter((date) => date >= '2026-07-01');
  }

  test('with neither control, the app falls silent', async () => {
    expect(await feedingsAfterMonsoon({})).toEqual([]);
  });

  test('"Keep reminding" brings them back on 1 October', async () => {
    const dates = await feedingsAfterMonsoon({ followUps: true });
    expect([dates[0], dates.length]).toEqual(['2026-10-01', 7]);
  });

  test('"Pause until" brings them back on its date', async () => {
    const dates = await feedingsAfterMonsoon({ pause: true });
    expect([dates[0], dates.length]).toEqual(['2026-09-16', 8]);
  });
});
