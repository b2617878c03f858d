import { saveFeeding } from '@/lib/actions/feedings';
import { declineOffer, sendTestReminder, togglePair, turnRemindersOn } from '@/lib/actions/reminders';
import { changeSettings } from '@/lib/actions/settings';
import { createZone } from '@/lib/zone';

import { Phone, ROSES } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = await Phone.planted();
});

const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

describe('the text', () => {
  test('gives the dose for one pair, and names the next few of many', async () => {
    await phone.feed(['Roses']);
    expect(phone.reminders.pending).toMatchObject([
      { title: 'Feeding due: Roses – Liquid feed', body: 'Dose: 10 ml' },
    ]);
    for (const name of ['Aloe', 'Basil', 'Tulsi']) await phone.addGroup(name);
    await phone.feed('all');
    expect(phone.reminders.pending).toMatchObject([
      {
        title: 'Feeding due: Aloe – Liquid feed, +4 more',
        body: 'Also: Basil – Liquid feed, Herbs – Liquid feed, Roses – Liquid feed, +1 more',
      },
    ]);
  });

  test('follows a rename and a change of language', async () => {
    await phone.feed(['Roses']);
    await phone.addGroup('गुलाब', { id: 'Roses' });
    await phone.act(changeSettings, { language: 'hi' });
    expect(phone.reminders.pending).toMatchObject([
      { title: 'खाद देनी है: गुलाब – Liquid feed', body: 'मात्रा: 10 मि.ली.' },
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
  await phone.act(togglePair, ROSES, false);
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

describe('rebuilds', () => {
  test('save, then switch off at once: nothing is pending', async () => {
    const draft = await phone.draft(['Roses']);
    await Promise.all([
      phone.act(saveFeeding, draft),
      phone.act(changeSettings, { remindersEnabled: false }),
    ]);
    expect(phone.pendingDates).toEqual([]);
  });

  test('never overlap, even when the OS is slow, and end on the latest data', async () => {
    const calls = [];
    for (const method of ['cancelAll', 'schedule']) {
      const real = phone.reminders[method].bind(phone.reminders);
      phone.reminders[method] = async (items) => {
        calls.push(method);
        for (let turn = 0; turn < 3; turn++) await nextTurn();
        return real(items);
      };
    }
    await phone.feed(['Roses'], '2026-03-02');
    await phone.feed(['Herbs'], '2026-03-01');
    await phone.feed(['Roses'], '2026-03-03');
    await phone.garden.rebuildReminders();
    expect(calls).toEqual(['cancelAll', 'schedule', 'cancelAll', 'schedule']);
    expect(phone.pendingDates).toEqual(['2026-03-15', '2026-03-17']);
    expect(phone.rows('feedingEvents')).toHaveLength(3);
  });

  test('a stop between cancelAll and schedule is mended by the next start', async () => {
    await phone.feed(['Herbs'], '2026-03-01');
    jest.spyOn(phone.reminders, 'schedule').mockImplementationOnce(() => new Promise(() => {}));
    await phone.feed(['Roses']);
    expect(phone.pendingDates).toEqual([]);
    await phone.launch();
    expect(phone.pendingDates).toEqual(['2026-03-15', '2026-03-24']);
    expect(phone.rows('feedingEvents')).toHaveLength(2);
  });

  test('when one item fails, the rest are scheduled, the save succeeds, and the next foreground retries', async () => {
    await phone.feed(['Herbs'], '2026-03-01');
    jest.spyOn(phone.reminders, 'scheduleOne').mockRejectedValueOnce(new Error('alarm limit'));
    await phone.feed(['Roses']);
    expect(phone.pendingDates).toEqual(['2026-03-24']);
    expect(phone.status).toEqual({ state: 'failed' });
    expect(phone.schedule('Herbs').notificationId).toBeNull();
    expect(phone.errors).toHaveLength(1);
    await phone.garden.rebuildReminders();
    expect(phone.pendingDates).toEqual(['2026-03-15', '2026-03-24']);
    expect(phone.status.state).toBe('next');
    expect(phone.rows('feedingEvents')).toHaveLength(2);
  });

  test.each(['getPermission', 'cancelAll', 'schedule', 'getPending'])(
    'a %s that throws fails no save',
    async (method) => {
      jest.spyOn(phone.reminders, method).mockRejectedValueOnce(new Error('no service'));
      await phone.feed(['Roses'], '2026-03-01');
      expect(phone.status).toEqual({ state: 'failed' });
      expect((await phone.overview()).dueSoon).toHaveLength(1);
      await phone.garden.rebuildReminders();
      expect(phone.pendingDates).toEqual(['2026-03-15']);
      expect(phone.rows('feedingEvents')).toHaveLength(1);
    },
  );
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
    expect(phone.status).toEqual({ state: 'blocked' });
  });

  test('revoked later turns the switch off at the next launch', async () => {
    await phone.feed(['Roses']);
    phone.reminders.permission = 'denied';
    await phone.launch();
    expect((await phone.settings()).remindersEnabled).toBe(false);
    expect(phone.pendingDates).toEqual([]);
    expect(phone.status).toEqual({ state: 'blocked' });
  });
});

test('the status follows a reminder from logging to overdue', async () => {
  expect(phone.status).toEqual({ state: 'idle' });
  await phone.feed(['Roses']);
  expect(phone.status).toMatchObject({ state: 'next', reminder: { date: '2026-03-24', time: '08:00' } });
  await phone.waitUntil('2026-03-24');
  expect(phone.status).toEqual({ state: 'overdue' });
  await phone.act(changeSettings, { pausedUntil: '2026-04-01' });
  expect(phone.status).toEqual({ state: 'paused', until: '2026-04-01' });
});

test('a delivered notification leaves the tray once all that it names is fed', async () => {
  await phone.addGroup('Forgotten');
  await phone.feed(['Forgotten'], '2026-01-01');
  await phone.feed(['Roses', 'Herbs']);
  await phone.act(sendTestReminder);
  await phone.waitUntil('2026-03-24');
  await phone.waitUntil('2026-03-26');
  await phone.feed(['Roses']);
  expect(await phone.reminders.getDelivered()).toEqual(['test', 'due-2026-03-24']);
  await phone.feed(['Herbs']);
  expect(await phone.reminders.getDelivered()).toEqual(['test']);
});

describe('the offers on the Calendar', () => {
  const offer = async () => (await phone.overview()).offer;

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
