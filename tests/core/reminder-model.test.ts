// Random sequences of what growers do, checked after every step against a model that shares no code with the
// app. The model counts days as whole numbers and asks, day by day, which pairs that day reminds of.
import * as fc from 'fast-check';

import { deleteFeeding } from '@/lib/actions/feedings';
import { deleteFertilizer } from '@/lib/actions/fertilizers';
import { deleteGroup } from '@/lib/actions/groups';
import { remindLater, togglePair, turnRemindersOn } from '@/lib/actions/reminders';
import { changeSettings } from '@/lib/actions/settings';

import { Phone, valueOf } from '../support/phone';

const DAY = 86_400_000;
const dateOf = (day) => (day === null ? null : new Date(day * DAY).toISOString().slice(0, 10));
const pick = (items, index) => items[index % items.length];

class Model {
  today = Date.parse('2026-03-10') / DAY;
  hour = 9;
  on = true;
  followUps = false;
  pausedUntil = null;
  groups = new Map();
  fertilizers = new Map();
  feedings = new Map();
  pairs = new Map();
  serial = 0;

  /** The pairs with their dates, worked out afresh from the feedings. */
  schedules() {
    for (const [groupId, group] of this.groups) {
      for (const [fertilizerId, { name, cycle }] of this.fertilizers) {
        const days = [...this.feedings.values()]
          .filter((feeding) => feeding.fertilizerId === fertilizerId && feeding.groupIds.includes(groupId))
          .map(({ day }) => day);
        const key = `${groupId} ${fertilizerId}`;
        if (days.length === 0 && !this.pairs.has(key)) continue;
        const pair = this.pairs.get(key) ?? { groupId, fertilizerId, enabled: true };
        const last = days.length > 0 ? Math.max(...days) : null;
        if (last !== pair.last) pair.remindOn = null;
        this.pairs.set(key, Object.assign(pair, { last, due: last && cycle && last + cycle, group, name }));
      }
    }
    return [...this.pairs.values()].filter(
      (pair) => this.groups.has(pair.groupId) && this.fertilizers.has(pair.fertilizerId),
    );
  }

  remindsOn(pair, day) {
    const after = day - Math.max(pair.due, pair.remindOn ?? 0, this.pausedUntil ?? 0);
    const monthly = after > 7 && day <= this.today + 365 && new Date(day * DAY).getUTCDate() === 1;
    return after === 0 || (this.followUps && ([1, 3, 7].includes(after) || monthly));
  }

  notifications() {
    const order = (pair) => `${pair.due}|${pair.group.padEnd(20)}|${pair.name}`.toLowerCase();
    const live = this.schedules().filter((pair) => this.on && pair.enabled && pair.due);
    live.sort((a, b) => (order(a) < order(b) ? -1 : 1));
    const notifications = [];
    for (let day = this.today + (this.hour < 8 ? 0 : 1); day < this.today + 400; day++) {
      const pairs = live.filter((pair) => this.remindsOn(pair, day));
      if (pairs.length === 0) continue;
      const more = pairs.length > 1 ? `, +${pairs.length - 1} more` : '';
      const title = `Feeding due: ${pairs[0].group} – ${pairs[0].name}${more}`;
      notifications.push({ id: `due-${dateOf(day)}`, fireAt: day * DAY + 2.5 * 3_600_000, title, pairs });
    }
    return notifications.slice(0, 50);
  }
}

function feedingFor(model, { a, b, days }) {
  const groupIds = [...model.groups.keys()].filter(
    (_, index) => (a >> index) % 2 === 1 || index === a % model.groups.size,
  );
  return { groupIds, fertilizerId: pick([...model.fertilizers.keys()], b), day: model.today - (days % 40) };
}

async function saveGroup(phone, model, id, a) {
  const name = `${pick(['aloe', 'Basil', 'chilli', 'Dill'], a)}${model.serial++}`;
  model.groups.set(id, name);
  valueOf(await phone.addGroup(name, { id }));
}

