// What growers do, each step done to the app and to the model.
import * as fc from 'fast-check';

import { deleteFeeding, logRound, saveFeeding } from '@/lib/actions/feedings';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { pause, resume } from '@/lib/actions/pauses';
import { turnRemindersOn } from '@/lib/actions/reminders';
import { switchPairs } from '@/lib/actions/schedules';
import { changeSettings } from '@/lib/actions/settings';
import { createZone } from '@/lib/time/zone';

import { dateOf, Model, ZONES } from './garden-model';
import { Phone, valueOf } from './phone';

const pick = (items, index) => items[index % items.length];
const uniqueName = (model, stems, index) => `${pick(stems, index)}${100 + model.serial++}`;

function feedingFor(model, { a, b, days }) {
  const groupIds = [...model.groups.keys()].filter(
    (_, index) => (a >> index) % 2 === 1 || index === a % model.groups.size,
  );
  return {
    groupIds,
    fertilizerId: pick([...model.fertilizers.keys()], b),
    day: model.today - (days % 3 && days % 40),
  };
}

const SEASONS = [null, null, [3, 4, 5, 6, 7, 8, 9], null, [1, 2, 3, 11, 12], [4, 5, 7], null];

async function saveGroup(phone, model, id, a) {
  model.groups.set(id, uniqueName(model, ['aloe', 'Basil', 'chilli', 'Dill'], a));
  model.months.set(id, pick(SEASONS, a));
  valueOf(await phone.addGroup(model.groups.get(id), { id, feedingMonths: model.months.get(id) }));
}

async function saveFertilizer(phone, model, id, a) {
  const fertilizer = {
    name: uniqueName(model, ['Mix', 'brew'], a),
    cycle: pick([14, 1, 7, 30, 90, 365, null], a),
  };
  model.fertilizers.set(id, fertilizer);
  model.months.set(id, pick(SEASONS, a >> 3));
  valueOf(
    await phone.addFertilizer(fertilizer.name, fertilizer.cycle, { id, feedingMonths: model.months.get(id) }),
  );
}

/** Checks that the app wrote one feeding for each of the groups' doses, and gives them to the model. */
function expectNewFeedings(phone, model, { groupIds, fertilizerId, day }) {
  const pairs = groupIds.map((id) => model.pair(id, fertilizerId));
  const written = phone.rows('feedingEvents').filter(({ id }) => !model.feedings.has(id));
  expect(written.map(({ amount }) => amount).sort()).toEqual(
    [...new Set(pairs.map(({ amount }) => amount ?? 10))].sort(),
  );
  for (const { id, amount } of written) {
    const fed = pairs.filter((pair) => (pair.amount ?? 10) === amount);
    model.feedings.set(id, { fertilizerId, day, groupIds: fed.map(({ groupId }) => groupId) });
  }
}

/** Each gives what it replaced, unless it found nothing to do. */
const UNDOABLE_STEPS = {
  async log(phone, model, input) {
    const feeding = feedingFor(model, input);
    const logged = await phone.act(
      saveFeeding,
      await phone.draft(feeding.groupIds, dateOf(feeding.day), feeding.fertilizerId),
    );
    expectNewFeedings(phone, model, feeding);
    return valueOf(logged).replaced;
  },
  async done(phone, model) {
    const [round] = await phone.rounds();
    if (round?.workDay !== phone.today) return;
    const { fertilizerId, dose } = round;
    const groupIds = model
      .schedules()
      .filter((pair) => pair.enabled && pair.due && pair.due <= model.today)
      .filter((pair) => pair.fertilizerId === fertilizerId && (pair.amount ?? 10) === dose.amount)
      .map(({ groupId }) => groupId);
    const logged = await phone.act(logRound, round);
    expectNewFeedings(phone, model, { groupIds, fertilizerId, day: model.today });
    return valueOf(logged).replaced;
  },
  async edit(phone, model, input) {
    const id = pick([...model.feedings.keys()], input.days);
    if (!id) return;
    const { day, ...changes } = feedingFor(model, input);
    model.feedings.set(id, { day, ...changes });
    return valueOf(await phone.edit(id, { ...changes, date: dateOf(day) })).replaced;
  },
  delete(phone, model, { a }) {
    const id = pick([...model.feedings.keys()], a);
    return model.feedings.delete(id) && phone.act(deleteFeeding, id);
  },
  toggle(phone, model, { a }) {
    const pair = pick(model.schedules(), a);
    if (!pair) return;
    pair.enabled = !pair.enabled;
    const reminded = model.now >= model.instant(model.today, model.reminderHour);
    if (pair.enabled && pair.due && pair.due < model.today)
      model.choose(pair, model.today + Number(reminded));
    return phone.act(switchPairs, [pair], pair.enabled);
  },
  async move(phone, model, { a, b, days }) {
    const pair = pick(
      model.schedules().filter(({ enabled, due }) => enabled && due),
      a,
    );
    if (!pair) return;
    if (b % 4 === 0) {
      if (pair.last <= pair.after) Object.assign(pair, { plan: null, after: null });
      return valueOf(await phone.move(pair, 'backToCycle')).replaced;
    }
    model.choose(pair, Math.max(model.today, pair.due) + 1 + days);
    return valueOf(await phone.move(pair, dateOf(pair.plan))).replaced;
  },
  async ownNeeds(phone, model, { a, b, days }) {
    const pair = pick(model.schedules(), a);
    if (!pair) return;
    Object.assign(pair, { cycle: pick([null, 3, 28], b), amount: pick([null, 2.5, 10, 1 / 3], days) });
    const typed = { cycleDays: String(pair.cycle ?? ''), dosageAmount: String(pair.amount ?? '') };
    return valueOf(await phone.editSchedule(pair.groupId, typed, pair.fertilizerId));
  },
  async plan(phone, model, input) {
    const { groupIds, fertilizerId } = feedingFor(model, input);
    // Two days ahead, since travel west can put a feeding on tomorrow.
    const day = model.today + 2 + input.days;
    for (const id of groupIds) model.choose(model.pair(id, fertilizerId), day);
    return valueOf(await phone.plan(groupIds, dateOf(day), fertilizerId)).replaced;
  },
  async pause(phone, model, { a, b, days }) {
    const id = b % 3 > 0 && pick([...model.groups.keys()], b);
    const before = (id ? model.pauses.get(id) : model.pausedUntil) ?? null;
    const until = a % 3 === 0 ? before && Math.min(before, model.today) : model.today + 1 + days;
    if (id) model.pauses.set(id, until);
    else model.pausedUntil = until;
    const target = id ? [id] : 'garden';
    return a % 3 === 0 ? phone.act(resume, target) : valueOf(await phone.act(pause, target, dateOf(until)));
  },
};

