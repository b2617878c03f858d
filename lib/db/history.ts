// Reads of past feedings. Names are the live ones while their records exist, and the snapshots afterwards.
import { firstOfMonth } from '../dates';
import type { FedGroup, Feeding, FeedingWithGroups, LocalDate, LocalTime } from '../model';
import type { Sql } from './database';

const FEEDING_COLUMNS = `event.id, event.fertilizerId, event.amount, event.unit, event.date, event.time, event.note,
  coalesce((SELECT name FROM fertilizers WHERE id = event.fertilizerId), event.fertilizerName) AS fertilizerName`;

const HISTORY_PAGE_SIZE = 20;

export interface HistoryCursor {
  date: LocalDate;
  time: LocalTime;
  position: number;
}

export interface HistoryPage {
  feedings: Feeding[];
  next: HistoryCursor | null;
}

export const NEWEST: HistoryCursor = { date: '9999-99-99', time: '', position: 0 };

export async function hasFeedings(sql: Sql): Promise<boolean> {
  const [row] = await sql.all<{ date: LocalDate | null }>('SELECT max(date) AS date FROM feedingEvents');
  return Boolean(row?.date);
}

export async function countFeedingsByDay(sql: Sql, month: LocalDate): Promise<Record<LocalDate, number>> {
  const days = await sql.all<{ date: LocalDate; count: number }>(
    'SELECT date, count(*) AS count FROM feedingEvents WHERE date >= ? AND date < ? GROUP BY date',
    [month, firstOfMonth(month, 1)],
  );
  return Object.fromEntries(days.map(({ date, count }) => [date, count]));
}

export async function listFeedingsOn(sql: Sql, date: LocalDate): Promise<FeedingWithGroups[]> {
  const feedings = await sql.all<Feeding & { groups: string }>(
    `SELECT ${FEEDING_COLUMNS},
       (SELECT json_group_array(
          json_object('groupId', groupId, 'groupName', coalesce(name, groupName))
          ORDER BY nameKey NULLS LAST, groupName)
        FROM eventGroups LEFT JOIN groups ON groups.id = groupId WHERE eventId = event.id) AS groups
     FROM feedingEvents event WHERE date = ? ORDER BY time, rowid`,
    [date],
  );
  return feedings.map((feeding) => ({ ...feeding, groups: JSON.parse(feeding.groups) as FedGroup[] }));
}

/** The group's feedings that come before the cursor, newest first. */
export async function readGroupHistory(
  sql: Sql,
  groupId: string,
  before: HistoryCursor,
): Promise<HistoryPage> {
  const feedings = await sql.all<Feeding & HistoryCursor>(
    `SELECT ${FEEDING_COLUMNS}, fed.rowid AS position
     FROM eventGroups fed JOIN feedingEvents event ON event.id = fed.eventId
     WHERE fed.groupId = ? AND (fed.date, fed.time, fed.rowid) < (?, ?, ?)
     ORDER BY fed.date DESC, fed.time DESC, fed.rowid DESC LIMIT ?`,
    [groupId, before.date, before.time, before.position, HISTORY_PAGE_SIZE],
  );
  return { feedings, next: feedings[HISTORY_PAGE_SIZE - 1] ?? null };
}
