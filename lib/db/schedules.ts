import type { DuePair, LocalDate, Pair } from '../model';
import type { Sql } from './database';

export interface GroupSchedule extends Pair {
  fertilizerName: string;
  cycleDays: number | null;
  enabled: boolean;
  lastFedDate: LocalDate;
  nextDueDate: LocalDate | null;
  remindOn: LocalDate | null;
}

export interface OtherFeedings {
  groupId: string;
  enabled: boolean;
  lastFedDate: LocalDate | null;
}

/** The columns that do not follow from the feedings. */
export interface PairChanges {
  enabled?: boolean;
  remindOn?: LocalDate | null;
  notificationId?: string | null;
}

function withFlag<Stored extends { enabled: boolean }>(row: Stored): Stored {
  return { ...row, enabled: Boolean(row.enabled) };
}

/**
 * Derives the pairs' dates from their feedings, making rows that are missing. The toggle is never touched,
 * and "remind me later" lasts until the last fed date changes.
 */
export async function recomputePairs(sql: Sql, pairs: Pair[]): Promise<void> {
  await sql.run(
    `WITH pair AS (
       SELECT DISTINCT value ->> 'groupId' AS groupId, value ->> 'fertilizerId' AS fertilizerId FROM jsonb_each(?)
     ), lastFed AS MATERIALIZED (
       SELECT *, (SELECT max(date) FROM eventGroups WHERE fertilizerId = pair.fertilizerId AND groupId = pair.groupId)
         AS lastFedDate
       FROM pair
     )
     INSERT INTO schedules (groupId, fertilizerId, lastFedDate, nextDueDate)
     SELECT groupId, fertilizerId, lastFedDate, date(lastFedDate, cycleDays || ' days')
     FROM lastFed JOIN fertilizers ON id = fertilizerId WHERE true
     ON CONFLICT DO UPDATE SET
       remindOn = iif(lastFedDate IS excluded.lastFedDate, remindOn, NULL),
       lastFedDate = excluded.lastFedDate,
       nextDueDate = excluded.nextDueDate,
       notificationId = iif(excluded.nextDueDate IS NULL, NULL, notificationId)`,
    [JSON.stringify(pairs)],
  );
}

export async function recomputeFertilizer(sql: Sql, fertilizerId: string): Promise<void> {
  const pairs = await sql.all<Pair>('SELECT groupId, fertilizerId FROM schedules WHERE fertilizerId = ?', [
    fertilizerId,
  ]);
  await recomputePairs(sql, pairs);
}

/** Sets the same columns on several pairs. A pair that has been deleted meanwhile is passed over. */
export async function updatePairs(sql: Sql, pairs: (Pair & PairChanges)[]): Promise<void> {
  if (pairs[0] === undefined) return;
  const columns = Object.keys(pairs[0]).filter((column) => column !== 'groupId' && column !== 'fertilizerId');
  await sql.run(
    `UPDATE schedules SET ${columns.map((column) => `${column} = value ->> '${column}'`).join()}
     FROM jsonb_each(?) WHERE groupId = value ->> 'groupId' AND fertilizerId = value ->> 'fertilizerId'`,
    [JSON.stringify(pairs)],
  );
}

/** Pairs that are on and due by `until`, in the order that lists and notifications name them. */
export function listDuePairs(sql: Sql, until: LocalDate = '9999-12-31'): Promise<DuePair[]> {
  return sql.all(
    `SELECT groupId, fertilizerId, groups.name AS groupName, color, fertilizers.name AS fertilizerName,
       dosageAmount, dosageUnit, cycleDays, nextDueDate, remindOn, notificationId
     FROM schedules JOIN groups ON groups.id = groupId JOIN fertilizers ON fertilizers.id = fertilizerId
     WHERE enabled AND nextDueDate <= ?
     ORDER BY nextDueDate, groups.nameKey, fertilizers.nameKey`,
    [until],
  );
}

export async function hasDueDates(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM schedules WHERE enabled AND nextDueDate NOT NULL LIMIT 1')).length > 0;
}

export async function listGroupSchedules(sql: Sql, groupId: string): Promise<GroupSchedule[]> {
  const rows = await sql.all<GroupSchedule>(
    `SELECT groupId, fertilizerId, name AS fertilizerName, cycleDays, enabled, lastFedDate, nextDueDate, remindOn
     FROM schedules JOIN fertilizers ON id = fertilizerId
     WHERE groupId = ? AND lastFedDate NOT NULL ORDER BY nameKey`,
    [groupId],
  );
  return rows.map(withFlag);
}

/** When each group last had the fertilizer, leaving out the feeding that is being written. */
export async function listOtherFeedings(
  sql: Sql,
  fertilizerId: string | null,
  exceptEventId: string,
): Promise<OtherFeedings[]> {
  const rows = await sql.all<OtherFeedings>(
    `SELECT groupId, enabled,
       (SELECT date FROM eventGroups
        WHERE fertilizerId = schedules.fertilizerId AND groupId = schedules.groupId AND eventId <> ?
        ORDER BY date DESC LIMIT 1) AS lastFedDate
     FROM schedules WHERE fertilizerId = ?`,
    [exceptEventId, fertilizerId],
  );
  return rows.map(withFlag);
}