const STEPS = {
  ...UNDOABLE_STEPS,
  rename: (phone, model, { a, b }) => saveGroup(phone, model, pick([...model.groups.keys()], b), a),
  changeCycle: (phone, model, { a, b }) =>
    saveFertilizer(phone, model, pick([...model.fertilizers.keys()], b), a),
  async replaceGroup(phone, model, { a, b }) {
    const id = pick([...model.groups.keys()], b);
    await saveGroup(phone, model, `g${model.serial}`, a);
    model.groups.delete(id);
    await phone.act(deleteGroup, id);
  },
  async replaceFertilizer(phone, model, { a, b }) {
    const id = pick([...model.fertilizers.keys()], b);
    await saveFertilizer(phone, model, `f${model.serial}`, a);
    model.fertilizers.delete(id);
    await phone.act(deleteFertilizer, id);
  },
  followUps(phone, model) {
    model.followUps = !model.followUps;
    if (model.followUps) model.since = model.today;
    return phone.act(changeSettings, { followUps: model.followUps });
  },
  switch(phone, model, { a }) {
    if (!model.on && a % 4 !== 0) model.since = model.today;
    model.on = a % 4 !== 0;
    return model.on ? phone.act(turnRemindersOn) : phone.act(changeSettings, { remindersEnabled: false });
  },
  moveTime(phone, model, { a }) {
    model.reminderHour = pick([5, 8, 20], a);
    return phone.act(changeSettings, { reminderTime: `${String(model.reminderHour).padStart(2, '0')}:00` });
  },
  fly(phone, model, { a }) {
    model.zone = pick(Object.keys(ZONES), a);
    phone.zone = createZone(model.zone);
    return phone.garden.rebuildReminders();
  },
  /** Often to the day of the next reminder, whose alarm may be running late. */
  async advanceClock(phone, model, { a, b, days }) {
    const next = model.reminders().find(({ id }) => id > `due-${dateOf(model.today)}`);
    const day = next && days % 3 > 0 ? Date.parse(next.id.slice(4)) / 86_400_000 : model.today + 1 + days;
    phone.now = model.now = model.instant(day, pick([0, 7, 8, 9, 23], a));
    if (b % 2 === 0) await phone.reminders.deliverDue(phone.now);
    await phone.garden.rebuildReminders();
  },
  exportAndImport: async (phone) => valueOf(await phone.importFile(await phone.exportFile())),
  restart: (phone) => phone.launch(),
};

const stepOf = (...kinds) =>
  fc.record({ kind: fc.noBias(fc.constantFrom(...kinds)), a: fc.nat(63), b: fc.nat(63), days: fc.nat(60) });

/** Runs random sequences of steps. `check` gets a function that takes the step, and says whether Undo follows it. */
export function forRandomGardens(check) {
  const steps = fc.array(stepOf('log', 'log', 'advanceClock', ...Object.keys(STEPS)), {
    minLength: 10,
    maxLength: 50,
    size: 'max',
  });
  return fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const phone = await Phone.start();
      const model = new Model();
      await phone.act(turnRemindersOn);
      for (let index = 0; index < 4; index++) await saveGroup(phone, model, `g${model.serial}`, index);
      for (let index = 0; index < 3; index++) await saveFertilizer(phone, model, `f${model.serial}`, index);
      for (const { kind, ...input } of sequence) {
        await check({
          phone,
          model,
          undoable: kind in UNDOABLE_STEPS,
          takeStep: () => STEPS[kind](phone, model, input),
        });
        model.schedules();
        expect(phone.errors).toEqual([]);
      }
    }),
    {
      seed: Number(process.env.SEED ?? 2026),
      numRuns: Number(process.env.RUNS ?? 60),
      endOnFailure: !process.env.SHRINK,
    },
  );
}
