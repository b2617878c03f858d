import { dueOn, timingOf } from '@/lib/rules/due-date';
import { roundsOn } from '@/lib/rules/forecast';
import { rowsOf } from '@/lib/rules/garden-state';
import { dueStatus } from '@/lib/rules/rounds';
import { pairKey } from '@/lib/rules/schedule';
import { addDays } from '@/lib/time/dates';

import cases from '../fixtures/reminder-cases.json';
import { Phone, valueOf } from '../support/phone';
import { backupOf } from '../support/sample-backup';

function backupFor({ pairs, settings }) {
  const oneForEach = (side) => [...new Map(pairs.map((pair) => [pair[side], pair])).values()];
  return backupOf({
    groups: oneForEach('group').map((pair) => ({
      name: pair.group,
      feedingMonths: pair.groupMonths,
      pausedUntil: pair.groupPausedUntil,
    })),
    fertilizers: oneForEach('fertilizer').map((pair) => ({
      name: pair.fertilizer,
      cycleDays: pair.cycleDays,
      feedingMonths: pair.fertilizerMonths,
    })),
    feedings: pairs.flatMap(({ group, fertilizer, fed }) =>
      fed.map((date) => ({ fertilizer, groups: [group], date })),
    ),
    schedules: pairs.map(
      ({ group, fertilizer, enabled, ownCycleDays, ownAmount, plannedOn, plannedAfter }) => ({
        groupId: group,
        fertilizerId: fertilizer,
        cycleDays: ownCycleDays,
        dosageAmount: ownAmount,
        enabled,
        plannedOn,
        plannedAfter,
      }),
    ),
    settings,
  });
}

/** How many pairs the body's "Still waiting" names or counts. */
function countWaiting(body) {
  const [, list = ''] = body.split('Still waiting: ');
  return (list.match(/ – /g)?.length ?? 0) + Number(/\+(\d+) more$/.exec(list)?.[1] ?? 0);
}

/** As Day detail gives them, a day at a time. */
function firstWorkDays(pair, today) {
  const days = [];
  for (let day = today; pair && days.length < 4 && day < addDays(today, 400); day = addDays(day, 1)) {
    if (Object.values(roundsOn([pair], today, day)).flat().length > 0) days.push(day);
  }
  return days;
}

test.each(cases)(
  '$name ($zone)',
  async ({ name: _name, zone, localNow, now, settings, pairs, ...expected }) => {
    const [date, time] = localNow.split('T');
    const phone = await Phone.start({ zone, date, time, permission: 'granted' });
    expect(phone.now).toBe(Date.parse(now));
    valueOf(await phone.importFile(backupFor({ pairs, settings })));

    const state = await phone.garden.state();
    const ids = pairs.map(({ group, fertilizer }) => ({ groupId: group, fertilizerId: fertilizer }));
    const duePairs = await phone.duePairs();
    const found = ids.map((id) => duePairs.find((pair) => pairKey(pair) === pairKey(id)));
    expect({
      dueDates: rowsOf(state, ids).map(
        (rows) => dueOn(timingOf(rows, state.settings), phone.today)?.dueDate ?? null,
      ),
      firstWorkDays: found.map((pair) => firstWorkDays(pair, phone.today)),
      dueSoon: (await phone.dueSoon()).map(({ groupName, fertilizerName, dueDate }) => ({
        group: groupName,
        fertilizer: fertilizerName,
        dueDate,
        status: dueStatus(dueDate, phone.today),
      })),
      rounds: (await phone.rounds()).map((round) => ({
        workDay: round.workDay,
        fertilizer: round.fertilizerName,
        amount: round.dose.amount,
        groups: round.pairs.map(({ groupName }) => groupName),
      })),
      notifications: (await phone.reminders.getPending()).map(({ id, fireAt, title, body }) => ({
        id,
        fireAt: new Date(fireAt).toISOString().replace('.000', ''),
        title,
        stillWaiting: countWaiting(body),
      })),
    }).toEqual(expected);
  },
);
