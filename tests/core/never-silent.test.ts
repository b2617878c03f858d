import { pauseUntil } from '@/lib/actions/put-off';
import { changeSettings } from '@/lib/actions/settings';
import { addDays } from '@/lib/dates';
import { possibleDelays } from '@/lib/reminders/later';

import { Phone, ROSES } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

describe('remind me later', () => {
  const choices = (nextDueDate, cycleDays = 14) =>
    Object.fromEntries(
      possibleDelays([{ nextDueDate, cycleDays }], '2026-03-10').map(({ delay, dates }) => [delay, dates[0]]),
    );

  test('offers only the days that would move the reminder', () => {
    expect(choices('2026-03-04')).toEqual({
      tomorrow: '2026-03-11',
      inThreeDays: '2026-03-13',
      skipRound: '2026-03-18',
    });
    expect(choices('2026-03-11')).toEqual({ inThreeDays: '2026-03-13', skipRound: '2026-03-25' });
    expect(choices('2026-03-15')).toEqual({ skipRound: '2026-03-29' });
  });

  test('a plan with no cycle has no round to skip', () => {
    expect(Object.keys(choices('2026-03-10', null))).toEqual(['tomorrow', 'inThreeDays']);
  });

  test('goes at most a year after today, or after the due date if that is later', async () => {
    await phone.feed(['Roses'], '2026-02-01');
    for (const date of ['9999-12-31', '2027-03-11']) {
      expect((await phone.putOff(ROSES, date)).refusal).toEqual({ date: 'tooLate' });
      expect((await phone.act(pauseUntil, date)).refusal).toBe('tooLate');
    }
    expect((await phone.putOff(ROSES, '2026-03-10')).refusal).toEqual({ date: 'tooEarly' });
    expect((await phone.act(pauseUntil, '2027-03-10')).ok).toBe(true);
    await phone.feed(['Roses']);
    expect((await phone.putOff(ROSES, '2027-03-25')).refusal).toEqual({ date: 'tooLate' });
    await phone.putOff(ROSES, '2027-03-24');
    expect(phone.pendingDates).toEqual(['2027-03-24']);
  });

  test('skipping a round lands on the first round after today', () => {
    expect(choices('2026-02-24').skipRound).toBe('2026-03-24');
    expect(choices('2026-01-19').skipRound).toBe('2026-03-16');
  });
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

test('logging does not end a pause, and "Resume now" does', async () => {
  await phone.act(changeSettings, { pausedUntil: '2026-06-01' });
  await phone.feed(['Roses']);
  expect(phone.pendingDates).toEqual(['2026-06-01']);
  await phone.act(changeSettings, { pausedUntil: null });
  expect(phone.pendingDates).toEqual(['2026-03-24']);
});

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
