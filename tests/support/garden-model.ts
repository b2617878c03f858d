// A model of due dates and reminders that shares no code with the app. It counts days as whole numbers and
// asks, day by day, which pairs that day reminds of.
const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const dayInMonth = (day) => new Date(day * DAY).getUTCDate();
export const dateOf = (day) => (day === null ? null : new Date(day * DAY).toISOString().slice(0, 10));

/** Hours ahead of UTC. None of them changes its clocks. */
export const ZONES = { 'Asia/Kolkata': 5.5, 'Asia/Tokyo': 9, 'Africa/Lagos': 1 };

export class Model {
  now = Date.parse('2026-03-10T09:00+05:30');
  zone = 'Asia/Kolkata';
  reminderHour = 8;
  on = true;
  followUps = false;
  pausedUntil = null;
  since = this.today;
  /** The feeding months and the end of the pause, by the id of a group or a fertilizer. */
  months = new Map();
  pauses = new Map();
  groups = new Map();
  fertilizers = new Map();
  feedings = new Map();
  pairs = new Map();
  serial = 0;

  get today() {
    return Math.floor((this.now + ZONES[this.zone] * HOUR) / DAY);
  }

  instant(day, hour) {
    return day * DAY + (hour - ZONES[this.zone]) * HOUR;
  }

  /** Makes the pair if it is new. */
  pair(groupId, fertilizerId) {
    const key = `${groupId} ${fertilizerId}`;
    const blank = {
      groupId,
      fertilizerId,
      enabled: true,
      cycle: null,
      amount: null,
      plan: null,
      after: null,
    };
    return this.pairs.get(key) ?? this.pairs.set(key, blank).get(key);
  }

  /** The pairs with their dates, worked out afresh from the feedings. */
  schedules() {
    for (const [groupId, group] of this.groups) {
      for (const [fertilizerId, fertilizer] of this.fertilizers) {
        const days = [...this.feedings.values()]
          .filter((feeding) => feeding.fertilizerId === fertilizerId && feeding.groupIds.includes(groupId))
          .map(({ day }) => day);
        if (days.length === 0 && !this.pairs.has(`${groupId} ${fertilizerId}`)) continue;
        const pair = this.pair(groupId, fertilizerId);
        const last = days.length > 0 ? Math.max(...days) : null;
        const cycle = pair.cycle ?? fertilizer.cycle;
        Object.assign(pair, {
          last,
          every: cycle,
          own: (last <= pair.after ? pair.plan : null) ?? (last && cycle && last + cycle),
          group,
          name: fertilizer.name,
        });
        pair.due = this.dueOn(pair, this.today);
      }
    }
    return [...this.pairs.values()].filter(
      (pair) => this.groups.has(pair.groupId) && this.fertilizers.has(pair.fertilizerId),
    );
  }

  choose(pair, day) {
    this.schedules();
    const reach = pair.last && pair.every && day >= pair.last + pair.every ? pair.every : 7;
    const after = Math.max(pair.last, Math.min(this.today - 1, day - reach));
    Object.assign(pair, { plan: day, after, enabled: true });
  }

  rests({ groupId, fertilizerId }, day) {
    const month = new Date(day * DAY).getUTCMonth() + 1;
    return [groupId, fertilizerId].some((id) => this.months.get(id)?.includes(month) === false);
  }

  dueOn(pair, seenOn) {
    const pause = Math.max(this.pausedUntil, this.pauses.get(pair.groupId) ?? null);
    if (!pair.own || !pair.every || pair.every >= 180) return pair.own && Math.max(pair.own, pause);
    let rest =
      pair.own !== pair.plan || pair.last > pair.after ? this.rests(pair, pair.own) && pair.own : false;
    for (let day = Math.max(seenOn, pause); day > pair.own; day -= dayInMonth(day)) {
      const first = day - dayInMonth(day) + 1;
      if (first > Math.max(pair.own, rest) && this.rests(pair, first)) rest = first;
    }
    if (!rest) return Math.max(pair.own, pause);
    let opening = rest;
    while (this.rests(pair, opening)) if (++opening > rest + 366) return null;
    let day = pair.own;
    while (day < opening) day += pair.every;
    return Math.max(day < opening + 14 ? day : opening, pause);
  }

  remindsOn(due, day) {
    const after = day - Math.max(due, this.since);
    return (
      day === due || (this.followUps && ([1, 3, 7].includes(after) || (after > 7 && dayInMonth(day) === 1)))
    );
  }

  /** From today on, whether or not today's time has passed. */
  reminders() {
    const order = (pair) => `${dues.get(pair)}|${pair.group.padEnd(20)}|${pair.name}`.toLowerCase();
    const running = this.schedules().filter((pair) => this.on && pair.enabled);
    const reminders = [];
    let dues;
    for (let day = this.today; day < this.today + 800; day++) {
      if (!dues || dayInMonth(day) === 1)
        dues = new Map(running.map((pair) => [pair, this.dueOn(pair, day)]));
      const inReach =
        day <= this.today + 365 ||
        running.some(({ due }) => due && day <= due + 7 && this.remindsOn(due, day));
      const live = running.filter((pair) => inReach && dues.get(pair));
      const pairs = live.filter((pair) => this.remindsOn(dues.get(pair), day));
      pairs.sort((a, b) => (order(a) < order(b) ? -1 : 1));
      if (pairs.length === 0) continue;
      const more = pairs.length > 1 ? `, +${pairs.length - 1} more` : '';
      reminders.push({
        id: `due-${dateOf(day)}`,
        fireAt: this.instant(day, this.reminderHour),
        title: `Feeding due: ${pairs[0].group} – ${pairs[0].name}${more}`,
        hasDone: new Set(pairs.map((pair) => `${pair.name} ${pair.amount ?? 10}`)).size === 1,
        hasWaiting: live.some((pair) => !pairs.includes(pair) && dues.get(pair) < day),
        pairs,
      });
    }
    return reminders;
  }

  pending() {
    return this.reminders()
      .filter(({ fireAt }) => fireAt > this.now)
      .slice(0, 50);
  }
}
