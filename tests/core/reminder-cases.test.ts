import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings } from '@/lib/actions/settings';
import { dueStatus } from '@/lib/rounds';

import cases from '../fixtures/reminder-cases.json';
import { Phone, valueOf } from '../support/phone';

/** How many pairs the body's "Still waiting" names or counts. */
function countWaiting(body) {
  const [, list = ''] = body.split('Still waiting: ');
  return (list.match(/ – /g)?.length ?? 0) + Number(/\+(\d+) more$/.exec(list)?.[1] ?? 0);
}

test.each(cases)(
  '$name ($zone)',
  async ({ zone, localNow, now, settings, pairs, dueSoon, rounds, notifications }) => {
    const [date, time] = localNow.split('T');
    const phone = await Phone.start({ zone, date, time });
    expect(phone.now).toBe(Date.parse(now));
    phone.reminders.permission = 'granted';
    await phone.act(changeSettings, settings);
    for (const { group, fertilizer, cycleDays, fed, enabled, remindOn, ...own } of pairs) {
      await phone.addGroup(group);
      await phone.addFertilizer(fertilizer, cycleDays);
      for (const day of fed) await phone.feed([group], day, fertilizer);
      const pair = { groupId: group, fertilizerId: fertilizer };
      const { ownCycleDays = '', ownAmount = '', plannedOn = null } = own;
      valueOf(
        await phone.editSchedule(
          group,
          { cycleDays: String(ownCycleDays), dosageAmount: String(ownAmount), plannedOn },
          fertilizer,
        ),
      );
      await phone.act(switchPairs, [pair], enabled);
      if (remindOn) valueOf(await phone.putOff(pair, remindOn));
    }

    const listed = (await phone.dueSoon()).map((pair) => ({
      group: pair.groupName,
      fertilizer: pair.fertilizerName,
      dueDate: pair.nextDueDate,
      status: dueStatus(pair.nextDueDate, phone.today),
    }));
    expect(listed).toEqual(dueSoon);
    expect(
      (await phone.rounds()).map((round) => ({
        workDay: round.workDay,
        fertilizer: round.fertilizerName,
        amount: round.dose.amount,
        groups: round.pairs.map(({ groupName }) => groupName),
      })),
    ).toEqual(rounds);
    expect(
      (await phone.reminders.getPending()).map(({ id, fireAt, title, body }) => ({
        id,
        fireAt,
        title,
        stillWaiting: countWaiting(body),
      })),
    ).toEqual(notifications.map((expected) => ({ ...expected, fireAt: Date.parse(expected.fireAt) })));
  },
);
