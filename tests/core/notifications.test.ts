import { declineOffer, sendTestReminder, turnRemindersOn } from '@/lib/actions/reminders';
import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings } from '@/lib/actions/settings';
import { createZone } from '@/lib/time/zone';

import { Phone, ROSES } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

describe('the text', () => {
  const bodies = () => phone.reminders.pending.map(({ body }) => body);

  test('says what to mix, and offers Done only for one mix', async () => {
    await phone.addFertilizer('Liquid feed', 14, { dosageAmount: '5', dosagePer: 'litre' });
    await phone.feed('all');
    expect(phone.reminders.pending).toMatchObject([
      { body: 'Liquid feed 5 ml per litre: Herbs, Roses', buttons: 'doneOrTomorrow' },
    ]);
    for (const name of ['Aloe', 'Basil']) await phone.addGroup(name);
    await phone.addFertilizer('Compost', 14, { dosageAmount: '' });
    await phone.feed('all', phone.today, 'Compost');
    expect(phone.reminders.pending).toMatchObject([
      {
        title: 'Feeding due: Aloe – Compost, +5 more',
        body: 'Compost: 4 groups · Liquid feed 5 ml per litre: Herbs, Roses',
        buttons: 'tomorrow',
      },
    ]);
  });

  test('keeps a name that ends in a digit apart from its dose', async () => {
    await phone.addFertilizer('NPK 19', 14, { dosageAmount: '3', dosageUnit: 'g' });
    await phone.feed(['Roses'], phone.today, 'NPK 19');
    expect(bodies()).toEqual(['NPK 19 (3 g): Roses']);
  });

  test('names a pair whose own notification was missed', async () => {
    await phone.feed(['Herbs'], '2026-02-24');
    await phone.feed(['Roses'], '2026-02-27');
    expect(bodies()).toEqual(['Liquid feed 10 ml: Roses\nStill waiting: Herbs – Liquid feed']);
  });

  test('says in a follow-up how late it is', async () => {
    await phone.act(changeSettings, { followUps: true });
    await phone.feed(['Roses']);
    expect(bodies().slice(0, 3)).toEqual(
      ['', ' (1 day late)', ' (3 days late)'].map((late) => `Liquid feed 10 ml: Roses${late}`),
    );
  });

  test("does not give one group's lateness to a whole round", async () => {
    await phone.act(changeSettings, { followUps: true });
    await phone.feed(['Roses'], '2026-02-24');
    await phone.feed(['Herbs'], '2026-02-25');
    expect(bodies()[0]).toBe('Liquid feed 10 ml: Roses, Herbs (some are 1 day late)');
  });

  test('follows a rename and a change of language', async () => {
    await phone.feed(['Roses']);
    await phone.addGroup('गुलाब', { id: 'Roses' });
    await phone.act(changeSettings, { language: 'hi' });
    expect(phone.reminders.pending).toMatchObject([
      { title: 'खाद देनी है: गुलाब – Liquid feed', body: 'Liquid feed 10 मि.ली.: गुलाब' },
    ]);
  });
});

test('notificationId holds the id that next covers the pair, or null', async () => {
  await phone.feed(['Roses'], '2026-02-25');
  expect(phone.schedule().notificationId).toBe('due-2026-03-11');
  await phone.waitUntil('2026-03-11');
  await phone.launch();
  expect(phone.schedule().notificationId).toBeNull();
  await phone.act(changeSettings, { followUps: true });
  expect(phone.schedule().notificationId).toBe('due-2026-03-12');
  await phone.act(switchPairs, [ROSES], false);
  expect(phone.schedule().notificationId).toBeNull();
});

test('a repeated time fires once', async () => {
  phone = await Phone.planted({ zone: 'America/New_York', date: '2026-10-18' });
  await phone.act(changeSettings, { reminderTime: '01:30' });
  await phone.feed(['Roses']);
  phone.now = Date.parse('2026-11-01T06:00Z');
  expect(await phone.reminders.deliverDue(phone.now)).toHaveLength(1);
  await phone.launch();
  expect(phone.pendingDates).toEqual([]);
});

test('after travel, the next foreground moves reminders to the new local clock', async () => {
  await phone.feed(['Roses'], '2026-03-01');
  phone.zone = createZone('Europe/London');
  await phone.garden.rebuildReminders();
  expect(phone.reminders.pending).toMatchObject([{ fireAt: Date.parse('2026-03-15T08:00Z'), time: '08:00' }]);
});