async function saveFertilizer(phone, model, id, a) {
  const fertilizer = {
    name: `${pick(['Mix', 'brew'], a)}${model.serial++}`,
    cycle: pick([14, 1, 7, 30, 90, 365, null], a),
  };
  model.fertilizers.set(id, fertilizer);
  valueOf(await phone.addFertilizer(fertilizer.name, fertilizer.cycle, { id }));
}

const STEPS = {
  async log(phone, model, input) {
    const feeding = feedingFor(model, input);
    model.feedings.set(
      await phone.feed(feeding.groupIds, dateOf(feeding.day), feeding.fertilizerId),
      feeding,
    );
  },
  async edit(phone, model, input) {
    const id = pick([...model.feedings.keys()], input.days);
    if (!id) return;
    const { day, ...changes } = feedingFor(model, input);
    model.feedings.set(id, { day, ...changes });
    valueOf(await phone.edit(id, { ...changes, date: dateOf(day) }));
  },
  async delete(phone, model, { a }) {
    const id = pick([...model.feedings.keys()], a);
    if (model.feedings.delete(id)) await phone.act(deleteFeeding, id);
  },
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
  async toggle(phone, model, { a }) {
    const pair = pick(model.schedules(), a);
    if (pair) await phone.act(togglePair, pair, (pair.enabled = !pair.enabled));
  },
  async remindLater(phone, model, { a, days }) {
    const pair = pick(model.schedules(), a);
    if (pair) await phone.act(remindLater, pair, dateOf((pair.remindOn = model.today + 1 + days)));
  },
  pause(phone, model, { a, days }) {
    model.pausedUntil = a % 3 === 0 ? null : model.today + 1 + days;
    return phone.act(changeSettings, { pausedUntil: dateOf(model.pausedUntil) });
  },
  followUps: (phone, model) => phone.act(changeSettings, { followUps: (model.followUps = !model.followUps) }),
  switch(phone, model, { a }) {
    model.on = a % 4 !== 0;
    return model.on ? phone.act(turnRemindersOn) : phone.act(changeSettings, { remindersEnabled: false });
  },
  async advanceClock(phone, model, { a, days }) {
    model.today += 1 + days;
    model.hour = pick([0, 7, 8, 23], a);
    await phone.waitUntil(dateOf(model.today), `${String(model.hour).padStart(2, '0')}:00`);
    await phone.garden.rebuildReminders();
  },
  restart: (phone) => phone.launch(),
};

const step = fc.record({
  kind: fc.constantFrom('log', 'log', 'log', ...Object.keys(STEPS)),
  a: fc.nat(63),
  b: fc.nat(63),
  days: fc.nat(60),
});

function expectAgreement(phone, model) {
  const notifications = model.notifications();
  expect(phone.reminders.pending.map(({ id, fireAt, title }) => ({ id, fireAt, title }))).toEqual(
    notifications.map(({ id, fireAt, title }) => ({ id, fireAt, title })),
  );
  const schedules = model.schedules().map((pair) => ({
    groupId: pair.groupId,
    fertilizerId: pair.fertilizerId,
    enabled: Number(pair.enabled),
    lastFedDate: dateOf(pair.last),
    nextDueDate: dateOf(pair.due),
    remindOn: dateOf(pair.remindOn),
    notificationId: notifications.find(({ pairs }) => pairs.includes(pair))?.id ?? null,
  }));
  const asText = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  expect(asText(phone.rows('schedules'))).toEqual(asText(schedules));
  expect(phone.errors).toEqual([]);
}

test('stored schedules and pending notifications match the model after every step', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }), async (steps) => {
      const phone = await Phone.start();
      const model = new Model();
      await phone.act(turnRemindersOn);
      for (let index = 0; index < 4; index++) await saveGroup(phone, model, `g${model.serial}`, index);
      for (let index = 0; index < 3; index++) await saveFertilizer(phone, model, `f${model.serial}`, index);
      for (const { kind, ...input } of steps) {
        await STEPS[kind](phone, model, input);
        expectAgreement(phone, model);
      }
    }),
    { seed: Number(process.env.SEED ?? 2026), numRuns: Number(process.env.RUNS ?? 60) },
  );
});
