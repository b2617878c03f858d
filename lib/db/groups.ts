import type { Group, LocalDate } from '../model';
import type { Sql } from './database';

const COLUMNS = 'id, name, color, plantCount, notes';

export interface GroupSummary extends Group {
  lastFedDate: LocalDate | null;
  nextDueDate: LocalDate | null;
}

export function listGroups(sql: Sql): Promise<Group[]> {
  return sql.all(`SELECT ${COLUMNS} FROM groups ORDER BY nameKey`);
}

export function listGroupSummaries(sql: Sql): Promise<GroupSummary[]> {
  return sql.all(
    `SELECT ${COLUMNS},
       (SELECT max(date) FROM eventGroups WHERE groupId = groups.id) AS lastFedDate,
       (SELECT min(nextDueDate) FROM schedules WHERE groupId = groups.id AND enabled) AS nextDueDate
     FROM groups ORDER BY nameKey`,
  );
}

export async function findGroup(sql: Sql, id: string): Promise<Group | null> {
  const [group] = await sql.all<Group>(`SELECT ${COLUMNS} FROM groups WHERE id = ?`, [id]);
  return group ?? null;
}
