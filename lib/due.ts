import { addDays, latest } from './dates';
import type { Sql } from './db/database';
import { hasFeedings } from './db/history';
import { hasDueDates, listDuePairs, type OtherFeedings } from './db/schedules';
import { listAnsweredOffers, readSettings, type Offer } from './db/settings';
import type { DuePair, LocalDate } from './model';

const DUE_SOON_DAYS = 7;

export type DueStatus = 'overdue' | 'due' | 'upcoming';

/** Several groups that are due or overdue for one fertilizer. */
export interface Round {
  fertilizerId: string;
  fertilizerName: string;
  groupIds: string[];
}

export interface DueOverview {
  hasFeedings: boolean;
  dueSoon: DuePair[];
  offer: Offer | null;
}

export interface DuePreview {
  earliest: LocalDate;
  /** Whether some of the groups have a later feeding, and so a later due date. */
  varies: boolean;
  /** How many of the pairs are toggled off. */
  stopped: number;
}

export function dueStatus(nextDueDate: LocalDate, today: LocalDate): DueStatus {
  if (nextDueDate < today) return 'overdue';
  return nextDueDate === today ? 'due' : 'upcoming';
}

export function dueRounds(pairs: DuePair[], today: LocalDate): Round[] {
  const rounds = new Map<string, Round>();
  for (const { groupId, fertilizerId, fertilizerName, nextDueDate } of pairs) {
    if (dueStatus(nextDueDate, today) === 'upcoming') continue;
    const round = rounds.get(fertilizerId) ?? { fertilizerId, fertilizerName, groupIds: [] };
    round.groupIds.push(groupId);
    rounds.set(fertilizerId, round);
  }
  return [...rounds.values()].filter(({ groupIds }) => groupIds.length > 1);
}

export async function readDueOverview(sql: Sql, today: LocalDate): Promise<DueOverview> {
  const dueSoon = await listDuePairs(sql, addDays(today, DUE_SOON_DAYS));
  return { dueSoon, hasFeedings: await hasFeedings(sql), offer: await readOffer(sql, dueSoon, today) };
}

async function readOffer(sql: Sql, [first]: DuePair[], today: LocalDate): Promise<Offer | null> {
  const answered = await listAnsweredOffers(sql);
  if ((await readSettings(sql)).remindersEnabled) {
    const overdue = first !== undefined && dueStatus(first.nextDueDate, today) === 'overdue';
    return overdue && !answered.includes('followUps') ? 'followUps' : null;
  }
  return !answered.includes('remindersEnabled') && (await hasDueDates(sql)) ? 'remindersEnabled' : null;
}

/** The due dates that a feeding on `date` would leave. A backdated one does not pull them back. */
export function previewDue(
  date: LocalDate,
  cycleDays: number,
  groupIds: string[],
  others: OtherFeedings[],
): DuePreview {
  const otherByGroup = new Map(others.map((other) => [other.groupId, other]));
  const pairs = groupIds.map((id) => otherByGroup.get(id));
  const lastFedDates = pairs.map((pair) => latest(date, pair?.lastFedDate)).sort();
  return {
    earliest: addDays(lastFedDates[0] ?? date, cycleDays),
    varies: new Set(lastFedDates).size > 1,
    stopped: pairs.filter((pair) => pair?.enabled === false).length,
  };
}