describe('permission', () => {
  test('is never asked for at launch', async () => {
    phone = await Phone.start();
    expect(phone.reminders.permission).toBe('unasked');
    expect(phone.status).toEqual({ state: 'off' });
  });

  test('denied leaves reminders off', async () => {
    phone = await Phone.start();
    phone.reminders.answer = 'denied';
    expect(await phone.act(turnRemindersOn)).toBe(false);
    expect(await phone.act(sendTestReminder)).toBe(false);
    expect((await phone.settings()).remindersEnabled).toBe(false);
    expect(phone.status).toEqual({ state: 'blocked', canAsk: false });
  });

  test('the warning can be put away, and comes back when reminders are asked for again', async () => {
    phone.reminders.permission = 'denied';
    await phone.feed(['Roses']);
    expect(await phone.notice()).toEqual({ kind: 'status' });
    await phone.act(changeSettings, { remindersEnabled: false });
    await phone.launch();
    expect([phone.status.state, await phone.notice()]).toEqual(['off', null]);
    await phone.act(turnRemindersOn);
    expect(phone.status).toEqual({ state: 'blocked', canAsk: false });
  });

  test('revoked later turns the switch off at the next launch', async () => {
    await phone.feed(['Roses']);
    phone.reminders.permission = 'denied';
    await phone.launch();
    expect((await phone.settings()).remindersEnabled).toBe(false);
    expect(phone.pendingDates).toEqual([]);
    expect(phone.status).toEqual({ state: 'blocked', canAsk: false });
  });
});

test('the status follows a reminder from logging to overdue', async () => {
  expect(phone.status).toEqual({ state: 'idle' });
  await phone.feed(['Roses']);
  expect(phone.status).toMatchObject({
    state: 'next',
    reminder: { date: '2026-03-24', time: '08:00' },
  });
  await phone.waitUntil('2026-03-24');
  expect(phone.status).toEqual({ state: 'waiting' });
  await phone.act(changeSettings, { pausedUntil: '2026-04-01' });
  expect(phone.status).toMatchObject({ state: 'next', reminder: { date: '2026-04-01' } });
});

test('the status counts late feedings that have no reminder of their own', async () => {
  await phone.feed(['Roses'], '2026-02-20');
  await phone.feed(['Herbs'], '2026-03-03');
  expect(phone.status).toMatchObject({ reminder: { date: '2026-03-17' }, unreminded: 1 });
  await phone.move(ROSES, '2026-03-20');
  expect(phone.status).toMatchObject({ unreminded: 0 });
});

test('the status says so when the only pair is stopped', async () => {
  await phone.feed(['Roses']);
  await phone.act(switchPairs, [ROSES], false);
  expect(phone.status).toEqual({ state: 'stopped' });
});

test('a pause that ends before anything is due names the reminder that really comes', async () => {
  await phone.feed(['Roses']);
  await phone.act(changeSettings, { pausedUntil: '2026-03-15' });
  expect(phone.status).toMatchObject({ state: 'next', reminder: { date: '2026-03-24' } });
});

test('a feeding more than two days ahead gets a notice until it is corrected', async () => {
  await phone.waitUntil('2027-03-10');
  const id = await phone.feed(['Roses']);
  await phone.waitUntil('2027-03-08');
  expect(await phone.notice()).toBeNull();
  await phone.waitUntil('2026-03-10');
  expect(await phone.notice()).toEqual({ kind: 'futureFeeding', date: '2027-03-10' });
  await phone.edit(id, { date: '2026-03-10' });
  expect([await phone.notice(), phone.pendingDates]).toEqual([null, ['2026-03-24']]);
});

test('a delivered notification outlives changes to other pairs, and a test is left alone', async () => {
  await phone.addGroup('Forgotten');
  await phone.feed(['Forgotten'], '2026-01-01');
  await phone.feed(['Roses', 'Herbs']);
  await phone.act(sendTestReminder);
  await phone.waitUntil('2026-03-26');
  await phone.feed(['Forgotten']);
  expect(phone.reminders.delivered).toMatchObject([{ id: 'test' }, { id: 'due-2026-03-24' }]);
  await phone.feed(['Herbs']);
  expect(phone.reminders.delivered).toMatchObject([{ id: 'test' }]);
});

describe('the offers on the Calendar', () => {
  const offer = async () => (await phone.notice())?.offer ?? null;

  test('reminders are offered after the first feeding with a cycle, until answered', async () => {
    phone = await Phone.start();
    await phone.addGroup('Roses');
    await phone.addFertilizer('Liquid feed', null);
    await phone.feed(['Roses']);
    expect(await offer()).toBeNull();
    await phone.addFertilizer('Liquid feed', 90);
    expect(await offer()).toBe('remindersEnabled');
    await phone.act(declineOffer, 'remindersEnabled');
    await phone.launch();
    expect(await offer()).toBeNull();
  });

  test.each([true, false])('the answer with follow-ups %j settles both questions', async (followUps) => {
    await phone.feed(['Roses'], '2026-02-20');
    await phone.act(turnRemindersOn, followUps);
    expect([(await phone.settings()).followUps, await offer()]).toEqual([followUps, null]);
  });

  test('nothing is offered for a late pair during a pause', async () => {
    await phone.feed(['Roses'], '2026-02-20');
    await phone.act(changeSettings, { pausedUntil: '2026-04-01' });
    expect(await offer()).toBeNull();
  });

  test('"Keep reminding" is offered once, when something first goes overdue', async () => {
    await phone.feed(['Roses'], '2026-02-24');
    expect(await offer()).toBeNull();
    await phone.waitUntil('2026-03-11');
    expect(await offer()).toBe('followUps');
    await phone.act(changeSettings, { followUps: true });
    await phone.act(changeSettings, { followUps: false });
    expect(await offer()).toBeNull();
  });
});
